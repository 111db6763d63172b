import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import Metro from 'metro';

import metroConfig from '../../metro.config.js';

let httpServer;

function fetchFromMetro(path) {
  return fetch(`http://127.0.0.1:${httpServer.address().port}${path}`);
}

before(async () => {
  const config = Metro.mergeConfig(metroConfig, {
    reporter: {update() {}},
    server: {port: 0},
  });
  ({httpServer} = await Metro.runServer(config, {
    host: '127.0.0.1',
    waitForBundler: true,
    watch: false,
  }));
});

after(() => httpServer.close());

test('Metro serves an image of a hoisted package', async () => {
  const response = await fetchFromMetro(
    '/assets/../node_modules/react-native/Libraries/LogBox/UI/LogBoxImages/close.png?platform=ios',
  );

  assert.equal(response.headers.get('content-type'), 'image/png');
});

test('Metro serves no asset outside its watched directories', async () => {
  const response = await fetchFromMetro('/assets/?unstable_path=../dev/preview/index.html');

  assert.equal(response.status, 404);
});
