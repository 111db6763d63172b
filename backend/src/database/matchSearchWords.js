import {join, raw, sql} from './query.js';

const MAX_SEARCH_WORDS = 5;

function createContainsPattern(word) {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/** A condition that `lowerCaseColumn` contains each word of `search`, in any order. */
export function matchSearchWords(lowerCaseColumn, search) {
  const conditions = search
    .split(/\s+/, MAX_SEARCH_WORDS)
    .map(word => sql`${raw(lowerCaseColumn)} LIKE lower(${createContainsPattern(word)})`);
  return join(conditions, ' AND ');
}
