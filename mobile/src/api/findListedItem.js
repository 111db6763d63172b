import {queryClient} from './queryClient';

/** Finds a record in the most recently loaded list that matches `queryFilters` and has it. */
export function findListedItem(queryFilters, id) {
  return queryClient
    .getQueryCache()
    .findAll(queryFilters)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(query => query.state.data?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === id);
}
