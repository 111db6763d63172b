import {profileSchema} from '@otterlane/domain/schemas/accounts';
import {useTranslation} from 'react-i18next';

import {DetailGroup, DetailItem} from '../../components/DetailGroup';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {updateOwnAccount} from '../../src/api/account';
import {useSave} from '../../src/hooks/useSave';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../src/hooks/useWorkspace';

export function EditProfileScreen({navigation}) {
  const {t} = useTranslation('account');
  const {user} = useWorkspace().account;
  const form = useSchemaForm(profileSchema, {name: user.name});
  const save = useSave({form, request: updateOwnAccount, onSuccess: navigation.goBack});
  return (
    <FormScreen form={form} save={save} submitLabel={t('save')}>
      <TextField
        name="name"
        label={t('profile.name')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <DetailGroup>
        <DetailItem icon="email-outline" label={t('profile.email')} title={user.email} />
      </DetailGroup>
    </FormScreen>
  );
}
