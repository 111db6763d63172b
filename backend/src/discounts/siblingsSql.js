import {sql} from '../database/query.js';

/** The names of the business's other active students who share a parent's email with student `s`. */
export const SIBLING_NAMES = sql`ARRAY(
  SELECT name FROM students
  WHERE business_id = s.business_id AND NOT archived AND id <> s.id AND id IN (
    SELECT other.student_id FROM parent_links own JOIN parent_links other USING (invite_email)
    WHERE own.student_id = s.id
  )
  ORDER BY sort_name
)`;
