import {executeStatement, queryRow, queryRows, sql} from '../database/query.js';

export function listPackageOffers(database, businessId) {
  return queryRows(
    database,
    sql`SELECT * FROM package_offers WHERE business_id = ${businessId}
        ORDER BY lesson_count, price_cents, name`,
  );
}

export function findPackageOffer(database, businessId, offerId) {
  return queryRow(
    database,
    sql`SELECT * FROM package_offers WHERE business_id = ${businessId} AND id = ${offerId}`,
  );
}

export function insertPackageOffer(transaction, businessId, offer) {
  return queryRow(
    transaction,
    sql`INSERT INTO package_offers (business_id, name, lesson_count, price_cents, validity_days)
        VALUES (${businessId}, ${offer.name}, ${offer.lessonCount}, ${offer.priceCents},
          ${offer.validityDays})
        RETURNING *`,
  );
}

export function deletePackageOffer(transaction, offerId) {
  return executeStatement(transaction, sql`DELETE FROM package_offers WHERE id = ${offerId}`);
}
