import {parentLinkSchema} from '@otterlane/domain/schemas/students';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {addParentLink, correctParentEmail} from '../../src/api/students';
import {useSave} from '../../src/hooks/useSave';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {SubmitButton} from '../form/SubmitButton';
import {EmailField} from '../form/TextField';
import {SheetBody} from '../sheets/SheetBody';

/** Corrects the email of `parentLink`, or without one, adds a parent to `student`. */
export function ParentEmailSheet({student, parentLink, onClose}) {
  const {t} = useTranslation('students');
  const mode = parentLink ? 'correct' : 'add';
  const isUninvited = parentLink?.invitedAt === null;
  const form = useSchemaForm(parentLinkSchema, {email: parentLink?.inviteEmail ?? ''});
  const save = useSave({
    form,
    request: (input, options) =>
      parentLink
        ? correctParentEmail(parentLink, input, options)
        : addParentLink(student.id, input, options),
    successMessage: t(`parents.${mode}.done`),
    onSuccess: onClose,
  });
  return (
    <FormProvider {...form}>
      <SheetBody
        title={t(`parents.${mode}.title`)}
        message={t(isUninvited ? 'parents.uninvitedHint' : `parents.${mode}.message`, {
          name: student.name,
        })}
        footer={<SubmitButton label={t(`parents.${mode}.submit`)} save={save} />}
        onClose={onClose}
      >
        <EmailField name="email" label={t('form.parentEmail')} />
      </SheetBody>
    </FormProvider>
  );
}
