import {empty, executeStatement, queryRow, queryRows, sql} from '../database/query.js';

export function upsertStandingDiscount(transaction, studentId, discount) {
  const {discountType, discountValue, discountLabel, endsOn} = discount;
  return queryRow(
    transaction,
    sql`INSERT INTO standing_discounts
          (student_id, discount_type, discount_value, discount_label, ends_on)
        VALUES (${studentId}, ${discountType}, ${discountValue}, ${discountLabel}, ${endsOn})
        ON CONFLICT (student_id) DO UPDATE SET discount_type = excluded.discount_type,
          discount_value = excluded.discount_value, discount_label = excluded.discount_label,
          ends_on = excluded.ends_on
        RETURNING *`,
  );
}

export function deleteStandingDiscount(transaction, studentId) {
  return executeStatement(
    transaction,
    sql`DELETE FROM standing_discounts WHERE student_id = ${studentId}`,
  );
}

/** Gives the terms of `next` to each standing discount with the terms of `previous`. */
export function replaceStandingDiscounts(transaction, businessId, previous, next) {
  return executeStatement(
    transaction,
    sql`UPDATE standing_discounts SET discount_type = ${next.discountType},
          discount_value = ${next.discountValue}, discount_label = ${next.discountLabel}
        FROM students s
        WHERE s.id = student_id AND s.business_id = ${businessId}
          AND (discount_type, discount_value, discount_label)
            = (${previous.discountType}, ${previous.discountValue}, ${previous.discountLabel})`,
  );
}

/** Lists the standing discounts of active students, ended ones included. */
export function listStandingDiscounts(database, businessId, {limit, cursor}) {
  return queryRows(
    database,
    sql`SELECT d.*, s.name AS student_name, s.sort_name
        FROM students s JOIN standing_discounts d ON d.student_id = s.id
        WHERE s.business_id = ${businessId} AND NOT s.archived
          ${cursor ? sql`AND (s.sort_name, s.id) > (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY s.sort_name, s.id
        LIMIT ${limit + 1}`,
  );
}
