import {groupByKey} from '@otterlane/domain/collections';
import {formatList} from '@otterlane/domain/textFormats';

import {sendNotices} from '../notifications/sendNotices.js';
import {markParentLinksInvited} from './invitationsSql.js';

/** Sends one invitation per email, naming all of that parent's children among `parentLinkIds`. */
export async function inviteParents(transaction, context, parentLinkIds) {
  const links = await markParentLinksInvited(transaction, parentLinkIds, context.now);
  const notices = [...groupByKey(links, link => link.email)].map(([email, parentLinks]) => {
    const childNames = formatList(parentLinks.map(link => link.studentName).sort());
    return {
      recipient: {email, userId: parentLinks[0].userId, audience: 'PARENT'},
      type: 'INVITE',
      title: `${context.business.name} invited you to Otterlane`,
      body: `See lesson times, lessons left and invoices for ${childNames}.`,
      subject: {invitationId: parentLinks[0].id},
    };
  });
  await sendNotices(transaction, context, notices);
}
