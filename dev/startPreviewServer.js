import {once} from 'node:events';
import {createServer} from 'node:http';

import sirv from 'sirv';

import {PREVIEW_OUTPUT_DIRECTORY} from './previewBuildOptions.js';
import {renderMailboxPage} from './renderMailboxPage.js';

/** Serves the built preview, the mailbox, and `app` under /api, on one loopback origin. */
export async function startPreviewServer({app, mailer, port = 0}) {
  const serveFile = sirv(PREVIEW_OUTPUT_DIRECTORY, {dev: true});
  const server = createServer((request, response) => {
    if (request.url.startsWith('/api/')) {
      request.url = request.url.slice('/api'.length);
      app.routing(request, response);
    } else if (request.url === '/mailbox') {
      response.writeHead(200, {'content-type': 'text/html'}).end(renderMailboxPage(mailer.emails));
    } else {
      serveFile(request, response);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  function stop() {
    server.close();
    server.closeAllConnections();
  }

  return {url: `http://127.0.0.1:${server.address().port}`, stop};
}
