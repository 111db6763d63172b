import assert from 'node:assert/strict';

import {addDays} from '@otterlane/domain/dates';

import {createApiClient} from '../../../dev/createApiClient.js';
import {assertCreditInvariants} from '../support/assertCreditInvariants.js';
import {
  createFamily,
  createPackage,
  createSchool,
  createSession,
  markSession,
  listNotifications,
} from '../support/fixtures.js';

const LESSONS_BOUGHT = 100;
export const INVOICE_SUBJECT_PATTERN = /^Invoice INV-/;

// A server process reads the system clock. No reminder or alert is due for a date this far ahead.
function getFutureDate(dayOffset) {
  return addDays(new Date().toISOString(), 30 + dayOffset);
}

/**
 * Creates a family with `size` sessions. Each of `marks` deducts one credit, and each of `invoices`
 * sends one invoice. Both hold functions of a server, which are safe to retry as the app does.
 */
export async function createWorkload(server, size) {
  const school = await createSchool(server);
  const {student, parent} = await createFamily(school);
  await createPackage(school, student, {lessonsBought: LESSONS_BOUGHT});
  const connectOwner = ({url}) => createApiClient(url, school.owner.token);
  const invoiceInput = {
    studentId: student.id,
    items: [{description: 'Private lesson', qty: 1, unitPriceCents: 4000}],
    dueDate: getFutureDate(0),
    sendNow: true,
  };

  const marks = [];
  const invoices = [];
  for (let index = 0; index < size; index += 1) {
    const startsAt = `${getFutureDate(index)}T08:00:00Z`;
    const session = await createSession(school, [student], {startsAt});
    const headers = {'idempotency-key': `invoice-${index}`};
    marks.push(target => markSession(connectOwner(target), session, 'ATTENDED'));
    invoices.push(target =>
      connectOwner(target).post(`${school.path}/invoices`, invoiceInput, headers),
    );
  }

  /** Reads what the writes stored, after checking that invoice numbers have no gap or repeat. */
  async function readCounts(target) {
    const owner = connectOwner(target);
    const {remainingCredits} = await owner.get(`/students/${student.id}`);
    const {items} = await owner.get(`${school.path}/invoices?limit=200`);
    const notices = await listNotifications(
      createApiClient(target.url, parent.token),
      'INVOICE_SENT',
    );
    await assertCreditInvariants(target.databasePool);
    assert.deepEqual(
      items.map(({number}) => Number(number.slice(-4))).sort((first, second) => first - second),
      items.map((invoice, index) => index + 1),
    );
    return {
      deductionCount: LESSONS_BOUGHT - remainingCredits,
      invoiceCount: items.length,
      noticeCount: notices.length,
    };
  }

  /** Checks that each of `records`, a session or invoice that a write returned, is stored. */
  async function assertStored(target, records) {
    for (const {id, number, status} of records) {
      const stored = await connectOwner(target).get(`/${number ? 'invoices' : 'sessions'}/${id}`);
      assert.deepEqual({number: stored.number, status: stored.status}, {number, status});
    }
  }

  const writes = marks.flatMap((mark, index) => [mark, invoices[index]]);
  return {marks, invoices, writes, readCounts, assertStored};
}

/**
 * Sends all `writes` at once, and calls `interrupt` when a quarter of them have succeeded. Returns
 * `{records, errors}`: the responses of the writes that succeeded, and the errors of the others.
 */
export async function interruptWrites(server, writes, interrupt) {
  const records = [];
  const errors = [];
  async function addRecord(record) {
    records.push(record);
    if (records.length === writes.length / 4) {
      await interrupt();
    }
  }
  await Promise.all(
    writes.map(write => write(server).then(addRecord, error => errors.push(error))),
  );
  return {records, errors};
}
