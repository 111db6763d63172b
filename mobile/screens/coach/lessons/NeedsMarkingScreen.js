import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {AttendanceCard} from '../../../components/lessons/AttendanceCard';
import {LessonAgenda} from '../../../components/lessons/LessonAgenda';
import {getUnmarkedSessionsQuery} from '../../../src/api/sessions';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function NeedsMarkingScreen({route}) {
  const {t} = useTranslation('home');
  const sessionsQuery = usePagedQuery(
    getUnmarkedSessionsQuery(useWorkspace().business.id, route.params),
  );
  return (
    <LessonAgenda
      query={sessionsQuery}
      SessionComponent={AttendanceCard}
      emptyState={
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('needsMarking.emptyTitle')}
          message={t('needsMarking.emptyMessage')}
        />
      }
    />
  );
}
