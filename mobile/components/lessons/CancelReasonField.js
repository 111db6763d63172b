import {useTranslation} from 'react-i18next';

import {TextField} from '../form/TextField';

export function CancelReasonField() {
  const {t} = useTranslation('lessons');
  return (
    <TextField
      name="reason"
      label={t('cancel.reason')}
      placeholder={t('cancel.reasonPlaceholder')}
      icon="message-text-outline"
      suggestions={t('cancel.quickReasons', {returnObjects: true})}
    />
  );
}
