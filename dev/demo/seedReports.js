import {addDays, createInstant, DEFAULT_TIMEZONE, getWeekStart} from '@otterlane/domain/dates';

import {sendWeeklyReports} from '../../backend/src/reports/sendWeeklyReports.js';

/** Sends each past week's report on the Monday morning that it was due. */
export async function seedReports({dependencies, clock, startDate, now}) {
  for (let monday = getWeekStart(startDate); ; monday = addDays(monday, 7)) {
    const dueAt = createInstant(monday, '06:00', DEFAULT_TIMEZONE);
    if (dueAt > now) {
      return;
    }
    clock.setInstant(dueAt);
    await sendWeeklyReports(dependencies);
  }
}
