import {formatDateAs, formatDay, formatInstantTime} from '@otterlane/domain/dateFormats';
import {formatList} from '@otterlane/domain/textFormats';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {Row} from '../layout/Flex';
import {StatusChip} from '../StatusChip';
import {CONFLICT_APPEARANCE, TIME_OFF_APPEARANCE} from './appearances';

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

function ConflictText({coach: {firstConflict, conflictDates}, isExpanded}) {
  const {t} = useTranslation('team');
  const {timezone} = useWorkspace().business;
  const {type, date, startsAt, location, studentNames} = firstConflict;
  const otherDays = conflictDates.slice(1).map(otherDate => formatDateAs(otherDate, 'D MMM'));
  const otherDaysText = isExpanded
    ? t('availability.otherDays', {days: formatList(otherDays)})
    : t('availability.otherDates', {count: otherDays.length});
  return (
    <AppText variant="detail" tone="secondaryText">
      {t(`availability.conflict.${type}`, {
        day: formatDay(date),
        time: startsAt && formatInstantTime(startsAt, timezone),
        names: formatList(studentNames),
        location,
      })}
      {otherDays.length > 0 && ` ${otherDaysText}`}
    </AppText>
  );
}

function FreeCoachNotes({coach: {hasTaughtStudents, isAtLocation, travelLocation}, context}) {
  const {t} = useTranslation('team');
  const reasons = [
    hasTaughtStudents && t('availability.hasTaughtStudents'),
    isAtLocation && t('availability.isAtLocation', {context}),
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

/**
 * The lines under a coach's name in the picker. `coach` is an item of an availability query, and
 * `isExpanded` lists every date on which they have a conflict.
 */
export function CoachAvailability({coach, isCurrent, isExpanded, hasMultipleSessions}) {
  const {t} = useTranslation('team');
  const context = hasMultipleSessions ? 'multiple' : undefined;
  return (
    <>
      <Row gap={6} isWrapping>
        {isCurrent && !coach.firstConflict ? (
          <StatusChip label={t('availability.current')} />
        ) : (
          <AvailabilityChip conflictType={coach.firstConflict?.type} />
        )}
        <AppText variant="detail" tone="secondaryText">
          {t('availability.weekCount', {count: coach.weekSessionCount, context})}
        </AppText>
      </Row>
      {coach.firstConflict ? (
        <ConflictText coach={coach} isExpanded={isExpanded} />
      ) : (
        <FreeCoachNotes coach={coach} context={context} />
      )}
    </>
  );
}
