import {ACTIVE_STAFF, EVERYONE, SIGNED_IN} from '../roles.js';

export const ALLOWED_ROLES = {
  'GET /businesses/:businessId/transfer': ['owner'],
  'POST /businesses/:businessId/transfer': ['owner'],
  'POST /businesses/:businessId/transfer/withdraw': ['owner'],
  'POST /businesses/:businessId/transfer/answer': ACTIVE_STAFF,
  'POST /businesses/:businessId/close': ['owner'],
  'DELETE /me': SIGNED_IN,
  'GET /delete-account': EVERYONE,
  'POST /delete-account/code': EVERYONE,
  'POST /delete-account/confirm': EVERYONE,
};
