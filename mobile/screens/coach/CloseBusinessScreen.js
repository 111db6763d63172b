import {closeBusinessSchema} from '@otterlane/domain/schemas/ownership';
import {useTranslation} from 'react-i18next';

import {ConsequenceGroup} from '../../components/account/ConsequenceGroup';
import {Callout} from '../../components/Callout';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {ACCOUNT_QUERY} from '../../src/api/account';
import {closeBusiness} from '../../src/api/ownership';
import {queryClient} from '../../src/api/queryClient';
import {useSave} from '../../src/hooks/useSave';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../src/hooks/useWorkspace';

const CONSEQUENCE_ICONS = {
  access: 'lock-outline',
  notice: 'email-outline',
  erasure: 'delete-outline',
};

export function CloseBusinessScreen({navigation}) {
  const {t} = useTranslation('ownership');
  const {business} = useWorkspace();
  const form = useSchemaForm(closeBusinessSchema, {name: ''});
  const save = useSave({
    form,
    request: (input, options) => closeBusiness(business.id, input, options),
    successMessage: t('closing.done', {businessName: business.name}),
    onSuccess: account => queryClient.setQueryData(ACCOUNT_QUERY.queryKey, account),
  });
  return (
    <FormScreen form={form} save={save} submitLabel={t('closing.title')} submitTone="error">
      <Callout
        icon="file-download-outline"
        tone="warning"
        title={t('closing.export.title')}
        message={t('closing.export.message')}
        onPress={() => navigation.navigate('Export')}
      />
      <ConsequenceGroup textKey="closing" icons={CONSEQUENCE_ICONS} />
      <TextField
        name="name"
        label={t('closing.name')}
        hint={t('closing.nameHint', {businessName: business.name})}
        icon="storefront-outline"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
