import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {removeClosure} from '../../src/api/cancellations';
import {useSave} from '../../src/hooks/useSave';
import {describeRestoration} from '../../src/i18n/describeCancellation';
import {displayToast} from '../../src/stores/toastStore';
import {DetailItem} from '../DetailGroup';
import {chooseOption} from '../sheets/chooseOption';
import {confirmAction} from '../sheets/confirmAction';

export function RemoveClosureItem({closure: {id, restorableCount}}) {
  const {t} = useTranslation('cancellations');
  const navigation = useNavigation();
  const question = {title: t('removal.question'), message: t('removal.message')};
  const save = useSave({
    request: (input, options) => removeClosure(id, input, options),
    onSuccess: restoration => {
      const hasRestored = restoration.restoredCount > 0;
      displayToast({message: hasRestored ? describeRestoration(restoration) : t('removal.done')});
      navigation.goBack();
    },
  });

  async function offerRestoration() {
    const restoreSessions = await chooseOption({
      ...question,
      options: [
        {
          value: true,
          icon: 'restore',
          label: t('removal.restore', {count: restorableCount}),
          detail: t('removal.restoreHint'),
        },
        {
          value: false,
          icon: 'calendar-remove-outline',
          label: t('removal.keep'),
          detail: t('removal.keepHint'),
        },
      ],
    });
    if (restoreSessions !== undefined) {
      save.submit({restoreSessions});
    }
  }

  async function confirmRemoval() {
    if (await confirmAction({...question, confirmLabel: t('removal.action'), tone: 'error'})) {
      save.submit({restoreSessions: false});
    }
  }

  return (
    <DetailItem
      icon="trash-can-outline"
      tone="error"
      title={t('removal.action')}
      requiresNetwork
      isDisabled={save.isPending}
      onPress={restorableCount > 0 ? offerRestoration : confirmRemoval}
    />
  );
}
