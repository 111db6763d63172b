import {lockStudents} from '../students/studentsSql.js';
import {findPackage, insertPackages} from './creditsSql.js';
import {settleCredits} from './settleCredits.js';

// A package that is entered after it expired cannot have been bought today.
function getDefaultPurchaseDate({expiresOn}, today) {
  return expiresOn && expiresOn < today ? expiresOn : today;
}

/** Each input is `{studentId, lessonsBought, purchasedOn?, expiresOn?, invoiceId?}`. */
export async function addPackages(transaction, context, inputs) {
  const studentIds = inputs.map(input => input.studentId);
  const packages = inputs.map(input => ({
    ...input,
    purchasedOn: input.purchasedOn ?? getDefaultPurchaseDate(input, context.today),
  }));

  await lockStudents(transaction, studentIds);
  const insertedPackages = await insertPackages(transaction, packages, context.now);
  await settleCredits(transaction, context, studentIds);
  return insertedPackages;
}

export async function addPackage(transaction, context, studentId, input) {
  const [{id}] = await addPackages(transaction, context, [{...input, studentId}]);
  return findPackage(transaction, id);
}
