import {getLocalDate} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {BulkCancellationChip} from '../../../components/cancellations/BulkCancellationChip';
import {DateTile} from '../../../components/DateTile';
import {EmptyState} from '../../../components/EmptyState';
import {Row} from '../../../components/layout/Flex';
import {PagedList} from '../../../components/layout/PagedList';
import {ListRow} from '../../../components/ListRow';
import {getBulkCancellationsQuery} from '../../../src/api/cancellations';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';
import {describePeriod} from '../../../src/i18n/describeCancellation';

function BulkCancellationRow({bulkCancellation, onPress}) {
  const {timezone} = useWorkspace().business;
  const {reason, startsAt, location, coachName} = bulkCancellation;
  return (
    <ListRow
      leading={<DateTile date={getLocalDate(startsAt, timezone)} />}
      title={reason}
      detail={describePeriod(bulkCancellation, timezone)}
      onPress={onPress}
    >
      <Row gap={6} isWrapping>
        <BulkCancellationChip bulkCancellation={bulkCancellation} />
        <AppText variant="detail" tone="secondaryText" numberOfLines={1}>
          {[location, coachName].filter(Boolean).join(' · ')}
        </AppText>
      </Row>
    </ListRow>
  );
}

export function BulkCancellationsScreen({navigation}) {
  const {t} = useTranslation('cancellations');
  return (
    <PagedList
      query={usePagedQuery(getBulkCancellationsQuery(useWorkspace().business.id))}
      renderItem={bulkCancellation => (
        <BulkCancellationRow
          bulkCancellation={bulkCancellation}
          onPress={() =>
            navigation.navigate('BulkCancellation', {bulkCancellationId: bulkCancellation.id})
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="history"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{label: t('bulk.title'), onPress: () => navigation.navigate('CancelLessons')}}
        />
      }
    />
  );
}
