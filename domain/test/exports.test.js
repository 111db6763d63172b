import assert from 'node:assert/strict';
import {test} from 'node:test';

import {getExportDateRange} from '../src/exports.js';

test('last month from 31 March is all of February', () => {
  assert.deepEqual(getExportDateRange('LAST_MONTH', '2027-03-31'), {
    from: '2027-02-01',
    to: '2027-02-28',
  });
});
