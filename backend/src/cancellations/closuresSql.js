import {getInstantRange} from '@otterlane/domain/dates';

import {empty, executeStatement, queryRow, queryRows, sql} from '../database/query.js';
import {listRestorableSessionIds, matchOutsideClosures} from './cancelledSessionsSql.js';

export function insertClosure(transaction, {business, now}, {name, startDate, endDate, location}) {
  return queryRow(
    transaction,
    sql`INSERT INTO closures (business_id, name, start_date, end_date, location, created_at)
        VALUES (${business.id}, ${name}, ${startDate}, ${endDate}, ${location}, ${now})
        RETURNING id`,
  );
}

export function findClosure(database, closureId) {
  return queryRow(database, sql`SELECT * FROM closures WHERE id = ${closureId}`);
}

export function deleteClosure(transaction, closureId) {
  return executeStatement(transaction, sql`DELETE FROM closures WHERE id = ${closureId}`);
}

/** Returns one page of the closures that have not ended, earliest first. */
export function listUpcomingClosures(database, {business, today}, {limit, cursor}) {
  return queryRows(
    database,
    sql`SELECT * FROM closures
        WHERE business_id = ${business.id} AND end_date >= ${today}
          ${cursor ? sql`AND (start_date, id) > (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY start_date, id
        LIMIT ${limit + 1}`,
  );
}

/** Returns one page of the closures that have ended, latest first. */
export function listPastClosures(database, {business, today}, {limit, cursor}) {
  return queryRows(
    database,
    sql`SELECT * FROM closures
        WHERE business_id = ${business.id} AND end_date < ${today}
          ${cursor ? sql`AND (start_date, id) < (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY start_date DESC, id DESC
        LIMIT ${limit + 1}`,
  );
}

/**
 * A condition that the session `s` is within `closure`, and was cancelled by it or by a closure
 * that overlaps it.
 */
export function matchClosedSessions({business}, {startDate, endDate, location}) {
  const {startsAt, endsAt} = getInstantRange(startDate, endDate, business.timezone);
  return sql`s.business_id = ${business.id} AND s.is_cancelled_by_closure
    AND s.starts_at < ${endsAt} AND s.ends_at > ${startsAt}
    ${location ? sql`AND lower(s.location) = lower(${location})` : empty}`;
}

export function listRestorableClosedSessionIds(database, context, closure) {
  const condition = sql`${matchClosedSessions(context, closure)}
    AND ${matchOutsideClosures(context.business.timezone, sql`c.id <> ${closure.id}`)}`;
  return listRestorableSessionIds(database, context, condition);
}
