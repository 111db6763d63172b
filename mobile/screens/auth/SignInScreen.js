import {requestCodeSchema} from '@otterlane/domain/schemas/accounts';
import {useEffect} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {BrandPanel} from '../../components/account/BrandPanel';
import {Button} from '../../components/Button';
import {EmailField} from '../../components/form/TextField';
import {KeyboardAwareScreen} from '../../components/layout/KeyboardAwareScreen';
import {requestSignInCode} from '../../src/api/account';
import {useSave} from '../../src/hooks/useSave';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {useAuthStore} from '../../src/stores/authStore';

export function SignInScreen({navigation}) {
  const {t} = useTranslation('account');
  const invitedEmail = useAuthStore(state => state.invitedEmail);
  const form = useSchemaForm(requestCodeSchema, {email: ''});
  const save = useSave({
    form,
    request: requestSignInCode,
    onSuccess: (response, {email}) => navigation.navigate('SignInCode', {email}),
  });
  const submitForm = form.handleSubmit(save.submit);

  useEffect(() => {
    if (invitedEmail) {
      form.setValue('email', invitedEmail);
    }
  }, [form, invitedEmail]);

  return (
    <FormProvider {...form}>
      <KeyboardAwareScreen>
        <BrandPanel />
        <EmailField
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.placeholder')}
          hint={t(invitedEmail ? 'signIn.invitedHint' : 'signIn.hint')}
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
        <Button label={t('signIn.submit')} isLoading={save.isPending} onPress={submitForm} />
      </KeyboardAwareScreen>
    </FormProvider>
  );
}
