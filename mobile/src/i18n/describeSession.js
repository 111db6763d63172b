import {getLocalDate} from '@otterlane/domain/dates';
import {formatDay, formatTimeRange} from '@otterlane/domain/dateFormats';

/** `Mon 1 Mar, 4:00 – 4:45 pm` */
export function describeSessionTime(session, timezone) {
  const day = formatDay(getLocalDate(session.startsAt, timezone));
  return `${day}, ${formatTimeRange(session, timezone)}`;
}

/** `Emma Tan, Ryan Lim` */
export function joinStudentNames(students) {
  return students.map(student => student.name).join(', ');
}

/** `1.75` for a `minuteCount` of 105, and `2` for 120. */
export function formatHours(minuteCount) {
  return String(Number((minuteCount / 60).toFixed(2)));
}
