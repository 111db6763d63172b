import {inviteParents} from '../invitations/inviteParents.js';
import {assertBirthYearNotInFuture} from './assertBirthYearNotInFuture.js';
import {getStudent} from './getStudent.js';
import {insertParentLink} from './parentLinksSql.js';
import {insertStudent} from './studentsSql.js';

export async function createStudent(transaction, context, input) {
  assertBirthYearNotInFuture(input.birthYear, context.today);
  const student = await insertStudent(transaction, context, input);
  if (input.parentEmail) {
    const link = await insertParentLink(transaction, student.id, input.parentEmail, context.now);
    await inviteParents(transaction, context, [link.id]);
  }
  return getStudent(transaction, context, student.id);
}
