import {getLocalDate} from '@otterlane/domain/dates';

import {DateTile} from '../DateTile';
import {STATUS_TONES} from '../lessons/appearances';

export function BookingDateTile({booking, size}) {
  const {startsAt, timezone, status, isAbsenceReported} = booking;
  const isMuted = isAbsenceReported && status !== 'CANCELLED';
  return (
    <DateTile
      date={getLocalDate(startsAt, timezone)}
      tone={isMuted ? 'secondaryText' : STATUS_TONES[status]}
      size={size}
    />
  );
}
