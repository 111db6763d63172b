// Runs the production entry points as child processes, with no stand-in.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

const LISTENING_PATTERN = /Server listening at (http:[^"]+)"/;

/** Returns the variables of a server on a free loopback port. */
export function createServerEnvironment({databaseUrl, smtpPort}) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'Otterlane <notices@example.com>',
    AUTH_SECRET: 'secret-of-the-test-server',
    PUBLIC_URL: 'http://127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

function spawnEntryPoint(fileName, environment) {
  const scriptPath = fileURLToPath(new URL(`../../src/${fileName}`, import.meta.url));
  const child = spawn(process.execPath, [scriptPath], {env: {...process.env, ...environment}});
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'close').then(([exitCode]) => {
    process.off('exit', killChild);
    return {exitCode, output};
  });
  return {child, exited, getOutput: () => output};
}

/** Runs `backend/src/<fileName>` until it exits. Returns `{exitCode, output}`. */
export function runEntryPoint(fileName, environment) {
  return spawnEntryPoint(fileName, environment).exited;
}

/**
 * Starts `backend/src/server.js` and waits until it listens. `exited` resolves to
 * `{exitCode, output}`. `stop(signal)` sends the signal and returns `exited`.
 */
export async function startServerProcess(environment) {
  const {child, exited, getOutput} = spawnEntryPoint('server.js', environment);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const match = LISTENING_PATTERN.exec(getOutput());
      if (match) {
        child.stdout.off('data', findUrl);
        resolve(match[1]);
      }
    });
    exited.then(({exitCode, output}) => {
      reject(new Error(`server.js exited with code ${exitCode}: ${output}`));
    }, reject);
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }

  return {url, pid: child.pid, exited, getOutput, stop};
}
