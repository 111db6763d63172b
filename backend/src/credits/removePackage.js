import {lockStudents} from '../students/studentsSql.js';
import {deletePackage} from './creditsSql.js';
import {settleCredits} from './settleCredits.js';

/** The lessons that the package paid for move to the student's other packages, or become owed. */
export async function removePackage(transaction, context, creditPackage) {
  await lockStudents(transaction, [creditPackage.studentId]);
  await deletePackage(transaction, creditPackage);
  await settleCredits(transaction, context, [creditPackage.studentId]);
}
