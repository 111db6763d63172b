import {useTranslation} from 'react-i18next';

import {ACCOUNT_QUERY, answerInvitation} from '../../src/api/account';
import {queryClient} from '../../src/api/queryClient';
import {useInvitationLink} from '../../src/hooks/useInvitationLink';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {PARENT_WORKSPACE_ID, selectWorkspace} from '../../src/stores/preferencesStore';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Card} from '../Card';
import {IconTile} from '../IconTile';
import {Column, Row} from '../layout/Flex';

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
    <Card>
      <Row gap={12}>
        <IconTile icon="email-open-outline" size={46} />
        <Column gap={2} isFilling>
          <AppText variant="rowTitle">{t('invitation.title', invitation)}</AppText>
          <AppText variant="detail" tone="secondaryText">
            {t(`invitation.${invitation.role}`, invitation)}
          </AppText>
        </Column>
      </Row>
      <ButtonRow>
        <Button
          label={t('invitation.accept')}
          isCompact
          isDisabled={save.isPending}
          requiresNetwork
          onPress={() => save.submit({isAccepted: true})}
        />
        <Button
          label={t('invitation.decline')}
          variant="tinted"
          tone="secondaryText"
          isCompact
          isDisabled={save.isPending}
          requiresNetwork
          onPress={() => save.submit({isAccepted: false})}
        />
      </ButtonRow>
    </Card>
  );
}

export function InvitationCards() {
  const {invitations} = useWorkspace().account;
  useInvitationLink();
  return invitations.map(invitation => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}
