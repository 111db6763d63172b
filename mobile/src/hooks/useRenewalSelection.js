import {useEffect, useState} from 'react';

import {getRenewalsQuery} from '../api/sales';
import {usePagedQuery} from './useApiQuery';
import {useWorkspace} from './useWorkspace';

// "Select all" must cover every student who is due, so all pages load without scrolling.
function useAllPages(queryDefinition) {
  const query = usePagedQuery(queryDefinition);
  const {data, hasNextPage, isFetching, isError, fetchNextPage} = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

/**
 * The previews of a batch renewal, and which of them are selected. Repeats of last sales start
 * selected for students with an upcoming session. An offer rarely suits every student, so choosing
 * one clears the selection.
 */
export function useRenewalSelection() {
  const [offerId, setOfferId] = useState();
  // True after "Select all", false after "Select none", and null before either.
  const [bulkChoice, setBulkChoice] = useState(null);
  const [choices, setChoices] = useState({});
  const query = useAllPages(getRenewalsQuery(useWorkspace().business.id, offerId));
  const renewablePreviews = query.data?.filter(preview => preview.invoice) ?? [];
  const isSelected = ({studentId, hasUpcomingSession}) =>
    choices[studentId] ?? bulkChoice ?? hasUpcomingSession;

  function setAllSelected(value) {
    setBulkChoice(value);
    setChoices({});
  }

  function chooseOffer(newOfferId) {
    setOfferId(newOfferId);
    setAllSelected(newOfferId === undefined ? null : false);
  }

  return {
    query,
    offerId,
    renewableCount: renewablePreviews.length,
    selectedPreviews: renewablePreviews.filter(isSelected),
    isSelected,
    toggleSelected: preview => setChoices({...choices, [preview.studentId]: !isSelected(preview)}),
    setAllSelected,
    chooseOffer,
  };
}
