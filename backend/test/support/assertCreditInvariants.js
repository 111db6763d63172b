import assert from 'node:assert/strict';

import {queryRow, sql} from '../../src/database/query.js';

/** Checks every package and mark in the database against the credit rules. */
export async function assertCreditInvariants(databasePool) {
  const violationCounts = await queryRow(
    databasePool,
    sql`WITH marks AS (
          SELECT a.*, s.status, (s.starts_at AT TIME ZONE b.timezone)::date AS date
          FROM attendance a
          JOIN sessions s ON s.id = a.session_id
          JOIN businesses b ON b.id = s.business_id
        )
        SELECT
          (SELECT count(*) FROM credit_packages p
           WHERE lessons_used <> (
             SELECT count(*) FROM attendance
             WHERE student_id = p.student_id AND credit_package_id = p.id
           )
          ) AS wrong_used_counts,
          (SELECT count(*) FROM marks JOIN credit_packages p ON p.id = credit_package_id
           WHERE p.expires_on < date
          ) AS paid_after_expiry,
          (SELECT count(*) FROM marks JOIN credit_packages p USING (student_id)
           WHERE is_owed AND lessons_used < lessons_bought AND coalesce(p.expires_on, date) >= date
          ) AS owed_but_payable,
          (SELECT count(*) FROM marks WHERE status = 'CANCELLED') AS marked_but_cancelled`,
  );
  assert.deepEqual(violationCounts, {
    wrongUsedCounts: 0,
    paidAfterExpiry: 0,
    owedButPayable: 0,
    markedButCancelled: 0,
  });
}
