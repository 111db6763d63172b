// A block is `{width, height, drawAt(x, y)}`. Its size is known before it is drawn, which lets the
// caller decide where pages break.
import {PANEL_RADIUS, RULE_WIDTH} from '@otterlane/domain/invoiceLayout';
import {LIGHT_PALETTE as COLORS} from '@otterlane/domain/palette';

/** Stacks blocks from top to bottom, and skips falsy entries. */
export function createColumn(entries) {
  const blocks = entries.filter(Boolean);
  return {
    width: Math.max(...blocks.map(block => block.width)),
    height: blocks.reduce((height, block) => height + block.height, 0),
    drawAt(x, top) {
      let y = top;
      for (const block of blocks) {
        block.drawAt(x, y);
        y += block.height;
      }
    },
  };
}

/** Places blocks from left to right, aligned at the top unless `isCentered`. */
export function createRow(blocks, {isCentered} = {}) {
  const height = Math.max(...blocks.map(block => block.height));
  return {
    width: blocks.reduce((width, block) => width + block.width, 0),
    height,
    drawAt(left, y) {
      let x = left;
      for (const block of blocks) {
        block.drawAt(x, isCentered ? y + (height - block.height) / 2 : y);
        x += block.width;
      }
    },
  };
}

export function padBlock(block, {top = 0, right = 0, bottom = 0, left = 0}) {
  return {
    width: left + block.width + right,
    height: top + block.height + bottom,
    drawAt: (x, y) => block.drawAt(x + left, y + top),
  };
}

export function addBottomRule(pdf, block, {thickness = RULE_WIDTH, color = COLORS.border} = {}) {
  return {
    width: block.width,
    height: block.height + thickness,
    drawAt(x, y) {
      block.drawAt(x, y);
      pdf.rect(x, y + block.height, block.width, thickness).fill(color);
    },
  };
}

export function createPanel(pdf, block, padding) {
  const content = padBlock(block, {top: padding, right: padding, bottom: padding, left: padding});
  return {
    ...content,
    drawAt(x, y) {
      pdf.lineWidth(RULE_WIDTH);
      pdf.roundedRect(x, y, content.width, content.height, PANEL_RADIUS).stroke(COLORS.border);
      content.drawAt(x, y);
    },
  };
}

/** `qrDrawing` is the result of createQrDrawing. */
export function createQrBlock(pdf, qrDrawing, size) {
  return {
    width: size,
    height: size,
    drawAt(x, y) {
      const scale = size / qrDrawing.size;
      pdf.save().translate(x, y).scale(scale).path(qrDrawing.path).fill('black').restore();
    },
  };
}
