import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery, useQuery} from '@tanstack/react-query';

// A screen that is not in front neither refetches nor renders. It catches up when it gains focus.

export function useApiQuery(queryDefinition, options) {
  return useQuery({...queryDefinition, subscribed: useIsFocused(), ...options});
}

function selectItems({pages}) {
  return pages.flatMap(page => page.items);
}

/** `data` is the items of all loaded pages. */
export function usePagedQuery(queryDefinition, options) {
  const subscribed = useIsFocused();
  return useInfiniteQuery({...queryDefinition, subscribed, select: selectItems, ...options});
}
