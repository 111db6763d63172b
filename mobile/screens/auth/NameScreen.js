import {profileSchema} from '@otterlane/domain/schemas/accounts';
import {useTranslation} from 'react-i18next';

import {EntryHeading} from '../../components/account/EntryHeading';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {updateOwnAccount} from '../../src/api/account';
import {signOut} from '../../src/authentication';
import {useSave} from '../../src/hooks/useSave';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {useServices} from '../../src/services/ServicesContext';

export function NameScreen() {
  const {t} = useTranslation('account');
  const services = useServices();
  const {email} = useWorkspace().account.user;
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
      <Button
        label={t('name.signOut', {email})}
        variant="plain"
        isCompact
        onPress={() => signOut(services)}
      />
    </FormScreen>
  );
}
