import {addDays, addHours, addMinutes, getWeekday} from '@otterlane/domain/dates';

import {extendSeries} from '../../backend/src/scheduling/extendSeries.js';

const BISHAN = 'Bishan Pool';
const TOA_PAYOH = 'Toa Payoh Pool';
const CONDO = 'Palm Grove Condo';

// Days after today's weekday, start time, coach, location and students.
const WEEKLY_CLASSES = [
  [0, '09:00', 'Mei Tan', CONDO, ['Hana Sato']],
  [0, '15:00', 'Daniel Ong', BISHAN, ['Ethan Teo', 'Kavin Raj']],
  [0, '16:00', 'Daniel Ong', BISHAN, ['Ava Lim', 'Ben Koh', 'Chloe Ng']],
  [0, '16:00', 'Nurul Huda', TOA_PAYOH, ['Aisyah Rahman', 'Nadia Hafiz']],
  [0, '17:00', 'Daniel Ong', BISHAN, ['Oliver Goh']],
  [0, '18:00', 'Mei Tan', BISHAN, ['Diya Menon', 'Isla Pereira']],
  [1, '10:00', 'Nurul Huda', TOA_PAYOH, ['Irfan Rahman']],
  [2, '10:00', 'Mei Tan', BISHAN, ['Lucas Lim', 'Jayden Ng']],
  [3, '16:30', 'Arjun Nair', TOA_PAYOH, ['Rohan Menon', 'Tan Wei Jie']],
  [4, '17:00', 'Daniel Ong', CONDO, ['Megan Chua']],
  [5, '16:00', 'Arjun Nair', BISHAN, ['Sophie Wong']],
  [6, '17:30', 'Daniel Ong', TOA_PAYOH, ['Xavier Yeo', 'Zara Khan']],
];

function chooseOutcome(markIndex) {
  if (markIndex % 19 === 7) {
    return 'NO_SHOW';
  }
  return markIndex % 13 === 11 ? 'EXCUSED' : 'ATTENDED';
}

/** Sessions with the same start are ordered by coach, so that every run seeds the same data. */
async function listDemoSessions({owner, path}, from, to) {
  const {items} = await owner.get(`${path}/sessions?from=${from}&to=${to}`);
  const getSortKey = session => `${session.startsAt} ${session.coachName}`;
  return items.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

export async function seedSeries({owner, path, coachIds, studentIds, startDate}) {
  for (const [dayOffset, startTime, coachName, location, studentNames] of WEEKLY_CLASSES) {
    await owner.post(`${path}/series`, {
      studentIds: studentNames.map(name => studentIds[name]),
      coachMembershipId: coachIds[coachName],
      location,
      weekdays: [getWeekday(addDays(startDate, dayOffset))],
      startTime,
      durationMin: 45,
      startDate,
    });
  }
}

/** Marks the sessions before today, except one that is cancelled and the last, which needs marking. */
export async function seedAttendance(demo) {
  const sessions = await listDemoSessions(demo, demo.startDate, addDays(demo.today, -2));
  let markIndex = 0;
  for (const session of sessions) {
    const {id, version, startsAt, durationMin, studentIds} = session;
    demo.clock.setInstant(addMinutes(startsAt, durationMin));
    if (session === sessions.at(-3)) {
      await demo.owner.post(`/sessions/${id}/cancel`, {version, reason: 'Lightning'});
    } else {
      const marks = studentIds.map(studentId => ({studentId, outcome: chooseOutcome(markIndex++)}));
      await demo.owner.post(`/sessions/${id}/attendance`, {version, marks});
    }
  }
}

export async function seedLessonChanges(demo) {
  await extendSeries(demo.dependencies);

  const [moved] = await listDemoSessions(demo, addDays(demo.today, 2), addDays(demo.today, 2));
  await demo.owner.post(`/sessions/${moved.id}/reschedule`, {
    version: moved.version,
    startsAt: addHours(moved.startsAt, 1),
    scope: 'THIS_ONLY',
  });

  const [cancelled] = await listDemoSessions(
    demo,
    addDays(demo.today, 16),
    addDays(demo.today, 16),
  );
  await demo.owner.post(`/sessions/${cancelled.id}/cancel`, {
    version: cancelled.version,
    reason: 'Pool booked for a swim meet',
  });
}
