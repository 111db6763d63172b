import {createInvoiceEmailParts} from '../invoices/createInvoiceEmailParts.js';
import {findInvoiceView} from '../invoices/invoiceViewsSql.js';
import {renderEmail} from '../mail/renderEmail.js';
import {deliverOutgoingEmail} from './deliverOutgoingEmail.js';
import {findOutgoingEmail} from './deliverySql.js';

// An overdue notice needs a new PDF, because the QR in the first one expired on the due date.
const TYPES_WITH_INVOICE = ['INVOICE_SENT', 'INVOICE_OVERDUE'];

function createAppLink(publicUrl, {invitationId}) {
  return invitationId
    ? {label: 'Open the invitation', url: `${publicUrl}/invitations/${invitationId}`}
    : {label: 'Open Otterlane', url: `${publicUrl}/open`};
}

// The invoice is read at delivery, so one that was paid or voided in the meantime carries no QR.
async function loadInvoiceParts(databasePool, now, {type, payload}) {
  const invoice =
    TYPES_WITH_INVOICE.includes(type) &&
    (await findInvoiceView(databasePool, now, payload.invoiceId));
  return invoice ? createInvoiceEmailParts(invoice, now) : {};
}

export async function sendNoticeEmail(dependencies, {emailId}) {
  const {databasePool, clock, config} = dependencies;
  const email = await findOutgoingEmail(databasePool, emailId);
  if (!email) {
    return;
  }
  const now = clock.getCurrentInstant();
  const {title, body, businessName} = email.payload;
  const {tables, note, attachments} = await loadInvoiceParts(databasePool, now, email);
  const content = renderEmail({
    brandName: businessName,
    title,
    body,
    tables,
    note,
    link: createAppLink(config.publicUrl, email.payload),
    footer: `Sent by Otterlane for ${businessName}.`,
  });
  await deliverOutgoingEmail(dependencies, emailId, {to: email.recipient, ...content, attachments});
}
