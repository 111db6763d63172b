import {selectCreditBalance} from '../credits/creditsSql.js';
import {queryRows, sql} from '../database/query.js';

/**
 * Returns the user's children with their balances, each on the date in its own business's timezone.
 * The latest invitation comes first, so that accepting it shows that child's card.
 */
export function listChildBalances(database, {user, now}) {
  const today = sql`(${now}::timestamptz AT TIME ZONE b.timezone)::date`;
  return queryRows(
    database,
    sql`SELECT s.id, s.name, s.archived, s.business_id, b.name AS business_name, b.timezone,
          balance.*, totals.*
        FROM parent_links l
        JOIN students s ON s.id = l.student_id
        JOIN businesses b ON b.id = s.business_id AND b.closed_at IS NULL
        CROSS JOIN LATERAL (${selectCreditBalance('s.id', today)}) balance
        CROSS JOIN LATERAL (
          SELECT coalesce(sum(lessons_bought), 0) AS bought_credits,
            coalesce(
              sum(lessons_bought - lessons_used) FILTER (WHERE expires_on = balance.earliest_expiry),
              0
            ) AS expiring_credits
          FROM credit_packages
          WHERE student_id = s.id AND has_credits
            AND (expires_on IS NULL OR expires_on >= balance.earliest_expiry)
        ) totals
        WHERE l.parent_user_id = ${user.id}
        ORDER BY s.archived, l.invited_at DESC, s.sort_name, s.id`,
  );
}
