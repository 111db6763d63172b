const EDITORS = ['owner', 'editStudents'];

export const ALLOWED_ROLES = {
  'POST /businesses/:businessId/student-imports': EDITORS,
  'GET /businesses/:businessId/unsent-invitations': EDITORS,
  'POST /businesses/:businessId/unsent-invitations/send': EDITORS,
};
