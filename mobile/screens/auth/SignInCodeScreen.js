import {SIGN_IN_CODE_LENGTH} from '@otterlane/domain/schemas/accounts';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CodeEntry} from '../../components/account/CodeEntry';
import {EntryHeading} from '../../components/account/EntryHeading';
import {Button} from '../../components/Button';
import {FieldFrame} from '../../components/form/FieldFrame';
import {KeyboardAwareScreen} from '../../components/layout/KeyboardAwareScreen';
import {requestSignInCode, verifySignInCode} from '../../src/api/account';
import {completeSignIn} from '../../src/authentication';
import {useCountdown} from '../../src/hooks/useCountdown';
import {useSave} from '../../src/hooks/useSave';
import {describeError} from '../../src/i18n/describeError';
import {useServices} from '../../src/services/ServicesContext';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({route}) {
  const {email} = route.params;
  const {t} = useTranslation('account');
  const services = useServices();
  const [code, setCode] = useState('');
  const {remainingSeconds, restartCountdown} = useCountdown(RESEND_DELAY_SECONDS);
  const codeRequest = useSave({
    request: requestSignInCode,
    successMessage: t('code.resent'),
    onSuccess: restartCountdown,
  });
  const verification = useMutation({
    mutationFn: enteredCode => verifySignInCode({email, code: enteredCode}),
    onSuccess: ({token}) => completeSignIn(services, token),
    onError: ({isRetryable}, enteredCode) => setCode(isRetryable ? enteredCode : ''),
  });

  function changeCode(newCode) {
    if (verification.isPending) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate(newCode);
    }
  }

  const {error} = verification;
  return (
    <KeyboardAwareScreen>
      <EntryHeading
        icon="email-fast-outline"
        title={t('code.title')}
        message={t('code.message', {email})}
      />
      <FieldFrame error={error && {message: describeError(error)}}>
        <CodeEntry code={code} hasError={verification.isError} onChange={changeCode} />
      </FieldFrame>
      <Button
        label={t(error?.isRetryable ? 'retry' : 'code.submit')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <Button
        label={t(remainingSeconds > 0 ? 'code.resendIn' : 'code.resend', {remainingSeconds})}
        variant="plain"
        isCompact
        isDisabled={remainingSeconds > 0}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.submit({email})}
      />
    </KeyboardAwareScreen>
  );
}
