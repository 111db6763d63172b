export const OUTCOME_APPEARANCES = {
  ATTENDED: {icon: 'check', tone: 'success'},
  NO_SHOW: {icon: 'account-off-outline', tone: 'warning'},
  EXCUSED: {icon: 'hand-back-right-outline', tone: 'secondaryText'},
};

export const STATUS_TONES = {
  SCHEDULED: 'primary',
  RESCHEDULED: 'warning',
  CANCELLED: 'error',
  COMPLETED: 'success',
};
