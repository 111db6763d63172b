import {queryRow, queryRows, sql} from '../database/query.js';

export function findCoach(database, businessId, membershipId) {
  return queryRow(
    database,
    sql`SELECT * FROM coaches WHERE business_id = ${businessId} AND id = ${membershipId}`,
  );
}

export function listCoaches(database, businessId) {
  return queryRows(
    database,
    sql`SELECT * FROM coaches WHERE business_id = ${businessId} ORDER BY lower(name), id`,
  );
}

/** Returns undefined when the business already has a membership with this email. */
export function insertInvitedMembership(transaction, {business, now}, {email, permissions}) {
  return queryRow(
    transaction,
    sql`INSERT INTO memberships
          (business_id, email, role, permissions, status, color_index, created_at)
        VALUES (${business.id}, ${email}, 'COACH', ${permissions}, 'INVITED',
          (SELECT max(color_index) + 1 FROM memberships WHERE business_id = ${business.id}), ${now})
        ON CONFLICT (business_id, email) DO NOTHING
        RETURNING *`,
  );
}
