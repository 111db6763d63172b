import {html} from '@otterlane/domain/html';

import {renderBrandedLayout, renderLinkButton, renderParagraphs} from '../mail/brandedLayout.js';

function renderStoreLink(storeName, url) {
  return (
    url &&
    html`<br /><a href="${url}" style="color:inherit;line-height:44px">Get it on ${storeName}</a>`
  );
}

function renderAppLinkPage(config, {title, body, appPath}) {
  return renderBrandedLayout({
    title,
    content: [
      renderParagraphs(body),
      renderLinkButton({label: 'Open Otterlane', url: `otterlane://${appPath}`}),
    ],
    footer: [
      'Nothing happens? Install Otterlane on this phone, then come back to this page.',
      renderStoreLink('the App Store', config.appStoreUrl),
      renderStoreLink('Google Play', config.playStoreUrl),
    ],
  });
}

export function renderInboxLinkPage(config) {
  return renderAppLinkPage(config, {
    title: 'Continue in the app',
    body: 'Your lessons, invoices and notices are in the Otterlane app.',
    appPath: 'inbox',
  });
}

export function renderInvitationPage(config, invitation) {
  if (!invitation) {
    return renderAppLinkPage(config, {
      title: 'This invitation is no longer open',
      body: 'If you have accepted it, continue in the app. If not, ask the school for a new one.',
      appPath: 'inbox',
    });
  }
  const {businessName, role, email} = invitation;
  const purpose =
    role === 'COACH'
      ? 'See your lessons and mark attendance from the pool.'
      : "See your child's lesson times, lessons left and invoices.";
  return renderAppLinkPage(config, {
    title: `Join ${businessName} on Otterlane`,
    body: `${purpose}\nSign in with ${email}. There is no password to remember.`,
    appPath: `invitation?email=${encodeURIComponent(email)}`,
  });
}
