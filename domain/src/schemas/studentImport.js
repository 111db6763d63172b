import moment from 'moment-timezone';
import {z} from 'zod';

import {MAX_LESSONS_PER_PACKAGE} from '../limits.js';
import {allowBlank, dateSchema} from './common.js';
import {createStudentSchema} from './students.js';

// Separators become spaces before these are tried. No numeric format has the month first.
const DATE_FORMATS = [
  'YYYY M D',
  'D M YYYY',
  'D M YY',
  'D MMM YYYY',
  'D MMM YY',
  'MMM D YYYY',
  'YYYYMMDD',
];
// Longer text is neither a number nor a date, and fails its schema without being parsed.
const MAX_PARSED_CELL_LENGTH = 100;
const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const TIME_SUFFIX_PATTERN = /[T\s]\d{1,2}:\d{2}(:\d{2})?(\s?[ap]m)?$/i;

/** Returns `YYYY-MM-DD`, or `text` itself if it is not a date. */
function parseDateCell(text) {
  const normalizedText = text
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/([a-z]{3})[a-z]+/i, '$1')
    .replace(/[-/.,\s]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '');
  // Given a list of formats, moment tries every one of them, even after a match.
  for (const format of DATE_FORMATS) {
    const date = moment.utc(normalizedText, format, true);
    if (date.isValid()) {
      return date.format('YYYY-MM-DD');
    }
  }
  return text;
}

/** Returns the integer in `4`, `4.00` or `4,0`, or else `text` itself. */
function parseIntegerCell(text) {
  return /^\d+([.,]00?)?$/.test(text) ? parseInt(text, 10) : text;
}

// A spreadsheet that formats the year as a number writes `2,018`.
function parseYearCell(text) {
  return parseIntegerCell(text.replace(/^(\d)[.,\s](?=\d{3})/, '$1'));
}

// NFKC turns the full-width digits of a Chinese keyboard into ASCII.
function createCellSchema(parseCell, schema) {
  return z.preprocess(
    text => (text.length > MAX_PARSED_CELL_LENGTH ? text : parseCell(text.normalize('NFKC'))),
    schema,
  );
}

/** One row of a students file. The input is the trimmed text of each cell. */
export const studentCsvRowSchema = createStudentSchema.extend({
  birthYear: createCellSchema(parseYearCell, createStudentSchema.shape.birthYear),
  lessonsLeft: createCellSchema(parseIntegerCell, allowBlank(z.int().max(MAX_LESSONS_PER_PACKAGE))),
  expiresOn: createCellSchema(parseDateCell, allowBlank(dateSchema)),
});
