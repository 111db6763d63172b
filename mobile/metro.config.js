const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// The URL of a hoisted image is /assets/../node_modules/X, which the phone sends as /node_modules/X.
function rewriteHoistedAssetUrl(url) {
  return url.replace(/^\/(node_modules\/[^?]+\.png)\?/, '/assets/?unstable_path=../$1&');
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro serves these directories over HTTP, so the repository root, which has .env, is left out.
  watchFolders: ['../node_modules', '../domain'].map(name => path.resolve(__dirname, name)),
  // Babel inlines this variable, so a transform is valid only for the value that it was made with.
  cacheVersion: `OTTERLANE_API_URL=${process.env.OTTERLANE_API_URL ?? ''}`,
  server: {rewriteRequestUrl: rewriteHoistedAssetUrl},
});
