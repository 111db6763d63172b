import {queryRow, queryRows, sql} from '../database/query.js';

/**
 * Returns one recipient per parent email, with that parent's `children` among `studentIds`, linked
 * ones first. A parent who is invited but not linked has a null `userId`, and so gets email only.
 */
export function listParentRecipients(database, studentIds) {
  return queryRows(
    database,
    sql`SELECT l.invite_email AS email, max(l.parent_user_id::text) AS user_id,
          'PARENT' AS audience,
          json_agg(
            json_build_object('id', s.id, 'name', s.name)
            ORDER BY l.parent_user_id IS NULL, s.sort_name
          ) AS children
        FROM parent_links l JOIN students s ON s.id = l.student_id
        WHERE l.student_id = ANY (${studentIds}) AND l.invited_at IS NOT NULL
        GROUP BY l.invite_email`,
  );
}

function selectStaffRecipients(businessId) {
  return sql`
    SELECT id AS membership_id, email, user_id, role, status, permissions, 'STAFF' AS audience
    FROM memberships WHERE business_id = ${businessId} AND status = 'ACTIVE'`;
}

/** Returns the business's active memberships as recipients. */
export function listStaffRecipients(database, businessId) {
  return queryRows(database, selectStaffRecipients(businessId));
}

/** Returns undefined unless the membership is active. */
export function findStaffRecipient(database, businessId, membershipId) {
  return queryRow(database, sql`${selectStaffRecipients(businessId)} AND id = ${membershipId}`);
}

export function findOwnerRecipient(database, businessId) {
  return queryRow(database, sql`${selectStaffRecipients(businessId)} AND role = 'OWNER'`);
}
