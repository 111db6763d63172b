import {empty, sql} from '../database/query.js';

/** A condition that the invoice `i` was issued for one of the user's children, at any school. */
export function matchFamilyInvoices({user}, {status}) {
  return sql`i.status <> 'DRAFT' ${status ? sql`AND i.status = ${status}` : empty}
    AND i.student_id IN (
      SELECT s.id FROM parent_links l
      JOIN students s ON s.id = l.student_id
      JOIN businesses b ON b.id = s.business_id AND b.closed_at IS NULL
      WHERE l.parent_user_id = ${user.id}
    )`;
}
