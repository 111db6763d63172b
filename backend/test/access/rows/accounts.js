import {ACTIVE_STAFF, EVERYONE, SIGNED_IN} from '../roles.js';

export const ALLOWED_ROLES = {
  'GET /health': EVERYONE,
  'GET /open': EVERYONE,
  'GET /invitations/:invitationId': EVERYONE,
  'POST /auth/code': EVERYONE,
  'POST /auth/verify': EVERYONE,
  'POST /auth/sign-out': SIGNED_IN,
  'GET /me': SIGNED_IN,
  'PATCH /me': SIGNED_IN,
  'POST /invitations/:invitationId/answer': SIGNED_IN,
  'GET /notifications': SIGNED_IN,
  'GET /notifications/unread-count': SIGNED_IN,
  'POST /notifications/read': SIGNED_IN,
  'POST /businesses': SIGNED_IN,
  'GET /businesses/:businessId': ACTIVE_STAFF,
  'PATCH /businesses/:businessId': ['owner'],
  'GET /businesses/:businessId/setup-progress': ['owner'],
};

export function createPathParameters({student}) {
  return {invitationId: student.parentLinks[0].id};
}
