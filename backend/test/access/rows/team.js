export const ALLOWED_ROLES = {
  'GET /businesses/:businessId/coaches': ['owner', 'manageSchedule'],
  'POST /businesses/:businessId/memberships': ['owner'],
};
