import {assertActiveStudents} from '../students/studentAssertions.js';
import {assertActiveCoach} from '../team/assertActiveCoach.js';

export async function assertParticipants(database, context, {studentIds, coachMembershipId}) {
  await assertActiveStudents(database, context, studentIds, 'studentIds');
  await assertActiveCoach(database, context, coachMembershipId, 'coachMembershipId');
}
