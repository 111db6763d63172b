import assert from 'node:assert/strict';
import {test} from 'node:test';

import pg from 'pg';

import {executeStatement, queryRow, sql} from '../../src/database/query.js';
import {createSchool} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

// Each family is one parent, one student and one session, which share an id.
function insertFamilies({business, owner}, familyCount) {
  return executeStatement(
    server.databasePool,
    sql`WITH families AS MATERIALIZED (
          SELECT gen_random_uuid() AS id, 'parent' || number || '@example.com' AS email
          FROM generate_series(1, ${familyCount}) number
        ),
        new_users AS (
          INSERT INTO users (id, email, created_at) SELECT id, email, now() FROM families
        ),
        new_students AS (
          INSERT INTO students (id, business_id, name, created_at)
          SELECT id, ${business.id}, 'Ava Lim', now() FROM families
        ),
        new_links AS (
          INSERT INTO parent_links (student_id, parent_user_id, invite_email, invited_at, created_at)
          SELECT id, id, email, now(), now() FROM families
        ),
        new_sessions AS (
          INSERT INTO sessions
            (id, business_id, coach_membership_id, starts_at, duration_min, location)
          SELECT id, ${business.id}, ${owner.membership.id}, '2027-03-01T16:00+08', 45, 'Bishan Pool'
          FROM families
        )
        INSERT INTO session_students (session_id, student_id) SELECT id, id FROM families`,
  );
}

test('one run records 5,000 due reminders with fewer than 20 statements', async context => {
  await insertFamilies(await createSchool(server), 5000);
  const query = context.mock.method(pg.Client.prototype, 'query');

  await server.runJob('sendReminders');

  const statementCount = query.mock.callCount();
  const {count} = await queryRow(server.databasePool, sql`SELECT count(*) FROM notifications`);
  assert.equal(count, 5000);
  assert.ok(statementCount > 0 && statementCount < 20, `executed ${statementCount} statements`);
});
