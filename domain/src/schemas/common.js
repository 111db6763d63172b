import {z} from 'zod';

import {countDaysBetween} from '../dates.js';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../limits.js';

// PostgreSQL can store neither a NUL character nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/**
 * Returns the options of a zod refinement. The API reports the technical `message`, and the app
 * shows the string `validation.<code>`. `field` places an object-level rule on one of its fields.
 */
export function describeRule(code, message, field) {
  return {params: {code, message}, ...(field && {path: [field]})};
}

export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      describeRule('UNSUPPORTED_CHARACTER', 'expected text without NUL or unpaired surrogates'),
    );
}

function limitYearRange(schema) {
  return schema.refine(
    value => value >= '2000' && value < '2100',
    describeRule('YEAR_OUT_OF_RANGE', 'expected a year from 2000 to 2099'),
  );
}

/** Accepts an omitted value, and turns null or blank text into null. */
export function allowBlank(schema) {
  const replaceBlank = value => (typeof value === 'string' && value.trim() === '' ? null : value);
  return z.preprocess(replaceBlank, schema.nullable()).optional();
}

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .min(1)
  .overwrite(text => text.replace(/\s+/g, ' '));
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);
export const searchSchema = createTextSchema(MAX_NAME_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());
export const dateSchema = limitYearRange(z.iso.date());
export const timeSchema = z.iso.time({precision: -1});
export const instantSchema = limitYearRange(z.iso.datetime({offset: true})).transform(text =>
  new Date(text).toISOString(),
);

/** Requires the inclusive dates `startField` to `endField` to span 1 to `maxDays` days. */
export function limitDateRange(objectSchema, {startField, endField, maxDays, tooLongCode}) {
  return objectSchema
    .refine(
      range => range[endField] >= range[startField],
      describeRule('END_BEFORE_START', `expected a date on or after ${startField}`, endField),
    )
    .refine(
      range => !(countDaysBetween(range[startField], range[endField]) >= maxDays),
      describeRule(tooLongCode, `expected at most ${maxDays} days`, endField),
    );
}
