import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';

import {server} from './server';

async function forwardRequest(request) {
  const {method, headers} = request;
  const apiRequest = createRequest(`${server.url}${request.url}`, {method, headers, agent: false});
  const [apiResponse] = await once(request.pipe(apiRequest), 'response');
  return apiResponse;
}

async function handleRequest(proxy, request, response) {
  const route = `${request.method} ${request.url.split('?')[0]}`;
  proxy.routes.push(route);
  const fault = proxy.chooseFault(route) || {};
  if (fault.dropsRequest) {
    response.destroy();
  } else if (fault.status) {
    response.writeHead(fault.status).end();
  } else {
    const apiResponse = await forwardRequest(request);
    await fault.delayResponse?.();
    if (fault.dropsResponse) {
      apiResponse.destroy();
      response.destroy();
    } else {
      apiResponse.pipe(response.writeHead(apiResponse.statusCode, apiResponse.headers));
    }
  }
}

/**
 * Gives each test a loopback proxy in front of the real API. `routes` logs each request as
 * `METHOD /path`. The mock `chooseFault(route)` can return `{dropsRequest}`,
 * `{dropsResponse}`, `{status}` or `{delayResponse}`, which is an async function.
 */
export function setUpApiProxy() {
  const proxy = {};
  let httpServer;

  beforeEach(async () => {
    httpServer = createServer((request, response) =>
      handleRequest(proxy, request, response).catch(() => response.destroy()),
    );
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${httpServer.address().port}`;
    Object.assign(proxy, {url, routes: [], chooseFault: jest.fn()});
  });

  afterEach(() => {
    httpServer.close();
    httpServer.closeAllConnections();
  });
  return proxy;
}
