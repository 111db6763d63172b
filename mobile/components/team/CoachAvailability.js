import {formatDay, formatInstantTime} from '@otterlane/domain/dateFormats';
import {formatList} from '@otterlane/domain/textFormats';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {Row} from '../layout/Flex';
import {StatusChip} from '../StatusChip';
import {CONFLICT_APPEARANCE, TIME_OFF_APPEARANCE} from './appearances';

const MAX_LISTED_DATES = 6;

const APPEARANCES = {
  FREE: {icon: 'check', tone: 'success'},
  COACH: CONFLICT_APPEARANCE,
  TIME_OFF: TIME_OFF_APPEARANCE,
};

/** `conflictType` is COACH, TIME_OFF, or null for a free coach. */
export function AvailabilityChip({conflictType}) {
  const {t} = useTranslation('team');
  const status = conflictType ?? 'FREE';
  return <StatusChip label={t(`availability.${status}`)} {...APPEARANCES[status]} />;
}

function ConflictText({coach: {firstConflict, conflictDates}}) {
  const {t} = useTranslation('team');
  const {timezone} = useWorkspace().business;
  const {type, date, startsAt, location, studentNames} = firstConflict;
  const unlistedCount = conflictDates.length - MAX_LISTED_DATES;
  const otherDays = [
    ...conflictDates.slice(1, MAX_LISTED_DATES).map(formatDay),
    unlistedCount > 0 && t('availability.moreDates', {count: unlistedCount}),
  ].filter(Boolean);
  return (
    <AppText variant="detail" tone="secondaryText">
      {t(`availability.conflict.${type}`, {
        day: formatDay(date),
        time: startsAt && formatInstantTime(startsAt, timezone),
        names: formatList(studentNames),
        location,
      })}
      {otherDays.length > 0 && ` ${t('lessons:conflict.otherDays', {days: formatList(otherDays)})}`}
    </AppText>
  );
}

function FreeCoachNotes({coach: {hasTaughtStudents, isAtLocation, travelLocation}}) {
  const {t} = useTranslation('team');
  const reasons = [
    hasTaughtStudents && t('availability.hasTaughtStudents'),
    isAtLocation && t('availability.isAtLocation'),
  ].filter(Boolean);
  return (
    <>
      {reasons.length > 0 && (
        <AppText variant="detail" tone="primary">
          {reasons.join(' · ')}
        </AppText>
      )}
      {travelLocation && (
        <AppText variant="detail" tone="warning">
          {t('availability.travel', {location: travelLocation})}
        </AppText>
      )}
    </>
  );
}

/** The lines under a coach's name in the picker. `coach` is an item of an availability query. */
export function CoachAvailability({coach}) {
  const {t} = useTranslation('team');
  return (
    <>
      <Row gap={6} isWrapping>
        <AvailabilityChip conflictType={coach.firstConflict?.type} />
        <AppText variant="detail" tone="secondaryText">
          {t('availability.weekCount', {count: coach.weekSessionCount})}
        </AppText>
      </Row>
      {coach.firstConflict ? <ConflictText coach={coach} /> : <FreeCoachNotes coach={coach} />}
    </>
  );
}
