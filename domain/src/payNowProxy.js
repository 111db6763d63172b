const MOBILE_PATTERN = /^(?:\+?65)?([89]\d{7})$/;

// Businesses (53123456A), local companies (201912345A) and other entities (T09LL0001B).
// PayNow allows a three-character suffix that selects one of the entity's accounts.
const UEN_PATTERN = /^(\d{8}[A-Z]|\d{9}[A-Z]|[RST]\d{2}[A-Z]{2}\d{4}[A-Z])([A-Z0-9]{3})?$/;

/** Returns the proxy as PayNow expects it, or null when `text` is not a proxy of `payNowType`. */
export function normalizePayNowProxy(payNowType, text) {
  const compactText = text.replace(/[\s()-]/g, '').toUpperCase();
  if (payNowType === 'UEN') {
    return UEN_PATTERN.test(compactText) ? compactText : null;
  }
  const match = MOBILE_PATTERN.exec(compactText);
  return match && `+65${match[1]}`;
}

/** Returns a normalised proxy as a payer types it: bank apps take a mobile number without `+65`. */
export function formatPayNowProxy(payNowProxy) {
  return payNowProxy.replace(/^\+65/, '');
}
