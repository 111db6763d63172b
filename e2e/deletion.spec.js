import {createCoach, createFamily} from '../backend/test/support/fixtures.js';
import {readEmailedCode} from '../backend/test/support/readEmailedCode.js';
import {expect, test} from './support/test.js';

async function openOwnerSettings(app, school) {
  await app.launch(school.owner);
  await app.openTab('More');
  await app.tapButton(/^Mei Tan/);
}

async function requestDeletionCode(app, email) {
  await app.page.goto(`${app.server.url}/delete-account`);
  await app.fillField('Email', email);
  await app.tapButton('Email me a code');
  await app.expectText('Check your email');
}

async function submitDeletionCode(app, code) {
  await app.fillField('Code', code);
  await app.tapButton('Delete my account');
}

test('a parent deletes their account and is signed out', async ({app, school}) => {
  const {parent} = await createFamily(school);
  await app.launch(parent);
  await app.openTab('Settings');

  await app.tapButton('Delete account');
  await app.tapButton('Delete my account');
  await app.tapButton('Delete for good');

  await expect(app.getControl('button', 'Email me a code')).toBeVisible();
  await expect(parent.get('/me')).rejects.toMatchObject({status: 401});
});

test('an Owner cannot delete their account while they own the business', async ({app, school}) => {
  await openOwnerSettings(app, school);

  await app.tapButton('Delete account');

  await expect(app.getControl('button', 'Delete my account')).toBeDisabled();
});

test('an Owner offers the business and the coach accepts it', async ({app, school}) => {
  const coach = await createCoach(school);
  await openOwnerSettings(app, school);
  await app.tapButton(/^Transfer business/);
  await app.tapButton('Daniel Ong');
  await app.tapButton('Send offer');
  await app.expectText('Waiting for Daniel Ong');

  await app.launch(coach);
  await app.tapButton('Accept');

  await app.expectText(/^You are now the owner/);
  expect((await coach.get('/me')).memberships[0].role).toBe('OWNER');
});

test('an Owner closes the business by typing its name', async ({app, school}) => {
  await openOwnerSettings(app, school);
  await app.tapButton(/^Close business/);

  await app.fillField('Business name', 'test swim');
  await app.tapButton('Close business');

  await app.expectText('I run lessons');
  expect((await school.owner.get('/me')).memberships).toEqual([]);
});

test('the web page deletes an account with the emailed code', async ({app, school, server}) => {
  const {parent} = await createFamily(school);
  await requestDeletionCode(app, parent.user.email);

  await submitDeletionCode(app, await readEmailedCode(server, parent.user.email));

  await app.expectText('Your account is deleted');
  await expect(parent.get('/me')).rejects.toMatchObject({status: 401});
});

test('the web page keeps an account when the code is wrong', async ({app, school, server}) => {
  const {parent} = await createFamily(school);
  await requestDeletionCode(app, parent.user.email);
  const code = await readEmailedCode(server, parent.user.email);

  await submitDeletionCode(app, code === '000000' ? '111111' : '000000');

  await app.expectText('That code is wrong or has expired.');
  expect((await parent.get('/me')).children).toHaveLength(1);
});
