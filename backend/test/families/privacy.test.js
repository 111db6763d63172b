import assert from 'node:assert/strict';
import {test} from 'node:test';

import {listUniqueValues} from '@otterlane/domain/collections';

import {createAccessScenario} from '../access/createAccessScenario.js';
import {createPrivacyScenario} from '../support/createPrivacyScenario.js';
import {createStudent} from '../support/fixtures.js';
import {readEmailedCode} from '../support/readEmailedCode.js';
import {readPdfPages} from '../support/readPdf.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const {allowedRoles} = await createAccessScenario(server);
const parentRouteNames = Object.keys(allowedRoles).filter(routeName =>
  allowedRoles[routeName].includes('parent'),
);

async function requestSignInCode({parent}) {
  const {email} = parent.user;
  await server.anonymous.post('/auth/code', {email});
  return {email, code: await readEmailedCode(server, email)};
}

// The query or body of each route that does not succeed without one.
const ROUTE_INPUTS = {
  'GET /students/:studentId/sessions': () => ({from: '2027-03-01', to: '2027-03-31'}),
  'POST /auth/code': ({parent}) => ({email: parent.user.email}),
  'POST /auth/verify': requestSignInCode,
  'POST /businesses': ({school}) => school.business,
  'POST /delete-account/code': ({parent}) => ({email: parent.user.email}),
  'POST /delete-account/confirm': requestSignInCode,
  'POST /device-tokens': () => ({token: 'device-token', platform: 'IOS'}),
  'POST /device-tokens/unregister': () => ({token: 'device-token'}),
  'POST /invitations/:invitationId/answer': () => ({isAccepted: true}),
  'POST /students/:studentId/sessions/:sessionId/report-absence': ({session}) => ({
    startsAt: session.startsAt,
  }),
};

async function sendParentRequest(scenario, routeName, parameterOverrides) {
  const {school, parent, student, session, invoice} = scenario;
  const sibling = await createStudent(school, {name: 'Lucas Lim', parentEmail: parent.user.email});
  const parameters = {
    studentId: student.id,
    sessionId: session.id,
    invoiceId: invoice.id,
    invitationId: sibling.parentLinks[0].id,
    ...parameterOverrides,
  };
  const [method, url] = routeName.split(' ');
  const path = url.replace(/:(\w+)/g, (match, name) => parameters[name]);
  const input = (await ROUTE_INPUTS[routeName]?.(scenario)) ?? {};
  return method === 'GET'
    ? parent.sendRequest(method, `${path}?${new URLSearchParams(input)}`)
    : parent.sendRequest(method, path, input);
}

function listLeakedValues({privateValues}, content) {
  const text = JSON.stringify(content);
  return privateValues.filter(value => text.includes(value));
}

/** Sends the reminder and the billing alerts that are due a day before the scenario's session. */
async function deliverNotices() {
  server.clock.setInstant('2027-03-02T16:00:00+08:00');
  await server.runJob('sendReminders');
  await server.runJob('sendBillingAlerts');
  await server.drainJobs();
}

test("no notice to a parent, of any type, holds another person's data", async () => {
  const scenario = await createPrivacyScenario(server);
  const {parent} = scenario;
  await deliverNotices();

  const {items: inboxRows} = await parent.get('/notifications');
  const pushes = server.pushGateway.sends.filter(send => send.userId === parent.user.id);
  const emails = server.mailer.listEmailsTo(parent.user.email).map(email => ({
    ...email,
    attachments: email.attachments?.map(({filename, content}) => [filename, readPdfPages(content)]),
  }));

  assert.deepEqual(listLeakedValues(scenario, [inboxRows, pushes, emails]), []);
  assert.deepEqual(listUniqueValues(pushes.map(push => push.payload.type)).sort(), [
    'CANCELLED',
    'COACH_CHANGED',
    'CREDITS_EXPIRING',
    'INVOICE_OVERDUE',
    'INVOICE_SENT',
    'INVOICE_VOIDED',
    'LOW_CREDITS',
    'PAYMENT_CONFIRMED',
    'PAYMENT_REJECTED',
    'REMINDER',
    'RESCHEDULED',
    'RESTORED',
    'STUDENT_ADDED',
    'STUDENT_REMOVED',
  ]);
});

test("the leak check detects the other child in the Owner's view of the group", async () => {
  const scenario = await createPrivacyScenario(server);

  const session = await scenario.school.owner.get(`/sessions/${scenario.session.id}`);

  assert.deepEqual(listLeakedValues(scenario, session), [
    'Quentin',
    scenario.otherStudent.id,
    'chickenpox',
  ]);
});

for (const routeName of parentRouteNames) {
  test(`${routeName} gives a parent no private data`, async () => {
    const scenario = await createPrivacyScenario(server);

    const {status, body} = await sendParentRequest(scenario, routeName);

    assert.ok(status < 300, `expected 2xx, received ${status}: add the route to ROUTE_INPUTS`);
    assert.deepEqual(listLeakedValues(scenario, body), []);
  });
}

// Description, path parameter, and the scenario's record that the parameter names.
const HIDDEN_RECORDS = [
  ["another family's child", 'studentId', 'otherStudent'],
  ["another family's invoice", 'invoiceId', 'otherInvoice'],
  ['a draft for their own child', 'invoiceId', 'draft'],
];

for (const [description, parameterName, recordName] of HIDDEN_RECORDS) {
  test(`every parent route answers 404 for ${description}`, async () => {
    const scenario = await createPrivacyScenario(server);
    const overrides = {[parameterName]: scenario[recordName].id};

    for (const routeName of parentRouteNames.filter(name => name.includes(`:${parameterName}`))) {
      const {status} = await sendParentRequest(scenario, routeName, overrides);

      assert.equal(status, 404, routeName);
    }
  });
}
