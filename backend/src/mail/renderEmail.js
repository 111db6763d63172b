import {renderBrandedLayout, renderLinkButton, renderParagraphs} from './brandedLayout.js';

/** Each line of `body` is a paragraph. `link` is an optional `{label, url}`. */
export function renderEmail({title, body, link, footer}) {
  const content = [renderParagraphs(body), link && renderLinkButton(link)];
  return {
    subject: title,
    text: [title, body, link && `${link.label}: ${link.url}`, footer].filter(Boolean).join('\n\n'),
    html: renderBrandedLayout({title, content, footer}),
  };
}
