import {groupByKey} from '@otterlane/domain/collections';

import {listParentRecipients} from '../notifications/recipientsSql.js';
import {sendNotices} from '../notifications/sendNotices.js';

/**
 * Sends each parent one notice per invoice, because each invoice has its own PDF and is paid on
 * its own. `describeNotice(invoice, context)` returns the notice's `{type, title, body}`.
 */
export async function notifyInvoiceParents(transaction, context, invoices, describeNotice) {
  const invoicesByStudent = groupByKey(invoices, invoice => invoice.studentId);
  const parents = await listParentRecipients(transaction, [...invoicesByStudent.keys()]);
  const notices = parents.flatMap(recipient =>
    recipient.children.flatMap(child =>
      invoicesByStudent.get(child.id).map(invoice => ({
        recipient,
        subject: {invoiceId: invoice.id, studentId: child.id},
        ...describeNotice({...invoice, studentName: child.name}, context),
      })),
    ),
  );
  await sendNotices(transaction, context, notices);
}
