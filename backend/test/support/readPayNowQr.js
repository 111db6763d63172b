import assert from 'node:assert/strict';

import decodeQr from 'jsqr';
import {PNG} from 'pngjs';
import {parse} from 'promptparse';

/** Returns the PayNow fields that an independent EMVCo parser reads, or null without a QR. */
export function readPayNowQr(pngBuffer) {
  const {data, width, height} = PNG.sync.read(pngBuffer);
  const payload = decodeQr(new Uint8ClampedArray(data), width, height)?.data;
  if (!payload) {
    return null;
  }
  const code = parse(payload);
  assert.ok(code.validate('63'), `expected a valid CRC in ${payload}`);
  return {
    proxy: code.getTagValue('26', '02'),
    amount: code.getTagValue('54'),
    reference: code.getTagValue('62', '01'),
    expiry: code.getTagValue('26', '04'),
  };
}
