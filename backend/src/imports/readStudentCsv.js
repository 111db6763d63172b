import {MAX_CSV_ROWS} from '@otterlane/domain/limits';
import {STUDENT_CSV_COLUMNS} from '@otterlane/domain/studentCsvColumns';
import Papa from 'papaparse';

import {createFieldError} from '../http/ApiError.js';
import {findCsvHeader} from './findCsvHeader.js';

// The export puts an apostrophe before a cell that a spreadsheet would run as a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;
// The row that a spreadsheet adds below a table is not a student.
const TOTAL_ROW_PATTERN = /^(grand )?total:?$/i;
// A spreadsheet's last row. Blank rows count towards this limit only.
const MAX_ROW_NUMBER = 1048576;

export function decodeCsv(bytes) {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw createFieldError(
      'CSV_NOT_UTF8',
      'body',
      'expected UTF-8 text: save the file as CSV UTF-8',
    );
  }
}

function createRowLimitError() {
  return createFieldError('CSV_TOO_MANY_ROWS', 'body', `expected at most ${MAX_CSV_ROWS} rows`);
}

function cleanCell(cell) {
  return cell.trim().replace(FORMULA_ESCAPE_PATTERN, '');
}

/**
 * Returns `{records, ignoredColumns}`. A record is a row below the header that has a value:
 * `{row, cells, isMalformed}`, where `row` is the row's number in a spreadsheet and `cells` has the
 * text of each field.
 */
export function readStudentCsv(csvText) {
  const text = csvText.normalize().replace(/\r\n?/g, '\n');
  const {delimiter, rowIndex, titles, fields} = findCsvHeader(text);
  const columns = Object.keys(STUDENT_CSV_COLUMNS).map(field => [field, fields.indexOf(field)]);
  const records = [];
  let row = 0;

  function addRecord({data, errors}) {
    row += 1;
    // The line break that ends the last row starts an empty one.
    if (row > MAX_ROW_NUMBER + 1) {
      throw createRowLimitError();
    }
    const values = data.map(cleanCell);
    if (row <= rowIndex + 1 || !values.some(Boolean)) {
      return;
    }
    const cells = Object.fromEntries(columns.map(([field, index]) => [field, values[index] ?? '']));
    if (TOTAL_ROW_PATTERN.test(cells.name)) {
      return;
    }
    if (records.length === MAX_CSV_ROWS) {
      throw createRowLimitError();
    }
    const isMalformed = errors.length > 0 || values.slice(titles.length).some(Boolean);
    records.push({row, cells, isMalformed});
  }

  Papa.parse(text, {delimiter, step: addRecord});
  const ignoredColumns = titles.map(cleanCell).filter((title, index) => title && !fields[index]);
  return {records, ignoredColumns};
}
