import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {FloatingAddButton} from '../../../components/FloatingAddButton';
import {PagedList} from '../../../components/layout/PagedList';
import {TimeOffRow} from '../../../components/team/TimeOffRow';
import {getTimeOffQuery} from '../../../src/api/assignment';
import {useAddTimeOff} from '../../../src/hooks/useAddTimeOff';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function TimeOffScreen() {
  const {t} = useTranslation('team');
  const timeOffQuery = usePagedQuery(getTimeOffQuery(useWorkspace().business.id));
  const addAction = {label: t('timeOff.add'), onPress: useAddTimeOff()};
  return (
    <>
      <PagedList
        query={timeOffQuery}
        renderItem={timeOff => <TimeOffRow timeOff={timeOff} />}
        emptyState={
          <EmptyState
            icon="account-clock-outline"
            title={t('timeOff.emptyTitle')}
            message={t('timeOff.emptyMessage')}
            action={addAction}
          />
        }
      />
      {timeOffQuery.data?.length > 0 && <FloatingAddButton {...addAction} />}
    </>
  );
}
