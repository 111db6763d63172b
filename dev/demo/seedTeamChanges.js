import {addDays} from '@otterlane/domain/dates';

async function seedCoveredTimeOff({owner, path, coachIds, today}) {
  const date = addDays(today, 7);
  const timeOff = {membershipId: coachIds['Daniel Ong'], startDate: date, endDate: date};
  const {sessions} = await owner.post(`${path}/time-off/preview`, timeOff);
  const assignments = sessions.map(({id, version, proposedCoachId}) => ({
    sessionId: id,
    version,
    coachMembershipId: proposedCoachId,
  }));
  await owner.post(`${path}/time-off`, {...timeOff, assignments});
}

function seedUncoveredTimeOff({owner, path, coachIds, today}) {
  return owner.post(`${path}/time-off`, {
    membershipId: coachIds['Arjun Nair'],
    startDate: addDays(today, 3),
    endDate: addDays(today, 5),
  });
}

export async function seedTeamChanges(demo) {
  await seedCoveredTimeOff(demo);
  await seedUncoveredTimeOff(demo);
  await demo.owner.post(`${demo.path}/memberships`, {email: 'weiling@otterlane.test'});
}
