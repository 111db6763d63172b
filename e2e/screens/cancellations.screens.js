import {createClosure} from '../../backend/test/support/cancellationFixtures.js';
import {test} from '../support/screenshotTest.js';

test('bulk cancellation', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.tapButton('Attended');
  await app.expectText('Completed');
  await app.tapButton('Dismiss');
  await app.tapButton('Cancel rest of today');
  await app.tapControl('radio', 'Lightning');
  await capture('cancel-lessons');
  await app.tapButton('See all: Lessons to cancel');
  await capture('cancel-lessons-checklist');
  await app.tapButton('Done');
  await app.tapButton('All pools');
  await capture('cancel-lessons-pools');
  await app.tapButton('Bishan Pool');
  await app.tapControl('radio', 'Other');
  await app.tapControl('switch', /^Extend package expiry/);
  await capture('cancel-lessons-custom', {height: 1500});
  await app.tapButton(/^Cancel \d+ lessons/);
  await app.expectText('Undo cancellation');
  await capture('cancellation', {height: 1200});
  await app.tapButton('See all: Cancelled lessons');
  await capture('cancellation-lessons');
  await app.tapButton(/Ava Lim/);
  await capture('cancellation-lesson', {height: 1000});
  await app.launch(demo.owner);
  await app.expectText('Review or undo');
  await capture('cancellation-home');
  await app.tapButton(/Review or undo/);
  await app.tapButton(/^Undo cancellation/);
  await capture('cancellation-undo');
  await app.tapButton('Restore lessons');
  await app.tapButton('Dismiss');
  await capture('cancellation-undone');
  await app.openTab('More');
  await app.tapButton(/^Closures/);
  await app.tapButton(/^Cancellation history/);
  await capture('cancellation-history');
});

test('closures', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('More');
  await app.tapButton(/^Closures/);
  await capture('closures');
  await app.tapButton(/^Pool repairs/);
  await capture('closure', {height: 1200});
  await app.tapButton('Remove closure');
  await capture('closure-remove');
  await app.tapButton('Close');
  await app.tapButton('Back');
  await app.tapButton('Add closure');
  await app.tapControl('radio', 'Public holiday');
  await capture('closure-add', {height: 1200});
});

test('closures of a new business', async ({app, school, capture}) => {
  await createClosure(school, {
    name: 'Retiling of the teaching pool and upgrade of the filter pumps',
    location: 'The Interlace Condominium Clubhouse Olympic Swimming Complex',
    startDate: '2026-12-21',
    endDate: '2027-01-17',
  });
  await app.launch(school.owner);
  await app.openTab('More');
  await app.tapButton(/^Closures/);
  await capture('closures-empty');
  await app.tapControl('radio', 'Past');
  await capture('closures-long-name');
  await app.tapButton(/^Cancellation history/);
  await capture('cancellation-history-empty');
  await app.tapButton('Cancel lessons');
  await app.expectText('No lessons to cancel in this period.');
  await capture('cancel-lessons-empty');
  await app.tapControl('radio', 'Other');
  await app.pickValue('End time', '00:00');
  await app.tapButton('Cancel lessons');
  await capture('cancel-lessons-errors');
});
