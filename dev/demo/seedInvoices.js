import {addDays, addHours, createInstant, DEFAULT_TIMEZONE} from '@otterlane/domain/dates';
import {getDefaultDueDate} from '@otterlane/domain/invoiceTerms';

import {DISCOUNTS, OFFERS, sellOffer} from './seedPackages.js';

const PAYMENT_METHODS = ['PAYNOW', 'PAYNOW', 'BANK_TRANSFER', 'PAYNOW', 'CASH'];
const PAYMENT_DELAY_DAYS = [0, 1, 2, 8, 3, 6, 11, 1, 15];
const OVERDUE_STUDENT = 'Zara Khan';

const TEST_FEE = {description: 'SwimSafer assessment', qty: 1, unitPriceCents: 4500};
const SWIM_CAP = {description: 'Swim cap', qty: 1, unitPriceCents: 1200};
const EXTRA_LESSONS = {description: 'Private stroke clinic', qty: 2, unitPriceCents: 6500};

// Days ago, student and items of one-off invoices that were paid the next day.
const PAID_EXTRAS = [
  [26, 'Hana Sato', [EXTRA_LESSONS]],
  [19, 'Ava Lim', [TEST_FEE, SWIM_CAP]],
  [13, 'Kavin Raj', [TEST_FEE]],
  [7, 'Oliver Goh', [EXTRA_LESSONS, SWIM_CAP]],
];

function setClockToDate({clock}, date) {
  clock.setInstant(createInstant(date, '12:00', DEFAULT_TIMEZONE));
}

function changeInvoice(client, invoice, action, input = {}) {
  return client.post(`/invoices/${invoice.id}/${action}`, input);
}

async function seedFirstPayments(demo) {
  const {items} = await demo.owner.get(`${demo.path}/invoices`);
  const invoices = items.filter(invoice => invoice.studentName !== OVERDUE_STUDENT);
  for (const [index, invoice] of invoices.entries()) {
    const delayDays = PAYMENT_DELAY_DAYS[index % PAYMENT_DELAY_DAYS.length];
    const paymentMethod = PAYMENT_METHODS[index % PAYMENT_METHODS.length];
    const paymentRef = paymentMethod === 'CASH' ? null : `TXN${48210 + index * 37}`;
    setClockToDate(demo, addDays(demo.startDate, delayDays));
    await changeInvoice(demo.owner, invoice, 'mark-paid', {paymentMethod, paymentRef});
  }
}

async function seedPaidExtras(demo) {
  for (const [daysAgo, name, items] of PAID_EXTRAS) {
    const date = addDays(demo.today, -daysAgo);
    setClockToDate(demo, date);
    const invoice = await demo.owner.post(`${demo.path}/invoices`, {
      studentId: demo.studentIds[name],
      items,
      dueDate: getDefaultDueDate(date),
      sendNow: true,
    });
    setClockToDate(demo, addDays(date, 1));
    await changeInvoice(demo.owner, invoice, 'mark-paid', {paymentMethod: 'PAYNOW'});
  }
}

async function seedRecentSales(demo) {
  const {owner, parents, studentIds, today} = demo;

  setClockToDate(demo, addDays(today, -4));
  const mistaken = await sellOffer(demo, studentIds['Megan Chua'], OFFERS.term);
  await changeInvoice(owner, mistaken, 'void');
  const corrected = await sellOffer(
    demo,
    studentIds['Megan Chua'],
    OFFERS.term,
    DISCOUNTS.referral,
  );
  await changeInvoice(owner, corrected, 'mark-paid', {paymentMethod: 'PAYNOW'});

  setClockToDate(demo, addDays(today, -1));
  const claimed = await sellOffer(demo, studentIds['Ethan Teo'], OFFERS.starter);
  await sellOffer(demo, studentIds['Lucas Lim'], OFFERS.monthly);

  demo.clock.setInstant(addHours(demo.now, -2));
  await changeInvoice(parents['Marcus Teo'], claimed, 'claim-payment');
  await owner.post(`${demo.path}/invoices`, {
    studentId: studentIds['Chloe Ng'],
    items: [TEST_FEE, SWIM_CAP],
    dueDate: getDefaultDueDate(today),
  });
}

/** Leaves an invoice in every status. The parent test login has an unpaid, discounted one. */
export async function seedInvoices(demo) {
  await seedFirstPayments(demo);
  await seedPaidExtras(demo);
  await seedRecentSales(demo);
}
