import {renderBrandedLayout, renderLinkButton, renderParagraphs} from '../mail/brandedLayout.js';

function renderAppLinkPage({title, body, appPath}) {
  return renderBrandedLayout({
    title,
    content: [
      renderParagraphs(body),
      renderLinkButton({label: 'Open Otterlane', url: `otterlane://${appPath}`}),
    ],
    footer: 'Nothing happens? Install Otterlane on this phone, then come back to this page.',
  });
}

export function renderInboxLinkPage() {
  return renderAppLinkPage({
    title: 'Continue in the app',
    body: 'Your lessons, invoices and notices are in the Otterlane app.',
    appPath: 'inbox',
  });
}

export function renderInvitationPage({businessName, role, email}) {
  const purpose =
    role === 'COACH'
      ? 'See your lessons and mark attendance from the pool.'
      : "See your child's lesson times, lessons left and invoices.";
  return renderAppLinkPage({
    title: `Join ${businessName} on Otterlane`,
    body: `${purpose}\nSign in with ${email}. There is no password to remember.`,
    appPath: `invitation?email=${encodeURIComponent(email)}`,
  });
}
