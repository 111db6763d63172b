import {registerAccountRoutes} from './accounts/accountRoutes.js';
import {registerAssignmentRoutes} from './assignment/assignmentRoutes.js';
import {registerTimeOffRoutes} from './assignment/timeOffRoutes.js';
import {registerAttendanceRoutes} from './attendance/attendanceRoutes.js';
import {registerAuthRoutes} from './auth/authRoutes.js';
import {registerBusinessRoutes} from './businesses/businessRoutes.js';
import {registerBulkCancellationRoutes} from './cancellations/bulkCancellationRoutes.js';
import {registerClosureRoutes} from './cancellations/closureRoutes.js';
import {registerCreditRoutes} from './credits/creditRoutes.js';
import {registerDeletionPageRoutes} from './deletion/deletionPageRoutes.js';
import {registerDeletionRoutes} from './deletion/deletionRoutes.js';
import {registerDiscountRoutes} from './discounts/discountRoutes.js';
import {registerExportRoutes} from './exports/exportRoutes.js';
import {registerFamilyInvoiceRoutes} from './families/familyInvoiceRoutes.js';
import {registerFamilyRoutes} from './families/familyRoutes.js';
import {registerHealthRoutes} from './http/healthRoutes.js';
import {registerImportRoutes} from './imports/importRoutes.js';
import {registerInvitationRoutes} from './invitations/invitationRoutes.js';
import {registerInvoiceRoutes} from './invoices/invoiceRoutes.js';
import {registerInboxRoutes} from './notifications/inboxRoutes.js';
import {registerOwnershipRoutes} from './ownership/ownershipRoutes.js';
import {registerDeviceTokenRoutes} from './push/deviceTokenRoutes.js';
import {registerReminderRoutes} from './reminders/reminderRoutes.js';
import {registerReportRoutes} from './reports/reportRoutes.js';
import {registerPackageOfferRoutes} from './sales/packageOfferRoutes.js';
import {registerSaleRoutes} from './sales/saleRoutes.js';
import {registerCalendarRoutes} from './scheduling/calendarRoutes.js';
import {registerSchedulingRoutes} from './scheduling/schedulingRoutes.js';
import {registerParentLinkRoutes} from './students/parentLinkRoutes.js';
import {registerStudentRoutes} from './students/studentRoutes.js';
import {registerCoachRoutes} from './team/coachRoutes.js';
import {registerMembershipRoutes} from './team/membershipRoutes.js';

export const ROUTE_PLUGINS = [
  registerAccountRoutes,
  registerAssignmentRoutes,
  registerAttendanceRoutes,
  registerAuthRoutes,
  registerBulkCancellationRoutes,
  registerBusinessRoutes,
  registerCalendarRoutes,
  registerClosureRoutes,
  registerCoachRoutes,
  registerCreditRoutes,
  registerDeletionPageRoutes,
  registerDeletionRoutes,
  registerDeviceTokenRoutes,
  registerDiscountRoutes,
  registerExportRoutes,
  registerFamilyInvoiceRoutes,
  registerFamilyRoutes,
  registerHealthRoutes,
  registerImportRoutes,
  registerInboxRoutes,
  registerInvitationRoutes,
  registerInvoiceRoutes,
  registerMembershipRoutes,
  registerOwnershipRoutes,
  registerPackageOfferRoutes,
  registerParentLinkRoutes,
  registerReminderRoutes,
  registerReportRoutes,
  registerSaleRoutes,
  registerSchedulingRoutes,
  registerStudentRoutes,
  registerTimeOffRoutes,
];
