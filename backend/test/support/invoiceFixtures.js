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
