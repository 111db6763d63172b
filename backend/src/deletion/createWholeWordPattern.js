/** Returns a PostgreSQL regular expression for any of `texts`, except as the month in `3 May`. */
export function createWholeWordPattern(texts) {
  const alternatives = texts
    .filter(Boolean)
    .map(text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return `(?<!\\w)(?!(?<=\\d )May\\M)(${alternatives.join('|')})(?!\\w)`;
}
