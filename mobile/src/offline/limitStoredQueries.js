export const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

// Android cannot read a stored value of more than 2 MB.
const MAX_CACHE_BYTES = 1024 * 1024;
const MAX_PAGE_COUNT = 4;

function limitPages(data) {
  return data?.pages
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
}

// Data outlives a failed refresh, and is stored without that error.
function prepareQuery(query) {
  const successState = {status: 'success', error: null, fetchFailureReason: null};
  return {...query, state: {...query.state, ...successState, data: limitPages(query.state.data)}};
}

/**
 * Returns the dehydrated `queries` that fit in MAX_CACHE_BYTES: first those of
 * `priorityHashes`, in that order, then the most recently fetched.
 */
export function limitStoredQueries(queries, priorityHashes) {
  const recentQueries = queries
    .filter(query => Date.now() - query.state.dataUpdatedAt < MAX_CACHE_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const orderedQueries = [
    ...priorityHashes.flatMap(hash => recentQueries.filter(query => query.queryHash === hash)),
    ...recentQueries.filter(query => !priorityHashes.includes(query.queryHash)),
  ];

  const storedQueries = [];
  let byteCount = 0;
  for (const query of orderedQueries.map(prepareQuery)) {
    byteCount += new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > MAX_CACHE_BYTES) {
      break;
    }
    storedQueries.push(query);
  }
  return storedQueries;
}
