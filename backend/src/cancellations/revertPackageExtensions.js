import {lockStudents} from '../students/studentsSql.js';
import {
  deletePackageExtensions,
  listPackageExtensions,
  saveExpiryChanges,
} from './packageExtensionsSql.js';

// Reverting must not overwrite a later change, expire the package at once, or leave it paying for
// a lesson after its expiry.
function isSafeToRevert({previousExpiresOn, expiresOn, currentExpiresOn, lastPaidDate}, today) {
  return (
    currentExpiresOn === expiresOn &&
    previousExpiresOn >= today &&
    (lastPaidDate === null || lastPaidDate <= previousExpiresOn)
  );
}

/**
 * Sets the packages that `source` extended back to their previous expiry, except those of
 * `exemptStudentIds`. Returns the number of extensions that were kept.
 */
export async function revertPackageExtensions(transaction, context, source, exemptStudentIds) {
  const unlockedExtensions = await listPackageExtensions(transaction, context, source);
  const studentIds = unlockedExtensions.map(extension => extension.studentId);
  await lockStudents(transaction, studentIds);
  const extensions = await listPackageExtensions(transaction, context, source);

  const exemptIds = new Set(exemptStudentIds);
  const changes = extensions
    .filter(extension => !exemptIds.has(extension.studentId))
    .filter(extension => isSafeToRevert(extension, context.today))
    .map(({creditPackageId, previousExpiresOn, expiresOn}) => ({
      creditPackageId,
      previousExpiresOn: expiresOn,
      expiresOn: previousExpiresOn,
    }));
  const packageIds = changes.map(change => change.creditPackageId);
  await saveExpiryChanges(transaction, changes, context.now);
  await deletePackageExtensions(transaction, source, packageIds);
  return extensions.length - changes.length;
}
