import {
  changeSession,
  createCoach,
  createFamily,
  createSchool,
  createSeries,
  createSession,
  createStudent,
  listSessions,
} from './fixtures.js';

/** A school with the coaches `daniel` and `nurul`, and one `student` with a linked `parent`. */
export async function createTeam(server) {
  const school = await createSchool(server);
  const daniel = await createCoach(school, {name: 'Daniel Ong'});
  const nurul = await createCoach(school, {name: 'Nurul Huda'});
  return {school, daniel, nurul, ...(await createFamily(school))};
}

/** Adds the `sessions` of an open-ended series that `daniel` teaches on Mondays at 16:00. */
export async function createTeamWithSeries(server) {
  const team = await createTeam(server);
  await createSeries(team.school, [team.student], {
    coachMembershipId: team.daniel.membership.id,
    weekdays: [1],
    occurrences: null,
  });
  return {...team, sessions: await listSessions(team.school)};
}

export function createCoachSession(school, coach, students, time, date = '2027-03-01') {
  return createSession(school, students, {
    coachMembershipId: coach.membership.id,
    startsAt: `${date}T${time}:00+08:00`,
  });
}

export function assignCoach(school, session, coach, scope = 'THIS_ONLY') {
  const coachMembershipId = coach.membership.id;
  return changeSession(school.owner, session, 'assign-coach', {coachMembershipId, scope});
}

export function deactivateCoach(school, coach, replacement) {
  return school.owner.post(`/memberships/${coach.membership.id}/deactivate`, {
    replacementMembershipId: replacement?.membership.id,
  });
}

export function updatePermissions(school, coach, permissions) {
  return school.owner.patch(`/memberships/${coach.membership.id}`, {permissions});
}

/** By default, Monday 1 March 2027. */
export function buildTimeOffInput(coach, fields) {
  return {
    membershipId: coach.membership.id,
    startDate: '2027-03-01',
    endDate: '2027-03-01',
    ...fields,
  };
}

export function createTimeOff(school, coach, fields) {
  return school.owner.post(`${school.path}/time-off`, buildTimeOffInput(coach, fields));
}

export async function listSessionCoachNames(school, dateRange) {
  return (await listSessions(school, dateRange)).map(session => session.coachName);
}

/** Adds `Coach 01` and onwards, each with one session on Monday 1 March 2027. */
export async function createLargeTeam(school, coachCount) {
  for (let number = 1; number <= coachCount; number++) {
    const suffix = String(number).padStart(2, '0');
    const coach = await createCoach(school, {name: `Coach ${suffix}`});
    const student = await createStudent(school, {name: `Student ${suffix}`});
    await createCoachSession(school, coach, [student], '16:00');
  }
}
