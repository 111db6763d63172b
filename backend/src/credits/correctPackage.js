import {getLocalDate} from '@otterlane/domain/dates';

import {updateRecord} from '../database/updateRecord.js';
import {createFieldError} from '../http/ApiError.js';
import {lockStudents} from '../students/studentsSql.js';
import {findLastPaidLessonStart, findPackage, insertPackageCorrection} from './creditsSql.js';
import {getPackage} from './getPackage.js';
import {settleCredits} from './settleCredits.js';

async function assertCoversUsedLessons(transaction, {business}, creditPackage, input) {
  if (input.lessonsBought < creditPackage.lessonsUsed) {
    const message = `expected at least lessonsUsed (${creditPackage.lessonsUsed})`;
    throw createFieldError('BELOW_USED_COUNT', 'lessonsBought', message);
  }
  const lastStart = await findLastPaidLessonStart(transaction, creditPackage);
  const minimumExpiry = lastStart
    ? getLocalDate(lastStart, business.timezone)
    : creditPackage.purchasedOn;
  if (input.expiresOn && input.expiresOn < minimumExpiry) {
    const message = `expected a date on or after ${minimumExpiry}, the purchase or last paid lesson`;
    throw createFieldError('EXPIRY_TOO_EARLY', 'expiresOn', message);
  }
}

export async function correctPackage(transaction, context, packageId, input) {
  const {studentId} = await getPackage(transaction, packageId);
  await lockStudents(transaction, [studentId]);
  const previous = await getPackage(transaction, packageId);
  await assertCoversUsedLessons(transaction, context, previous, input);

  const corrected = await updateRecord(transaction, 'credit_packages', packageId, input);
  const isChanged =
    corrected.lessonsBought !== previous.lessonsBought ||
    corrected.expiresOn !== previous.expiresOn;
  if (isChanged) {
    await insertPackageCorrection(transaction, previous, corrected, context.now);
    await settleCredits(transaction, context, [studentId]);
  }
  return findPackage(transaction, packageId);
}
