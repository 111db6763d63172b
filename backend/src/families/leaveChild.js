import {getAccount} from '../accounts/getAccount.js';
import {createNotFoundError} from '../http/ApiError.js';
import {listStaffRecipients} from '../notifications/recipientsSql.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {deleteParentLink, lockParentLinks} from '../students/parentLinksSql.js';
import {findStudent} from '../students/studentsSql.js';

async function notifyOwner(transaction, context, studentId) {
  const {user, business} = context;
  const student = await findStudent(transaction, context, studentId);
  const staff = await listStaffRecipients(transaction, business.id);
  await sendNotices(transaction, context, [
    {
      recipient: staff.find(recipient => recipient.role === 'OWNER'),
      type: 'PARENT_LEFT',
      title: `A parent stopped following ${student.name} at ${business.name}`,
      body: `${user.email} no longer gets lesson changes, reminders or invoices for ${student.name}.`,
      subject: {studentId},
    },
  ]);
}

/** Removes the caller's own link to the student, and returns their account. */
export async function leaveChild(transaction, context, studentId) {
  const links = await lockParentLinks(transaction, studentId);
  const ownLink = links.find(link => link.parentUserId === context.user.id);
  if (!ownLink) {
    throw createNotFoundError('studentId', studentId);
  }
  await deleteParentLink(transaction, ownLink);
  await notifyOwner(transaction, context, studentId);
  return getAccount(transaction, context.user);
}
