import {executeStatement, queryRow, queryRows, sql} from '../database/query.js';

/** `studentCount` counts the active students whose standing discount has the same terms. */
export function listSavedDiscounts(database, {business, today}) {
  return queryRows(
    database,
    sql`SELECT d.*, coalesce(standing.student_count, 0) AS student_count
        FROM saved_discounts d
        LEFT JOIN (
          SELECT discount_type, discount_value, discount_label, count(*) AS student_count
          FROM standing_discounts JOIN students s ON s.id = student_id
          WHERE s.business_id = ${business.id} AND NOT s.archived
            AND (ends_on IS NULL OR ends_on >= ${today})
          GROUP BY discount_type, discount_value, discount_label
        ) standing USING (discount_type, discount_value, discount_label)
        WHERE d.business_id = ${business.id}
        ORDER BY d.is_sibling_discount DESC, lower(d.discount_label)`,
  );
}

export function findSavedDiscount(database, discountId) {
  return queryRow(database, sql`SELECT * FROM saved_discounts WHERE id = ${discountId}`);
}

export function findDiscountByLabel(database, businessId, label) {
  return queryRow(
    database,
    sql`SELECT id FROM saved_discounts
        WHERE business_id = ${businessId} AND lower(discount_label) = lower(${label})`,
  );
}

/** Inserts `discount`, or replaces the one that has its `id`. */
export function upsertSavedDiscount(transaction, businessId, discount) {
  const {id, discountType, discountValue, discountLabel, isSiblingDiscount} = discount;
  return queryRow(
    transaction,
    sql`INSERT INTO saved_discounts
          (id, business_id, discount_type, discount_value, discount_label, is_sibling_discount)
        VALUES (coalesce(${id}, gen_random_uuid()), ${businessId}, ${discountType},
          ${discountValue}, ${discountLabel}, ${isSiblingDiscount})
        ON CONFLICT (id) DO UPDATE SET discount_type = excluded.discount_type,
          discount_value = excluded.discount_value, discount_label = excluded.discount_label,
          is_sibling_discount = excluded.is_sibling_discount
        RETURNING id`,
  );
}

export function clearSiblingDiscount(transaction, businessId) {
  return executeStatement(
    transaction,
    sql`UPDATE saved_discounts SET is_sibling_discount = false WHERE business_id = ${businessId}`,
  );
}

export function deleteSavedDiscount(transaction, discountId) {
  return executeStatement(transaction, sql`DELETE FROM saved_discounts WHERE id = ${discountId}`);
}
