import {groupByKey} from '@otterlane/domain/collections';
import {returnCredit, settleOwedLessons} from '@otterlane/domain/creditLedger';
import {getLocalDate} from '@otterlane/domain/dates';

import {listChargedLessons, listPackages, saveLedgerChanges} from './creditsSql.js';

// Only a credit that returns to a used-up package can move a lesson that is already paid.
function canMovePaidLessons(refunds, packages) {
  const refundedIds = new Set(refunds.map(refund => refund.creditPackageId));
  return packages.some(row => refundedIds.has(row.id) && row.lessonsUsed === row.lessonsBought);
}

/**
 * The only writer of `lessons_used`. Call it, holding the students' locks, after any change to
 * their marks or packages. It returns the credit of each of `reversedMarks`
 * (`{studentId, creditPackageId, startsAt, recordedAt}`), then charges the owed marks.
 */
export async function settleCredits(transaction, {business}, studentIds, reversedMarks = []) {
  const refunds = reversedMarks.filter(mark => mark.creditPackageId !== null);
  const hasRefunds = refunds.length > 0;
  const storedPackages = await listPackages(transaction, studentIds, {
    withCreditsOnly: !hasRefunds,
  });
  const storedLessons = await listChargedLessons(transaction, studentIds, {
    owedOnly: !canMovePaidLessons(refunds, storedPackages),
  });
  if (!hasRefunds && storedLessons.length === 0) {
    return;
  }

  const packages = storedPackages.map(creditPackage => ({...creditPackage}));
  const lessons = storedLessons.map(lesson => ({
    ...lesson,
    date: getLocalDate(lesson.startsAt, business.timezone),
  }));
  const lessonsByStudent = groupByKey(lessons, lesson => lesson.studentId);
  const refundsByStudent = groupByKey(refunds, refund => refund.studentId);
  for (const [studentId, studentPackages] of groupByKey(packages, row => row.studentId)) {
    const ledger = {packages: studentPackages, lessons: lessonsByStudent.get(studentId) ?? []};
    refundsByStudent.get(studentId)?.forEach(refund => returnCredit(ledger, refund));
    settleOwedLessons(ledger);
  }

  await saveLedgerChanges(transaction, {
    packages: packages.filter(
      (row, index) => row.lessonsUsed !== storedPackages[index].lessonsUsed,
    ),
    lessons: lessons.filter(
      (row, index) => row.creditPackageId !== storedLessons[index].creditPackageId,
    ),
  });
}
