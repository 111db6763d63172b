import {once} from 'node:events';

import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/**
 * Starts an SMTP server on loopback. `emails` holds each parsed message. `rejections` maps a
 * recipient's address to the `{responseCode, message}` that refuses it.
 */
export async function startSmtpServer({port = 0, rejections = {}} = {}) {
  const emails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({address}, session, callback) {
      const rejection = rejections[address];
      callback(rejection && Object.assign(new Error(), rejection));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(email => {
        emails.push(email);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    emails,
    port: smtpServer.server.address().port,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
