import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {FormProvider, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {KeyboardAwareScreen} from '../layout/KeyboardAwareScreen';
import {confirmAction} from '../sheets/confirmAction';
import {SubmitButton} from './SubmitButton';

function useDiscardConfirmation(isDirty, save) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(isDirty, async ({data}) => {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      tone: 'error',
    };
    if (save.hasSaved() || (await confirmAction(question))) {
      navigation.dispatch(data.action);
    }
  });
}

/**
 * The body of a screen with a useSchemaForm `form` and a useSave `save`. `onSubmit` replaces
 * `save.submit`, and `footer` goes above the submit button.
 */
export function FormScreen({form, save, onSubmit, submitLabel, submitTone, footer, children}) {
  useDiscardConfirmation(useFormState({control: form.control}).isDirty, save);

  const submitArea = (
    <>
      {footer}
      <SubmitButton label={submitLabel} tone={submitTone} save={save} onSubmit={onSubmit} />
    </>
  );
  return (
    <FormProvider {...form}>
      <KeyboardAwareScreen footer={submitArea}>{children}</KeyboardAwareScreen>
    </FormProvider>
  );
}
