import {useTranslation} from 'react-i18next';

import {ConsequenceGroup} from '../../components/account/ConsequenceGroup';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupHeading} from '../../components/GroupHeading';
import {Column} from '../../components/layout/Flex';
import {PagedList} from '../../components/layout/PagedList';
import {PromptCard} from '../../components/PromptCard';
import {confirmAction} from '../../components/sheets/confirmAction';
import {CoachRow} from '../../components/team/CoachRow';
import {getTransferQuery, offerTransfer, withdrawTransfer} from '../../src/api/ownership';
import {getCoachesQuery} from '../../src/api/team';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';

const CONSEQUENCE_ICONS = {acceptance: 'account-check-outline', role: 'whistle-outline'};

function PendingTransferCard({recipient}) {
  const {t} = useTranslation('ownership');
  const {business} = useWorkspace();
  const save = useSave({
    request: (input, options) => withdrawTransfer(business.id, options),
    successMessage: t('transfer.withdrawn'),
  });
  return (
    <PromptCard
      icon="timer-sand"
      tone="warning"
      title={t('transfer.pending.title', recipient)}
      message={t('transfer.pending.message')}
    >
      <Button
        label={t('transfer.withdraw')}
        variant="tinted"
        isCompact
        requiresNetwork
        isLoading={save.isPending}
        onPress={() => save.submit()}
      />
    </PromptCard>
  );
}

export function TransferBusinessScreen({navigation}) {
  const {t} = useTranslation('ownership');
  const {business, membership} = useWorkspace();
  const coachesQuery = useApiQuery(getCoachesQuery(business.id));
  const recipient = useApiQuery(getTransferQuery(business.id)).data?.recipient;
  const save = useSave({
    request: (input, options) => offerTransfer(business.id, input, options),
    successMessage: t('transfer.offered'),
  });

  async function confirmOffer(coach) {
    const question = {
      title: t('transfer.question', coach),
      message: t('transfer.warning'),
      confirmLabel: t('transfer.confirm'),
    };
    if (await confirmAction(question)) {
      save.submit({membershipId: coach.id});
    }
  }

  if (!business.hasTeam) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t('transfer.empty.title')}
        message={t('transfer.empty.message')}
        action={{label: t('transfer.empty.action'), onPress: () => navigation.navigate('Team')}}
      />
    );
  }
  return (
    <PagedList
      query={coachesQuery}
      items={coachesQuery.data?.items.filter(coach => coach.id !== membership.id)}
      header={
        <Column gap={18}>
          {recipient && <PendingTransferCard recipient={recipient} />}
          <ConsequenceGroup textKey="transfer" icons={CONSEQUENCE_ICONS} />
          <GroupHeading title={t('transfer.choose')} />
        </Column>
      }
      renderItem={coach => <CoachRow coach={coach} onPress={() => confirmOffer(coach)} />}
    />
  );
}
