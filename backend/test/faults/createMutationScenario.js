import {mock} from 'node:test';

import {createAccessScenario} from '../access/createAccessScenario.js';
import {createSeries, createSession, listSessions} from '../support/fixtures.js';
import {changeInvoice, createDraft, createSentInvoice} from '../support/invoiceFixtures.js';
import {buildValidInput} from './buildValidInput.js';

// Every request then finds the same records, and none is refused for what an earlier one changed.
function rollBackEveryWrite(databasePool) {
  const connect = databasePool.connect.bind(databasePool);
  mock.method(databasePool, 'connect', async () => {
    const client = await connect();
    return {
      query: (statement, values) =>
        client.query(
          statement === 'COMMIT' ? 'SET CONSTRAINTS ALL IMMEDIATE; ROLLBACK' : statement,
          values,
        ),
      release: client.release,
    };
  });
  mock.method(databasePool, 'query', async (statement, values) => {
    const client = await connect();
    try {
      await client.query('BEGIN');
      return await client.query(statement, values);
    } finally {
      await client.query('ROLLBACK');
      client.release();
    }
  });
}

/** Returns `buildValidRequest(route)`, which gives `{client, path, query, body}` for any route. */
export async function createMutationScenario(server) {
  const {clients, allowedRoles, buildPath} = await createAccessScenario(server);
  const school = {server, owner: clients.owner, path: buildPath('/businesses/:businessId')};
  const student = {id: buildPath(':studentId')};
  const coachMembershipId = clients.assignedCoach.membership.id;
  await createSeries(school, [student], {
    startDate: '2027-03-08',
    occurrences: 2,
    coachMembershipId,
  });
  const [session] = await listSessions(school, {from: '2027-03-08'});
  await createSession(school, [student], {startsAt: '2027-03-08T18:00:00+08:00'});
  const draft = await createDraft(school, student);
  const claimedInvoice = await createSentInvoice(school, student);
  await changeInvoice(clients.parent, claimedInvoice, 'claim-payment');
  rollBackEveryWrite(server.databasePool);

  const invoiceIdsByRoute = {
    'PATCH /invoices/:invoiceId': draft.id,
    'POST /invoices/:invoiceId/reject-claim': claimedInvoice.id,
  };
  const fieldValues = {
    studentId: student.id,
    sessionId: session.id,
    version: session.version,
    excludedSessionIds: [],
    markedSessionId: session.id,
    id: session.id,
    membershipId: coachMembershipId,
    coachMembershipId: clients.owner.membership.id,
    replacementMembershipId: clients.markAttendance.membership.id,
    offerId: buildPath(':offerId'),
    renewedFromPackageId: buildPath(':packageId'),
    notificationIds: [],
    previousOutcome: null,
    totalCents: undefined,
    cursor: undefined,
    email: 'new@example.com',
    parentEmail: 'new@example.com',
    code: '123456',
    payNowProxy: '91234567',
    uen: '200000000A',
    timezone: 'Pacific/Kiritimati',
    birthYear: 2018,
    location: 'Bishan Pool',
    startTime: '16:00',
    endsAt: '2027-03-08T12:00:00.000Z',
    occurrences: undefined,
    receivedOn: '2027-03-01',
    weekStart: '2027-03-01',
    dryRun: 'false',
  };
  const csvBody = 'Name,Birth year,Lessons left,Expires on\nBen Tan,2018,4,2027-03-08';

  return function buildValidRequest({method, url, schema = {}}) {
    const routeName = `${method} ${url}`;
    const pathTemplate = url
      .replace(':sessionId', session.id)
      .replace(':invoiceId', invoiceIdsByRoute[routeName] ?? ':invoiceId');
    return {
      client: url.startsWith('/family/') ? clients.parent : clients[allowedRoles[routeName][0]],
      path: buildPath(pathTemplate),
      query: buildValidInput(schema.querystring, fieldValues),
      body: schema.consumes?.includes('text/csv')
        ? csvBody
        : buildValidInput(schema.body, fieldValues),
    };
  };
}
