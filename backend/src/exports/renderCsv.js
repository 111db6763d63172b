import Papa from 'papaparse';

import {sql} from '../database/query.js';

const BATCH_ROW_COUNT = 2000;

// A spreadsheet runs a cell that starts with one of these, so it gets a leading apostrophe.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function encodeRows(rows) {
  return Buffer.from(`${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`);
}

function fetchBatch(transaction) {
  return transaction.query({text: `FETCH ${BATCH_ROW_COUNT} FROM csv_rows`, rowMode: 'array'});
}

/** Returns the result of `statement` as chunks of CSV. Other requests run between the batches. */
export async function renderCsv(transaction, statement) {
  await transaction.query(sql`DECLARE csv_rows NO SCROLL CURSOR FOR ${statement}`);
  let batch = await fetchBatch(transaction);
  const chunks = [encodeRows([batch.fields.map(field => field.name)])];
  while (batch.rows.length > 0) {
    chunks.push(encodeRows(batch.rows));
    batch = await fetchBatch(transaction);
  }
  return chunks;
}
