import {getAccount} from '../accounts/getAccount.js';
import {createNotFoundError} from '../http/ApiError.js';
import {deleteParentLink, lockParentLinks} from '../students/parentLinksSql.js';
import {findStudent} from '../students/studentsSql.js';
import {notifyParentLeft} from './notifyParentLeft.js';

/** Removes the caller's own link to the student, and returns their account. */
export async function leaveChild(transaction, context, studentId) {
  const links = await lockParentLinks(transaction, studentId);
  const ownLink = links.find(link => link.parentUserId === context.user.id);
  if (!ownLink) {
    throw createNotFoundError('studentId', studentId);
  }
  await deleteParentLink(transaction, ownLink);
  const student = await findStudent(transaction, context, studentId);
  await notifyParentLeft(transaction, context, [student]);
  return getAccount(transaction, context.user);
}
