// A ledger is one student's `{packages, lessons}`. `packages` are in purchase order. `lessons` are
// the marks that cost a credit, in time order, as `{startsAt, date, recordedAt, creditPackageId}`;
// a null `creditPackageId` is an owed lesson. The exported functions change the ledger in place.

const NO_EXPIRY = '9999-12-31';

// The sort is stable, so packages with the same expiry stay in purchase order.
function sortByDeductionOrder(packages) {
  return [...packages].sort((first, second) =>
    (first.expiresOn ?? NO_EXPIRY).localeCompare(second.expiresOn ?? NO_EXPIRY),
  );
}

function canPayForLesson(creditPackage, lesson) {
  const {lessonsUsed, lessonsBought, expiresOn} = creditPackage;
  return lessonsUsed < lessonsBought && (expiresOn ?? NO_EXPIRY) >= lesson.date;
}

function chargeLesson(creditPackage, lesson) {
  creditPackage.lessonsUsed += 1;
  lesson.creditPackageId = creditPackage.id;
}

/** Charges each owed lesson, oldest first, to the first package that can pay for it. */
export function settleOwedLessons(ledger) {
  const packages = sortByDeductionOrder(ledger.packages);
  for (const lesson of ledger.lessons.filter(({creditPackageId}) => creditPackageId === null)) {
    const payingPackage = packages.find(creditPackage => canPayForLesson(creditPackage, lesson));
    if (payingPackage) {
      chargeLesson(payingPackage, lesson);
    }
  }
}

/**
 * Returns the credit of a lesson that its package no longer pays for. If that package was used up,
 * the earliest later lesson that overflowed into a later package moves onto it, so the returned
 * credit does not expire unused. Failing that, an earlier lesson that was marked later moves.
 */
export function returnCredit(ledger, {creditPackageId, startsAt, recordedAt}) {
  const packages = sortByDeductionOrder(ledger.packages);
  const packageIndex = packages.findIndex(({id}) => id === creditPackageId);
  const creditPackage = packages[packageIndex];
  const wasUsedUp = creditPackage.lessonsUsed === creditPackage.lessonsBought;
  creditPackage.lessonsUsed -= 1;
  if (!wasUsedUp) {
    return;
  }

  const laterPackageIds = packages.slice(packageIndex + 1).map(({id}) => id);
  const movableLessons = ledger.lessons.filter(
    lesson =>
      laterPackageIds.includes(lesson.creditPackageId) && canPayForLesson(creditPackage, lesson),
  );
  const overflowLesson =
    movableLessons.find(lesson => lesson.startsAt >= startsAt) ??
    movableLessons.find(lesson => lesson.recordedAt > recordedAt);
  if (overflowLesson) {
    const previousCharge = {...overflowLesson};
    chargeLesson(creditPackage, overflowLesson);
    returnCredit(ledger, previousCharge);
  }
}
