import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {createSchool} from '../support/fixtures.js';
import {createOffer} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school, offer;

beforeEach(async () => {
  school = await createSchool(server);
  offer = await createOffer(school);
});

async function listPrices() {
  const {items} = await school.owner.get(`${school.path}/package-offers`);
  return items.map(item => item.priceCents);
}

test("changes an offer's price", async () => {
  await school.owner.put(`/package-offers/${offer.id}`, {...offer, priceCents: 40000});

  assert.deepEqual(await listPrices(), [40000]);
});

test('removes an offer', async () => {
  await school.owner.delete(`/package-offers/${offer.id}`);

  assert.deepEqual(await listPrices(), []);
});

test('refuses a validity of 0 days', async () => {
  await assert.rejects(createOffer(school, {validityDays: 0}), {fieldNames: ['validityDays']});
});
