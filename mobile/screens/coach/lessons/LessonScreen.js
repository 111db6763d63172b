import {formatDateAs, formatTimeRange} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Callout} from '../../../components/Callout';
import {DateTile} from '../../../components/DateTile';
import {DetailGroup, DetailItem} from '../../../components/DetailGroup';
import {EmptyState} from '../../../components/EmptyState';
import {Column, Row} from '../../../components/layout/Flex';
import {QueryState} from '../../../components/layout/QueryState';
import {ScrollScreen} from '../../../components/layout/ScrollScreen';
import {LessonActions} from '../../../components/lessons/LessonActions';
import {LessonCoachItem} from '../../../components/lessons/LessonCoachItem';
import {LessonFlags} from '../../../components/lessons/LessonFlags';
import {LessonStatusChip} from '../../../components/lessons/LessonStatusChip';
import {OriginalTime} from '../../../components/lessons/OriginalTime';
import {RosterGroup} from '../../../components/lessons/RosterGroup';
import {useQueuedMarks} from '../../../src/hooks/useQueuedMarks';
import {useSessionQuery} from '../../../src/hooks/useSessionQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

function LessonHeading({session, timezone}) {
  const date = getLocalDate(session.startsAt, timezone);
  return (
    <Row gap={14}>
      <DateTile date={date} size={72} />
      <Column gap={3} isFilling>
        <AppText variant="detailStrong" tone="secondaryText">
          {formatDateAs(date, 'dddd D MMMM')}
        </AppText>
        <AppText role="heading" variant="headline" isStruck={session.status === 'CANCELLED'}>
          {formatTimeRange(session, timezone)}
        </AppText>
        <OriginalTime session={session} timezone={timezone} />
        <Row gap={6} isWrapping>
          <LessonStatusChip session={session} />
          <LessonFlags session={session} />
        </Row>
      </Column>
    </Row>
  );
}

function LessonDetails({savedSession}) {
  const {t} = useTranslation('lessons');
  const {business, membership, hasPermission} = useWorkspace();
  const session = useQueuedMarks(savedSession);
  // A business without a team can still have the past sessions of a deactivated coach.
  const showsCoach = business.hasTeam || session.coachMembershipId !== membership.id;
  return (
    <ScrollScreen>
      <LessonHeading session={session} timezone={business.timezone} />
      {session.status === 'CANCELLED' && (
        <Callout
          icon="calendar-remove-outline"
          tone="error"
          title={session.cancelReason}
          message={t('detail.cancelled')}
        />
      )}
      <RosterGroup session={session} />
      <DetailGroup title={t('detail.details')}>
        {showsCoach && <LessonCoachItem session={session} />}
        <DetailItem
          icon="map-marker-outline"
          label={t('fields.location')}
          title={session.location}
        />
        <DetailItem
          icon="repeat"
          label={t('detail.repeats')}
          title={t(session.seriesId ? 'builder.type.WEEKLY' : 'builder.type.ONE_TIME')}
        />
      </DetailGroup>
      {hasPermission('manageSchedule') && <LessonActions session={session} />}
    </ScrollScreen>
  );
}

export function LessonScreen({route}) {
  const {t} = useTranslation('lessons');
  const sessionQuery = useSessionQuery(route.params.sessionId);
  if (sessionQuery.error?.code === 'FORBIDDEN') {
    return (
      <EmptyState
        icon="account-switch-outline"
        title={t('noAccess.title')}
        message={t('detail.reassigned')}
      />
    );
  }
  return (
    <QueryState query={sessionQuery}>
      {session => <LessonDetails savedSession={session} />}
    </QueryState>
  );
}
