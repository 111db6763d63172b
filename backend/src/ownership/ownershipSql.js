import {executeStatement, queryColumn, queryRow, sql} from '../database/query.js';

/** Serialises the transfers and the closing of one business. */
export function lockBusiness(transaction, businessId) {
  return queryRow(
    transaction,
    sql`SELECT owner_user_id, closed_at FROM businesses WHERE id = ${businessId} FOR NO KEY UPDATE`,
  );
}

export async function getTransfer(database, businessId) {
  const recipient = await queryRow(
    database,
    sql`SELECT id, name, color_index FROM coaches
        WHERE business_id = ${businessId} AND is_transfer_offered`,
  );
  return {recipient: recipient ?? null};
}

export function clearTransferOffer(transaction, businessId) {
  return executeStatement(
    transaction,
    sql`UPDATE memberships SET is_transfer_offered = false
        WHERE business_id = ${businessId} AND is_transfer_offered`,
  );
}

export function listActiveStudentIds(database, businessId) {
  return queryColumn(
    database,
    sql`SELECT id FROM students WHERE business_id = ${businessId} AND NOT archived`,
  );
}
