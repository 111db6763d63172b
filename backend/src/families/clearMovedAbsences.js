import {getLocalDate} from '@otterlane/domain/dates';

import {clearAbsences} from './bookingsSql.js';

/**
 * Clears the absences of the sessions that `changes` (`{before, after}` records) move to another
 * date. A move within the day keeps them, so that a child who is ill is not marked with the group.
 */
export async function clearMovedAbsences(transaction, {business}, changes) {
  const getDate = session => getLocalDate(session.startsAt, business.timezone);
  const sessionIds = changes
    .filter(({before, after}) => getDate(before) !== getDate(after))
    .map(change => change.after.id);
  if (sessionIds.length > 0) {
    await clearAbsences(transaction, sessionIds);
  }
}
