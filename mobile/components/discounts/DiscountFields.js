import {NO_DISCOUNT} from '@otterlane/domain/discounts';
import {useEffect} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {fillFields} from '../../src/forms/fillFields';
import {MoneyField} from '../form/MoneyField';
import {NumberField} from '../form/NumberField';
import {TextField} from '../form/TextField';
import {SegmentedControl} from '../SegmentedControl';

/** A discount's type, value and label. `isOptional` adds the type NONE. */
export function DiscountFields({isOptional, valueNote}) {
  const {t} = useTranslation('discounts');
  const form = useFormContext();
  const {trigger} = form;
  const [discountType, discountValue] = useWatch({name: ['discountType', 'discountValue']});
  const types = isOptional ? ['NONE', 'PERCENT', 'FIXED'] : ['PERCENT', 'FIXED'];

  // The total follows each keystroke, so an invalid value is reported before the form is submitted.
  useEffect(() => {
    if (discountValue !== null) {
      trigger('discountValue');
    }
  }, [trigger, discountValue]);

  // A value means percent for one type and cents for the other, so it does not carry over.
  function changeType(type) {
    if (type !== discountType) {
      fillFields(form, type === 'NONE' ? NO_DISCOUNT : {discountType: type, discountValue: null});
    }
  }

  return (
    <>
      <SegmentedControl
        options={types.map(value => ({value, label: t(`type.${value}`)}))}
        value={discountType}
        onChange={changeType}
      />
      {discountType === 'PERCENT' && (
        <NumberField name="discountValue" label={t('fields.percent')} icon="percent-outline" />
      )}
      {discountType === 'FIXED' && <MoneyField name="discountValue" label={t('fields.amount')} />}
      {valueNote}
      {discountType !== 'NONE' && (
        <TextField
          name="discountLabel"
          label={t('fields.label')}
          placeholder={t('fields.labelPlaceholder')}
          hint={t('fields.labelHint')}
          icon="tag-outline"
        />
      )}
    </>
  );
}
