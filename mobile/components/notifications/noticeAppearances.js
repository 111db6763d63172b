const NOTICE_APPEARANCES = {
  REMINDER: {icon: 'alarm', tone: 'primary'},
  RESCHEDULED: {icon: 'calendar-clock-outline', tone: 'warning'},
  CANCELLED: {icon: 'calendar-remove-outline', tone: 'error'},
  RESTORED: {icon: 'calendar-check-outline', tone: 'success'},
  COACH_CHANGED: {icon: 'account-switch-outline', tone: 'primary'},
  STUDENT_ADDED: {icon: 'calendar-plus-outline', tone: 'success'},
  STUDENT_REMOVED: {icon: 'calendar-minus-outline', tone: 'warning'},
  LOW_CREDITS: {icon: 'ticket-outline', tone: 'warning'},
  CREDITS_EXPIRING: {icon: 'timer-sand', tone: 'warning'},
  INVOICE_SENT: {icon: 'receipt-text-outline', tone: 'primary'},
  INVOICE_OVERDUE: {icon: 'receipt-text-clock-outline', tone: 'error'},
  INVITE: {icon: 'email-open-outline', tone: 'primary'},
  WEEKLY_REPORT: {icon: 'chart-box-outline', tone: 'primary'},
};

// The server can be newer than the app, and send a type that is not listed.
const DEFAULT_APPEARANCE = {icon: 'bell-outline', tone: 'primary'};

export function getNoticeAppearance(type) {
  return NOTICE_APPEARANCES[type] ?? DEFAULT_APPEARANCE;
}
