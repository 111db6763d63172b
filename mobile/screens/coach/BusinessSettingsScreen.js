import {updateBusinessSchema} from '@otterlane/domain/schemas/businesses';
import {useTranslation} from 'react-i18next';

import {BusinessFields} from '../../components/account/BusinessFields';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {ToggleField} from '../../components/form/ToggleField';
import {GroupHeading} from '../../components/GroupHeading';
import {ReissueSheet} from '../../components/invoices/ReissueSheet';
import {QueryState} from '../../components/layout/QueryState';
import {getBusinessQuery, updateBusiness} from '../../src/api/businesses';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useSave} from '../../src/hooks/useSave';
import {useEditForm} from '../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openSheet} from '../../src/stores/sheetStore';

function BusinessSettingsForm({business, navigation}) {
  const {t} = useTranslation('business');
  const form = useEditForm(updateBusinessSchema, business);
  const save = useSave({
    form,
    request: (changes, options) => updateBusiness(business.id, changes, options),
    successMessage: t('settings.saved'),
    onSuccess: ({reissuableCount}) => {
      navigation.goBack();
      if (reissuableCount > 0) {
        openSheet(ReissueSheet, {count: reissuableCount});
      }
    },
  });
  return (
    <FormScreen form={form} save={save} submitLabel={t('save')}>
      <BusinessFields />
      <ToggleField
        name="autoMarkAttendance"
        icon="check-decagram-outline"
        title={t('autoMark.title')}
        detail={t('autoMark.detail')}
      />
      <GroupHeading title={t('invoiceDetails')} />
      <TextField
        name="address"
        label={t('address')}
        autoComplete="street-address"
        multiline
        submitBehavior="blurAndSubmit"
      />
      <TextField name="phone" label={t('phone')} icon="phone-outline" inputMode="tel" />
      <TextField
        name="uen"
        label={t('uen')}
        icon="domain"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        name="gstNumber"
        label={t('gstNumber')}
        hint={t('gstHint')}
        icon="receipt-text-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function BusinessSettingsScreen({navigation}) {
  const businessQuery = useApiQuery(getBusinessQuery(useWorkspace().business.id));
  return (
    <QueryState query={businessQuery}>
      {business => <BusinessSettingsForm business={business} navigation={navigation} />}
    </QueryState>
  );
}
