function isHttpsUrl(text) {
  return text.startsWith('https://') && URL.canParse(text);
}

/** A Babel plugin that replaces `process.env.OTTERLANE_API_URL` with the string `apiUrl`. */
function inlineApiUrl({types}, {apiUrl}) {
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.OTTERLANE_API_URL')) {
          path.replaceWith(types.stringLiteral(apiUrl));
        }
      },
    },
  };
}

module.exports = function createBabelConfig(api) {
  const apiUrl = api.cache.using(() => process.env.OTTERLANE_API_URL ?? '');
  if (api.env('production') && !isHttpsUrl(apiUrl)) {
    throw new Error(
      `OTTERLANE_API_URL must be an https:// URL in a release build, received "${apiUrl}"`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [inlineApiUrl, {apiUrl}],
      // zod uses `export * as`.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
