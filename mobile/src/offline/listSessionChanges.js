import {describeSessionTime, joinStudentNames} from '../i18n/describeSession';

const FIELD_FORMATTERS = {
  time: describeSessionTime,
  coach: session => session.coachName,
  location: session => session.location,
  students: session => joinStudentNames(session.students),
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
