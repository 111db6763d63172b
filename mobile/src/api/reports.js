import {defineQuery} from './defineQuery';

export function getWeeklyReportQuery(businessId, weekStart) {
  return defineQuery(`/businesses/${businessId}/reports/weekly`, {weekStart});
}
