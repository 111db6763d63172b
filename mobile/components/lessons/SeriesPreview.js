import {formatDay} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {GENERATED_WEEK_COUNT} from '@otterlane/domain/recurrence';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Row} from '../layout/Flex';
import {StatusChip} from '../StatusChip';

export function SeriesPreview({preview: {sessions, skippedDates, isFinished}}) {
  const {t} = useTranslation('lessons');
  const {timezone} = useWorkspace().business;
  const counts = {count: sessions.length, weekCount: GENERATED_WEEK_COUNT};
  return (
    <Card>
      <AppText variant="rowTitle">
        {t(isFinished ? 'preview.total' : 'preview.first', counts)}
      </AppText>
      <Row gap={6} isWrapping>
        {sessions.map(({startsAt}) => (
          <StatusChip key={startsAt} label={formatDay(getLocalDate(startsAt, timezone))} />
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
