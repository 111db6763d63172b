import {addDays} from '@otterlane/domain/dates';
import {EXPIRING_WINDOW_DAYS, LOW_CREDIT_THRESHOLD} from '@otterlane/domain/credits';
import {keepPreviousData} from '@tanstack/react-query';

import {getStudentsQuery} from '../api/students';
import {matchesSearch} from '../matchesSearch';
import {usePagedQuery} from './useApiQuery';
import {useIsOnline} from './useIsOnline';
import {useWorkspace} from './useWorkspace';

// The server's filters, except ARCHIVED, whose students are not in the unfiltered list.
const FILTER_PREDICATES = {
  ACTIVE: () => true,
  LOW: student => student.remainingCredits <= LOW_CREDIT_THRESHOLD,
  EXPIRING: ({earliestExpiry}, today) =>
    earliestExpiry !== null && earliestExpiry <= addDays(today, EXPIRING_WINDOW_DAYS),
  OWING: student => student.owedLessons > 0,
};

/** Lists the matching students. Offline, an uncached result comes from the unfiltered list. */
export function useStudentsQuery({search, filter}) {
  const {business, today} = useWorkspace();
  const isOnline = useIsOnline();
  const query = usePagedQuery(getStudentsQuery(business.id, {search, filter}), {
    placeholderData: keepPreviousData,
  });
  const unfilteredQuery = usePagedQuery(getStudentsQuery(business.id), {enabled: false});
  const matchesFilter = FILTER_PREDICATES[filter];
  const isCached = query.data !== undefined && !query.isPlaceholderData;
  if (isOnline || isCached || !matchesFilter || !unfilteredQuery.data) {
    return query;
  }
  const data = unfilteredQuery.data.filter(
    student => matchesFilter(student, today) && matchesSearch(student.name, search),
  );
  return {...unfilteredQuery, data};
}
