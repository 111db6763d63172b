import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20000;

function isRecipientRejected(error) {
  return error.command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[123]\b/.test(error.response);
}

/**
 * A mailer has `sendEmail({to, subject, text, html, attachments?, messageId?})`, which throws to be
 * retried.
 */
export function createSmtpMailer({smtpUrl, mailFrom}) {
  const transport = nodemailer.createTransport(
    {url: smtpUrl, pool: true, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS},
    {from: mailFrom},
  );

  async function sendEmail(email) {
    try {
      await transport.sendMail(email);
    } catch (error) {
      // No retry can reach an address that does not exist.
      if (!isRecipientRejected(error)) {
        // The message is stored in the job row, so it omits the reply, which can quote the address.
        const message = `SMTP send failed: code ${error.code}, status ${error.responseCode}`;
        throw new Error(message, {cause: error});
      }
    }
  }

  return {sendEmail, close: () => transport.close()};
}
