import {
  addDays,
  addHours,
  createInstant,
  DEFAULT_TIMEZONE,
  getLocalDate,
} from '@otterlane/domain/dates';

import {createApp} from '../../backend/src/createApp.js';
import {createDevDependencies} from '../createDevDependencies.js';
import {createFakeClock} from '../fakeClock.js';
import {signInWithoutCode} from '../signInWithoutCode.js';
import {seedAbsences} from './seedAbsences.js';
import {seedClosures} from './seedClosures.js';
import {seedInvoices} from './seedInvoices.js';
import {seedAttendance, seedLessonChanges, seedSeries} from './seedLessons.js';
import {seedPackages} from './seedPackages.js';
import {seedPeople} from './seedPeople.js';
import {seedReports} from './seedReports.js';
import {seedTeamChanges} from './seedTeamChanges.js';

const HISTORY_DAYS = 35;

// These start with the clock on the school's first day.
const HISTORY_STEPS = [seedPackages, seedSeries, seedAttendance];

// These start with the clock two hours before now.
const RECENT_STEPS = [
  seedLessonChanges,
  seedInvoices,
  seedTeamChanges,
  seedAbsences,
  seedClosures,
  seedReports,
];

async function runSteps(demo, steps, instant) {
  for (const step of steps) {
    demo.clock.setInstant(instant);
    await step(demo);
  }
}

// The mailbox starts empty, and only the last day's notifications are unread.
async function clearOldMessages(databasePool, now) {
  await databasePool.query('DELETE FROM outgoing_emails');
  await databasePool.query('UPDATE notifications SET read_at = created_at WHERE created_at < $1', [
    addHours(now, -24),
  ]);
}

/** Plays five weeks of a small school through the API, ending at `now`. */
export async function seedDemoSchool(databaseUrl, now) {
  const today = getLocalDate(now, DEFAULT_TIMEZONE);
  const startDate = addDays(today, -HISTORY_DAYS);
  const startInstant = createInstant(startDate, '08:00', DEFAULT_TIMEZONE);
  const clock = createFakeClock(startInstant);
  const dependencies = createDevDependencies({databaseUrl, clock});
  const app = createApp(dependencies);
  const apiUrl = await app.listen({host: '127.0.0.1', port: 0});
  const signIn = email => signInWithoutCode(dependencies, apiUrl, email);

  try {
    const environment = {dependencies, clock, now, today, startDate, signIn};
    const demo = {...environment, ...(await seedPeople(environment))};
    await runSteps(demo, HISTORY_STEPS, startInstant);
    await runSteps(demo, RECENT_STEPS, addHours(now, -2));
    await clearOldMessages(dependencies.databasePool, now);
  } finally {
    await app.close();
    await dependencies.databasePool.end();
  }
}
