import moment from 'moment-timezone';

/** The permission that each CSV export needs. */
export const EXPORT_PERMISSIONS = {
  students: 'viewStudents',
  packages: 'viewStudents',
  attendance: 'viewStudents',
  invoices: 'manageInvoices',
};

const CALENDAR_PERIODS = {
  THIS_MONTH: {unit: 'month', offset: 0},
  LAST_MONTH: {unit: 'month', offset: -1},
  THIS_YEAR: {unit: 'year', offset: 0},
  LAST_YEAR: {unit: 'year', offset: -1},
};

export const EXPORT_PERIODS = ['ALL_TIME', ...Object.keys(CALENDAR_PERIODS)];

/** Returns the inclusive dates `from` and `to` of `period`. ALL_TIME has neither. */
export function getExportDateRange(period, today) {
  if (period === 'ALL_TIME') {
    return {};
  }
  const {unit, offset} = CALENDAR_PERIODS[period];
  const date = moment.utc(today).add(offset, unit);
  return {from: date.startOf(unit).format('YYYY-MM-DD'), to: date.endOf(unit).format('YYYY-MM-DD')};
}
