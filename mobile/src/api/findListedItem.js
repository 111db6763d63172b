import {queryClient} from './queryClient';

/** Finds a record in the most recently loaded list at `listPath` that has it. */
export function findListedItem(listPath, id) {
  return queryClient
    .getQueryCache()
    .findAll({queryKey: [listPath]})
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(query => query.state.data?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === id);
}
