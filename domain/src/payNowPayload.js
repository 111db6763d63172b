// The SGQR profile of the EMVCo merchant-presented QR format.
import calculateCrc16 from 'crc/calculators/crc16ccitt';

import {formatDecimalAmount} from './money.js';

const PROXY_TYPE_CODES = {MOBILE: '0', UEN: '2'};
const MAX_MERCHANT_NAME_LENGTH = 25;
const CHECKSUM_TAG_AND_LENGTH = '6304';

function encodeField(tag, value) {
  return `${tag}${String(value.length).padStart(2, '0')}${value}`;
}

// NFKD separates an accent from its letter, so that `Café` becomes `Cafe` instead of `Caf`.
function convertToMerchantName(name) {
  const asciiName = name
    .normalize('NFKD')
    .replace(/[^ -~]/g, '')
    .replace(/ +/g, ' ')
    .trim();
  return asciiName.slice(0, MAX_MERCHANT_NAME_LENGTH).trimEnd() || 'NA';
}

function calculateChecksum(asciiText) {
  const bytes = Uint8Array.from(asciiText, character => character.charCodeAt(0));
  return calculateCrc16(bytes).toString(16).toUpperCase().padStart(4, '0');
}

/** `payee` is `{name, payNowType, payNowProxy}`, with a normalised proxy. */
export function buildPayNowPayload({payee, amountCents, reference, expiresOn}) {
  const merchantAccount = [
    encodeField('00', 'SG.PAYNOW'),
    encodeField('01', PROXY_TYPE_CODES[payee.payNowType]),
    encodeField('02', payee.payNowProxy),
    encodeField('03', '0'), // Amount is not editable
    encodeField('04', expiresOn.replaceAll('-', '')),
  ].join('');
  const checkedText = [
    encodeField('00', '01'), // Format version
    encodeField('01', '12'), // Dynamic code, for one payment
    encodeField('26', merchantAccount),
    encodeField('52', '0000'), // No merchant category
    encodeField('53', '702'), // SGD in ISO 4217
    encodeField('54', formatDecimalAmount(amountCents)),
    encodeField('58', 'SG'),
    encodeField('59', convertToMerchantName(payee.name)),
    encodeField('60', 'Singapore'),
    encodeField('62', encodeField('01', reference)),
    CHECKSUM_TAG_AND_LENGTH,
  ].join('');
  return checkedText + calculateChecksum(checkedText);
}
