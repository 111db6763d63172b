import {registerAccountRoutes} from './accounts/accountRoutes.js';
import {registerAttendanceRoutes} from './attendance/attendanceRoutes.js';
import {registerAuthRoutes} from './auth/authRoutes.js';
import {registerBusinessRoutes} from './businesses/businessRoutes.js';
import {registerCreditRoutes} from './credits/creditRoutes.js';
import {registerHealthRoutes} from './http/healthRoutes.js';
import {registerInvitationRoutes} from './invitations/invitationRoutes.js';
import {registerInboxRoutes} from './notifications/inboxRoutes.js';
import {registerCalendarRoutes} from './scheduling/calendarRoutes.js';
import {registerSchedulingRoutes} from './scheduling/schedulingRoutes.js';
import {registerStudentRoutes} from './students/studentRoutes.js';
import {registerCoachRoutes} from './team/coachRoutes.js';

export const ROUTE_PLUGINS = [
  registerAccountRoutes,
  registerAttendanceRoutes,
  registerAuthRoutes,
  registerBusinessRoutes,
  registerCalendarRoutes,
  registerCoachRoutes,
  registerCreditRoutes,
  registerHealthRoutes,
  registerInboxRoutes,
  registerInvitationRoutes,
  registerSchedulingRoutes,
  registerStudentRoutes,
];
