import {html} from '@otterlane/domain/html';
import {LIGHT_PALETTE as COLORS} from '@otterlane/domain/palette';

import {renderBrandedLayout, renderParagraphs, STYLES} from '../mail/brandedLayout.js';

const FORM_STYLES = {
  label: 'display:block;font-size:14px;font-weight:700',
  input: `display:block;box-sizing:border-box;width:100%;margin:6px 0 16px;padding:15px;border:1px solid ${COLORS.secondaryText};border-radius:14px;font:inherit;font-size:16px;font-weight:400`,
  error: `${STYLES.paragraph};color:${COLORS.error};font-weight:700`,
  deleteButton: `${STYLES.button};background:${COLORS.error}`,
};

const CONSEQUENCES = `You are signed out everywhere and unlinked from your children and schools at once. Your name and email are erased within 30 days. This can't be undone.
Issued invoices are a school's tax records. They stay for five years, without your name or email.`;

const ERROR_MESSAGES = {
  INVALID_INPUT: 'Check what you entered and try again.',
  INVALID_CODE: 'That code is wrong or has expired.',
  EMAIL_LOCKED: 'Too many wrong codes. Wait 5 minutes, then ask for a new one.',
  RATE_LIMITED: 'Too many tries. Wait a few minutes and try again.',
  OWNS_BUSINESS: 'You still own a business. Transfer or close it in the app first, under Settings.',
};

function renderPage(title, content, errorCode) {
  const message = ERROR_MESSAGES[errorCode] ?? 'Something went wrong. Please try again.';
  const error = errorCode && html`<p role="alert" style="${FORM_STYLES.error}">${message}</p>`;
  return renderBrandedLayout({title, content: [error, content]});
}

export function renderEmailForm({email = '', errorCode} = {}) {
  const form = html`<form method="post" action="/delete-account/code">
    <label style="${FORM_STYLES.label}">
      Email
      <input name="email" type="email" value="${email}" required style="${FORM_STYLES.input}" />
    </label>
    <button style="${STYLES.button}">Email me a code</button>
  </form>`;
  return renderPage('Delete your account', [renderParagraphs(CONSEQUENCES), form], errorCode);
}

export function renderCodeForm({email, errorCode}) {
  const form = html`<form method="post" action="/delete-account/confirm">
      <input name="email" type="hidden" value="${email}" />
      <label style="${FORM_STYLES.label}">
        Code
        <input
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          style="${FORM_STYLES.input}"
        />
      </label>
      <button style="${FORM_STYLES.deleteButton}">Delete my account</button>
    </form>
    <p style="${STYLES.paragraph}">
      <a href="/delete-account" style="color:${COLORS.primary}">Get a new code</a>
    </p>`;
  const instruction = renderParagraphs(`Enter the six-digit code that we emailed to ${email}.`);
  return renderPage('Check your email', [instruction, form], errorCode);
}

export function renderDeletionResult({isDeleted}) {
  return isDeleted
    ? renderPage(
        'Your account is deleted',
        renderParagraphs('Your name and email will be erased within 30 days.'),
      )
    : renderPage('No account found', renderParagraphs('That email has no Otterlane account.'));
}
