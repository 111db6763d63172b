import {DEFAULT_COACH_PERMISSIONS} from '@otterlane/domain/permissions';
import {inviteCoachSchema} from '@otterlane/domain/schemas/team';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormScreen} from '../../../components/form/FormScreen';
import {EmailField} from '../../../components/form/TextField';
import {PermissionGroup} from '../../../components/team/PermissionGroup';
import {inviteCoach} from '../../../src/api/team';
import {useSave} from '../../../src/hooks/useSave';
import {useSchemaForm} from '../../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

/** Takes an optional `email` to start from. */
export function InviteCoachScreen({navigation, route}) {
  const {t} = useTranslation('team');
  const {business} = useWorkspace();
  const form = useSchemaForm(inviteCoachSchema, {
    email: route.params?.email ?? '',
    permissions: DEFAULT_COACH_PERMISSIONS,
  });
  const {field} = useController({control: form.control, name: 'permissions'});
  const save = useSave({
    form,
    request: (input, options) => inviteCoach(business.id, input, options),
    successMessage: t('invite.done'),
    onSuccess: navigation.goBack,
  });
  return (
    <FormScreen form={form} save={save} submitLabel={t('invite.submit')}>
      <EmailField
        name="email"
        label={t('invite.email')}
        placeholder={t('account:signIn.placeholder')}
        hint={t('invite.hint')}
      />
      <PermissionGroup
        permissions={field.value}
        onChange={change => field.onChange({...field.value, ...change})}
      />
    </FormScreen>
  );
}
