import {join, sql} from './query.js';

const MAX_SEARCH_WORDS = 5;

function createContainsPattern(word) {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/**
 * A condition that each word of `search` matches, in any order. `matchWord(pattern)` returns the
 * condition for one word, given a LIKE pattern for lower-case text that contains it.
 */
export function matchSearchWords(search, matchWord) {
  // The subquery is evaluated once, instead of once per row.
  const patterns = search
    .split(/\s+/, MAX_SEARCH_WORDS)
    .map(word => sql`(SELECT lower(${createContainsPattern(word)}))`);
  return join(patterns.map(matchWord), ' AND ');
}
