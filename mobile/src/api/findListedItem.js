import {queryClient} from './queryClient';

/** Finds a record in any cached page of the list at `listPath`. */
export function findListedItem(listPath, id) {
  return queryClient
    .getQueriesData({queryKey: [listPath]})
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === id);
}
