import {hasPermission} from '@otterlane/domain/permissions';

import {FAMILY_OVERVIEW_QUERY, getBookingsQuery} from '../api/family';
import {getFamilyInvoicesQuery} from '../api/familyInvoices';
import {getInvoicesQuery, getInvoiceSummaryQuery} from '../api/invoices';
import {getStudentsQuery} from '../api/students';
import {getCoachesQuery} from '../api/team';
import {canSeeTeam, fetchOwnSchedule} from './fetchOwnSchedule';

function listCoachQueries(membership) {
  const {businessId} = membership;
  const canInvoice = hasPermission(membership, 'manageInvoices');
  return [
    hasPermission(membership, 'viewStudents') && getStudentsQuery(businessId),
    canSeeTeam(membership) && getCoachesQuery(businessId),
    canInvoice && getInvoicesQuery(businessId, {search: ''}),
    canInvoice && getInvoiceSummaryQuery(businessId),
  ].filter(Boolean);
}

function listParentQueries(children) {
  if (children.length === 0) {
    return [];
  }
  return [
    FAMILY_OVERVIEW_QUERY,
    getBookingsQuery(),
    ...(children.length > 1 ? children.map(child => getBookingsQuery(child.id)) : []),
    getFamilyInvoicesQuery(),
    getFamilyInvoicesQuery('SENT'),
  ];
}

async function fetchFirstPage({queryKey, queryFn, getNextPageParam}) {
  const response = await queryFn({pageParam: null});
  return [{queryKey, data: getNextPageParam ? {pages: [response], pageParams: [null]} : response}];
}

/**
 * Requests what must work offline without having been opened. Returns a list of promises, each of
 * a list of `{queryKey, data}`.
 */
export function requestOfflineData(account) {
  const memberships = account.memberships.filter(membership => membership.status === 'ACTIVE');
  const queries = [
    ...memberships.flatMap(listCoachQueries),
    ...listParentQueries(account.children),
  ];
  return [...memberships.map(fetchOwnSchedule), ...queries.map(fetchFirstPage)];
}
