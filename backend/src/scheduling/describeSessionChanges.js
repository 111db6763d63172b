import {formatInstant} from '@otterlane/domain/dateFormats';
import {formatCount} from '@otterlane/domain/textFormats';

const MAX_LISTED_CHANGES = 4;

const HEADLINES = {
  RESCHEDULED: count => (count === 1 ? 'Lesson moved' : `${count} lessons moved`),
  CANCELLED: count => (count === 1 ? 'Lesson cancelled' : `${count} lessons cancelled`),
  RESTORED: count => (count === 1 ? 'Lesson back on' : `${count} lessons back on`),
  COACH_CHANGED: () => 'Change of coach',
  STUDENT_ADDED: count => (count === 1 ? 'Lesson added' : `${count} lessons added`),
  STUDENT_REMOVED: count => (count === 1 ? 'Lesson removed' : `${count} lessons removed`),
};

function describeChange({before, after, note}, {business, coachNames}) {
  const formatStart = session => formatInstant(session.startsAt, business.timezone);
  const getCoachName = session => coachNames.get(session.coachMembershipId);
  const parts = [
    `${formatStart(after)} at ${after.location}`,
    after.location !== before.location && `instead of ${before.location}`,
    after.durationMin !== before.durationMin && `for ${after.durationMin} minutes`,
    after.startsAt !== before.startsAt && `(was ${formatStart(before)})`,
    after.coachMembershipId !== before.coachMembershipId &&
      `with ${getCoachName(after)} instead of ${getCoachName(before)}`,
    note,
  ];
  return parts.filter(Boolean).join(' ');
}

/** Returns the `title` and `body` of a notice. `names` is `{business, coachNames, studentNames}`. */
export function describeSessionChanges(type, changes, names) {
  const listedChanges = changes
    .toSorted((first, second) => first.after.startsAt.localeCompare(second.after.startsAt))
    .slice(0, MAX_LISTED_CHANGES);
  const unlistedCount = changes.length - listedChanges.length;
  const lines = [
    ...listedChanges.map(change => describeChange(change, names)),
    unlistedCount > 0 && `And ${formatCount(unlistedCount, 'later lesson')}`,
    type === 'CANCELLED' && `Reason: ${changes[0].after.cancelReason}`,
  ];
  return {
    title: `${HEADLINES[type](changes.length)} for ${names.studentNames} at ${names.business.name}`,
    body: lines.filter(Boolean).join('\n'),
  };
}
