export const ALLOWED_ROLES = {
  'GET /businesses/:businessId/reports/weekly': ['owner', 'viewReports'],
};
