import {once} from 'node:events';
import {createServer} from 'node:http';

import {startTestServer} from '../../../backend/test/support/startTestServer.js';

/** Starts the real API outside Jest's sandbox, with a second server that signs test users in. */
export default async function startApiServer() {
  const apiServer = await startTestServer();
  const signInServer = createServer(async (request, response) => {
    const {token, user} = await apiServer.signIn(decodeURIComponent(request.url.slice(1)));
    response.writeHead(200, {'content-type': 'application/json', connection: 'close'});
    response.end(JSON.stringify({token, user}));
  });
  await once(signInServer.listen(0, '127.0.0.1'), 'listening');

  process.env.TEST_API_URL = apiServer.url;
  process.env.TEST_SIGN_IN_URL = `http://127.0.0.1:${signInServer.address().port}`;
  globalThis.testServers = {apiServer, signInServer};
}
