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

export function matchStudentName(pattern) {
  return sql`sort_name LIKE ${pattern}`;
}

function createFilterCondition(filter, today) {
  const matchBalance = condition =>
    sql`NOT s.archived AND (SELECT ${condition} FROM (${selectCreditBalance('s.id', today)}) balance)`;
  switch (filter) {
    case 'LOW':
      return matchBalance(sql`remaining_credits <= ${LOW_CREDIT_THRESHOLD}`);
    case 'EXPIRING':
      return matchBalance(sql`earliest_expiry <= ${addDays(today, EXPIRING_WINDOW_DAYS)}`);
    case 'OWING':
      return sql`NOT s.archived AND s.id IN (SELECT student_id FROM attendance WHERE is_owed)`;
    case 'ARCHIVED':
      return sql`s.archived`;
    default:
      return sql`NOT s.archived`;
  }
}

export function listStudents(database, {business, today}, {filter, search, limit, cursor}) {
  // The inner query reads names from the index alone, so a search fetches only the rows that match.
  return queryRows(
    database,
    sql`${selectStudents(today)}
        WHERE s.id = ANY (ARRAY(
          SELECT s.id FROM students s
          WHERE s.business_id = ${business.id} AND ${createFilterCondition(filter, today)}
            ${search ? sql`AND ${matchSearchWords(search, matchStudentName)}` : empty}
            ${cursor ? sql`AND (s.sort_name, s.id) > (${cursor[0]}, ${cursor[1]})` : empty}
          ORDER BY s.sort_name, s.id LIMIT ${limit + 1}
        ))
        ORDER BY s.sort_name, s.id`,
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
