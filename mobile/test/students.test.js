import {screen} from '@testing-library/react-native';

import {
  createCoach,
  createPackage,
  createSchool,
  createStudent,
} from '../../backend/test/support/fixtures';
import {apiClient, RequestError} from '../src/api/client';
import {fillField, openTab, pressButton, renderApp} from './support/renderApp';
import {server} from './support/server';

let school;

beforeEach(async () => {
  school = await createSchool(server);
  await createStudent(school);
});

async function openStudentForm() {
  await renderApp(school.owner);
  await openTab('Students');
  await pressButton('Add student');
  await fillField("Student's name", 'Ben Koh');
}

function dropNextPostResponse() {
  const sendPost = apiClient.post;
  jest.spyOn(apiClient, 'post').mockImplementationOnce(async (...request) => {
    await sendPost(...request);
    throw new RequestError({message: 'timeout'});
  });
}

test('an invalid email gets a message beside its field', async () => {
  await openStudentForm();
  await fillField("Parent's email", 'grace');

  await pressButton('Save student');

  expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
});

test("the server's refusal of a field is worded for the user", async () => {
  await openStudentForm();
  await fillField('Birth year', '2031');

  await pressButton('Save student');

  expect(await screen.findByText("The birth year can't be in the future.")).toBeOnTheScreen();
});

test('Retry after a lost response creates no second student', async () => {
  await openStudentForm();
  dropNextPostResponse();
  await pressButton('Save student');

  await pressButton('Retry');

  await screen.findByText('Lessons left');
  const {items} = await school.owner.get(`${school.path}/students?search=Ben`);
  expect(items).toHaveLength(1);
});

test('leaving an edited form asks first', async () => {
  await openStudentForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  await renderApp(school.owner);
  await openTab('Students');

  await fillField('Search students', 'Zara');

  expect(await screen.findByText('No students found')).toBeOnTheScreen();
});

test('an archived student can be restored', async () => {
  await renderApp(school.owner);
  await openTab('Students');
  await pressButton(/Ava Lim/);
  await pressButton('Archive student');
  await pressButton('Archive student');

  await pressButton('Restore student');

  expect(await screen.findByText('Ava Lim restored')).toBeOnTheScreen();
});

test('a coach without viewStudents has no Students tab', async () => {
  await renderApp(await createCoach(school));

  await screen.findByText('No lessons today');

  expect(screen.queryByText('Students')).toBeNull();
});

test('a package that was added by mistake can be removed', async () => {
  await createPackage(school, await createStudent(school, {name: 'Cara Ho'}));
  await renderApp(school.owner);
  await openTab('Students');
  await pressButton(/Cara Ho/);
  await pressButton(/10 of 10 left/);
  await pressButton('Remove package');
  await screen.findByText('Remove this package?');

  await pressButton('Remove package');

  expect(await screen.findByText('No package with lessons left')).toBeOnTheScreen();
});
