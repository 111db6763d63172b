import {fileURLToPath} from 'node:url';

export const PREVIEW_OUTPUT_DIRECTORY = fileURLToPath(new URL('../build/preview', import.meta.url));

/** esbuild's options for the browser preview. The only module that they map is the renderer. */
export const PREVIEW_BUILD_OPTIONS = {
  absWorkingDir: fileURLToPath(new URL('preview', import.meta.url)),
  entryPoints: ['main.js', 'index.html'],
  outdir: PREVIEW_OUTPUT_DIRECTORY,
  bundle: true,
  format: 'esm',
  jsx: 'automatic',
  alias: {'react-native': 'react-native-web'},
  // Native only, and never loaded in the preview: see preview/setUpCharts.js.
  external: ['react-native-linear-gradient'],
  // Libraries ship their browser code in .web.js files.
  resolveExtensions: ['.web.js', '.js', '.json'],
  loader: {'.js': 'jsx', '.html': 'copy', '.ttf': 'file', '.png': 'dataurl'},
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.NODE_ENV': '"production"',
    'process.env': '{}',
  },
  logLevel: 'error',
};
