import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getTimeOffQuery} from '../../src/api/assignment';
import {getCoachSessionsQuery} from '../../src/api/sessions';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useUpcomingSessionsQuery} from '../../src/hooks/useUpcomingSessionsQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AddRow} from '../AddRow';
import {GroupHeading} from '../GroupHeading';
import {Column} from '../layout/Flex';
import {QueryState} from '../layout/QueryState';
import {UpcomingLessonItem} from '../lessons/UpcomingLessonItem';
import {PreviewGroup} from '../PreviewGroup';
import {TimeOffRow} from './TimeOffRow';

/** An active coach's upcoming sessions and time off. */
export function MemberSchedule({membershipId}) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const {business, today} = useWorkspace();
  const sessionsQuery = useUpcomingSessionsQuery(
    getCoachSessionsQuery(business.id, membershipId, today),
  );
  const timeOffQuery = usePagedQuery(getTimeOffQuery(business.id, membershipId));
  return (
    <>
      <PreviewGroup
        title={t('lessons.title')}
        query={sessionsQuery}
        renderItem={session => <UpcomingLessonItem session={session} />}
        emptyIcon="calendar-blank-outline"
        emptyMessage={t('lessons.empty')}
        onSeeAll={() => navigation.navigate('CoachLessons', {membershipId})}
      />
      <Column gap={8}>
        <GroupHeading title={t('status.TIME_OFF')} />
        <QueryState query={timeOffQuery}>
          {items => items.map(timeOff => <TimeOffRow key={timeOff.id} timeOff={timeOff} />)}
        </QueryState>
        <AddRow
          label={t('timeOff.add')}
          onPress={() => navigation.navigate('AddTimeOff', {membershipId})}
        />
      </Column>
    </>
  );
}
