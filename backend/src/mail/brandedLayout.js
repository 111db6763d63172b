// The layout of email and of the server's web pages. Mail clients need inline styles, and many
// block images, so the brand is text and color only.
import {html} from '@otterlane/domain/html';
import {DARK_PALETTE, LIGHT_PALETTE as COLORS} from '@otterlane/domain/palette';

const FONT = `font-family:'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Arial,sans-serif`;
const BORDER = `1px solid ${COLORS.border}`;
const CELL = `padding:11px 14px;border-top:${BORDER};font-size:15px;line-height:1.4;vertical-align:top`;

export const STYLES = {
  body: `margin:0;padding:24px 12px;background:${COLORS.background};color:${COLORS.text};${FONT}`,
  card: `max-width:520px;margin:0 auto;background:${COLORS.card};border:${BORDER};border-radius:16px;overflow:hidden;word-break:break-word`,
  brand: `padding:22px 24px 20px;border-bottom:4px solid ${DARK_PALETTE.primary};background:${COLORS.primary};color:${COLORS.onPrimary};font-size:19px;font-weight:800`,
  content: 'padding:26px 24px 10px',
  title: 'margin:0 0 12px;font-size:22px;line-height:1.3',
  paragraph: 'margin:0 0 16px;font-size:16px;line-height:1.55',
  table: `width:100%;margin:0 0 16px;border:${BORDER};border-radius:12px;border-spacing:0`,
  tableHeading: `padding:10px 14px;border-radius:12px 12px 0 0;background:${COLORS.background};color:${COLORS.secondaryText};font-size:12px;letter-spacing:0.8px;text-align:left;text-transform:uppercase`,
  labelCell: `${CELL};padding-right:0;color:${COLORS.secondaryText}`,
  valueCell: `${CELL};text-align:right;white-space:nowrap`,
  totalCell: `color:${COLORS.text};font-size:18px;font-weight:700`,
  button: `display:inline-block;margin:4px 0 16px;padding:15px 26px;border:0;border-radius:14px;background:${COLORS.primary};color:${COLORS.onPrimary};font-size:16px;font-weight:700;text-decoration:none`,
  footer: `max-width:520px;margin:16px auto;color:${COLORS.secondaryText};font-size:13px;line-height:1.5;text-align:center`,
};

export function renderParagraphs(text) {
  return text.split('\n').map(line => html`<p style="${STYLES.paragraph}">${line}</p>`);
}

export function renderLinkButton({label, url}) {
  return html`<a href="${url}" style="${STYLES.button}">${label}</a>`;
}

function renderFieldRow({label, value, isTotal}) {
  const emphasis = isTotal && STYLES.totalCell;
  return html`<tr>
    <td style="${STYLES.labelCell};${emphasis}">${label}</td>
    <td style="${STYLES.valueCell};${emphasis}">${value}</td>
  </tr>`;
}

export function renderFieldTable({title, fields}) {
  return html`<table style="${STYLES.table}">
    <tr>
      <th colspan="2" style="${STYLES.tableHeading}">${title}</th>
    </tr>
    ${fields.map(renderFieldRow)}
  </table>`;
}

/** `previewText` is hidden in the page. A mail client lists it after the subject. */
export function renderBrandedLayout({
  brandName = 'Otterlane',
  title,
  previewText,
  content,
  footer,
}) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="${STYLES.body}">
        ${previewText && html`<div style="display:none">${previewText}</div>`}
        <div style="${STYLES.card}">
          <div style="${STYLES.brand}">${brandName}</div>
          <div style="${STYLES.content}">
            <h1 style="${STYLES.title}">${title}</h1>
            ${content}
          </div>
        </div>
        <p style="${STYLES.footer}">${footer}</p>
      </body>
    </html>`.toString();
}
