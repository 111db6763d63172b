import {updateRecord} from '../database/updateRecord.js';
import {assertBirthYearNotInFuture} from './assertBirthYearNotInFuture.js';
import {getStudent} from './getStudent.js';

export async function updateStudent(transaction, context, studentId, changes) {
  assertBirthYearNotInFuture(changes.birthYear, context.today);
  await updateRecord(transaction, 'students', studentId, changes);
  return getStudent(transaction, context, studentId);
}
