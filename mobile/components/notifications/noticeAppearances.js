const NOTICE_APPEARANCES = {
  REMINDER: {icon: 'alarm', tone: 'primary'},
  RESCHEDULED: {icon: 'calendar-clock-outline', tone: 'warning'},
  CANCELLED: {icon: 'calendar-remove-outline', tone: 'error'},
  RESTORED: {icon: 'calendar-check-outline', tone: 'success'},
  COACH_CHANGED: {icon: 'account-switch-outline', tone: 'primary'},
  STUDENT_ADDED: {icon: 'calendar-plus-outline', tone: 'success'},
  STUDENT_REMOVED: {icon: 'calendar-minus-outline', tone: 'warning'},
  ABSENCE_REPORTED: {icon: 'account-cancel-outline', tone: 'warning'},
  ABSENCE_WITHDRAWN: {icon: 'account-check-outline', tone: 'success'},
  LOW_CREDITS: {icon: 'ticket-outline', tone: 'warning'},
  CREDITS_EXPIRING: {icon: 'timer-sand', tone: 'warning'},
  INVOICE_SENT: {icon: 'receipt-text-outline', tone: 'primary'},
  INVOICE_OVERDUE: {icon: 'receipt-text-clock-outline', tone: 'error'},
  INVOICE_VOIDED: {icon: 'receipt-text-remove-outline', tone: 'secondaryText'},
  PAYMENT_CLAIMED: {icon: 'cash-clock', tone: 'warning'},
  PAYMENT_CONFIRMED: {icon: 'cash-check', tone: 'success'},
  PAYMENT_REJECTED: {icon: 'cash-remove', tone: 'error'},
  COACH_LEFT: {icon: 'account-arrow-right-outline', tone: 'warning'},
  PARENT_LEFT: {icon: 'account-arrow-right-outline', tone: 'warning'},
  INVITE: {icon: 'email-open-outline', tone: 'primary'},
  TRANSFER_OFFERED: {icon: 'key-outline', tone: 'primary'},
  TRANSFER_ANSWERED: {icon: 'key-outline', tone: 'primary'},
  BUSINESS_CLOSED: {icon: 'store-remove-outline', tone: 'error'},
  WEEKLY_REPORT: {icon: 'chart-box-outline', tone: 'primary'},
};

// The server can be newer than the app, and send a type that is not listed.
const DEFAULT_APPEARANCE = {icon: 'bell-outline', tone: 'primary'};

export function getNoticeAppearance(type) {
  return NOTICE_APPEARANCES[type] ?? DEFAULT_APPEARANCE;
}
