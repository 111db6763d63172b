import {queryRow, sql} from '../database/query.js';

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
