import {html} from '@otterlane/domain/html';

const MAX_LISTED_EMAILS = 100;

function renderAttachment({filename, contentType, content}) {
  const url = `data:${contentType};base64,${content.toString('base64')}`;
  return html`<p><a download="${filename}" href="${url}">${filename}</a></p>`;
}

function renderEmail(email, index) {
  return html`<details ${index === 0 && 'open'}>
    <summary><b>${email.subject}</b> to ${email.to}</summary>
    ${email.attachments?.map(renderAttachment)}
    <iframe
      title="${email.subject}"
      loading="lazy"
      srcdoc="${`<base target="_blank">${email.html}`}"
    ></iframe>
  </details>`;
}

export function renderMailboxPage(emails) {
  return html`<!doctype html>
    <meta charset="utf-8" />
    <title>Otterlane mailbox</title>
    <style>
      body {
        max-width: 720px;
        margin: 24px auto;
        font-family: sans-serif;
      }
      summary {
        padding: 10px 0;
        border-top: 1px solid lightgray;
        cursor: pointer;
      }
      iframe {
        width: 100%;
        height: 560px;
        border: 0;
      }
    </style>
    <h1>Mailbox</h1>
    <p>Email sent since the server started, newest first. <a href="/mailbox">Refresh</a></p>
    ${emails.slice(-MAX_LISTED_EMAILS).reverse().map(renderEmail)}`.toString();
}
