import {addHours} from '@otterlane/domain/dates';

import {runTransaction} from '../database/runTransaction.js';
import {eraseBusiness, eraseUser, listErasableBusinesses, listErasableUsers} from './erasureSql.js';

// Erasing also deletes other people's notices, which they have read by then. Three weeks leaves
// nine days for downtime within the promised 30.
const ERASURE_DELAY_DAYS = 21;

/** Erases closed businesses and deleted users. */
export async function eraseDeletedRecords({databasePool, clock}) {
  const cutoff = addHours(clock.getCurrentInstant(), -24 * ERASURE_DELAY_DAYS);
  for (const business of await listErasableBusinesses(databasePool, cutoff)) {
    await runTransaction(databasePool, transaction => eraseBusiness(transaction, business));
  }
  for (const user of await listErasableUsers(databasePool, cutoff)) {
    await runTransaction(databasePool, transaction => eraseUser(transaction, user));
  }
}
