import {profileSchema} from '@otterlane/domain/schemas/accounts';
import {useTranslation} from 'react-i18next';

import {EntryHeading} from '../../components/account/EntryHeading';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {updateOwnAccount} from '../../src/api/account';
import {useSave} from '../../src/hooks/useSave';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';

export function NameScreen() {
  const {t} = useTranslation('account');
  const form = useSchemaForm(profileSchema, {name: ''});
  const save = useSave({form, request: updateOwnAccount});
  return (
    <FormScreen form={form} save={save} submitLabel={t('continue')}>
      <EntryHeading icon="hand-wave-outline" title={t('name.title')} message={t('name.message')} />
      <TextField
        name="name"
        label={t('profile.name')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormScreen>
  );
}
