import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {ClosureChips} from '../../../components/cancellations/ClosureChips';
import {ChoiceChips} from '../../../components/ChoiceChips';
import {DateTile} from '../../../components/DateTile';
import {DetailGroup, DetailItem} from '../../../components/DetailGroup';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingAddButton} from '../../../components/FloatingAddButton';
import {GroupHeading} from '../../../components/GroupHeading';
import {Column, Row} from '../../../components/layout/Flex';
import {PagedList} from '../../../components/layout/PagedList';
import {ListRow} from '../../../components/ListRow';
import {getClosuresQuery} from '../../../src/api/cancellations';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';
import {describeClosureDates} from '../../../src/i18n/describeCancellation';

const PERIODS = ['UPCOMING', 'PAST'];

function ClosureRow({closure, onPress}) {
  const {t} = useTranslation('cancellations');
  return (
    <ListRow
      leading={<DateTile date={closure.startDate} />}
      title={closure.name}
      detail={describeClosureDates(closure)}
      onPress={onPress}
    >
      <Row gap={6} isWrapping>
        <ClosureChips closure={closure} />
        <AppText variant="detail" tone="secondaryText" numberOfLines={1}>
          {closure.location ?? t('allPools')}
        </AppText>
      </Row>
    </ListRow>
  );
}

export function ClosuresScreen({navigation}) {
  const {t} = useTranslation('cancellations');
  const [period, setPeriod] = useState('UPCOMING');
  const closuresQuery = usePagedQuery(getClosuresQuery(useWorkspace().business.id, period));
  const periodOptions = PERIODS.map(value => ({value, label: t(`closure.period.${value}`)}));

  const header = (
    <Column gap={18}>
      <DetailGroup>
        <DetailItem
          icon="weather-lightning"
          title={t('bulk.title')}
          detail={t('bulk.hint')}
          onPress={() => navigation.navigate('CancelLessons')}
        />
        <DetailItem
          icon="history"
          title={t('history.title')}
          detail={t('history.hint')}
          onPress={() => navigation.navigate('BulkCancellations')}
        />
      </DetailGroup>
      <Column>
        <GroupHeading title={t('closure.listTitle')} />
        <ChoiceChips options={periodOptions} value={period} onChange={setPeriod} />
      </Column>
    </Column>
  );
  return (
    <>
      <PagedList
        query={closuresQuery}
        header={header}
        renderItem={closure => (
          <ClosureRow
            closure={closure}
            onPress={() => navigation.navigate('Closure', {closureId: closure.id})}
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar-remove-outline"
            title={t(`closure.empty.${period}`)}
            message={t('closure.empty.message')}
          />
        }
      />
      <FloatingAddButton
        label={t('closure.add')}
        onPress={() => navigation.navigate('AddClosure')}
      />
    </>
  );
}
