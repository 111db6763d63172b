import assert from 'node:assert/strict';
import {mkdir, readFile} from 'node:fs/promises';
import {dirname, join, relative, sep} from 'node:path';
import {before, describe, test} from 'node:test';

import {
  MOBILE_DIRECTORY,
  OUTPUT_DIRECTORY,
  resolveModule,
  runCli,
  runCommand,
} from './reactNativeCli.mjs';

const MAX_BUNDLE_BYTES = 6_500_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const HERMESC_PATH = join(
  dirname(resolveModule('hermes-compiler/package.json')),
  'hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[process.platform],
  'hermesc',
);
const IS_HERMESC_AVAILABLE = process.platform !== 'linux' || process.arch === 'x64';

async function buildBundle(platform, apiUrl) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await runCli(
    [
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {OTTERLANE_API_URL: apiUrl},
  );
  return bundlePath;
}

/** Returns the path of each bundled module, relative to the repository root. */
async function listModulePaths(bundlePath) {
  const {sources} = JSON.parse(await readFile(`${bundlePath}.map`));
  return sources
    .filter(source => source.includes(sep))
    .map(source => relative(dirname(MOBILE_DIRECTORY), source));
}

for (const apiUrl of [undefined, 'http://otterlane.example.com', 'https://']) {
  test(`refuses a release build with the API address ${apiUrl}`, async () => {
    await assert.rejects(buildBundle('android', apiUrl), {
      stderr: /OTTERLANE_API_URL must be an https:\/\/ URL in a release build/,
    });
  });
}

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    let bundlePath;

    before(async () => {
      bundlePath = await buildBundle(platform, 'https://api.otterlane.example.com');
    });

    test('has the API address of the build', async () => {
      const bundle = await readFile(bundlePath, 'utf8');

      assert.ok(bundle.includes('https://api.otterlane.example.com'));
    });

    test('has no module from dev/ or the backend', async () => {
      const modulePaths = await listModulePaths(bundlePath);

      const rootDirectories = new Set(modulePaths.map(path => path.split(sep)[0]));
      assert.deepEqual(rootDirectories, new Set(['domain', 'mobile', 'node_modules']));
    });

    test('is under 6.5 MB when minified', async context => {
      const {length} = await readFile(bundlePath);

      context.diagnostic(`${length} bytes`);
      assert.ok(length < MAX_BUNDLE_BYTES);
    });

    test('compiles to Hermes bytecode', {skip: !IS_HERMESC_AVAILABLE}, async () => {
      await runCommand(HERMESC_PATH, [
        '-O',
        '-w',
        '-emit-binary',
        `-out=${bundlePath}.hbc`,
        bundlePath,
      ]);

      const bytecode = await readFile(`${bundlePath}.hbc`);
      assert.equal(bytecode.readBigUInt64LE(), HERMES_MAGIC_NUMBER);
    });
  });
}
