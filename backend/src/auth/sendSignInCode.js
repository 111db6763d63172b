import {renderEmail} from '../mail/renderEmail.js';
import {CODE_LIFETIME_MINUTES} from './requestSignInCode.js';
import {decryptJson} from './secrets.js';

export async function sendSignInCode({mailer, clock, config}, {encryptedCode}) {
  const {email, code, expiresAt} = decryptJson(config.authSecret, encryptedCode);
  if (expiresAt <= clock.getCurrentInstant()) {
    return;
  }
  const content = renderEmail({
    title: `${code} is your Otterlane code`,
    body: `Enter this code in Otterlane. It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
    footer: "If you didn't ask for a code, you can ignore this email.",
  });
  await mailer.sendEmail({to: email, ...content});
}
