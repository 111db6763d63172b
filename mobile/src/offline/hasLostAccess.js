import {GRANTABLE_PERMISSIONS, hasPermission} from '@otterlane/domain/permissions';

function listGrants({memberships, children}) {
  const permissionGrants = memberships.flatMap(membership =>
    ['viewBusiness', 'manageBusiness', ...GRANTABLE_PERMISSIONS]
      .filter(permission => hasPermission(membership, permission))
      .map(permission => `${membership.businessId}:${permission}`),
  );
  return [...permissionGrants, ...children.map(child => child.id)];
}

/** Returns true when `account` lacks a business, permission or child of `previousAccount`. */
export function hasLostAccess(previousAccount, account) {
  const grants = listGrants(account);
  return listGrants(previousAccount).some(grant => !grants.includes(grant));
}
