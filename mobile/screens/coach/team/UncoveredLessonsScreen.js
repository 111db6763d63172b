import {formatDateRange} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {Callout} from '../../../components/Callout';
import {EmptyState} from '../../../components/EmptyState';
import {Column} from '../../../components/layout/Flex';
import {LessonAgenda} from '../../../components/lessons/LessonAgenda';
import {getTimeOffQuery, getUncoveredSessionsQuery} from '../../../src/api/assignment';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function UncoveredLessonsScreen({navigation}) {
  const {t} = useTranslation('team');
  const {business} = useWorkspace();
  const sessionsQuery = usePagedQuery(getUncoveredSessionsQuery(business.id));
  const timeOffList = usePagedQuery(getTimeOffQuery(business.id)).data ?? [];
  const header = (
    <Column gap={10}>
      {timeOffList
        .filter(timeOff => timeOff.uncoveredCount > 0)
        .map(({id, membershipId, coachName, startDate, endDate}) => (
          <Callout
            key={id}
            icon="account-switch-outline"
            title={t('uncovered.suggest', {name: coachName})}
            message={formatDateRange(startDate, endDate)}
            onPress={() => navigation.navigate('AddTimeOff', {membershipId, startDate, endDate})}
          />
        ))}
    </Column>
  );
  return (
    <LessonAgenda
      query={sessionsQuery}
      header={header}
      emptyState={
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('uncovered.emptyTitle')}
          message={t('uncovered.emptyMessage')}
        />
      }
    />
  );
}
