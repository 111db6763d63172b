import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {SegmentedField} from '../form/SegmentedField';
import {TextField} from '../form/TextField';
import {RegionFields} from './RegionFields';

const PROXY_INPUT_PROPS = {
  MOBILE: {icon: 'cellphone', inputMode: 'tel'},
  UEN: {icon: 'domain', autoCapitalize: 'characters', autoCorrect: false},
};

export function BusinessFields() {
  const {t} = useTranslation('business');
  const payNowType = useWatch({name: 'payNowType'});
  const typeOptions = ['MOBILE', 'UEN'].map(value => ({value, label: t(`payNow.${value}.type`)}));
  return (
    <>
      <TextField
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <SegmentedField name="payNowType" label={t('payNow.type')} options={typeOptions} />
      <TextField
        name="payNowProxy"
        label={t(`payNow.${payNowType}.label`)}
        placeholder={t(`payNow.${payNowType}.placeholder`)}
        hint={t('payNow.hint')}
        {...PROXY_INPUT_PROPS[payNowType]}
      />
      <RegionFields />
    </>
  );
}
