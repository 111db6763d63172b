import {queryRows, sql} from '../database/query.js';

/**
 * Returns the newest entries before `cursor`. The history is derived from the packages and marks,
 * so its last `balance` always equals remaining credits minus owed lessons.
 */
export function listCreditHistory(database, {business, today}, studentId, {limit, cursor}) {
  const {timezone} = business;
  return queryRows(
    database,
    sql`WITH packages AS (SELECT * FROM credit_packages WHERE student_id = ${studentId}),
        entries (source_id, type, local_time, credit_change, expires_on, is_owed) AS (
          SELECT p.id, 'PACKAGE_ADDED', p.purchased_on::timestamp,
            p.lessons_bought - (
              SELECT coalesce(sum(lesson_change), 0) FROM package_corrections
              WHERE credit_package_id = p.id
            ),
            p.expires_on, false
          FROM packages p
          UNION ALL
          SELECT c.id,
            CASE WHEN c.lesson_change = 0 THEN 'EXPIRY_CHANGED' ELSE 'PACKAGE_CORRECTED' END,
            c.created_at AT TIME ZONE ${timezone}, c.lesson_change, c.expires_on, false
          FROM packages p JOIN package_corrections c ON c.credit_package_id = p.id
          UNION ALL
          SELECT id, 'PACKAGE_EXPIRED', expires_on + time '23:59:59',
            lessons_used - lessons_bought, expires_on, false
          FROM packages WHERE expires_on < ${today} AND has_credits
          UNION ALL
          SELECT a.id, a.outcome, s.starts_at AT TIME ZONE ${timezone},
            CASE WHEN a.outcome = 'EXCUSED' THEN 0 ELSE -1 END, NULL, a.is_owed
          FROM attendance a JOIN sessions s ON s.id = a.session_id
          WHERE a.student_id = ${studentId}
        ),
        history AS (
          SELECT *, type || ':' || source_id AS id, local_time::date AS date,
            row_number() OVER time_order AS entry_number,
            sum(credit_change) OVER time_order AS balance
          FROM entries
          WINDOW time_order AS (ORDER BY local_time, source_id)
        )
        SELECT id, entry_number, type, date, credit_change, balance, expires_on, is_owed
        FROM history
        WHERE entry_number < ${cursor?.[0] ?? Number.MAX_SAFE_INTEGER}
        ORDER BY entry_number DESC
        LIMIT ${limit + 1}`,
  );
}
