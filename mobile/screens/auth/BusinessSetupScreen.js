import {DEFAULT_TIMEZONE} from '@otterlane/domain/dates';
import {createBusinessSchema} from '@otterlane/domain/schemas/businesses';
import {useTranslation} from 'react-i18next';

import {BusinessFields} from '../../components/account/BusinessFields';
import {AppText} from '../../components/AppText';
import {FormScreen} from '../../components/form/FormScreen';
import {createBusiness} from '../../src/api/businesses';
import {useSave} from '../../src/hooks/useSave';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {selectWorkspace} from '../../src/stores/preferencesStore';

export function BusinessSetupScreen() {
  const {t} = useTranslation('business');
  const form = useSchemaForm(createBusinessSchema, {
    name: '',
    payNowType: 'MOBILE',
    payNowProxy: '',
    timezone: DEFAULT_TIMEZONE,
  });
  const save = useSave({
    form,
    request: createBusiness,
    onSuccess: business => selectWorkspace(business.id),
  });
  return (
    <FormScreen form={form} save={save} submitLabel={t('setup.submit')}>
      <AppText tone="secondaryText">{t('setup.message')}</AppText>
      <BusinessFields />
    </FormScreen>
  );
}
