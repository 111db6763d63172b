import {inviteParents} from '../invitations/inviteParents.js';
import {listUninvitedParentLinks, lockImports} from './importsSql.js';

function countParents(parentLinks) {
  return {parentCount: new Set(parentLinks.map(link => link.inviteEmail)).size};
}

export async function countUnsentInvitations(database, {business}) {
  return countParents(await listUninvitedParentLinks(database, business.id));
}

export async function sendUnsentInvitations(transaction, context) {
  await lockImports(transaction, context.business.id);
  const parentLinks = await listUninvitedParentLinks(transaction, context.business.id);
  const parentLinkIds = parentLinks.map(link => link.id);
  await inviteParents(transaction, context, parentLinkIds);
  return countParents(parentLinks);
}
