import {readEmailedCode} from '../../backend/test/support/readEmailedCode.js';

export async function requestCode(app, email) {
  await app.fillField('Email', email);
  await app.tapButton('Email me a code');
  await app.expectText('Check your email');
}

export async function enterEmailedCode(app, email) {
  await app.fillField('Sign-in code', await readEmailedCode(app.server, email));
}

/** Goes through the sign-in screens, and the name screen if `name` is given. */
export async function signIn(app, email, name) {
  await requestCode(app, email);
  await enterEmailedCode(app, email);
  if (name) {
    await app.fillField('Your name', name);
    await app.tapButton('Continue');
  }
}
