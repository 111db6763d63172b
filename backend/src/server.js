import {readConfig} from './config.js';
import {createDatabasePool} from './database/createDatabasePool.js';
import {assertDatabaseMigrated} from './database/migrateDatabase.js';
import {createSmtpMailer} from './mail/createSmtpMailer.js';
import {disabledPushGateway} from './push/disabledPushGateway.js';
import {startServer} from './startServer.js';
import {systemClock} from './systemClock.js';

// Below the 30 seconds after which most process managers send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25000;

function exitWithError(message) {
  console.error(`Otterlane server failed: ${message}`);
  process.exit(1);
}

async function runServer() {
  const config = readConfig(process.env);
  await assertDatabaseMigrated(config.databaseUrl);

  const signalReceived = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const databasePool = createDatabasePool(config.databaseUrl);
  const mailer = createSmtpMailer(config);
  const server = await startServer({
    databasePool,
    mailer,
    pushGateway: disabledPushGateway,
    clock: systemClock,
    config,
  });

  await signalReceived;
  setTimeout(() => {
    exitWithError(`requests or jobs are still running after ${SHUTDOWN_TIMEOUT_MS} ms of shutdown`);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stop();
  mailer.close();
  await databasePool.end();
}

try {
  await runServer();
  process.exit(0);
} catch (error) {
  exitWithError(error.message);
}
