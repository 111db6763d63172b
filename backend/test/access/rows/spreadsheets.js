const EDITORS = ['owner', 'editStudents'];
const VIEWERS = [...EDITORS, 'viewStudents'];

export const ALLOWED_ROLES = {
  'POST /businesses/:businessId/student-imports': EDITORS,
  'GET /businesses/:businessId/unsent-invitations': EDITORS,
  'POST /businesses/:businessId/unsent-invitations/send': EDITORS,
  'GET /businesses/:businessId/exports/students': VIEWERS,
  'GET /businesses/:businessId/exports/packages': VIEWERS,
  'GET /businesses/:businessId/exports/attendance': VIEWERS,
  'GET /businesses/:businessId/exports/invoices': ['owner', 'manageInvoices'],
};
