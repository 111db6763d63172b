import {useFormContext, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../../src/hooks/useIsOnline';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Column} from '../layout/Flex';

/** Submits the enclosing form to `onSubmit`, by default `save.submit`, or says why it cannot. */
export function SubmitButton({save, onSubmit = save.submit, ...props}) {
  const {t} = useTranslation();
  const form = useFormContext();
  const isOnline = useIsOnline();
  const hasErrors = Object.keys(useFormState().errors).length > 0;
  return (
    <Column gap={8}>
      {(hasErrors || !isOnline) && (
        <AppText variant="detail" tone={isOnline ? 'error' : 'secondaryText'} isCentered>
          {t(isOnline ? 'checkFields' : 'offlineSave')}
        </AppText>
      )}
      <Button
        isLoading={save.isPending}
        isDisabled={!isOnline}
        onPress={form.handleSubmit(input => onSubmit(input))}
        {...props}
      />
    </Column>
  );
}
