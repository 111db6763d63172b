import {formatDateAs} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';

import {listSessions} from './fixtures.js';

/** From TEST_START_INSTANT to the end of that day. */
export const REST_OF_TODAY = {
  startsAt: '2027-03-01T09:00:00+08:00',
  endsAt: '2027-03-02T00:00:00+08:00',
};

export function createBulkCancellation(school, fields, client = school.owner) {
  const input = {...REST_OF_TODAY, reason: 'Lightning', ...fields};
  return client.post(`${school.path}/bulk-cancellations`, input);
}

export function undoBulkCancellation(school, bulkCancellation) {
  return school.owner.post(`/bulk-cancellations/${bulkCancellation.id}/undo`, {});
}

/** By default, closes every pool on Monday 8 March 2027. */
export function createClosure(school, {startDate = '2027-03-08', ...fields} = {}) {
  const input = {name: 'Pool repairs', startDate, endDate: startDate, ...fields};
  return school.owner.post(`${school.path}/closures`, input);
}

export function removeClosure(school, closure, {restoreSessions = true} = {}) {
  return school.owner.post(`/closures/${closure.id}/remove`, {restoreSessions});
}

export async function listStatuses(school) {
  return (await listSessions(school)).map(session => session.status);
}

/** Returns the date of each session that is not cancelled, such as `8 Mar`. */
export async function listActiveDates(school, dateRange) {
  return (await listSessions(school, dateRange))
    .filter(session => session.status !== 'CANCELLED')
    .map(({startsAt}) => formatDateAs(getLocalDate(startsAt, school.business.timezone), 'D MMM'));
}
