import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';

import {
  MOBILE_DIRECTORY,
  OUTPUT_DIRECTORY,
  resolveModule,
  runCli,
  runCommand,
} from './reactNativeCli.mjs';

const CODEGEN_PATH = resolveModule('react-native/scripts/generate-codegen-artifacts.js');

function readManifest(directory) {
  return JSON.parse(readFileSync(join(directory, 'package.json')));
}

/** Returns the package.json of each dependency that has native code. */
function listNativeLibraries() {
  return Object.keys(readManifest(MOBILE_DIRECTORY).dependencies)
    .map(name => join(MOBILE_DIRECTORY, '../node_modules', name))
    .filter(directory => existsSync(join(directory, 'android/src')))
    .map(readManifest);
}

/** Runs codegen and returns the paths that it wrote. */
async function runCodegen(platform) {
  const outputDirectory = join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  rmSync(outputDirectory, {recursive: true, force: true});
  await runCommand(process.execPath, [
    CODEGEN_PATH,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return readdirSync(outputDirectory, {recursive: true});
}

for (const platform of ['android', 'ios']) {
  test(`autolinks every native library on ${platform}`, async () => {
    const {stdout} = await runCli(['config']);

    const linkedNames = Object.values(JSON.parse(stdout).dependencies)
      .filter(library => library.platforms[platform])
      .map(library => library.name);
    assert.deepEqual(
      linkedNames,
      listNativeLibraries().map(library => library.name),
    );
  });

  test(`generates ${platform} code for every library that has a specification`, async () => {
    const generatedPaths = await runCodegen(platform);

    const missingNames = listNativeLibraries()
      .flatMap(library => library.codegenConfig?.name ?? [])
      .filter(name => !generatedPaths.some(path => path.includes(name)));
    assert.deepEqual(missingNames, []);
  });
}
