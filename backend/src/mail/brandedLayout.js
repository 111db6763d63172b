// The layout of email and of the server's web pages. Mail clients need inline styles.
import {html} from '@otterlane/domain/html';
import {LIGHT_PALETTE as COLORS} from '@otterlane/domain/palette';

const FONT = `font-family:'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Arial,sans-serif`;

export const STYLES = {
  body: `margin:0;padding:24px 16px;background:${COLORS.background};color:${COLORS.text};${FONT}`,
  card: `max-width:480px;margin:0 auto;background:${COLORS.card};border:1px solid ${COLORS.border};border-radius:16px;overflow:hidden`,
  brand: `padding:18px 24px;background:${COLORS.primary};color:${COLORS.onPrimary};font-size:20px;font-weight:800`,
  content: 'padding:24px 24px 8px;overflow-wrap:anywhere',
  title: 'margin:0 0 12px;font-size:22px;line-height:1.3',
  paragraph: 'margin:0 0 16px;font-size:16px;line-height:1.5',
  button: `display:inline-block;margin:0 0 16px;padding:14px 24px;border:0;border-radius:14px;background:${COLORS.primary};color:${COLORS.onPrimary};font-size:16px;font-weight:700;text-decoration:none`,
  footer: `max-width:480px;margin:16px auto;color:${COLORS.secondaryText};font-size:13px;text-align:center`,
};

export function renderParagraphs(text) {
  return text.split('\n').map(line => html`<p style="${STYLES.paragraph}">${line}</p>`);
}

export function renderLinkButton({label, url}) {
  return html`<a href="${url}" style="${STYLES.button}">${label}</a>`;
}

export function renderBrandedLayout({title, content, footer}) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.card}">
          <div style="${STYLES.brand}">Otterlane</div>
          <div style="${STYLES.content}">
            <h1 style="${STYLES.title}">${title}</h1>
            ${content}
          </div>
        </div>
        <p style="${STYLES.footer}">${footer}</p>
      </body>
    </html>`.toString();
}
