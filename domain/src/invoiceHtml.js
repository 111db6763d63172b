import {html, trustMarkup} from './html.js';
import {INVOICE_STYLE_SHEET} from './invoiceStyleSheet.js';
import {LIGHT_PALETTE as COLORS} from './palette.js';

function renderHeader({issuerName, issuerDetails, title, number, badge}) {
  return html`<header class="row">
    <div class="fill">
      <p class="issuer">${issuerName}</p>
      ${issuerDetails.map(detail => html`<p class="detail">${detail}</p>`)}
    </div>
    <div class="title-column">
      <h1 class="title">${title}</h1>
      <p class="strong">${number}</p>
      ${badge && html`<p class="heading" style="color: ${COLORS[badge.tone]}">${badge.label}</p>`}
    </div>
  </header>`;
}

function renderStackedField({label, value}, className) {
  return html`<div class="${className}">
    <p class="label">${label}</p>
    <p class="strong">${value}</p>
  </div>`;
}

function renderItemRow({description, quantity, unitPrice, amount}, className) {
  return html`<tr class="${className}">
    <td>${description}</td>
    <td class="quantity">${quantity}</td>
    <td class="unit-price">${unitPrice}</td>
    <td class="amount">${amount}</td>
  </tr>`;
}

function renderItems({itemHeadings, items}) {
  return html`<table>
    <thead>
      ${renderItemRow(itemHeadings, 'label')}
    </thead>
    <tbody>
      ${items.map(item => renderItemRow(item, 'body'))}
    </tbody>
  </table>`;
}

function renderTotalRow({label, value}, className) {
  return html`<p class="row total ${className}">
    <span class="total-label">${label}</span><span class="total-amount">${value}</span>
  </p>`;
}

function renderPayNowField({label, value}) {
  return html`<p class="row">
    <span class="detail pay-now-label">${label}</span><span class="strong">${value}</span>
  </p>`;
}

function renderPayNow({title, instructions, qrDrawing: {size, path}, fields}) {
  return html`<section class="row panel pay-now">
    <svg viewBox="0 0 ${size} ${size}"><path d="${path}" /></svg>
    <div class="fill">
      <h2 class="heading">${title}</h2>
      <p class="detail instructions">${instructions}</p>
      ${fields.map(renderPayNowField)}
    </div>
  </section>`;
}

function renderClosing({subtotalFields, totalField, gstField, payNow, paymentNote, footer}) {
  const parts = [
    subtotalFields.map(field => renderTotalRow(field, 'body')),
    renderTotalRow(totalField, 'heading'),
    gstField && renderTotalRow(gstField, 'detail'),
    payNow ? renderPayNow(payNow) : html`<p class="panel body">${paymentNote}</p>`,
    html`<footer class="footer">${footer}</footer>`,
  ];
  return html`<section class="closing">${parts}</section>`;
}

/** Lays out the result of buildInvoiceDocument as the page that the phone prints to PDF. */
export function renderInvoiceHtml(invoiceDocument) {
  const {title, number, studentField, dateFields} = invoiceDocument;
  const sections = [
    renderHeader(invoiceDocument),
    html`<section class="row">
      ${renderStackedField(studentField, 'fill')}
      ${dateFields.map(field => renderStackedField(field, 'date-column'))}
    </section>`,
    renderItems(invoiceDocument),
    renderClosing(invoiceDocument),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title} ${number}</title>
        <style>
          ${trustMarkup(INVOICE_STYLE_SHEET)}
        </style>
      </head>
      <body>
        ${sections}
      </body>
    </html>`.toString();
}
