import {getLocalDate} from '@otterlane/domain/dates';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getBulkCancellationsQuery} from '../../src/api/cancellations';
import {getSessionCountsQuery} from '../../src/api/sessions';
import {useApiQuery, usePagedQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';

/** Offers to cancel today's unmarked lessons, and links to the latest cancellation of today's. */
export function CancelTodayButton() {
  const {t} = useTranslation('cancellations');
  const navigation = useNavigation();
  const {business, today} = useWorkspace();
  const dayRange = {from: today, to: today, coachMembershipId: null};
  const counts = useApiQuery(getSessionCountsQuery(business.id, dayRange)).data?.items[0];
  const bulkCancellation = usePagedQuery(getBulkCancellationsQuery(business.id)).data?.find(
    ({startsAt, undoneAt}) => !undoneAt && getLocalDate(startsAt, business.timezone) === today,
  );
  return (
    <ButtonRow>
      {counts?.sessionCount > counts?.completedCount && (
        <Button
          label={t('home.cancel')}
          icon="weather-lightning"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('CancelLessons')}
        />
      )}
      {bulkCancellation && (
        <Button
          label={t('home.review')}
          icon="undo-variant"
          variant="tinted"
          isCompact
          onPress={() =>
            navigation.navigate('BulkCancellation', {bulkCancellationId: bulkCancellation.id})
          }
        />
      )}
    </ButtonRow>
  );
}
