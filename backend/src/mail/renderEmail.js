import {
  renderBrandedLayout,
  renderFieldTable,
  renderLinkButton,
  renderParagraphs,
} from './brandedLayout.js';

function formatFieldTable({title, fields}) {
  return [title, ...fields.map(({label, value}) => `${label}: ${value}`)].join('\n');
}

/**
 * Each line of `body` is a paragraph. These optional parts follow it: `tables` of
 * `{title, fields: [{label, value, isTotal?}]}`, a closing `note`, and a `link` of `{label, url}`.
 */
export function renderEmail({brandName, title, body, tables = [], note, link, footer}) {
  const content = [
    renderParagraphs(body),
    tables.map(renderFieldTable),
    note && renderParagraphs(note),
    link && renderLinkButton(link),
  ];
  const linkText = link && `${link.label}: ${link.url}`;
  const textParts = [title, body, ...tables.map(formatFieldTable), note, linkText, footer];
  return {
    subject: title,
    text: textParts.filter(Boolean).join('\n\n'),
    html: renderBrandedLayout({brandName, title, previewText: body, content, footer}),
  };
}
