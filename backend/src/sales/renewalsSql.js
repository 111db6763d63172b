import {EXPIRING_WINDOW_DAYS, LOW_CREDIT_THRESHOLD} from '@otterlane/domain/credits';
import {addDays} from '@otterlane/domain/dates';

import {selectCreditBalance} from '../credits/creditsSql.js';
import {empty, queryRows, sql} from '../database/query.js';
import {SIBLING_NAMES} from '../discounts/siblingsSql.js';

/**
 * A sale can leave a student low or expiring: it may settle owed lessons, or be valid for days
 * only. So that the next batch does not bill them again, a sold package counts as low only after
 * a later mark, and as expiring only in the second half of its validity.
 */
function createDueCondition(today) {
  const windowEnd = addDays(today, EXPIRING_WINDOW_DAYS);
  const isLow = sql`balance.remaining_credits <= ${LOW_CREDIT_THRESHOLD} AND (
    latest.invoice_id IS NULL OR EXISTS (
      SELECT FROM attendance
      WHERE student_id = s.id AND outcome <> 'EXCUSED' AND recorded_at > latest.created_at
    )
  )`;
  const isExpiring = sql`coalesce(latest.expires_on, balance.earliest_expiry) <= ${windowEnd}
    AND (
      latest.invoice_id IS NULL
      OR ${today}::date - latest.purchased_on > latest.expires_on - ${today}::date
    )
    AND (
      SELECT remaining_credits FROM (${selectCreditBalance('s.id', addDays(windowEnd, 1))}) later
    ) <= ${LOW_CREDIT_THRESHOLD}`;
  return sql`coalesce((${isLow}) OR (${isExpiring}), false)`;
}

// A renewal candidate is a student with their latest package, last sale and standing discount.
// `pending_invoice_id` is a draft that already sells them a package.
function selectCandidates({business, now, today}) {
  return sql`
    SELECT s.id AS student_id, s.name AS student_name, s.sort_name, s.archived, balance.*,
      latest.id AS renewed_from_package_id, pending.id AS pending_invoice_id, sale.last_sale,
      ${createDueCondition(today)} AS is_due, ${SIBLING_NAMES} AS sibling_names,
      EXISTS (
        SELECT FROM session_students r JOIN sessions ON sessions.id = r.session_id
        WHERE r.student_id = s.id AND starts_at > ${now} AND cancelled_at IS NULL
      ) AS has_upcoming_session,
      EXISTS (SELECT FROM parent_links WHERE student_id = s.id AND invited_at IS NOT NULL)
        AS has_parent,
      (SELECT coalesce(sum(total_cents), 0) FROM invoices WHERE student_id = s.id AND status = 'SENT')
        AS unpaid_cents,
      (
        SELECT json_build_object(
          'studentId', student_id, 'discountType', discount_type, 'discountValue', discount_value,
          'discountLabel', discount_label, 'endsOn', ends_on
        )
        FROM standing_discounts WHERE student_id = s.id
      ) AS standing_discount
    FROM students s
    CROSS JOIN LATERAL (${selectCreditBalance('s.id', today)}) balance
    LEFT JOIN LATERAL (
      SELECT * FROM credit_packages WHERE student_id = s.id ORDER BY sequence_number DESC LIMIT 1
    ) latest ON true
    LEFT JOIN LATERAL (
      SELECT json_build_object('item', items -> 0, 'packageTerms', package_terms) AS last_sale
      FROM credit_packages p JOIN invoices i ON i.id = p.invoice_id
      WHERE p.student_id = s.id AND i.status <> 'VOID'
      ORDER BY p.sequence_number DESC LIMIT 1
    ) sale ON true
    LEFT JOIN LATERAL (
      SELECT id FROM invoices WHERE renewed_from_package_id = latest.id AND status <> 'VOID'
      UNION ALL
      SELECT id FROM invoices WHERE student_id = s.id AND status = 'DRAFT' AND package_terms IS NOT NULL
      LIMIT 1
    ) pending ON true
    WHERE s.business_id = ${business.id}`;
}

export function listCandidatesById(database, context, studentIds) {
  return queryRows(
    database,
    sql`${selectCandidates(context)} AND s.id = ANY (${studentIds}) ORDER BY s.sort_name, s.id`,
  );
}

/** Lists the active students who are low, expiring or owing, and not yet renewed. */
export function listDueCandidates(database, context, {limit, cursor}) {
  return queryRows(
    database,
    sql`${selectCandidates(context)}
          AND NOT s.archived AND pending.id IS NULL AND ${createDueCondition(context.today)}
          ${cursor ? sql`AND (s.sort_name, s.id) > (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY s.sort_name, s.id
        LIMIT ${limit + 1}`,
  );
}
