import {useTranslation} from 'react-i18next';

import {openSheet} from '../../src/stores/sheetStore';
import {Button} from '../Button';
import {SheetBody} from './SheetBody';

function ConfirmationSheet({title, message, confirmLabel, cancelLabel, tone, onClose}) {
  const {t} = useTranslation();
  return (
    <SheetBody title={title} message={message} onClose={onClose}>
      <Button label={confirmLabel} tone={tone} onPress={() => onClose(true)} />
      <Button
        label={cancelLabel ?? t('notNow')}
        variant="tinted"
        tone="secondaryText"
        onPress={onClose}
      />
    </SheetBody>
  );
}

/** Asks `{title, message, confirmLabel, cancelLabel?, tone?}` and resolves to true or false. */
export async function confirmAction(question) {
  return (await openSheet(ConfirmationSheet, question)) === true;
}
