import assert from 'node:assert/strict';
import {test} from 'node:test';

import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer({config: {playStoreUrl: 'https://store.example.com/app'}});

test('the page that opens the app links to each store that is configured', async () => {
  const page = await server.anonymous.get('/open');

  assert.deepEqual(page.match(/(?<=href=")[^"]+/g), [
    'otterlane://inbox',
    'https://store.example.com/app',
  ]);
});
