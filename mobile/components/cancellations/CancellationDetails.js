import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getCancelledSessionsQuery} from '../../src/api/cancellations';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useOpenLesson} from '../../src/hooks/useOpenLesson';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {PreviewGroup} from '../PreviewGroup';
import {LessonSummaryItem} from './LessonSummaryItem';

function CancelledLessonItem({session}) {
  return <LessonSummaryItem session={session} onPress={useOpenLesson(session)} />;
}

/** `source` is `{bulkCancellationId}` or `{closureId}`, and `record` is that record. */
export function CancellationDetails({source, record}) {
  const {t} = useTranslation('cancellations');
  const navigation = useNavigation();
  const {location, coachName, extendedPackageCount, extensionDays} = record;
  return (
    <>
      <DetailGroup title={t('lessons:detail.details')}>
        <DetailItem
          icon="map-marker-outline"
          label={t('lessons:fields.location')}
          title={location ?? t('allPools')}
        />
        {coachName && (
          <DetailItem icon="whistle-outline" label={t('lessons:fields.coach')} title={coachName} />
        )}
        {extendedPackageCount > 0 && (
          <DetailItem
            icon="calendar-plus-outline"
            label={t('extension.label')}
            title={t('extension.summary', {
              count: extendedPackageCount,
              days: t('dayCount', {count: extensionDays}),
            })}
          />
        )}
      </DetailGroup>
      <PreviewGroup
        title={t('cancelledLessons.title')}
        query={usePagedQuery(getCancelledSessionsQuery(source))}
        renderItem={session => <CancelledLessonItem session={session} />}
        emptyIcon="calendar-check-outline"
        emptyMessage={t('cancelledLessons.empty')}
        onSeeAll={() => navigation.navigate('CancelledLessons', source)}
      />
    </>
  );
}
