import {test} from '../support/screenshotTest.js';

test('marking', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await capture('home-owner');
  await app.launch(demo.coach);
  await app.tapButton('Attended');
  await app.expectText('Ethan Teo: Attended');
  await capture('home-coach', {height: 1200});
  await app.tapButton('Dismiss');
  await app.tapButton(/^Kavin Raj/);
  await capture('home-outcome-sheet');
});

test('calendar and lesson', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('Calendar');
  await capture('calendar-day');
  await app.tapControl('radio', 'Week');
  await capture('calendar-week');
  await app.tapButton(/Ava Lim/);
  await capture('lesson');
  await app.tapButton('Cancel lesson');
  await app.tapControl('radio', 'Lightning');
  await capture('lesson-cancel');
  await app.tapButton('Close');
  await app.tapButton('Reschedule');
  await app.pickValue('New time', '17:00');
  await app.tapControl('radio', 'This and following');
  await app.expectText(/^Clashes on/);
  await capture('lesson-reschedule', {height: 1200});
});

test('schedule builder', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('Calendar');
  await app.tapButton('Add a schedule');
  await app.tapButton(/^Students:/);
  await app.tapControl('checkbox', /^Ava Lim/);
  await app.tapControl('checkbox', /^Ben Koh/);
  await capture('builder-students');
  await app.tapButton(/^Done/);
  await app.tapControl('radio', 'Bishan Pool');
  await app.tapControl('checkbox', 'Wed');
  await app.tapControl('radio', 'After…');
  await app.expectText('4 lessons in total');
  await capture('builder', {height: 1600});
});
