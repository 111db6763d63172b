import {createPackage} from '../../support/fixtures.js';

const EDITORS = ['owner', 'editStudents'];
const VIEWERS = [...EDITORS, 'viewStudents'];

export const ALLOWED_ROLES = {
  'GET /businesses/:businessId/students': [...VIEWERS, 'manageSchedule', 'manageInvoices'],
  'POST /businesses/:businessId/students': EDITORS,
  'GET /students/:studentId': [...VIEWERS, 'parent'],
  'PATCH /students/:studentId': EDITORS,
  'POST /students/:studentId/archive': EDITORS,
  'POST /students/:studentId/restore': EDITORS,
  'GET /students/:studentId/sessions': [...VIEWERS, 'parent'],
  'GET /students/:studentId/credit-history': [...VIEWERS, 'parent'],
  'POST /students/:studentId/packages': EDITORS,
  'PATCH /packages/:packageId': EDITORS,
  'DELETE /packages/:packageId': EDITORS,
};

export async function createPathParameters({school, student}) {
  return {packageId: (await createPackage(school, student)).id};
}
