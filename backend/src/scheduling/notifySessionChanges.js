import {groupByKey, listUniqueValues} from '@otterlane/domain/collections';
import {getLocalDate} from '@otterlane/domain/dates';
import {hasPermission} from '@otterlane/domain/permissions';
import {formatList} from '@otterlane/domain/textFormats';

import {listParentRecipients} from '../notifications/recipientsSql.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {listStudentsById} from '../students/studentsSql.js';
import {listCoachesById} from '../team/coachesSql.js';
import {describeSessionChanges} from './describeSessionChanges.js';

const MAX_NAMED_STUDENTS = 3;

function indexChangesByStudent(changes) {
  const pairs = changes.flatMap(change =>
    change.after.studentIds.map(studentId => ({studentId, change})),
  );
  return groupByKey(pairs, pair => pair.studentId);
}

function formatStudentNames(students) {
  const names = students.map(student => student.name).sort();
  const otherCount = names.length - MAX_NAMED_STUDENTS;
  return formatList(
    otherCount > 1 ? [...names.slice(0, MAX_NAMED_STUDENTS), `${otherCount} others`] : names,
  );
}

function createParentDigest(recipient, changesByStudent) {
  const pairs = recipient.children.flatMap(child => changesByStudent.get(child.id));
  return {
    recipient,
    students: recipient.children,
    changes: listUniqueValues(pairs.map(pair => pair.change)),
    subject: {studentId: pairs[0].studentId, sessionId: pairs[0].change.after.id},
  };
}

// Without manageSchedule, a coach can open only a session that is still theirs.
function createCoachSubject(coach, changes, timezone) {
  const sessions = changes.map(change => change.after);
  const visibleSession = sessions.find(
    session => session.coachMembershipId === coach.id || hasPermission(coach, 'manageSchedule'),
  );
  return visibleSession
    ? {sessionId: visibleSession.id}
    : {date: getLocalDate(sessions[0].startsAt, timezone)};
}

function listAffectedCoachIds({before, after}) {
  return [before.coachMembershipId, after.coachMembershipId];
}

function createCoachDigest(coach, allChanges, allStudents, timezone) {
  const changes = allChanges.filter(change => listAffectedCoachIds(change).includes(coach.id));
  const studentIds = new Set(changes.flatMap(change => change.after.studentIds));
  return {
    recipient: {email: coach.email, userId: coach.userId, audience: 'STAFF'},
    students: allStudents.filter(student => studentIds.has(student.id)),
    changes,
    subject: createCoachSubject(coach, changes, timezone),
  };
}

// A coach who is also a parent gets one notice, which opens the coach's side of the app.
function mergeDigests(digests) {
  return [...groupByKey(digests, digest => digest.recipient.email).values()].map(group => {
    const students = group.flatMap(digest => digest.students);
    return {
      ...group.at(-1),
      students: [...new Map(students.map(student => [student.id, student])).values()],
      changes: listUniqueValues(group.flatMap(digest => digest.changes)),
    };
  });
}

/**
 * Sends one notice to each parent and coach whom `changes` affect, except the coach who made them.
 * A parent's notice names only their own children.
 */
export async function notifySessionChanges(
  transaction,
  context,
  type,
  changes,
  {isStaffOnly} = {},
) {
  const {business, membership} = context;
  const changesByStudent = indexChangesByStudent(changes);
  const studentIds = [...changesByStudent.keys()];
  const parents = isStaffOnly ? [] : await listParentRecipients(transaction, studentIds);
  const students = await listStudentsById(transaction, business.id, studentIds);
  const coaches = await listCoachesById(transaction, changes.flatMap(listAffectedCoachIds));
  const coachNames = new Map(coaches.map(coach => [coach.id, coach.name]));

  const parentDigests = parents.map(parent => createParentDigest(parent, changesByStudent));
  const coachDigests = coaches
    .filter(coach => coach.status === 'ACTIVE' && coach.id !== membership?.id)

    .map(coach => createCoachDigest(coach, changes, students, business.timezone));

  const notices = mergeDigests([...parentDigests, ...coachDigests]).map(digest => ({
    recipient: digest.recipient,
    type,
    subject: digest.subject,
    ...describeSessionChanges(type, digest.changes, {
      business,
      coachNames,
      studentNames: formatStudentNames(digest.students),
    }),
  }));
  await sendNotices(transaction, context, notices);
}
