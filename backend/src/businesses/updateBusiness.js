import {updateRecord} from '../database/updateRecord.js';
import {findBusiness} from './businessesSql.js';

export async function updateBusiness(transaction, {business, now}, input) {
  const {autoMarkAttendance, ...changes} = input;
  if (autoMarkAttendance !== undefined) {
    const {autoMarkEnabledAt} = await findBusiness(transaction, business.id);
    changes.autoMarkEnabledAt = autoMarkAttendance ? (autoMarkEnabledAt ?? now) : null;
  }
  await updateRecord(transaction, 'businesses', business.id, changes);
  return findBusiness(transaction, business.id);
}
