import {addDays} from '@otterlane/domain/dates';

// Five or six lessons have been held, so these leave students well stocked, low, expiring or owing.
const PACKAGE_TERMS = [
  {lessonsBought: 12, validDays: 100},
  {lessonsBought: 10, validDays: 90},
  {lessonsBought: 6, validDays: 60},
  {lessonsBought: 12, validDays: 120},
  {lessonsBought: 8, validDays: 45},
  {lessonsBought: 10, validDays: 90},
  {lessonsBought: 4, validDays: 60},
];

export async function seedPackages({owner, studentIds, startDate}) {
  for (const [index, studentId] of Object.values(studentIds).entries()) {
    const {lessonsBought, validDays} = PACKAGE_TERMS[index % PACKAGE_TERMS.length];
    await owner.post(`/students/${studentId}/packages`, {
      lessonsBought,
      expiresOn: addDays(startDate, validDays),
    });
  }
}
