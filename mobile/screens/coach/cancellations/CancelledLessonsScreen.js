import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {LessonAgenda} from '../../../components/lessons/LessonAgenda';
import {getCancelledSessionsQuery} from '../../../src/api/cancellations';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';

export function CancelledLessonsScreen({route}) {
  const {t} = useTranslation('cancellations');
  return (
    <LessonAgenda
      query={usePagedQuery(getCancelledSessionsQuery(route.params))}
      emptyState={<EmptyState icon="calendar-check-outline" title={t('cancelledLessons.empty')} />}
    />
  );
}
