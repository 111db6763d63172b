import {createBulkCancellation, createClosure} from './cancellationFixtures.js';
import {addParentLink, moveSession, reportAbsence} from './familyFixtures.js';
import {
  changeSession,
  createCoach,
  createFamily,
  createPackage,
  createSchool,
  createSeries,
  createUniqueEmail,
  createUser,
  listSessions,
  markSession,
} from './fixtures.js';
import {changeInvoice, createDraft, createSentInvoice} from './invoiceFixtures.js';
import {assignCoach} from './teamFixtures.js';

async function createFamilies(school) {
  const family = await createFamily(school, {notes: 'Staff only: pays late'});
  const email = createUniqueEmail('second');
  await addParentLink(school, family.student, email);
  const secondParent = await createUser(school.server, {name: 'Desmond Seah', email});
  const otherFamily = await createFamily(school, {name: 'Quentin Zhuo'});
  await otherFamily.parent.patch('/me', {name: 'Ursula Varghese'});
  return {family, secondParent, otherFamily};
}

/** Puts both children in one group, and makes every kind of change. Returns an unchanged session. */
async function createGroupSessions(school, family, otherFamily) {
  const {owner} = school;
  await createSeries(school, [family.student, otherFamily.student]);
  const [marked, unchanged, , moved, restored, covered, regrouped] = await listSessions(school);

  await markSession(owner, marked, 'ATTENDED');
  await reportAbsence(otherFamily, unchanged, 'Has chickenpox');
  await createClosure(school, {startDate: '2027-03-08'});
  await moveSession(school, moved, '2027-03-11T17:00:00+08:00');
  const cancelled = await changeSession(owner, restored, 'cancel', {reason: 'Lightning'});
  await changeSession(owner, cancelled, 'restore');
  await assignCoach(school, covered, await createCoach(school));
  let session = regrouped;
  for (const {student} of [family, otherFamily]) {
    const input = {studentId: student.id, scope: 'THIS_ONLY'};
    session = await changeSession(owner, session, 'remove-student', input);
    session = await changeSession(owner, session, 'add-student', input);
  }
  await createBulkCancellation(school, {
    startsAt: '2027-03-24T00:00:00+08:00',
    endsAt: '2027-03-25T00:00:00+08:00',
  });
  return unchanged;
}

/** Returns an unpaid `invoice` that is due on 1 March, and a `draft`. `payer` claims a payment. */
async function createBillingRecords(school, student, payer) {
  await createPackage(school, student, {lessonsBought: 2, expiresOn: '2027-03-09'});
  const invoice = await createSentInvoice(school, student, {dueDate: '2027-03-01'});
  const claimed = await createSentInvoice(school, student);
  await changeInvoice(payer, claimed, 'claim-payment');
  await changeInvoice(school.owner, claimed, 'reject-claim', {reason: 'Not received'});
  await changeInvoice(payer, claimed, 'claim-payment');
  await changeInvoice(school.owner, claimed, 'mark-paid', {paymentMethod: 'PAYNOW'});
  await changeInvoice(school.owner, await createSentInvoice(school, student), 'void');
  const items = [{description: 'Unsent draft line', qty: 1, unitPriceCents: 100}];
  return {invoice, draft: await createDraft(school, student, {items})};
}

/**
 * Builds a school in which `parent` has a child in a group with another family's child.
 * `privateValues` are the texts and ids that must never reach `parent`.
 */
export async function createPrivacyScenario(server) {
  const school = await createSchool(server);
  const {family, secondParent, otherFamily} = await createFamilies(school);
  const {invoice, draft} = await createBillingRecords(school, family.student, secondParent);
  const otherBilling = await createBillingRecords(school, otherFamily.student, otherFamily.parent);
  const session = await createGroupSessions(school, family, otherFamily);

  const privateValues = [
    'Quentin',
    otherFamily.student.id,
    'chickenpox',
    otherBilling.invoice.id,
    'Ursula',
    otherFamily.parent.user.id,
    otherFamily.parent.user.email,
    'Desmond',
    secondParent.user.id,
    secondParent.user.email,
    'Staff only',
    'Unsent draft line',
    draft.id,
  ];
  return {
    ...family,
    session,
    invoice,
    draft,
    otherStudent: otherFamily.student,
    otherInvoice: otherBilling.invoice,
    school,
    privateValues,
  };
}
