// The native projects repeat paths, file names and colors that are defined elsewhere.
import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';

import {DARK_PALETTE, LIGHT_PALETTE} from '@otterlane/domain/palette';

import {MOBILE_DIRECTORY} from './reactNativeCli.mjs';

const FONT_FILE_NAMES = readdirSync(join(MOBILE_DIRECTORY, 'assets/fonts')).filter(name =>
  name.endsWith('.ttf'),
);

/** Returns the first capture group of each match of `pattern` in the file at `path`. */
function findMatches(path, pattern) {
  const text = readFileSync(join(MOBILE_DIRECTORY, path), 'utf8');
  return [...text.matchAll(pattern)].map(match => match[1]);
}

for (const path of ['android/settings.gradle', 'android/app/build.gradle']) {
  test(`each module that ${path} names is hoisted to the repository root`, () => {
    const modulePaths = findMatches(path, /\/(node_modules\/[^"'%]+)/g);

    assert.notEqual(modulePaths.length, 0);
    assert.deepEqual(
      modulePaths.filter(modulePath => !existsSync(join(MOBILE_DIRECTORY, '..', modulePath))),
      [],
    );
  });
}

test('Xcode copies every font', () => {
  const fileNames = findMatches(
    'ios/Otterlane.xcodeproj/project.pbxproj',
    /(\S+\.ttf) in Resources \*\/,/g,
  );

  assert.deepEqual(fileNames, FONT_FILE_NAMES);
});

test('iOS registers every font and the icon font', () => {
  const fileNames = findMatches('ios/Otterlane/Info.plist', /<string>(.+\.ttf)</g);

  assert.deepEqual(fileNames, ['MaterialDesignIcons.ttf', ...FONT_FILE_NAMES]);
});

for (const [directory, palette] of [
  ['values', LIGHT_PALETTE],
  ['values-night', DARK_PALETTE],
]) {
  test(`the Android colors in ${directory} match the palette`, () => {
    const colors = findMatches(
      `android/app/src/main/res/${directory}/colors.xml`,
      /"app_\w+">(#\w+)/g,
    );

    assert.deepEqual(colors, [palette.background, palette.primary]);
  });
}

test('the iOS launch screen has the light and dark background of the palette', () => {
  const path = 'ios/Otterlane/Images.xcassets/LaunchBackground.colorset/Contents.json';
  const {colors} = JSON.parse(readFileSync(join(MOBILE_DIRECTORY, path)));

  const backgrounds = colors
    .map(({color}) => color.components)
    .map(({red, green, blue}) => `#${red}${green}${blue}`.replaceAll('0x', ''));
  assert.deepEqual(backgrounds, [LIGHT_PALETTE.background, DARK_PALETTE.background]);
});
