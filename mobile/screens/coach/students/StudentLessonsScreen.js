import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {LessonAgenda} from '../../../components/lessons/LessonAgenda';
import {getUpcomingSessionsQuery} from '../../../src/api/sessions';
import {useUpcomingSessionsQuery} from '../../../src/hooks/useUpcomingSessionsQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function StudentLessonsScreen({route}) {
  const {t} = useTranslation('students');
  const sessionsQuery = useUpcomingSessionsQuery(
    getUpcomingSessionsQuery(route.params.studentId, useWorkspace().today),
  );
  return (
    <LessonAgenda
      query={sessionsQuery}
      emptyState={<EmptyState icon="calendar-blank-outline" title={t('lessons.empty')} />}
    />
  );
}
