import {after, afterEach} from 'node:test';

import {TEST_START_INSTANT} from './fixtures.js';
import {startTestServer} from './startTestServer.js';

/** Starts one server for the calling test file, and resets its clock after each test. */
export async function setUpTestServer(overrides) {
  const server = await startTestServer(overrides);
  afterEach(() => server.clock.setInstant(TEST_START_INSTANT));
  after(() => server.stop());
  return server;
}
