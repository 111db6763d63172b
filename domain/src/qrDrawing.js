import QRCode from 'qrcode';

const QUIET_ZONE_MODULES = 4;

/** Returns the dark modules of a QR as an SVG `path` in a square of `size`, quiet zone included. */
export function createQrDrawing(text) {
  const {size, data} = QRCode.create(text).modules;
  const rectangles = [];
  for (let rowIndex = 0; rowIndex < size; rowIndex += 1) {
    const rowBits = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    for (const darkRun of rowBits.matchAll(/1+/g)) {
      const x = darkRun.index + QUIET_ZONE_MODULES;
      const y = rowIndex + QUIET_ZONE_MODULES;
      const width = darkRun[0].length;
      rectangles.push(`M${x} ${y}h${width}v1h-${width}z`);
    }
  }
  return {size: size + 2 * QUIET_ZONE_MODULES, path: rectangles.join('')};
}
