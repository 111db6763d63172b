import {addMinutes} from '@otterlane/domain/dates';
import {MAX_PAGE_SIZE} from '@otterlane/domain/limits';

import {queryRows, sql} from '../database/query.js';
import {matchCoachTimeOff, matchOverlappingSession} from './sessionViewsSql.js';

/**
 * Lists what each of `sessions` would overlap: another session of its coach (COACH) or of one of
 * its students (STUDENT), or its coach's time off (TIME_OFF). The sessions need not be stored,
 * and their own stored rows are ignored.
 */
export function listConflicts(database, {business}, sessions) {
  const slots = sessions.map(session => ({
    id: session.id,
    starts_at: session.startsAt,
    ends_at: addMinutes(session.startsAt, session.durationMin),
    coach_membership_id: session.coachMembershipId,
    student_ids: session.studentIds,
  }));
  return queryRows(
    database,
    sql`WITH slot AS (
          SELECT * FROM json_to_recordset(${JSON.stringify(slots)}) AS (
            id uuid, starts_at timestamptz, ends_at timestamptz, coach_membership_id uuid,
            student_ids uuid[]
          )
        ), -- Materialised, so that the students' sessions are read once instead of once per slot.
        booking AS MATERIALIZED (
          SELECT r.student_id, s.id, s.coach_membership_id, s.starts_at, s.ends_at, s.cancelled_at
          FROM session_students r JOIN sessions s ON s.id = r.session_id
          WHERE r.student_id = ANY (ARRAY(SELECT unnest(student_ids) FROM slot))
            AND s.ends_at > (SELECT min(starts_at) FROM slot)
        ),
        overlap AS (
          SELECT 'COACH' AS type, slot.starts_at, other.id AS session_id
          FROM slot JOIN sessions other USING (coach_membership_id)
          WHERE ${matchOverlappingSession('slot')}
          UNION
          SELECT 'STUDENT', slot.starts_at, other.id
          FROM slot JOIN booking other ON other.student_id = ANY (slot.student_ids)
          WHERE other.coach_membership_id <> slot.coach_membership_id
            AND ${matchOverlappingSession('slot')}
          UNION
          SELECT 'TIME_OFF', slot.starts_at, NULL
          FROM slot WHERE ${matchCoachTimeOff('slot', business.timezone)}
        )
        SELECT overlap.type, (overlap.starts_at AT TIME ZONE ${business.timezone})::date AS date,
          overlap.session_id, other.starts_at, other.location,
          ARRAY(
            SELECT name FROM session_students JOIN students ON id = student_id
            WHERE session_id = other.id ORDER BY sort_name
          ) AS student_names
        FROM overlap LEFT JOIN sessions other ON other.id = overlap.session_id
        WHERE NOT EXISTS (SELECT FROM slot WHERE slot.id = overlap.session_id)
        ORDER BY overlap.starts_at, overlap.type, other.starts_at
        LIMIT ${MAX_PAGE_SIZE}`,
  );
}
