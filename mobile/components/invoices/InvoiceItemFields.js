import {MAX_INVOICE_ITEMS} from '@otterlane/domain/limits';
import {useFieldArray, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {BLANK_ITEM} from '../../src/forms/invoiceForm';
import {AddRow} from '../AddRow';
import {FieldColumns} from '../form/FieldColumns';
import {FieldFrame} from '../form/FieldFrame';
import {MoneyField} from '../form/MoneyField';
import {NumberField} from '../form/NumberField';
import {TextField} from '../form/TextField';
import {GroupHeading} from '../GroupHeading';
import {Column} from '../layout/Flex';

function ItemFields({index, onRemove}) {
  const {t} = useTranslation('invoices');
  const title = t('editor.item', {position: index + 1});
  const removeAction = onRemove && {
    label: t('editor.remove'),
    'aria-label': t('editor.removeItem', {position: index + 1}),
    tone: 'error',
    onPress: onRemove,
  };
  return (
    <Column role="group" aria-label={title} gap={12}>
      <GroupHeading title={title} action={removeAction} />
      <TextField
        name={`items.${index}.description`}
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        icon="text-short"
      />
      <FieldColumns>
        <NumberField
          name={`items.${index}.qty`}
          label={t('editor.quantity')}
          icon="pound"
          selectTextOnFocus
        />
        <MoneyField name={`items.${index}.unitPriceCents`} label={t('editor.unitPrice')} />
      </FieldColumns>
    </Column>
  );
}

/** With `hasPackage`, the first item is left out, because PackageSaleFields edits it. */
export function InvoiceItemFields({hasPackage}) {
  const {t} = useTranslation('invoices');
  const {fields, append, remove} = useFieldArray({name: 'items'});
  const {errors} = useFormState({name: 'items'});
  const itemFields = fields.map(({id}, index) => (
    <ItemFields key={id} index={index} onRemove={fields.length > 1 && (() => remove(index))} />
  ));
  return (
    <>
      {hasPackage ? itemFields.slice(1) : itemFields}
      <FieldFrame error={errors.items?.root ?? errors.items}>
        <AddRow
          label={t('editor.addItem')}
          isDisabled={fields.length >= MAX_INVOICE_ITEMS}
          onPress={() => append(BLANK_ITEM)}
        />
      </FieldFrame>
    </>
  );
}
