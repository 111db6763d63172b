const AMOUNT_PATTERN = /^(?:S?\$|SGD)?\s*(\d{1,3}(?:,\d{3})+|\d+|(?=\.\d))(?:\.(\d{0,2}))?$/i;

/** Converts typed dollars, such as `64.35` or `$1,200`, to cents. Returns null for other text. */
export function parseCents(text) {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, dollars, fraction = ''] = match;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}

/** `1200.00` */
export function formatDecimalAmount(cents) {
  return (cents / 100).toFixed(2);
}

/** `S$1,200.00` */
export function formatMoney(cents) {
  return `S$${formatDecimalAmount(cents).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}
