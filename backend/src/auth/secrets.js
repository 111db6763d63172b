import crypto from 'node:crypto';

const CIPHER = 'aes-256-gcm';

export function hashAccessToken(token) {
  return crypto.createHash('sha256').update(token).digest();
}

export function hashSignInCode(authSecret, email, code) {
  return crypto.createHmac('sha256', authSecret).update(`${email}:${code}`).digest();
}

function deriveEncryptionKey(authSecret) {
  return Buffer.from(crypto.hkdfSync('sha256', authSecret, '', 'job payload', 32));
}

export function encryptJson(authSecret, value) {
  const nonce = crypto.randomBytes(12);
  const cipher = crypto.createCipheriv(CIPHER, deriveEncryptionKey(authSecret), nonce);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  return [nonce, ciphertext, cipher.getAuthTag()].map(part => part.toString('base64')).join('.');
}

export function decryptJson(authSecret, text) {
  const [nonce, ciphertext, tag] = text.split('.').map(part => Buffer.from(part, 'base64'));
  const decipher = crypto.createDecipheriv(CIPHER, deriveEncryptionKey(authSecret), nonce);
  decipher.setAuthTag(tag);
  return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString());
}
