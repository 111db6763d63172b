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

function splitFilter(filter, daysPerRange) {
  return Array.from({length: DAY_COUNT / daysPerRange}, (unused, index) => {
    const from = addDays(filter.from, index * daysPerRange);
    return {...filter, from, to: addDays(from, daysPerRange - 1)};
  });
}

function isInRange(date, {from, to}) {
  return date >= from && date <= to;
}

async function fetchSessionLists(business, wholeFilter) {
  const sessions = await fetchAllItems(getSessionsQuery(business.id, wholeFilter));
  const dates = sessions.map(session => getLocalDate(session.startsAt, business.timezone));
  return [...splitFilter(wholeFilter, 1), ...splitFilter(wholeFilter, 7)].map(filter => {
    const items = sessions.filter((session, index) => isInRange(dates[index], filter));
    const data = {pages: [{items, nextCursor: null}], pageParams: [null]};
    return {queryKey: getSessionsQuery(business.id, filter).queryKey, data};
  });
}

async function fetchWeekCounts(business, wholeFilter) {
  const dayCounts = await fetchAllItems(getSessionCountsQuery(business.id, wholeFilter));
  return splitFilter(wholeFilter, 7).map(filter => {
    const data = {items: dayCounts.filter(({date}) => isInRange(date, filter)), nextCursor: null};
    return {queryKey: getSessionCountsQuery(business.id, filter).queryKey, data};
  });
}

export function canSeeTeam(membership) {
  return membership.business.hasTeam && hasPermission(membership, 'manageSchedule');
}

/**
 * Fetches the coach's own sessions once, and returns `{queryKey, data}` for each day and week
 * that Home and the calendar can ask for.
 */
export async function fetchOwnSchedule(membership) {
  const {business} = membership;
  const from = getWeekStart(getLocalDate(new Date().toISOString(), business.timezone));
  const defaultFilter = {from, to: addDays(from, DAY_COUNT - 1), coachMembershipId: null};
  // The default list is the coach's own, unless they schedule for a team.
  const ownFilter = {
    ...defaultFilter,
    coachMembershipId: canSeeTeam(membership) ? membership.id : null,
  };
  const results = await Promise.all([
    fetchSessionLists(business, ownFilter),
    fetchWeekCounts(business, ownFilter),
    canSeeTeam(membership) ? fetchWeekCounts(business, defaultFilter) : [],
  ]);
  return results.flat();
}
