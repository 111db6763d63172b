import {readConfig} from './config.js';
import {createDatabasePool} from './database/createDatabasePool.js';
import {createSmtpMailer} from './mail/createSmtpMailer.js';
import {disabledPushGateway} from './push/disabledPushGateway.js';
import {startServer} from './startServer.js';
import {systemClock} from './systemClock.js';

async function runServer() {
  const config = readConfig(process.env);
  const databasePool = createDatabasePool(config.databaseUrl);
  const mailer = createSmtpMailer(config);
  const server = await startServer({
    databasePool,
    mailer,
    pushGateway: disabledPushGateway,
    clock: systemClock,
    config,
  });

  await new Promise(resolve => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  await server.stop();
  mailer.close();
  await databasePool.end();
}

try {
  await runServer();
} catch (error) {
  console.error(`Otterlane server failed: ${error.message || error.code}`);
  process.exit(1);
}
