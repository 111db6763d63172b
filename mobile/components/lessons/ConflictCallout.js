import {listUniqueValues} from '@otterlane/domain/collections';
import {formatDay, formatInstantTime} from '@otterlane/domain/dateFormats';
import {formatList} from '@otterlane/domain/textFormats';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {Callout} from '../Callout';

const MAX_DESCRIBED_CONFLICTS = 3;

function listConflictDates(conflicts) {
  return listUniqueValues(conflicts.map(conflict => conflict.date));
}

/** Describes the first conflicts, and lists the dates of the rest. */
export function ConflictCallout({conflicts = []}) {
  const {t} = useTranslation('lessons');
  const {timezone} = useWorkspace().business;
  if (conflicts.length === 0) {
    return null;
  }
  const otherDays = listConflictDates(conflicts.slice(MAX_DESCRIBED_CONFLICTS)).map(formatDay);
  return (
    <Callout
      icon="alert-outline"
      tone="warning"
      title={t('conflict.title', {count: listConflictDates(conflicts).length})}
    >
      {conflicts
        .slice(0, MAX_DESCRIBED_CONFLICTS)
        .map(({type, date, sessionId, startsAt, location, studentNames}) => (
          <AppText key={`${date} ${sessionId}`} variant="detail">
            {t(`conflict.${type}`, {
              day: formatDay(date),
              time: startsAt && formatInstantTime(startsAt, timezone),
              names: formatList(studentNames),
              location,
            })}
          </AppText>
        ))}
      {otherDays.length > 0 && (
        <AppText variant="detail">{t('conflict.otherDays', {days: formatList(otherDays)})}</AppText>
      )}
      <AppText variant="detailStrong">{t('conflict.canSave')}</AppText>
    </Callout>
  );
}

/** One line for a form's footer, where it stays visible while the callout is scrolled away. */
export function ConflictSummary({conflicts = []}) {
  const {t} = useTranslation('lessons');
  return (
    conflicts.length > 0 && (
      <AppText variant="detailStrong" tone="warning" isCentered>
        {t('conflict.summary', {count: listConflictDates(conflicts).length})}
      </AppText>
    )
  );
}
