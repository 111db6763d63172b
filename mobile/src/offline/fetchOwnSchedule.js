import {addDays, getLocalDate, getWeekStart} from '@otterlane/domain/dates';
import {hasPermission} from '@otterlane/domain/permissions';

import {getSessionCountsQuery, getSessionsQuery} from '../api/sessions';

// This week and the next always contain the next 7 days, and the calendar shows whole weeks.
const DAY_COUNT = 14;

async function fetchAllItems({queryFn}) {
  const items = [];
  let cursor = null;
  do {
    const page = await queryFn({pageParam: cursor});
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

function splitDays(firstDate, daysPerRange) {
  return Array.from({length: DAY_COUNT / daysPerRange}, (unused, index) => {
    const from = addDays(firstDate, index * daysPerRange);
    return {from, to: addDays(from, daysPerRange - 1)};
  });
}

function isInRange(date, {from, to}) {
  return date >= from && date <= to;
}

/**
 * Fetches the coach's own sessions once, and returns `{queryKey, data}` for each day and week
 * that Home and the calendar can ask for.
 */
export async function fetchOwnSchedule(membership) {
  const {id: businessId, timezone, hasTeam} = membership.business;
  // The unfiltered list is the coach's own, unless they schedule for a team.
  const canSeeTeam = hasTeam && hasPermission(membership, 'manageSchedule');
  const coachMembershipId = canSeeTeam ? membership.id : null;
  const firstDate = getWeekStart(getLocalDate(new Date().toISOString(), timezone));
  const listFilters = daysPerRange =>
    splitDays(firstDate, daysPerRange).map(range => ({...range, coachMembershipId}));

  const [wholeFilter] = listFilters(DAY_COUNT);
  const [sessions, dayCounts] = await Promise.all([
    fetchAllItems(getSessionsQuery(businessId, wholeFilter)),
    fetchAllItems(getSessionCountsQuery(businessId, wholeFilter)),
  ]);

  const sessionResults = [...listFilters(1), ...listFilters(7)].map(filter => {
    const items = sessions.filter(({startsAt}) =>
      isInRange(getLocalDate(startsAt, timezone), filter),
    );
    const data = {pages: [{items, nextCursor: null}], pageParams: [null]};
    return {queryKey: getSessionsQuery(businessId, filter).queryKey, data};
  });
  const countResults = listFilters(7).map(filter => {
    const data = {items: dayCounts.filter(({date}) => isInRange(date, filter)), nextCursor: null};
    return {queryKey: getSessionCountsQuery(businessId, filter).queryKey, data};
  });
  return [...sessionResults, ...countResults];
}
