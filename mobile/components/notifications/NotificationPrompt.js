import {useTranslation} from 'react-i18next';

import {useNotificationPermission} from '../../src/hooks/useNotificationPermission';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {setNotificationPromptStatus, usePreferencesStore} from '../../src/stores/preferencesStore';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Card} from '../Card';
import {IconTile} from '../IconTile';
import {Column, Row} from '../layout/Flex';

/** Explains notifications before the system asks, once the user has a child or a business. */
export function NotificationPrompt() {
  const {t} = useTranslation('notifications');
  const {account, membership} = useWorkspace();
  const {isGranted, requestPermission} = useNotificationPermission();
  const isPending = usePreferencesStore(state => state.notificationPromptStatus === 'pending');
  const hasLessons = Boolean(membership) || account.children.length > 0;
  if (isGranted !== false || !isPending || !hasLessons) {
    return null;
  }
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="bell-ring-outline" size={40} />
        <Column gap={2} isFilling>
          <AppText variant="bodyStrong">{t('prompt.title')}</AppText>
          <AppText variant="detail" tone="secondaryText">
            {t(membership ? 'prompt.staffMessage' : 'prompt.parentMessage')}
          </AppText>
        </Column>
      </Row>
      <ButtonRow>
        <Button
          variant="plain"
          isCompact
          label={t('prompt.dismiss')}
          onPress={() => setNotificationPromptStatus('dismissed')}
        />
        <Button variant="tinted" isCompact label={t('prompt.accept')} onPress={requestPermission} />
      </ButtonRow>
    </Card>
  );
}
