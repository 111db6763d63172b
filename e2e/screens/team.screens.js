import {createCoach, createStudent} from '../../backend/test/support/fixtures.js';
import {
  createLargeTeam,
  createCoachSession,
  createTimeOff,
} from '../../backend/test/support/teamFixtures.js';
import {test} from '../support/screenshotTest.js';

const LONG_NAME = 'Muhammad Firdaus bin Abdul Rahman Wijayasinghe-Subramaniamto';

async function openMenuItem(app, client, name) {
  await app.launch(client);
  await app.openTab('More');
  await app.tapButton(name);
}

test('team', async ({app, demo, capture}) => {
  await openMenuItem(app, demo.owner, /^Coaches/);
  await capture('team');
  await app.tapButton('Invite a coach');
  await capture('team-invite');
  await app.tapButton('Back');
  await app.tapButton(/^weiling/);
  await capture('team-invited');
  await app.tapButton('Withdraw invitation');
  await capture('team-withdraw');
  await app.tapButton('Not now');
  await app.tapButton('Back');
  await app.tapButton(/^Daniel Ong/);
  await capture('team-coach', {height: 1600});
  await app.tapButton('See all: Upcoming lessons');
  await capture('team-coach-lessons');
  await app.tapButton('Back');
  await app.tapButton(/^Deactivate coach/);
  await capture('team-deactivate');
  await app.tapButton('Deactivate and hand over');
  await app.expectText('Deactivated');
  await app.launch(demo.coach);
  await app.expectText('No access');
  await capture('team-no-access');
});

test('change of coach', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('Calendar');
  await app.tapButton(/Ava Lim/);
  await app.tapButton(/^Coach Daniel Ong/);
  await app.tapControl('radio', /^Mei Tan/);
  await capture('team-assign');
  await app.tapControl('radio', 'This and following');
  await capture('team-assign-series');
  await app.tapControl('radio', 'This only');
  await app.tapButton('Assign substitute');
  await app.expectText('Substitute for Daniel Ong');
  await capture('team-substitute');
});

test('cover', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.tapButton('Cover a coach');
  await capture('team-cover-coach');
  await app.tapButton(/^Daniel Ong/);
  await capture('team-cover');
  await app.tapButton(/ Free$/);
  await capture('team-cover-picker');
  await app.tapControl('radio', /^Decide later/);
  await app.expectText('No substitute yet');
  await capture('team-cover-partial', {height: 1100});
});

test('time off', async ({app, demo, capture}) => {
  await openMenuItem(app, demo.owner, /^Time off/);
  await capture('team-time-off');
  await app.tapButton(/^Daniel Ong/);
  await capture('team-time-off-actions');
  await app.tapButton('Close');
  await app.openTab('Home');
  await app.tapButton(/need cover/);
  await capture('team-uncovered');
});

test('empty states', async ({app, school, capture}) => {
  await openMenuItem(app, school.owner, /^Coaches/);
  await capture('team-empty');
  const coach = await createCoach(school);
  await openMenuItem(app, school.owner, /^Time off/);
  await capture('team-time-off-empty');
  await openMenuItem(app, coach, /^My settings/);
  await app.tapButton('Leave Test Swim');
  await capture('team-leave');
});

test('sixty coaches', async ({app, school, capture}) => {
  await createLargeTeam(school, 60);
  const coach = await createCoach(school, {name: LONG_NAME});
  await createCoachSession(school, coach, [await createStudent(school)], '16:00');
  await createTimeOff(school, coach);
  await app.launch(school.owner);
  await app.openTab('Calendar');
  await app.expectText('By coach');
  await capture('team-large-calendar');
  await app.tapButton('All coaches');
  await capture('team-large-filter');
});
