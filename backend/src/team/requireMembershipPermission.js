import {createPermissionRule} from '../http/accessRules.js';

export const requireMembershipPermission = createPermissionRule({
  parameterName: 'membershipId',
  source: 'memberships',
});
