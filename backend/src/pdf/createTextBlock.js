import {LINE_HEIGHT_RATIO} from '@otterlane/domain/invoiceLayout';
import {LIGHT_PALETTE as COLORS} from '@otterlane/domain/palette';

import {splitIntoClusters, splitIntoFontRuns} from './fontRuns.js';

// A line can break after a space, and on either side of a Chinese character.
const WORD_PATTERN = /\p{Script=Han} ?|[^ \p{Script=Han}]+ ?/gu;
const BASELINE_RATIO = 1.13;
const SYNTHETIC_BOLD_STROKE_RATIO = 0.025;

function measureRun(pdf, {font, text}, style) {
  return pdf.font(font).fontSize(style.size).widthOfString(text);
}

function measureText(pdf, text, style) {
  const runs = splitIntoFontRuns(text, style.isBold);
  return runs.reduce((width, run) => width + measureRun(pdf, run, style), 0);
}

function wrapText(pdf, text, style, width) {
  const fitsWidth = candidate => measureText(pdf, candidate.trimEnd(), style) <= width;
  if (fitsWidth(text)) {
    return [text];
  }
  const words = text.match(WORD_PATTERN);
  const segments = words.flatMap(word => (fitsWidth(word) ? word : splitIntoClusters(word)));
  const lines = [''];
  let lineWidth = 0;
  for (const segment of segments) {
    if (lineWidth + measureText(pdf, segment.trimEnd(), style) > width) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += segment;
    lineWidth += measureText(pdf, segment, style);
  }
  return lines.map(line => line.trimEnd());
}

function drawLine(pdf, line, style, left, top) {
  const color = COLORS[style.tone];
  pdf.fillColor(color).strokeColor(color);
  pdf.lineWidth(style.size * SYNTHETIC_BOLD_STROKE_RATIO);
  const baselineY = top + style.size * BASELINE_RATIO;
  let x = left;
  for (const run of splitIntoFontRuns(line, style.isBold)) {
    pdf.font(run.font).fontSize(style.size).text(run.text, x, baselineY, {
      baseline: 'alphabetic',
      lineBreak: false,
      fill: true,
      stroke: run.isSyntheticBold,
    });
    x += measureRun(pdf, run, style);
  }
}

/** Returns a block of `text` wrapped to `width`. `style` is one of TEXT_STYLES. */
export function createTextBlock(pdf, text, style, {width, isRightAligned}) {
  const normalizedText = text.normalize().replace(/\s+/g, ' ').trim();
  const displayText = style.isUpperCase ? normalizedText.toUpperCase() : normalizedText;
  const lines = wrapText(pdf, displayText, style, width);
  const lineHeight = style.size * LINE_HEIGHT_RATIO;

  function drawAt(x, y) {
    lines.forEach((line, index) => {
      const indent = isRightAligned ? width - measureText(pdf, line, style) : 0;
      drawLine(pdf, line, style, x + indent, y + index * lineHeight);
    });
  }

  return {width, height: lines.length * lineHeight, drawAt};
}
