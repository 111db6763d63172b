import {hasPermission} from '@otterlane/domain/permissions';

import {getStudentsQuery} from '../api/students';
import {getCoachesQuery} from '../api/team';
import {fetchOwnSchedule} from './fetchOwnSchedule';

async function fetchFirstPage({queryKey, queryFn, getNextPageParam}) {
  const response = await queryFn({pageParam: null});
  return {queryKey, data: getNextPageParam ? {pages: [response], pageParams: [null]} : response};
}

async function fetchCoachData(membership) {
  const {business} = membership;
  const queries = [
    hasPermission(membership, 'viewStudents') && getStudentsQuery(business.id),
    hasPermission(membership, 'manageSchedule') && business.hasTeam && getCoachesQuery(business.id),
  ].filter(Boolean);
  const results = await Promise.all([fetchOwnSchedule(membership), ...queries.map(fetchFirstPage)]);
  return results.flat();
}

/** Returns `{queryKey, data}` for each query that must work offline without having been opened. */
export async function fetchOfflineData(account) {
  const memberships = account.memberships.filter(membership => membership.status === 'ACTIVE');
  const results = await Promise.all(memberships.map(fetchCoachData));
  return results.flat();
}
