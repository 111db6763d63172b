/** A mailer that keeps sent email in memory, oldest first. */
export function createFakeMailer({onSend} = {}) {
  const emails = [];
  return {
    emails,
    listEmailsTo: address => emails.filter(email => email.to === address),
    async sendEmail(email) {
      emails.push(email);
      onSend?.(email);
    },
  };
}

export function extractSignInCode(email) {
  return /^\d{6}/.exec(email.subject)?.[0];
}
