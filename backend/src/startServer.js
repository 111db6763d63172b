import {createApp} from './createApp.js';
import {startJobWorker} from './jobs/startJobWorker.js';

const IDLE_CONNECTION_CHECK_MS = 100;

// app.close leaves a busy keep-alive connection open after its response, and then waits for it.
async function closeApp(app) {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
  await app.close();
  clearInterval(timer);
}

/** Starts the API and the job worker. `stop` waits for running requests and jobs. */
export async function startServer(dependencies) {
  const app = createApp(dependencies);
  const url = await app.listen({port: dependencies.config.port, host: dependencies.config.host});
  const worker = startJobWorker(dependencies, app.log);

  async function stop() {
    await Promise.all([closeApp(app), worker.stop()]);
  }

  return {app, url, stop};
}
