import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {promisify} from 'node:util';

export const MOBILE_DIRECTORY = join(import.meta.dirname, '../..');
export const OUTPUT_DIRECTORY = join(MOBILE_DIRECTORY, '../build/phone');
const CLI_PATH = resolveModule('react-native/cli.js');

export function resolveModule(specifier) {
  return createRequire(import.meta.url).resolve(specifier);
}

/** Runs `command` in mobile/, with `variables` added to the environment. */
export function runCommand(command, commandArguments, variables) {
  return promisify(execFile)(command, commandArguments, {
    cwd: MOBILE_DIRECTORY,
    env: {...process.env, ...variables},
  });
}

export function runCli(cliArguments, variables) {
  return runCommand(process.execPath, [CLI_PATH, ...cliArguments], variables);
}
