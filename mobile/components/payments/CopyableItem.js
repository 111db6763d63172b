import {useTranslation} from 'react-i18next';

import {useServices} from '../../src/services/ServicesContext';
import {displayToast} from '../../src/stores/toastStore';
import {DetailItem} from '../DetailGroup';
import {Icon} from '../Icon';

/** A DetailItem that copies `clipboardText` when pressed. */
export function CopyableItem({label, title, detail, clipboardText = title}) {
  const {t} = useTranslation('payments');
  const {clipboard} = useServices();

  async function copyText() {
    await clipboard.copyText(clipboardText);
    displayToast({message: t('copy.done', {text: clipboardText})});
  }

  return (
    <DetailItem
      aria-label={t('copy.action', {label, title})}
      label={label}
      title={title}
      detail={detail}
      trailing={<Icon name="content-copy" tone="primary" />}
      onPress={copyText}
    />
  );
}
