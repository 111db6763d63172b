// A series that moves to another weekday or location meets other closures and fifth weeks.
import {formatDay} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {findSkipReason} from '@otterlane/domain/recurrence';
import {formatList} from '@otterlane/domain/textFormats';

import {planSeriesSessions} from './generateSessions.js';
import {listClosures, listPatternDates} from './seriesSql.js';

function describeDates(prefix, sessions, timezone) {
  const days = sessions.map(session => formatDay(getLocalDate(session.startsAt, timezone)));
  return days.length > 0 ? [`(${prefix} ${formatList(days)})`] : [];
}

/** Plans a session for each open date after `selected` that has none. */
async function planRegeneration(database, context, series, {selected, removedIds, closures}) {
  const rewoundSeries = {
    ...series,
    generatedThrough: selected.patternDate > context.today ? selected.patternDate : context.today,
    generatedCount: series.generatedCount - removedIds.length,
    storedPatternDates: await listPatternDates(database, series.id, removedIds),
  };
  const plan = planSeriesSessions(context, rewoundSeries, closures);
  const generatedThrough = [plan.progress.generatedThrough, series.generatedThrough].sort().at(-1);
  return {...plan, progress: {...plan.progress, generatedThrough}};
}

/**
 * Splits the `changes` of a series move, whose first is the selected session's. Returns:
 * - `changes`: the sessions that move
 * - `closedSessions`: sessions that a closure has cancelled, which move within it without a notice
 * - `removedIds`: sessions that would land on a skipped date
 * - `generationPlans`: sessions for the dates that are no longer skipped, or that keep the count
 */
export async function planSkippedDates(database, context, series, allChanges) {
  const {id: businessId, timezone} = context.business;
  const closures = await listClosures(database, businessId);
  const findReason = ({startsAt, location}) =>
    findSkipReason({...series, location}, getLocalDate(startsAt, timezone), closures);

  const [selectedChange, ...followingChanges] = allChanges.filter(({after}) => !after.cancelledAt);
  const closedSessions = allChanges
    .map(change => change.after)
    .filter(session => session.cancelledAt && findReason(session)?.closureName);
  // A session that was already on a skipped date had been kept on purpose.
  const removedSessions = followingChanges
    .filter(({before, after}) => findReason(after) && !findReason(before))
    .map(change => change.after);
  const removedIds = removedSessions.map(session => session.id);

  const isEnded = series.cancelledFrom !== null || series.studentIds.length === 0;
  const options = {selected: selectedChange.before, removedIds, closures};
  const generationPlans = isEnded
    ? []
    : [await planRegeneration(database, context, series, options)];
  const note = [
    ...describeDates('no lesson on', removedSessions, timezone),
    ...describeDates('lesson added on', generationPlans[0]?.sessions ?? [], timezone),
  ].join(' ');

  const keptChanges = followingChanges.filter(({after}) => !removedIds.includes(after.id));
  return {
    changes: [{...selectedChange, note}, ...keptChanges],
    closedSessions,
    removedIds,
    generationPlans,
  };
}
