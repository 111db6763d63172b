import {extractSignInCode} from '../../../dev/fakeMailer.js';

export async function readEmailedCode(server, email) {
  await server.drainJobs();
  return server.mailer.listEmailsTo(email).map(extractSignInCode).findLast(Boolean);
}
