import {DEFAULT_TIMEZONE} from '@otterlane/domain/dates';

import {DEMO_COACHES, DEMO_FAMILIES} from './demoPeople.js';
import {TEST_LOGINS} from './testLogins.js';

const STUDENT_NOTES = {
  'Ava Lim': 'SwimSafer Stage 3. Working on bilateral breathing.',
  'Ben Koh': 'Mild asthma. Inhaler is in his blue bag.',
};

async function signInWithName(demo, email, name) {
  const client = await demo.signIn(email);
  await client.patch('/me', {name});
  return client;
}

async function seedBusiness(demo) {
  const owner = await signInWithName(demo, TEST_LOGINS.owner, 'Mei Tan');
  const {id} = await owner.post('/businesses', {
    name: 'Little Fins Swim School',
    payNowType: 'UEN',
    payNowProxy: '200000000A',
    timezone: DEFAULT_TIMEZONE,
  });
  const path = `/businesses/${id}`;
  await owner.patch(path, {
    address: '1 Sample Street, #02-03, Singapore 570001',
    phone: '6000 0000',
    uen: '200000000A',
  });
  return {owner, path};
}

/** Returns the `owner` client, the business `path`, and `coachIds`, `studentIds` and `parents` by name. */
export async function seedPeople(demo) {
  const {owner, path} = await seedBusiness(demo);
  const coachIds = {'Mei Tan': (await owner.get('/me')).memberships[0].id};
  for (const {name, email, permissions} of DEMO_COACHES) {
    coachIds[name] = (await owner.post(`${path}/memberships`, {email, permissions})).id;
    await signInWithName(demo, email, name);
  }

  const studentIds = {};
  const parents = {};
  const currentYear = Number(demo.today.slice(0, 4));
  for (const {parentName, email, children} of DEMO_FAMILIES) {
    for (const name of children) {
      const birthYear = currentYear - 5 - (name.codePointAt(0) % 6);
      const input = {name, birthYear, parentEmail: email, notes: STUDENT_NOTES[name]};
      studentIds[name] = (await owner.post(`${path}/students`, input)).id;
    }
    if (parentName) {
      parents[parentName] = await signInWithName(demo, email, parentName);
    }
  }
  return {owner, path, coachIds, studentIds, parents};
}
