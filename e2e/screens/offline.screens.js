import {changeSession, markSession} from '../../backend/test/support/fixtures.js';
import {test} from '../support/screenshotTest.js';

/** Marks the demo coach's first two lessons offline, and returns them as the server has them. */
async function markLessonsOffline({app, network, demo}) {
  await app.launch(demo.coach);
  await network.disconnect();
  await app.tapButton('Attended');
  await app.tapButton('Dismiss');
  await app.tapButton('Attended');
  await app.tapButton('Dismiss');
  const [{businessId}] = (await demo.coach.get('/me')).memberships;
  const path = `/businesses/${businessId}/sessions?from=2027-03-01&to=2027-03-01`;
  return (await demo.coach.get(path)).items;
}

test('working offline', async ({app, network, demo, capture}) => {
  await app.launch(demo.owner);
  await network.disconnect();
  await app.openTab('Calendar');
  await capture('offline-calendar');
  await app.tapButton(/Ava Lim/);
  await capture('offline-lesson', {height: 1100});
  await app.tapButton('Back');
  await app.tapButton('Previous week');
  await capture('offline-not-cached');
});

test('pending marks', async ({app, network, demo, capture}) => {
  await markLessonsOffline({app, network, demo});
  await capture('offline-pending');
  await app.openTab('More');
  await app.tapButton(/My settings/);
  await app.tapButton('Sign out');
  await capture('offline-sign-out');
});

test('reviewing changed lessons', async ({app, network, demo, capture}) => {
  const [firstSession, secondSession] = await markLessonsOffline({app, network, demo});
  const move = {startsAt: '2027-03-01T14:00:00+08:00', location: 'Yishun Pool', scope: 'THIS_ONLY'};
  await changeSession(demo.owner, firstSession, 'reschedule', move);
  await changeSession(demo.owner, secondSession, 'cancel', {reason: 'Lightning'});
  await network.reconnect();
  await app.expectText('What changed');
  await capture('offline-review-moved');
  await app.tapButton('Close');
  await capture('offline-needs-review');
  await app.tapButton('Review');
  await app.tapButton(/^Apply my mark/);
  await app.expectText('Cancelled: Lightning');
  await capture('offline-review-cancelled');
});

test('marks that were not saved', async ({app, network, demo, capture}) => {
  const [firstSession, secondSession] = await markLessonsOffline({app, network, demo});
  const [ownerMembership] = (await demo.owner.get('/me')).memberships;
  await markSession(demo.owner, firstSession, 'EXCUSED');
  await changeSession(demo.owner, secondSession, 'reschedule', {
    startsAt: secondSession.startsAt,
    coachMembershipId: ownerMembership.id,
    scope: 'THIS_ONLY',
  });
  await network.reconnect();
  await app.expectText('This lesson was already marked');
  await capture('offline-review-marked');
  await app.tapButton(/^Discard my mark/);
  await app.expectText('Got it');
  await capture('offline-rejected');
});

test('a parent offline', async ({app, network, demo, capture, server}) => {
  await app.launch(demo.parent);
  await network.disconnect();
  server.clock.setInstant('2027-03-02T08:00:00+08:00');
  await app.restart();
  await capture('offline-parent-home');
});

test('a poor connection', async ({app, demo, capture}) => {
  await app.launch(demo.coach);
  await app.page.route('**/attendance', route => route.abort());
  await app.tapButton('Attended');
  await app.tapButton('Dismiss');
  await app.expectText('Retry');
  await capture('offline-unreachable');
});
