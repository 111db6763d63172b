import {MAX_LESSONS_PER_PACKAGE, MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '@otterlane/domain/limits';
import {studentCsvRowSchema} from '@otterlane/domain/schemas/studentImport';
import {STUDENT_CSV_COLUMNS} from '@otterlane/domain/studentCsvColumns';

const EXPECTED_VALUES = {
  name: `text of 1 to ${MAX_NAME_LENGTH} characters`,
  birthYear: 'a year from 1900 to the current year',
  parentEmail: 'one email address',
  notes: `text of at most ${MAX_NOTES_LENGTH} characters`,
  lessonsLeft: `an integer from 0 to ${MAX_LESSONS_PER_PACKAGE}`,
  expiresOn: 'a date such as 2027-03-31, 31/3/2027 (day first) or 31 Mar 2027',
};

function truncateCell(text) {
  return text.slice(0, MAX_NAME_LENGTH);
}

function createCellError({row, cells}, field) {
  const value = truncateCell(cells[field]);
  const message = `expected ${EXPECTED_VALUES[field]}, received "${value}"`;
  return {row, column: STUDENT_CSV_COLUMNS[field], field, value, message};
}

function createMalformedRowError({row}) {
  const message = 'expected balanced quotes, and no more cells than the header has';
  return {row, column: null, field: null, value: '', message};
}

/** Returns `{row, name, errors}`, and the other parsed fields when `errors` is empty. */
export function validateStudentRecord(record, today) {
  const {data, error} = studentCsvRowSchema.safeParse(record.cells);
  const invalidFields = new Set(error?.issues.map(issue => issue.path[0]));
  if (data?.birthYear > Number(today.slice(0, 4))) {
    invalidFields.add('birthYear');
  }
  const errors = record.isMalformed
    ? [createMalformedRowError(record)]
    : [...invalidFields].map(field => createCellError(record, field));
  const values = errors.length > 0 ? {name: truncateCell(record.cells.name)} : data;
  return {row: record.row, ...values, errors};
}
