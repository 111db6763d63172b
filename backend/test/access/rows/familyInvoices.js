import {SIGNED_IN} from '../roles.js';

export const ALLOWED_ROLES = {'GET /family/invoices': SIGNED_IN};
