import {createTimeOff} from '../../support/teamFixtures.js';
import {ACTIVE_STAFF} from '../roles.js';

const SCHEDULERS = ['owner', 'manageSchedule'];

export const ALLOWED_ROLES = {
  'GET /businesses/:businessId/memberships': ['owner'],
  'POST /businesses/:businessId/memberships': ['owner'],
  'POST /businesses/:businessId/leave': ACTIVE_STAFF,
  'GET /memberships/:membershipId': ['owner'],
  'PATCH /memberships/:membershipId': ['owner'],
  'POST /memberships/:membershipId/resend': ['owner'],
  'POST /memberships/:membershipId/withdraw': ['owner'],
  'POST /memberships/:membershipId/deactivate': ['owner'],
  'POST /memberships/:membershipId/reactivate': ['owner'],
  'GET /memberships/:membershipId/replacements': ['owner'],
  'GET /memberships/:membershipId/substitutes': SCHEDULERS,
  'GET /businesses/:businessId/coaches': SCHEDULERS,
  'GET /businesses/:businessId/coach-workloads': SCHEDULERS,
  'POST /businesses/:businessId/coach-availability': SCHEDULERS,
  'GET /sessions/:sessionId/coach-availability': SCHEDULERS,
  'POST /sessions/:sessionId/assign-coach': SCHEDULERS,
  'GET /businesses/:businessId/time-off': SCHEDULERS,
  'POST /businesses/:businessId/time-off': SCHEDULERS,
  'POST /businesses/:businessId/time-off/preview': SCHEDULERS,
  'POST /time-off/:timeOffId/remove': SCHEDULERS,
  'GET /businesses/:businessId/uncovered-sessions': SCHEDULERS,
  'GET /businesses/:businessId/uncovered-summary': SCHEDULERS,
};

export async function createPathParameters({school, clients}) {
  const timeOff = await createTimeOff(school, clients.noPermission);
  return {membershipId: clients.assignedCoach.membership.id, timeOffId: timeOff.id};
}
