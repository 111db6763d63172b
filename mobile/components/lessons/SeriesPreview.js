import {formatDay} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {GENERATED_WEEK_COUNT} from '@otterlane/domain/recurrence';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Row} from '../layout/Flex';
import {StatusChip} from '../StatusChip';
import {CONFLICT_APPEARANCE} from '../team/appearances';

export function SeriesPreview({preview: {sessions, skippedDates, isFinished, conflicts}}) {
  const {t} = useTranslation('lessons');
  const {timezone} = useWorkspace().business;
  const counts = {count: sessions.length, weekCount: GENERATED_WEEK_COUNT};
  const dates = sessions.map(session => getLocalDate(session.startsAt, timezone));
  const conflictDates = new Set(conflicts.map(conflict => conflict.date));
  return (
    <Card>
      <AppText variant="rowTitle">
        {t(isFinished ? 'preview.total' : 'preview.first', counts)}
      </AppText>
      <Row gap={6} isWrapping>
        {dates.map(date => (
          <StatusChip
            key={date}
            label={formatDay(date)}
            {...(conflictDates.has(date) && CONFLICT_APPEARANCE)}
          />
        ))}
      </Row>
      {skippedDates.map(({date, closureName}) => (
        <AppText key={date} variant="detail" tone="secondaryText">
          {t('preview.skipped', {
            day: formatDay(date),
            reason: closureName ?? t('preview.fifthWeek'),
          })}
        </AppText>
      ))}
      {!isFinished && (
        <AppText variant="detail" tone="secondaryText">
          {t('preview.continues')}
        </AppText>
      )}
    </Card>
  );
}
