import {useTranslation} from 'react-i18next';

import {getUnsentInvitationsQuery, sendUnsentInvitations} from '../../src/api/spreadsheets';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {IconTile} from '../IconTile';
import {Column, Row} from '../layout/Flex';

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
    <Card>
      <Row gap={12}>
        <IconTile icon="email-fast-outline" tone="warning" size={46} />
        <Column gap={2} isFilling>
          <AppText variant="rowTitle">{t('invitations.title', {count})}</AppText>
          <AppText variant="detail" tone="secondaryText">
            {t('invitations.message')}
          </AppText>
        </Column>
      </Row>
      <Button
        label={t('invitations.send', {count})}
        variant="tinted"
        isCompact
        requiresNetwork
        isLoading={save.isPending}
        onPress={() => save.submit()}
      />
    </Card>
  );
}
