import {useTranslation} from 'react-i18next';

import {InvitationCards} from '../../components/account/InvitationCards';
import {ChoiceChips} from '../../components/ChoiceChips';
import {EmptyState} from '../../components/EmptyState';
import {GroupHeading} from '../../components/GroupHeading';
import {DaySummary} from '../../components/home/DaySummary';
import {NeedsMarkingGroup} from '../../components/home/NeedsMarkingGroup';
import {SetupChecklist} from '../../components/home/SetupChecklist';
import {TodayButtons} from '../../components/home/TodayButtons';
import {TodayCancellationCallout} from '../../components/home/TodayCancellationCallout';
import {Column} from '../../components/layout/Flex';
import {PagedList} from '../../components/layout/PagedList';
import {AttendanceCard} from '../../components/lessons/AttendanceCard';
import {TransferOfferCard} from '../../components/ownership/TransferOfferCard';
import {CoverageCallout} from '../../components/team/CoverageCallout';
import {getSessionsQuery} from '../../src/api/sessions';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useCoachFilter} from '../../src/hooks/useCoachFilter';
import {useWorkspace} from '../../src/hooks/useWorkspace';

export function CoachHomeScreen({navigation}) {
  const {t} = useTranslation('home');
  const {business, membership, today, hasPermission} = useWorkspace();
  const [coachMembershipId, setCoachMembershipId] = useCoachFilter({from: today, to: today});
  const dayRange = {from: today, to: today, coachMembershipId};
  const sessionsQuery = usePagedQuery(getSessionsQuery(business.id, dayRange));
  const canSchedule = hasPermission('manageSchedule');
  const coachOptions = [
    {value: null, label: t('lessons:calendar.allCoaches')},
    {value: membership.id, label: t('myLessons')},
  ];

  const header = (
    <Column gap={16}>
      <DaySummary
        dayRange={dayRange}
        sessions={sessionsQuery.data}
        hasNextPage={sessionsQuery.hasNextPage}
      />
      <InvitationCards />
      {membership.isTransferOffered && <TransferOfferCard />}
      {canSchedule && business.hasTeam && <CoverageCallout />}
      {hasPermission('manageBusiness') && <SetupChecklist />}
      {canSchedule && sessionsQuery.data?.length > 0 && (
        <>
          <TodayCancellationCallout />
          <TodayButtons />
        </>
      )}
      {hasPermission('markAttendance') && (
        <NeedsMarkingGroup coachMembershipId={coachMembershipId} />
      )}
      <Column>
        <GroupHeading title={t('today')} />
        {canSchedule && business.hasTeam && (
          <ChoiceChips
            options={coachOptions}
            value={coachMembershipId}
            onChange={setCoachMembershipId}
          />
        )}
      </Column>
    </Column>
  );
  const emptyState = canSchedule ? (
    <EmptyState
      icon="swim"
      title={t('empty.scheduler')}
      action={{
        label: t('lessons:builder.title'),
        icon: 'plus',
        onPress: () => navigation.navigate('ScheduleBuilder'),
      }}
    />
  ) : (
    <EmptyState icon="swim" title={t('empty.coach')} message={t('lessons:calendar.empty.coach')} />
  );
  return (
    <PagedList
      query={sessionsQuery}
      header={header}
      renderItem={session => <AttendanceCard session={session} />}
      emptyState={emptyState}
      initialNumToRender={5}
    />
  );
}
