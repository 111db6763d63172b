import {NotFoundState, QueryState} from './QueryState';

/**
 * For a form that adds or edits an item of a short list. Renders `children(record)` with the item
 * of `query` that has `id`, or at once with undefined when there is no `id`.
 */
export function ListedRecordState({query, id, children}) {
  if (!id) {
    return children(undefined);
  }
  return (
    <QueryState query={query}>
      {records => {
        const record = records.find(candidate => candidate.id === id);
        return record ? children(record) : <NotFoundState />;
      }}
    </QueryState>
  );
}
