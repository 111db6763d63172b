import {createStudent, createUniqueEmail} from '../backend/test/support/fixtures.js';
import {importCsv} from '../backend/test/support/importFixtures.js';
import {chooseCsvFile} from './support/chooseCsvFile.js';
import {expect, test} from './support/test.js';

async function openImport(app, school) {
  await app.launch(school.owner);
  await app.openTab('Students');
  await app.tapButton('Import');
}

test('a previewed and confirmed file puts its students on the list', async ({app, school}) => {
  await openImport(app, school);

  await chooseCsvFile(app, 'Name;Lessons left;Expires on\n陈美玲;4;2/4/2027');
  await app.expectText('4 lessons · Expires 2 Apr 2027');
  await app.tapButton('Import 1 student');
  await app.tapButton('Done');

  await expect(app.getControl('button', /^陈美玲.*4 left/)).toBeVisible();
});

test('a file with an error names its column and offers no import', async ({app, school}) => {
  await openImport(app, school);

  await chooseCsvFile(app, 'Name,Lessons left\nAva Lim,4\nBen Koh,four');

  await app.expectText('Lessons left is “four”. Enter a whole number from 0 to 1,000.');
  await expect(app.getControl('button', /^Import \d/)).toHaveCount(0);
});

test('a file that is not UTF-8 gets instructions for saving it', async ({app, school}) => {
  await openImport(app, school);

  await chooseCsvFile(app, Buffer.from('Name\nZoë Tan', 'latin1'));

  await app.expectText(/^Save it as “CSV UTF-8” first/);
});

test('the parents of an earlier import are invited on request', async ({app, school, server}) => {
  const email = createUniqueEmail();
  await importCsv(school, `Name,Parent email\nAva Lim,${email}`);
  await openImport(app, school);

  await app.tapButton('Send 1 invitation');
  await app.expectText('Invitations sent');

  await server.drainJobs();
  expect(server.mailer.listEmailsTo(email)).toHaveLength(1);
});

test('a shared export starts with the byte-order mark that Excel needs', async ({app, school}) => {
  await createStudent(school, {name: '陈美玲'});
  await app.launch(school.owner);
  await app.openTab('More');
  await app.tapButton(/^Export/);

  const {content} = await app.readSharedFile(() => app.tapButton(/^Students/));

  expect(content.toString()).toMatch(/^\uFEFFName,Birth year,.*\r\n陈美玲,/);
});
