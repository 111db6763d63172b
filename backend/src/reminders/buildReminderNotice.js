import {formatInstant} from '@otterlane/domain/dateFormats';
import {formatList} from '@otterlane/domain/textFormats';

/** The phone matches an inbox row to a reminder that it has displayed by `subject.reminderId`. */
export function buildReminderNotice(reminder) {
  const {userId, email, sessionId, startsAt, location, coachName, children} = reminder;
  const childNames = formatList(children.map(child => child.name));
  return {
    recipient: {userId, email, audience: 'PARENT'},
    type: 'REMINDER',
    title: `Lesson reminder for ${childNames} at ${reminder.businessName}`,
    body: `${formatInstant(startsAt, reminder.timezone)} at ${location} with ${coachName}`,
    subject: {
      studentId: children[0].id,
      sessionId,
      startsAt,
      reminderId: `${sessionId}:${startsAt}`,
    },
  };
}
