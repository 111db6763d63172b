// A coach role is named after the only permission that the coach has.
export const PERMISSION_ROLES = [
  'manageSchedule',
  'markAttendance',
  'viewStudents',
  'editStudents',
  'manageInvoices',
  'viewReports',
];

/** `assignedCoach` has markAttendance and teaches the session. No other coach teaches it. */
export const ACTIVE_STAFF = ['owner', 'assignedCoach', 'noPermission', ...PERMISSION_ROLES];
export const SIGNED_IN = [...ACTIVE_STAFF, 'deactivated', 'parent', 'otherParent', 'otherOwner'];
export const EVERYONE = [...SIGNED_IN, 'anonymous'];
