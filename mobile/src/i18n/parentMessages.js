// Messages for a parents' chat group. Other families read them, so they name no student.
import {formatDay, formatInstant, formatTimeRange} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import i18next from 'i18next';

import {describeClosureDates, describePeriod} from './describeCancellation';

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

function describeSessionTime(session, {timezone}) {
  return `${formatDay(getLocalDate(session.startsAt, timezone))}, ${formatTimeRange(session, timezone)}`;
}

export function composeCancelledLessonMessage(business, session, scope = 'THIS_ONLY') {
  const {location, cancelReason: reason, students} = session;
  return joinLines(business, [
    translateLine(`cancelled.${scope}`, {time: describeSessionTime(session, business), location}),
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
      time: describeSessionTime(session, business),
      location: session.location,
    }),
    scope === 'THIS_AND_FOLLOWING' && translateLine('followingMoved'),
  ]);
}

function composeBulkMessage(business, headline, {reason, isPartial, extensionDays}) {
  return joinLines(business, [
    headline,
    translateLine('reason', {reason}),
    isPartial && translateLine('partial'),
    translateLine('noDeduction'),
    extensionDays && translateLine('extension', {count: extensionDays}),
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

export function composeBulkCancellationMessage(business, bulkCancellation) {
  const headline = translateLine('bulkCancelled', {
    lessons: describeLessons(bulkCancellation),
    period: describePeriod(bulkCancellation, business.timezone),
  });
  return composeBulkMessage(business, headline, bulkCancellation);
}

export function composeClosureMessage(business, closure) {
  const headline = translateLine('bulkCancelled', {
    lessons: describeLessons(closure),
    period: describeClosureDates(closure),
  });
  return composeBulkMessage(business, headline, {...closure, reason: closure.name});
}
