import {renderEmail} from '../mail/renderEmail.js';
import {deleteOutgoingEmail, findOutgoingEmail} from './deliverySql.js';

function createAppLink(publicUrl, {invitationId}) {
  return invitationId
    ? {label: 'Open the invitation', url: `${publicUrl}/invitations/${invitationId}`}
    : {label: 'Open Otterlane', url: `${publicUrl}/open`};
}

export async function sendNoticeEmail({databasePool, mailer, config}, {emailId}) {
  const email = await findOutgoingEmail(databasePool, emailId);
  if (!email) {
    return;
  }
  const {title, body, businessName} = email.payload;
  const content = renderEmail({
    title,
    body,
    link: createAppLink(config.publicUrl, email.payload),
    footer: `Sent by Otterlane for ${businessName}.`,
  });
  await mailer.sendEmail({to: email.recipient, ...content});
  await deleteOutgoingEmail(databasePool, emailId);
}
