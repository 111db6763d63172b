import {createPermissionRule} from '../http/accessRules.js';

export const requireInvoicePermission = createPermissionRule({
  parameterName: 'invoiceId',
  source: 'invoices',
  // To a parent, a draft is an unknown id.
  studentId: `(CASE WHEN status <> 'DRAFT' THEN student_id END)`,
});
