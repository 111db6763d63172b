import {createConflictError} from '../http/ApiError.js';
import {lockBilling} from '../invoices/invoicesSql.js';
import {getPackage} from './getPackage.js';
import {removePackage} from './removePackage.js';

export async function removeUninvoicedPackage(transaction, context, packageId) {
  // Deleting the package updates any invoice that renews it.
  await lockBilling(transaction, context.business.id);
  const creditPackage = await getPackage(transaction, packageId);
  if (creditPackage.invoiceId) {
    const message = `package ${packageId} was sold by invoice ${creditPackage.invoiceId}: void that`;
    throw createConflictError('PACKAGE_INVOICED', message);
  }
  await removePackage(transaction, context, creditPackage);
  return {};
}
