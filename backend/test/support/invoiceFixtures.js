/** By default, 2 × S$40.00 without a discount, due on 31 March 2027. */
export function createDraft(school, student, fields) {
  return school.owner.post(`${school.path}/invoices`, {
    studentId: student.id,
    items: [{description: 'Private lesson', qty: 2, unitPriceCents: 4000}],
    discountType: 'NONE',
    discountValue: 0,
    dueDate: '2027-03-31',
    ...fields,
  });
}

export function createSentInvoice(school, student, fields) {
  return createDraft(school, student, {...fields, sendNow: true});
}

/** Posts to one of an invoice's action routes, such as `void`. */
export function changeInvoice(client, invoice, action, fields = {}) {
  return client.post(`/invoices/${invoice.id}/${action}`, fields);
}

/** Sends an invoice that grants a package: by default, four lessons for S$160.00, valid 35 days. */
export function sellPackage(school, student, packageTerms) {
  return createSentInvoice(school, student, {
    items: [{description: 'Monthly package', qty: 1, unitPriceCents: 16000}],
    packageTerms: {lessonCount: 4, validityDays: 35, ...packageTerms},
  });
}

export function getInvoice(client, invoice) {
  return client.get(`/invoices/${invoice.id}`);
}

export async function listInvoices(school, query) {
  return (await school.owner.get(`${school.path}/invoices?${new URLSearchParams(query)}`)).items;
}

export const SIBLING_DISCOUNT = {
  discountType: 'PERCENT',
  discountValue: 10,
  discountLabel: 'Sibling discount',
};

export function createSavedDiscount(school, fields) {
  return school.owner.post(`${school.path}/discounts`, {...SIBLING_DISCOUNT, ...fields});
}

export function setStandingDiscount(school, student, fields) {
  const discount = {...SIBLING_DISCOUNT, ...fields};
  return school.owner.put(`/students/${student.id}/standing-discount`, discount);
}

export function createOffer(school, fields) {
  return school.owner.post(`${school.path}/package-offers`, {
    name: 'Term package',
    lessonCount: 10,
    priceCents: 38000,
    validityDays: 90,
    ...fields,
  });
}

export function getBilling(school, student) {
  return school.owner.get(`/students/${student.id}/billing`);
}
