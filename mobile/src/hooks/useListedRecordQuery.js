import {findListedItem} from '../api/findListedItem';
import {useApiQuery} from './useApiQuery';

/**
 * Until `recordQuery` has loaded, `data` is the record's item in any cached variant of `listQuery`,
 * so a screen opens at once and offline. `isPartial` is true meanwhile, as an item has fewer fields.
 */
export function useListedRecordQuery(recordQuery, listQuery, id) {
  const query = useApiQuery(recordQuery);
  const [listPath] = listQuery.queryKey;
  return query.data
    ? query
    : {...query, data: findListedItem({queryKey: [listPath]}, id), isPartial: true};
}
