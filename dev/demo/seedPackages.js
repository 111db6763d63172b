import {addDays, DEFAULT_TIMEZONE, getLocalDate} from '@otterlane/domain/dates';
import {getDefaultDiscount} from '@otterlane/domain/discounts';
import {convertOfferToSale, getDefaultDueDate} from '@otterlane/domain/invoiceTerms';

export const OFFERS = {
  monthly: {name: 'Monthly package', lessonCount: 4, priceCents: 16000, validityDays: 60},
  starter: {name: 'Starter package', lessonCount: 6, priceCents: 23400, validityDays: 60},
  intensive: {name: 'Intensive package', lessonCount: 8, priceCents: 30400, validityDays: 45},
  term: {name: 'Term package', lessonCount: 12, priceCents: 43200, validityDays: 100},
};

export const DISCOUNTS = {
  sibling: {discountType: 'PERCENT', discountValue: 10, discountLabel: 'Sibling discount'},
  referral: {discountType: 'FIXED', discountValue: 2000, discountLabel: 'Referral'},
  bursary: {discountType: 'PERCENT', discountValue: 50, discountLabel: 'Bursary'},
};

// Five or six lessons have been held, so these leave students well stocked, low, expiring or owing.
const FIRST_OFFERS = ['term', 'monthly', 'starter', 'term', 'intensive', 'starter', 'monthly'];
const DISCOUNTED_SIBLINGS = ['Lucas Lim', 'Aisyah Rahman', 'Diya Menon'];

/** Sends an invoice for `offer` with the student's standing discount, at the clock's instant. */
export async function sellOffer({owner, path, clock}, studentId, offer, fields) {
  const date = getLocalDate(clock.getCurrentInstant(), DEFAULT_TIMEZONE);
  const {standingDiscount} = await owner.get(`/students/${studentId}/billing`);
  const {item, packageTerms} = convertOfferToSale(offer);
  return owner.post(`${path}/invoices`, {
    studentId,
    items: [item],
    packageTerms,
    dueDate: getDefaultDueDate(date),
    ...getDefaultDiscount(standingDiscount, date),
    sendNow: true,
    ...fields,
  });
}

async function seedPriceList({owner, path, studentIds, today}) {
  for (const offer of Object.values(OFFERS)) {
    await owner.post(`${path}/package-offers`, offer);
  }
  for (const [key, discount] of Object.entries(DISCOUNTS)) {
    await owner.post(`${path}/discounts`, {...discount, isSiblingDiscount: key === 'sibling'});
  }
  for (const name of DISCOUNTED_SIBLINGS) {
    await owner.put(`/students/${studentIds[name]}/standing-discount`, DISCOUNTS.sibling);
  }
  await owner.put(`/students/${studentIds['Nadia Hafiz']}/standing-discount`, {
    ...DISCOUNTS.bursary,
    endsOn: addDays(today, 90),
  });
}

export async function seedPackages(demo) {
  await seedPriceList(demo);
  for (const [index, studentId] of Object.values(demo.studentIds).entries()) {
    await sellOffer(demo, studentId, OFFERS[FIRST_OFFERS[index % FIRST_OFFERS.length]]);
  }
}
