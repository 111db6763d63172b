import {formatInstant} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getUnmarkedSessionsQuery} from '../../src/api/sessions';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useSessionsWithQueuedMarks} from '../../src/hooks/useQueuedMarks';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {joinStudentNames} from '../../src/i18n/describeSession';
import {needsMarks} from '../../src/sessionState';
import {DetailItem} from '../DetailGroup';
import {PreviewGroup} from '../PreviewGroup';

/** The unmarked sessions of earlier days. Today's are already on Home. */
export function NeedsMarkingGroup({coachMembershipId}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {business, today} = useWorkspace();
  const sessionsQuery = usePagedQuery(getUnmarkedSessionsQuery(business.id, {coachMembershipId}));
  const sessions = useSessionsWithQueuedMarks(sessionsQuery.data).filter(
    session => needsMarks(session) && getLocalDate(session.startsAt, business.timezone) < today,
  );
  if (sessions.length === 0) {
    return null;
  }
  return (
    <PreviewGroup
      title={t('needsMarking.title')}
      query={{data: sessions}}
      renderItem={session => (
        <DetailItem
          icon="clipboard-alert-outline"
          tone="warning"
          title={formatInstant(session.startsAt, business.timezone)}
          detail={joinStudentNames(session.students)}
          isDense
          onPress={() => navigation.navigate('Lesson', {sessionId: session.id})}
        />
      )}
      onSeeAll={() => navigation.navigate('NeedsMarking', {coachMembershipId})}
    />
  );
}
