import {createNotFoundError} from '../http/ApiError.js';
import {findPackage} from './creditsSql.js';

/** Throws 404 if another request removed the package after the access check. */
export async function getPackage(database, packageId) {
  const creditPackage = await findPackage(database, packageId);
  if (!creditPackage) {
    throw createNotFoundError('packageId', packageId);
  }
  return creditPackage;
}
