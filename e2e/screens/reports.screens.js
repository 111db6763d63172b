import {test} from '../support/screenshotTest.js';

test('weekly report', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('More');
  await app.tapButton(/^Weekly report/);
  await capture('report-current');
  await app.tapButton('Previous week');
  await capture('report', {height: 1250});
  await app.tapControl('radio', 'Lessons held');
  await capture('report-lessons', {height: 1250});
  await app.tapButton('Unmarked: 1');
  await capture('needs-marking');
});
