import fc from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const NUMBERS = [-1, 0, 0.5, 7, 480, 1000, 3650, 2e7, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308];
const DATES = ['0000-01-01', '2000-01-01', '2027-02-30', '2099-12-31', '9999-12-31'];
const INSTANTS = [
  '0000-01-01T00:00:00Z',
  '2000-01-01T00:00:00+23:59',
  '2027-03-08T23:59:60Z',
  '2099-12-31T23:59:59.999999999-23:59',
];
const TEXTS = [
  '',
  ' ',
  '\0',
  '\uD800',
  '24:00',
  'constructor',
  'İ'.repeat(120),
  `%_\\'"{,}<&>\r\n🦦`,
];
const STRUCTURES = [undefined, null, false, [], [null], {}, {length: 1e9}, {toString: 1}];
const REPLACEMENT_VALUES = [
  UNKNOWN_ID,
  ...NUMBERS,
  ...DATES,
  ...INSTANTS,
  ...TEXTS,
  ...STRUCTURES,
  ...fc.sample(fc.oneof(fc.jsonValue(), fc.integer(), fc.string({unit: 'binary'})), {
    seed: SEED,
    numRuns: 6,
  }),
];

const CURSOR_KEYS = [
  UNKNOWN_ID,
  '\0',
  DATES[0],
  DATES[3],
  INSTANTS[0],
  INSTANTS[3],
  -1,
  2 ** 53 - 1,
];

function listKeyTuples(length) {
  return length === 0
    ? [[]]
    : listKeyTuples(length - 1).flatMap(keys => CURSOR_KEYS.map(key => [...keys, key]));
}

/** Well-formed cursors with one to three extreme keys. */
export const CURSORS = [1, 2, 3]
  .flatMap(listKeyTuples)
  .map(keys => Buffer.from(JSON.stringify(keys)).toString('base64url'));

/** Returns up to `count` of `values`, chosen by the seed. */
export function sampleValues(values, count) {
  const length = Math.min(count, values.length);
  const arbitrary = fc.shuffledSubarray(values, {minLength: length, maxLength: length});
  return fc.sample(arbitrary, {seed: SEED, numRuns: 1})[0];
}

function listReplacements(value) {
  if (Array.isArray(value)) {
    const elementReplacements = listReplacements(value[0]).map(element => [element]);
    return [...REPLACEMENT_VALUES, [...value, ...value], ...elementReplacements];
  }
  if (value && typeof value === 'object') {
    const fieldReplacements = Object.keys(value).flatMap(key =>
      listReplacements(value[key]).map(field => ({...value, [key]: field})),
    );
    return [...STRUCTURES, ...fieldReplacements];
  }
  return REPLACEMENT_VALUES;
}

/** Returns copies of `input` with one value replaced, and copies with all dates replaced. */
export function listMutations(input) {
  // A range is only valid at an extreme date if both of its ends move there.
  const movedRanges = DATES.map(date =>
    JSON.parse(JSON.stringify(input).replace(/\d{4}-\d\d-\d\d/g, date)),
  );
  const mutations = [...listReplacements(input), ...movedRanges];
  return [...new Map(mutations.map(mutation => [JSON.stringify(mutation), mutation])).values()];
}
