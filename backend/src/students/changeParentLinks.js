// Each action returns the student with their updated `parentLinks`.
import {createConflictError, createFieldError, createNotFoundError} from '../http/ApiError.js';
import {inviteParents} from '../invitations/inviteParents.js';
import {getStudent} from './getStudent.js';
import {deleteParentLink, insertParentLink, lockParentLinks} from './parentLinksSql.js';

async function lockParentLink(transaction, {studentId, parentLinkId}) {
  const links = await lockParentLinks(transaction, studentId);
  const link = links.find(({id}) => id === parentLinkId);
  if (!link) {
    throw createNotFoundError('parentLinkId', parentLinkId);
  }
  return link;
}

function assertLinkPending(link) {
  if (link.status !== 'PENDING') {
    const message = `parent link status: expected PENDING, found ${link.status}`;
    throw createConflictError('PARENT_ALREADY_LINKED', message);
  }
}

async function insertUniqueLink(transaction, {now}, studentId, email) {
  const link = await insertParentLink(transaction, studentId, email, now);
  if (!link) {
    const message = `student ${studentId} already has a parent link with this email`;
    throw createFieldError('DUPLICATE_PARENT_EMAIL', 'email', message);
  }
  return link;
}

export async function addParentLink(transaction, context, {studentId}, {email}) {
  const link = await insertUniqueLink(transaction, context, studentId, email);
  await inviteParents(transaction, context, [link.id]);
  return getStudent(transaction, context, studentId);
}

/**
 * Replaces a pending link, and invites `email` if the old address was invited. The link gets a new
 * id, because the invitation page of the old id would show `email` to the wrong recipient.
 */
export async function correctParentEmail(transaction, context, ids, {email}) {
  const oldLink = await lockParentLink(transaction, ids);
  assertLinkPending(oldLink);
  if (email !== oldLink.inviteEmail) {
    const newLink = await insertUniqueLink(transaction, context, ids.studentId, email);
    await deleteParentLink(transaction, oldLink);
    if (oldLink.invitedAt) {
      await inviteParents(transaction, context, [newLink.id]);
    }
  }
  return getStudent(transaction, context, ids.studentId);
}

export async function inviteParentLink(transaction, context, ids) {
  const link = await lockParentLink(transaction, ids);
  assertLinkPending(link);
  await inviteParents(transaction, context, [link.id]);
  return getStudent(transaction, context, ids.studentId);
}

export async function revokeParentLink(transaction, context, ids) {
  await deleteParentLink(transaction, await lockParentLink(transaction, ids));
  return getStudent(transaction, context, ids.studentId);
}
