import {ACTIVE_STAFF} from '../roles.js';

const SCHEDULERS = ['owner', 'manageSchedule'];

export const ALLOWED_ROLES = {
  'GET /businesses/:businessId/sessions': ACTIVE_STAFF,
  'GET /businesses/:businessId/session-counts': ACTIVE_STAFF,
  'GET /businesses/:businessId/unmarked-sessions': ['owner', 'assignedCoach', 'markAttendance'],
  'GET /businesses/:businessId/locations': SCHEDULERS,
  'POST /businesses/:businessId/series': SCHEDULERS,
  'POST /businesses/:businessId/series/preview': SCHEDULERS,
  'POST /businesses/:businessId/sessions': SCHEDULERS,
  'POST /businesses/:businessId/sessions/preview': SCHEDULERS,
  'GET /sessions/:sessionId': [...SCHEDULERS, 'assignedCoach'],
  'POST /sessions/:sessionId/attendance': ['owner', 'assignedCoach'],
  'POST /sessions/:sessionId/reschedule': SCHEDULERS,
  'POST /sessions/:sessionId/reschedule/preview': SCHEDULERS,
  'POST /sessions/:sessionId/cancel': SCHEDULERS,
  'POST /sessions/:sessionId/restore': SCHEDULERS,
  'POST /sessions/:sessionId/add-student': SCHEDULERS,
  'POST /sessions/:sessionId/remove-student': SCHEDULERS,
};
