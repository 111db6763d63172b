// pdfkit has no font fallback, so text is split into runs that one font can draw.
import {fileURLToPath} from 'node:url';

import {openSync} from 'fontkit';

const CLUSTER_PATTERN = /\P{Mark}\p{Mark}*/gu;
const OMISSIBLE_PATTERN = /[\p{Extended_Pictographic}\p{Emoji_Component}\p{Format}]/u;
const MISSING_GLYPH_TEXT = '□';

function openFont(name) {
  return openSync(fileURLToPath(new URL(`../../assets/fonts/${name}.ttf`, import.meta.url)));
}

// Parsed once for all documents. Each document embeds only the glyphs that it uses.
const REGULAR_FONT = openFont('PlusJakartaSans-Regular');
const BOLD_FONT = openFont('PlusJakartaSans-Bold');
const CHINESE_FONT = openFont('NotoSansSC-Regular');
const TAMIL_FONT = openFont('NotoSansTamil-Regular');

/** Splits `text` into base characters, each with its combining marks. */
export function splitIntoClusters(text) {
  return text.match(CLUSTER_PATTERN) ?? [];
}

// Without a glyph, an emoji or invisible character is omitted, and any other leaves a visible box.
function selectFont(cluster, latinFont) {
  const font = [latinFont, CHINESE_FONT, TAMIL_FONT].find(candidate =>
    [...cluster].every(character => candidate.hasGlyphForCodePoint(character.codePointAt(0))),
  );
  if (font) {
    return {font, text: cluster};
  }
  return OMISSIBLE_PATTERN.test(cluster)
    ? {font: latinFont, text: ''}
    : {font: CHINESE_FONT, text: MISSING_GLYPH_TEXT};
}

/** Returns `{font, text, isSyntheticBold}` runs. Only the Latin font has a bold weight. */
export function splitIntoFontRuns(text, isBold) {
  const runs = [];
  for (const cluster of splitIntoClusters(text)) {
    const run = selectFont(cluster, isBold ? BOLD_FONT : REGULAR_FONT);
    if (runs.at(-1)?.font === run.font) {
      runs.at(-1).text += run.text;
    } else {
      runs.push({...run, isSyntheticBold: isBold && run.font !== BOLD_FONT});
    }
  }
  return runs;
}
