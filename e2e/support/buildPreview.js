import esbuild from 'esbuild';

import {PREVIEW_BUILD_OPTIONS} from '../../dev/previewBuildOptions.js';

export default async function buildPreview() {
  await esbuild.build(PREVIEW_BUILD_OPTIONS);
}
