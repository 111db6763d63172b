import {addDays} from '@otterlane/domain/dates';

import {findWeekFigures, listCoachTotals, listWeekTrend} from './reportsSql.js';

const TREND_WEEK_OFFSETS = [-5, -4, -3, -2, -1, 0];

/** Credits count as expiring from today, or from the Monday after a week that has ended. */
export async function getWeeklyReport(database, context, weekStart) {
  const nextWeekStart = addDays(weekStart, 7);
  const expiringFrom = nextWeekStart < context.today ? nextWeekStart : context.today;
  const trendWeekStarts = TREND_WEEK_OFFSETS.map(offset => addDays(weekStart, 7 * offset));

  const figures = await findWeekFigures(database, context, weekStart, expiringFrom);
  const coaches = await listCoachTotals(database, context, weekStart);
  const trend = await listWeekTrend(database, context, trendWeekStarts);
  return {
    businessId: context.business.id,
    ...figures,
    ...trend.at(-1),
    expiringFrom,
    coaches,
    trend,
  };
}
