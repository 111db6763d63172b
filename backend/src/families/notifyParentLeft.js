import {formatList} from '@otterlane/domain/textFormats';

import {findOwnerRecipient} from '../notifications/recipientsSql.js';
import {sendNotices} from '../notifications/sendNotices.js';

/** Tells the Owner, without naming the parent, who may be deleting their account. */
export async function notifyParentLeft(transaction, context, children) {
  const childNames = formatList(children.map(child => child.name));
  await sendNotices(transaction, context, [
    {
      recipient: await findOwnerRecipient(transaction, context.business.id),
      type: 'PARENT_LEFT',
      title: `A parent stopped following ${childNames} at ${context.business.name}`,
      body: 'They no longer get lesson changes, reminders or invoices.',
      subject: {studentId: children[0].id},
    },
  ]);
}
