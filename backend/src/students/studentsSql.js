import {EXPIRING_WINDOW_DAYS, LOW_CREDIT_THRESHOLD} from '@otterlane/domain/credits';
import {addDays} from '@otterlane/domain/dates';

import {selectCreditBalance} from '../credits/creditsSql.js';
import {matchSearchWords} from '../database/matchSearchWords.js';
import {empty, queryRow, queryRows, sql} from '../database/query.js';

function selectStudents(today) {
  return sql`SELECT s.id, s.business_id, s.name, s.sort_name, s.birth_year, s.notes, s.archived,
               balance.*
             FROM students s CROSS JOIN LATERAL (${selectCreditBalance('s.id', today)}) balance`;
}

function createFilterCondition(filter, today) {
  const conditions = {
    ACTIVE: sql`NOT s.archived`,
    LOW: sql`NOT s.archived AND balance.remaining_credits <= ${LOW_CREDIT_THRESHOLD}`,
    EXPIRING: sql`NOT s.archived
      AND balance.earliest_expiry <= ${addDays(today, EXPIRING_WINDOW_DAYS)}`,
    OWING: sql`NOT s.archived AND s.id IN (SELECT student_id FROM attendance WHERE is_owed)`,
    ARCHIVED: sql`s.archived`,
  };
  return conditions[filter];
}

export function listStudents(database, {business, today}, {filter, search, limit, cursor}) {
  return queryRows(
    database,
    sql`${selectStudents(today)}
        WHERE s.business_id = ${business.id} AND ${createFilterCondition(filter, today)}
          ${search ? sql`AND ${matchSearchWords('s.sort_name', search)}` : empty}
          ${cursor ? sql`AND (s.sort_name, s.id) > (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY s.sort_name, s.id
        LIMIT ${limit + 1}`,
  );
}

export function findStudent(database, {today}, studentId) {
  return queryRow(database, sql`${selectStudents(today)} WHERE s.id = ${studentId}`);
}

/** Locks in id order, so that two writes with overlapping students cannot deadlock. */
export function lockStudents(transaction, studentIds) {
  return queryRows(
    transaction,
    sql`SELECT id FROM students WHERE id = ANY (${studentIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function listStudentsById(database, businessId, studentIds) {
  return queryRows(
    database,
    sql`SELECT id, name, archived FROM students
        WHERE business_id = ${businessId} AND id = ANY (${studentIds})`,
  );
}

export function insertStudent(transaction, {business, now}, {name, birthYear, notes = ''}) {
  return queryRow(
    transaction,
    sql`INSERT INTO students (business_id, name, birth_year, notes, created_at)
        VALUES (${business.id}, ${name}, ${birthYear}, ${notes}, ${now})
        RETURNING id`,
  );
}
