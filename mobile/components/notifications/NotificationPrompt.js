import {useTranslation} from 'react-i18next';

import {useNotificationPermission} from '../../src/hooks/useNotificationPermission';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {setNotificationPromptStatus, usePreferencesStore} from '../../src/stores/preferencesStore';
import {Button} from '../Button';
import {PromptCard} from '../PromptCard';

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
    <PromptCard
      icon="bell-ring-outline"
      title={t('prompt.title')}
      message={t(membership ? 'prompt.staffMessage' : 'prompt.parentMessage')}
    >
      <Button
        variant="plain"
        isCompact
        label={t('prompt.dismiss')}
        onPress={() => setNotificationPromptStatus('dismissed')}
      />
      <Button variant="tinted" isCompact label={t('prompt.accept')} onPress={requestPermission} />
    </PromptCard>
  );
}
