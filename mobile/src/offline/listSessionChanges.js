import {formatDay, formatTimeRange} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';

const FIELD_FORMATTERS = {
  time: (session, timezone) =>
    `${formatDay(getLocalDate(session.startsAt, timezone))}, ${formatTimeRange(session, timezone)}`,
  coach: session => session.coachName,
  location: session => session.location,
  students: session => session.students.map(student => student.name).join(', '),
};

/** Returns `{field, previousText, currentText}` for each field that differs between two versions. */
export function listSessionChanges(previousSession, currentSession, timezone) {
  return Object.entries(FIELD_FORMATTERS)
    .map(([field, formatField]) => ({
      field,
      previousText: formatField(previousSession, timezone),
      currentText: formatField(currentSession, timezone),
    }))
    .filter(change => change.previousText !== change.currentText);
}
