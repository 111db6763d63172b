import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {LessonAgenda} from '../../../components/lessons/LessonAgenda';
import {getCoachSessionsQuery} from '../../../src/api/sessions';
import {useUpcomingSessionsQuery} from '../../../src/hooks/useUpcomingSessionsQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function CoachLessonsScreen({route}) {
  const {t} = useTranslation('team');
  const {business, today} = useWorkspace();
  const sessionsQuery = useUpcomingSessionsQuery(
    getCoachSessionsQuery(business.id, route.params.membershipId, today),
  );
  return (
    <LessonAgenda
      query={sessionsQuery}
      emptyState={<EmptyState icon="calendar-blank-outline" title={t('lessons.empty')} />}
    />
  );
}
