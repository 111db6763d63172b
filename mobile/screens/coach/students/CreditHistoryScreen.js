import {useTranslation} from 'react-i18next';

import {DetailGroup} from '../../../components/DetailGroup';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/layout/PagedList';
import {CreditHistoryItem} from '../../../components/students/CreditHistoryItem';
import {getCreditHistoryQuery} from '../../../src/api/students';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';

export function CreditHistoryScreen({route}) {
  const {t} = useTranslation('students');
  return (
    <PagedList
      query={usePagedQuery(getCreditHistoryQuery(route.params.studentId))}
      renderItem={entry => (
        <DetailGroup>
          <CreditHistoryItem entry={entry} />
        </DetailGroup>
      )}
      emptyState={<EmptyState icon="history" title={t('history.empty')} />}
    />
  );
}
