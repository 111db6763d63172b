import {REMINDER_LEAD_HOURS} from '@otterlane/domain/schemas/accounts';
import {useTranslation} from 'react-i18next';

import {updateOwnAccount} from '../../src/api/account';
import {useNotificationPermission} from '../../src/hooks/useNotificationPermission';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {PARENT_WORKSPACE_ID} from '../../src/stores/preferencesStore';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {chooseOption} from '../sheets/chooseOption';

function ReminderLeadTimeItem() {
  const {t} = useTranslation('notifications');
  const {reminderLeadHours} = useWorkspace().account.user;
  const save = useSave({request: updateOwnAccount, successMessage: t('reminders.saved')});
  const describeLeadTime = hourCount =>
    hourCount === null ? t('reminders.off') : t('reminders.leadTime', {hourCount});

  async function chooseLeadTime() {
    const hourCount = await chooseOption({
      title: t('reminders.title'),
      message: t('reminders.message'),
      options: [...REMINDER_LEAD_HOURS, null].map(value => ({
        value,
        label: describeLeadTime(value),
      })),
      selectedValue: reminderLeadHours,
    });
    if (hourCount !== undefined) {
      save.submit({reminderLeadHours: hourCount});
    }
  }

  return (
    <DetailItem
      icon="alarm"
      title={t('reminders.title')}
      detail={describeLeadTime(reminderLeadHours)}
      requiresNetwork
      onPress={chooseLeadTime}
    />
  );
}

export function NotificationSettingsGroup() {
  const {t} = useTranslation('notifications');
  const {account, workspaceId} = useWorkspace();
  const {isGranted, requestPermission, openSettings} = useNotificationPermission();
  const isParent = workspaceId === PARENT_WORKSPACE_ID || account.children.length > 0;
  return (
    <DetailGroup title={t('settings.title')}>
      {isParent && <ReminderLeadTimeItem />}
      <DetailItem
        icon={isGranted === false ? 'bell-off-outline' : 'bell-ring-outline'}
        title={t('settings.permission')}
        detail={isGranted !== null && t(isGranted ? 'settings.granted' : 'settings.denied')}
        onPress={isGranted ? openSettings : requestPermission}
      />
    </DetailGroup>
  );
}
