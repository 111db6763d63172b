import {formatInstant} from '@otterlane/domain/dateFormats';

import {listSessions} from './fixtures.js';

/** Returns each session's start as users read it, such as `Mon 1 Mar, 4:00 pm`. */
export async function listStartTimes(school, dateRange) {
  const sessions = await listSessions(school, dateRange);
  return sessions.map(session => formatInstant(session.startsAt, school.business.timezone));
}
