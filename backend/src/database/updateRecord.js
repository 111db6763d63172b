import {join, queryRow, raw, sql} from './query.js';

function convertToSnakeCase(key) {
  return key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/**
 * Sets the defined fields of `changes` on one row and returns the row. `table` and the keys of
 * `changes` become SQL identifiers, so they must come from code or from a zod object schema.
 */
export function updateRecord(transaction, table, id, changes) {
  const assignments = Object.entries(changes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => sql`${raw(convertToSnakeCase(key))} = ${value}`);
  const statement =
    assignments.length > 0
      ? sql`UPDATE ${raw(table)} SET ${join(assignments)} WHERE id = ${id} RETURNING *`
      : sql`SELECT * FROM ${raw(table)} WHERE id = ${id}`;
  return queryRow(transaction, statement);
}
