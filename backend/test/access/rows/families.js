import {SIGNED_IN} from '../roles.js';

const EDITORS = ['owner', 'editStudents'];

export const ALLOWED_ROLES = {
  'GET /family/overview': SIGNED_IN,
  'GET /family/bookings': SIGNED_IN,
  'POST /students/:studentId/sessions/:sessionId/report-absence': ['parent'],
  'POST /students/:studentId/sessions/:sessionId/withdraw-absence': ['parent'],
  'POST /students/:studentId/leave': ['parent'],
  'POST /students/:studentId/parent-links': EDITORS,
  'PATCH /students/:studentId/parent-links/:parentLinkId': EDITORS,
  'POST /students/:studentId/parent-links/:parentLinkId/invite': EDITORS,
  'POST /students/:studentId/parent-links/:parentLinkId/revoke': EDITORS,
};

export function createPathParameters({student}) {
  return {parentLinkId: student.parentLinks[0].id};
}
