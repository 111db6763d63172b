import {queryRow, queryRows, sql} from '../database/query.js';

export function findUser(database, userId) {
  return queryRow(database, sql`SELECT * FROM users WHERE id = ${userId}`);
}

export function findUserByEmail(database, email) {
  return queryRow(database, sql`SELECT * FROM users WHERE email = ${email} AND deleted_at IS NULL`);
}

export function insertUser(transaction, email, now) {
  return queryRow(
    transaction,
    sql`INSERT INTO users (email, created_at) VALUES (${email}, ${now}) RETURNING *`,
  );
}

export function listUserMemberships(database, userId) {
  return queryRows(
    database,
    sql`SELECT m.*, json_build_object(
          'id', b.id, 'name', b.name, 'timezone', b.timezone,
          'hasTeam', EXISTS (
            SELECT FROM memberships
            WHERE business_id = b.id AND role = 'COACH' AND status = 'ACTIVE'
          )
        ) AS business
        FROM memberships m JOIN businesses b ON b.id = m.business_id
        WHERE m.user_id = ${userId} AND b.closed_at IS NULL
        ORDER BY m.created_at, m.id`,
  );
}

export function listUserChildren(database, userId) {
  return queryRows(
    database,
    sql`SELECT s.id, s.name, s.business_id, b.name AS business_name, b.timezone
        FROM parent_links l
        JOIN students s ON s.id = l.student_id
        JOIN businesses b ON b.id = s.business_id
        WHERE l.parent_user_id = ${userId} AND b.closed_at IS NULL
        ORDER BY s.archived, s.sort_name, s.id`,
  );
}
