import {STUDENT_CSV_COLUMNS} from '@otterlane/domain/studentCsvColumns';
import Papa from 'papaparse';

import {createFieldError} from '../http/ApiError.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW = 50;
// A spreadsheet's last column.
const MAX_COLUMN_COUNT = 16384;

function normalizeTitle(title) {
  return title.toLowerCase().replace(/[^a-z\d]/g, '');
}

const ALTERNATIVE_TITLES = {
  name: 'Student name',
  birthYear: 'Year of birth',
  parentEmail: "Parent's email",
  expiresOn: 'Expiry date',
};

const FIELDS_BY_TITLE = new Map(
  [STUDENT_CSV_COLUMNS, ALTERNATIVE_TITLES]
    .flatMap(Object.entries)
    .map(([field, title]) => [normalizeTitle(title), field]),
);

function listHeaderCandidates(text, delimiter) {
  return Papa.parse(text, {delimiter, preview: MAX_HEADER_ROW})
    .data.map((titles, rowIndex) => ({titles, rowIndex}))
    .filter(({titles}) => titles.length <= MAX_COLUMN_COUNT)
    .map(({titles, rowIndex}) => {
      const fields = titles.map(title => FIELDS_BY_TITLE.get(normalizeTitle(title)));
      return {delimiter, rowIndex, titles, fields, knownFields: fields.filter(Boolean)};
    })
    .filter(({fields}) => fields.includes('name'));
}

/**
 * Finds the delimiter and row that give the most known columns. A title above the header would
 * mislead a guess from cell counts. `fields` is undefined at each column that is not imported.
 */
export function findCsvHeader(text) {
  const [header] = DELIMITERS.flatMap(delimiter => listHeaderCandidates(text, delimiter)).sort(
    (first, second) => second.knownFields.length - first.knownFields.length,
  );
  if (!header) {
    const message = `expected CSV with a Name column in the first ${MAX_HEADER_ROW} rows and at most ${MAX_COLUMN_COUNT} columns, separated by commas, semicolons or tabs`;
    throw createFieldError('CSV_HEADER_MISSING', 'body', message);
  }
  const repeatedField = header.knownFields.find(
    (field, index) => header.knownFields.indexOf(field) !== index,
  );
  if (repeatedField) {
    const message = `expected one ${STUDENT_CSV_COLUMNS[repeatedField]} column, received several`;
    throw createFieldError('CSV_COLUMN_REPEATED', 'body', message);
  }
  return header;
}
