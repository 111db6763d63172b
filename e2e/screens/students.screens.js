import {createStudent} from '../../backend/test/support/fixtures.js';
import {createSentInvoice} from '../../backend/test/support/invoiceFixtures.js';
import {test} from '../support/screenshotTest.js';

test('students', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('Students');
  await capture('students');
  await app.tapButton('Add student');
  await capture('student-add');
  await app.tapButton('Back');
  await app.tapButton(/^Ava Lim/);
  await capture('student', {height: 1700});
  await app.tapButton('Add package');
  await app.tapControl('radio', '60 days');
  await capture('package-add');
  await app.tapButton('Save package');
  await app.tapButton(/^4 of 4 left/);
  await capture('package-correct');
  await app.tapButton('Back');
  await app.tapButton('See all: Lesson history');
  await capture('student-history');
  await app.tapButton('Back');
  await app.tapButton('See all: Upcoming lessons');
  await capture('student-lessons');
  await app.tapButton('Back');
  await app.tapButton(/^Edit/);
  await capture('student-edit');
});

test("a student's invoices", async ({app, school, capture}) => {
  const student = await createStudent(school);
  await Promise.all(Array.from({length: 4}, () => createSentInvoice(school, student)));
  await app.launch(school.owner);
  await app.openTab('Students');
  await app.tapButton(/^Ava Lim/);
  await app.tapButton('See all: Invoices');
  await capture('student-invoices');
  await app.tapButton('Back');
  await app.tapButton('New invoice');
  await capture('invoice-new');
});
