import {useTranslation} from 'react-i18next';

import {GroupHeading} from '../../../components/GroupHeading';
import {Hero} from '../../../components/Hero';
import {Column} from '../../../components/layout/Flex';
import {QueryState} from '../../../components/layout/QueryState';
import {ScrollScreen} from '../../../components/layout/ScrollScreen';
import {StatTiles} from '../../../components/StatTiles';
import {MemberActions} from '../../../components/team/MemberActions';
import {MemberPermissions} from '../../../components/team/MemberPermissions';
import {MemberSchedule} from '../../../components/team/MemberSchedule';
import {MemberStatusChips} from '../../../components/team/MemberStatusChips';
import {getTeamMemberQuery} from '../../../src/api/team';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {formatHours} from '../../../src/i18n/describeSession';

function TaughtHours({taughtMinutes}) {
  const {t} = useTranslation('team');
  const stats = ['thisWeek', 'thisMonth', 'lastMonth'].map(period => ({
    label: t(`hours.${period}`),
    value: formatHours(taughtMinutes[period]),
  }));
  return (
    <Column gap={8}>
      <GroupHeading title={t('hours.title')} />
      <StatTiles stats={stats} />
    </Column>
  );
}

export function CoachScreen({route}) {
  const {t} = useTranslation('team');
  const memberQuery = useApiQuery(getTeamMemberQuery(route.params.membershipId));
  return (
    <QueryState query={memberQuery}>
      {member => (
        <ScrollScreen>
          <Hero
            name={member.name}
            detail={member.status === 'INVITED' ? t('invite.pending') : member.email}
            colorIndex={member.colorIndex}
          >
            <MemberStatusChips member={member} />
          </Hero>
          {member.status !== 'ACTIVE' && <MemberActions member={member} />}
          {member.status !== 'INVITED' && <TaughtHours taughtMinutes={member.taughtMinutes} />}
          {member.status === 'ACTIVE' && <MemberSchedule membershipId={member.id} />}
          {member.role === 'COACH' && !member.hasLeft && <MemberPermissions member={member} />}
          {member.role === 'COACH' && member.status === 'ACTIVE' && (
            <MemberActions member={member} />
          )}
        </ScrollScreen>
      )}
    </QueryState>
  );
}
