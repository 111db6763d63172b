export const CONFLICT_APPEARANCE = {icon: 'alert-outline', tone: 'warning'};
export const TIME_OFF_APPEARANCE = {icon: 'account-clock-outline', tone: 'secondaryText'};
export const UNCOVERED_APPEARANCE = {icon: 'account-alert-outline', tone: 'error'};
