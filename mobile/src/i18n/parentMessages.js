// Messages for a parents' chat group. Other families read them, so they name no student.
import {formatInstant} from '@otterlane/domain/dateFormats';
import i18next from 'i18next';

import {describeClosureDates, describePeriod} from './describeCancellation';
import {describeSessionTime} from './describeSession';

const WORD_SEPARATOR_PATTERN = /[\s.,;:!?'’"()/-]+/;

function translateLine(key, values) {
  return i18next.t(`cancellations:message.${key}`, values);
}

function joinLines(business, lines) {
  return [translateLine('greeting'), ...lines, `– ${business.name}`].filter(Boolean).join('\n');
}

function splitIntoWords(text) {
  return text.toLowerCase().split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}

function containsStudentName(text, students) {
  const words = splitIntoWords(text);
  // The whole name is checked too, because Chinese text has no spaces between words.
  return students.some(
    ({name}) => text.includes(name) || splitIntoWords(name).some(word => words.includes(word)),
  );
}

export function composeCancelledLessonMessage(business, session, scope = 'THIS_ONLY') {
  const {location, cancelReason: reason, students} = session;
  return joinLines(business, [
    translateLine(`cancelled.${scope}`, {
      time: describeSessionTime(session, business.timezone),
      location,
    }),
    !containsStudentName(reason, students) && translateLine('reason', {reason}),
    translateLine('noDeduction'),
  ]);
}

export function composeMovedLessonMessage(
  business,
  session,
  previousStartsAt,
  scope = 'THIS_ONLY',
) {
  return joinLines(business, [
    translateLine('moved', {time: formatInstant(previousStartsAt, business.timezone)}),
    translateLine('newTime', {
      time: describeSessionTime(session, business.timezone),
      location: session.location,
    }),
    scope === 'THIS_AND_FOLLOWING' && translateLine('followingMoved'),
  ]);
}

function describeLessons({location, coachName, isPartial}) {
  const parts = [
    translateLine(isPartial ? 'someLessons' : 'allLessons'),
    location && translateLine('atLocation', {location}),
    coachName && translateLine('withCoach', {coachName}),
  ];
  return parts.filter(Boolean).join(' ');
}

function composeBulkMessage(business, cancellation, period) {
  const {reason, isPartial, extensionDays} = cancellation;
  return joinLines(business, [
    translateLine('bulkCancelled', {lessons: describeLessons(cancellation)}),
    translateLine('period', {period}),
    translateLine('reason', {reason}),
    isPartial && translateLine('checkSchedule'),
    translateLine('noDeduction'),
    extensionDays && translateLine('extension', {count: extensionDays}),
  ]);
}

/** Once the cancellation is undone, the message says that the lessons are back on. */
export function composeBulkCancellationMessage(business, bulkCancellation) {
  const {undoneAt, location, coachName} = bulkCancellation;
  const period = describePeriod(bulkCancellation, business.timezone);
  if (!undoneAt) {
    return composeBulkMessage(business, bulkCancellation, period);
  }
  return joinLines(business, [
    translateLine('bulkRestored', {lessons: describeLessons({location, coachName})}),
    translateLine('period', {period}),
    translateLine('checkSchedule'),
  ]);
}

export function composeClosureMessage(business, closure) {
  const cancellation = {...closure, reason: closure.name};
  return composeBulkMessage(business, cancellation, describeClosureDates(closure));
}
