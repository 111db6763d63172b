/** A sent invoice of 2 × S$40.00 less 10%, in the shape of the API's response. */
export function buildInvoice({issuer, ...fields} = {}) {
  return {
    number: 'INV-2027-0105',
    status: 'SENT',
    studentName: 'Ava Lim',
    items: [{description: 'Private lesson', qty: 2, unitPriceCents: 4000}],
    discountType: 'PERCENT',
    discountValue: 10,
    discountLabel: 'Sibling discount',
    subtotalCents: 8000,
    discountCents: 800,
    totalCents: 7200,
    gstRatePercent: null,
    gstCents: 0,
    sentAt: '2027-03-01T01:00:00.000Z',
    dueDate: '2027-03-31',
    isOverdue: false,
    isPayeeOutdated: false,
    issuer: {
      name: 'Test Swim',
      payNowType: 'UEN',
      payNowProxy: '200000000A',
      timezone: 'Asia/Singapore',
      ...issuer,
    },
    ...fields,
  };
}
