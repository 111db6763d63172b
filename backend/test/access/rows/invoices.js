import {
  createOffer,
  createSavedDiscount,
  createSentInvoice,
} from '../../support/invoiceFixtures.js';

const MANAGERS = ['owner', 'manageInvoices'];

export const ALLOWED_ROLES = {
  'GET /businesses/:businessId/invoices': MANAGERS,
  'POST /businesses/:businessId/invoices': MANAGERS,
  'GET /businesses/:businessId/invoice-summary': MANAGERS,
  'POST /businesses/:businessId/invoice-reissues': ['owner'],
  'GET /invoices/:invoiceId': [...MANAGERS, 'parent'],
  'PATCH /invoices/:invoiceId': MANAGERS,
  'DELETE /invoices/:invoiceId': MANAGERS,
  'POST /invoices/:invoiceId/send': MANAGERS,
  'POST /invoices/:invoiceId/resend': MANAGERS,
  'POST /invoices/:invoiceId/copy': MANAGERS,
  'POST /invoices/:invoiceId/void': MANAGERS,
  'POST /invoices/:invoiceId/mark-paid': MANAGERS,
  'POST /invoices/:invoiceId/undo-payment': MANAGERS,
  'POST /invoices/:invoiceId/claim-payment': ['parent'],
  'POST /invoices/:invoiceId/reject-claim': ['owner'],
  'GET /businesses/:businessId/discounts': MANAGERS,
  'POST /businesses/:businessId/discounts': MANAGERS,
  'PUT /discounts/:discountId': MANAGERS,
  'DELETE /discounts/:discountId': MANAGERS,
  'GET /businesses/:businessId/standing-discounts': MANAGERS,
  'PUT /students/:studentId/standing-discount': MANAGERS,
  'DELETE /students/:studentId/standing-discount': MANAGERS,
  'GET /students/:studentId/billing': MANAGERS,
  'GET /businesses/:businessId/package-offers': MANAGERS,
  'POST /businesses/:businessId/package-offers': MANAGERS,
  'PUT /package-offers/:offerId': MANAGERS,
  'DELETE /package-offers/:offerId': MANAGERS,
  'GET /businesses/:businessId/renewals': MANAGERS,
  'POST /businesses/:businessId/renewals': MANAGERS,
};

export async function createPathParameters({school, student}) {
  return {
    invoiceId: (await createSentInvoice(school, student)).id,
    discountId: (await createSavedDiscount(school)).id,
    offerId: (await createOffer(school)).id,
  };
}
