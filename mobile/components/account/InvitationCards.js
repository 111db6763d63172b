import {useTranslation} from 'react-i18next';

import {ACCOUNT_QUERY, answerInvitation} from '../../src/api/account';
import {queryClient} from '../../src/api/queryClient';
import {useInvitationLink} from '../../src/hooks/useInvitationLink';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {PARENT_WORKSPACE_ID, selectWorkspace} from '../../src/stores/preferencesStore';
import {OfferCard} from './OfferCard';

function InvitationCard({invitation}) {
  const {t} = useTranslation('account');
  const save = useSave({
    request: (input, options) => answerInvitation(invitation.id, input, options),
    onSuccess: (account, {isAccepted}) => {
      queryClient.setQueryData(ACCOUNT_QUERY.queryKey, account);
      if (isAccepted) {
        selectWorkspace(invitation.role === 'COACH' ? invitation.businessId : PARENT_WORKSPACE_ID);
      }
    },
  });
  return (
    <OfferCard
      icon="email-open-outline"
      title={t('invitation.title', invitation)}
      message={t(`invitation.${invitation.role}`, invitation)}
      save={save}
    />
  );
}

export function InvitationCards() {
  const {invitations} = useWorkspace().account;
  useInvitationLink();
  return invitations.map(invitation => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}
