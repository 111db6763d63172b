import {createApp} from './createApp.js';
import {startJobWorker} from './jobs/startJobWorker.js';

/** Starts the API and the job worker. `stop` waits for running requests and jobs. */
export async function startServer(dependencies) {
  const app = createApp(dependencies);
  const worker = await startJobWorker(dependencies, app.log);
  const url = await app.listen({port: dependencies.config.port, host: dependencies.config.host});

  async function stop() {
    await app.close();
    await worker.stop();
  }

  return {app, url, stop};
}
