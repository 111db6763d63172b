import {SIGNED_IN} from '../roles.js';

export const ALLOWED_ROLES = {
  'GET /reminders': SIGNED_IN,
  'POST /device-tokens': SIGNED_IN,
  'POST /device-tokens/unregister': SIGNED_IN,
};
