import {spawn} from 'node:child_process';
import {createRequire} from 'node:module';
import {parseArgs} from 'node:util';

import esbuild from 'esbuild';

import {findUserByEmail} from '../backend/src/accounts/accountsSql.js';
import {startServer} from '../backend/src/startServer.js';
import {systemClock} from '../backend/src/systemClock.js';
import {createDevDependencies} from './createDevDependencies.js';
import {seedDemoSchool} from './demo/seedDemoSchool.js';
import {TEST_LOGINS} from './demo/testLogins.js';
import {createFakeMailer, extractSignInCode} from './fakeMailer.js';
import {dropDatabase, prepareDatabase} from './localDatabase.js';
import {PREVIEW_BUILD_OPTIONS} from './previewBuildOptions.js';
import {startPreviewServer} from './startPreviewServer.js';

const DATABASE_NAME = 'otterlane_dev';
// HOST opens the API and Metro to a phone on the network. The mailbox stays on loopback.
const {HOST = '127.0.0.1', PORT = 3000, PREVIEW_PORT = 8080, RCT_METRO_PORT = 8081} = process.env;

function printSignInCode(email) {
  const code = extractSignInCode(email);
  if (code) {
    console.log(`Sign-in code for ${email.to}: ${code}`);
  }
}

function startMetro() {
  const cliPath = createRequire(import.meta.url).resolve('react-native/cli.js');
  const cliArguments = ['start', '--host', HOST, '--port', RCT_METRO_PORT, '--no-interactive'];
  const metro = spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: new URL('../mobile', import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());
}

function printSummary(apiUrl, previewUrl) {
  console.log(`
Otterlane is running. Press Ctrl-C to stop it.

  Preview  ${previewUrl}
  Mailbox  ${previewUrl}/mailbox
  API      ${apiUrl}
  Metro    http://${HOST}:${RCT_METRO_PORT}

Test logins. Each sign-in code appears here and in the mailbox.

  Owner    ${TEST_LOGINS.owner}
  Coach    ${TEST_LOGINS.coach}
  Parent   ${TEST_LOGINS.parent}
`);
}

async function runDevEnvironment() {
  if (parseArgs({options: {reset: {type: 'boolean'}}}).values.reset) {
    await dropDatabase(DATABASE_NAME);
  }
  const databaseUrl = await prepareDatabase(DATABASE_NAME);
  const mailer = createFakeMailer({onSend: printSignInCode});
  const config = {host: HOST, port: Number(PORT), publicUrl: `http://127.0.0.1:${PORT}`};
  const dependencies = createDevDependencies({databaseUrl, clock: systemClock, mailer, config});
  if (!(await findUserByEmail(dependencies.databasePool, TEST_LOGINS.owner))) {
    console.log('Creating the demo school...');
    await seedDemoSchool(databaseUrl, systemClock.getCurrentInstant());
  }

  const bundler = await esbuild.context({...PREVIEW_BUILD_OPTIONS, sourcemap: true});
  await bundler.rebuild();
  await bundler.watch();
  const server = await startServer(dependencies);
  const preview = await startPreviewServer({app: server.app, mailer, port: PREVIEW_PORT});
  startMetro();
  printSummary(server.url, preview.url);

  await new Promise(resolve => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  preview.stop();
  await server.stop();
}

try {
  await runDevEnvironment();
  process.exit(0);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
