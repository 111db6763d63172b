export const DEFAULT_COACH_PERMISSIONS = {
  manageSchedule: false,
  markAttendance: true,
  viewStudents: false,
  editStudents: false,
  manageInvoices: false,
  viewReports: false,
};

/** The permissions that an Owner can grant to a coach. */
export const GRANTABLE_PERMISSIONS = Object.keys(DEFAULT_COACH_PERMISSIONS);

export const OWNER_PERMISSIONS = Object.fromEntries(
  GRANTABLE_PERMISSIONS.map(name => [name, true]),
);

const COACH_PERMISSION_RULES = {
  viewBusiness: () => true,
  manageBusiness: () => false,
  manageSchedule: granted => granted.manageSchedule,
  markAttendance: granted => granted.markAttendance,
  viewStudents: granted => granted.viewStudents || granted.editStudents,
  editStudents: granted => granted.editStudents,
  pickStudents: granted =>
    granted.viewStudents ||
    granted.editStudents ||
    granted.manageSchedule ||
    granted.manageInvoices,
  exportRecords: granted => granted.viewStudents || granted.editStudents || granted.manageInvoices,
  manageInvoices: granted => granted.manageInvoices,
  viewReports: granted => granted.viewReports,
};

/** `permission` is a key of COACH_PERMISSION_RULES. An active Owner has every permission. */
export function hasPermission(membership, permission) {
  if (membership?.status !== 'ACTIVE') {
    return false;
  }
  return COACH_PERMISSION_RULES[permission](membership.permissions) || membership.role === 'OWNER';
}
