import {useTranslation} from 'react-i18next';

import {getUnsentInvitationsQuery, sendUnsentInvitations} from '../../src/api/spreadsheets';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Button} from '../Button';
import {PromptCard} from '../PromptCard';

/** Offers to invite the parents of imported students. It is absent once all are invited. */
export function UnsentInvitationsCard() {
  const {t} = useTranslation('spreadsheets');
  const {business} = useWorkspace();
  const count = useApiQuery(getUnsentInvitationsQuery(business.id)).data?.parentCount;
  const save = useSave({
    request: (input, options) => sendUnsentInvitations(business.id, options),
    successMessage: t('invitations.sent'),
  });
  if (!count) {
    return null;
  }
  return (
    <PromptCard
      icon="email-fast-outline"
      tone="warning"
      title={t('invitations.title', {count})}
      message={t('invitations.message')}
    >
      <Button
        label={t('invitations.send', {count})}
        variant="tinted"
        isCompact
        requiresNetwork
        isLoading={save.isPending}
        onPress={() => save.submit()}
      />
    </PromptCard>
  );
}
