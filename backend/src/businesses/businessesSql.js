import {OWNER_PERMISSIONS} from '@otterlane/domain/permissions';

import {executeStatement, queryRow, sql} from '../database/query.js';

export function findBusiness(database, businessId) {
  return queryRow(
    database,
    sql`SELECT *, 'SGD' AS currency, auto_mark_enabled_at IS NOT NULL AS auto_mark_attendance
        FROM businesses WHERE id = ${businessId}`,
  );
}

export function insertBusiness(transaction, {user, now}, input) {
  return queryRow(
    transaction,
    sql`INSERT INTO businesses
          (name, pay_now_type, pay_now_proxy, timezone, owner_user_id, created_at)
        VALUES (${input.name}, ${input.payNowType}, ${input.payNowProxy}, ${input.timezone},
          ${user.id}, ${now})
        RETURNING id`,
  );
}

export function insertOwnerMembership(transaction, {user, now}, businessId) {
  return executeStatement(
    transaction,
    sql`INSERT INTO memberships (business_id, user_id, email, role, permissions, status, created_at)
        VALUES (${businessId}, ${user.id}, ${user.email}, 'OWNER', ${OWNER_PERMISSIONS}, 'ACTIVE',
          ${now})`,
  );
}

export function findSetupProgress(database, businessId) {
  return queryRow(
    database,
    sql`SELECT
          (
            SELECT id FROM students WHERE business_id = ${businessId} AND NOT archived
            ORDER BY sort_name LIMIT 1
          ) AS first_student_id,
          EXISTS (
            SELECT FROM students s JOIN credit_packages p ON p.student_id = s.id
            WHERE s.business_id = ${businessId}
          ) AS has_package,
          EXISTS (SELECT FROM sessions WHERE business_id = ${businessId}) AS has_session`,
  );
}
