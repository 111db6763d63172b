import {getLocalDate} from '@otterlane/domain/dates';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getBulkCancellationsQuery} from '../../src/api/cancellations';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Callout} from '../Callout';

/** Links to the latest bulk cancellation that starts today and has not been undone. */
export function TodayCancellationCallout() {
  const {t} = useTranslation('cancellations');
  const navigation = useNavigation();
  const {business, today} = useWorkspace();
  const bulkCancellation = usePagedQuery(getBulkCancellationsQuery(business.id)).data?.find(
    ({startsAt, undoneAt}) => !undoneAt && getLocalDate(startsAt, business.timezone) === today,
  );
  if (!bulkCancellation) {
    return null;
  }
  const {id, sessionCount, reason} = bulkCancellation;
  return (
    <Callout
      icon="calendar-remove-outline"
      tone="warning"
      title={t('home.cancelled', {count: sessionCount, reason})}
      message={t('home.review')}
      onPress={() => navigation.navigate('BulkCancellation', {bulkCancellationId: id})}
    />
  );
}
