import {useEffect, useRef} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {buildPackageName} from '../../src/forms/invoiceForm';
import {FieldColumns} from '../form/FieldColumns';
import {MoneyField} from '../form/MoneyField';
import {NumberField} from '../form/NumberField';
import {TextField} from '../form/TextField';

const VALIDITY_DAY_PRESETS = [30, 45, 60, 90, 180];

// Keeps a name such as "4-lesson package" true to the lesson count, until the user types another.
function useGeneratedName(paths) {
  const {getValues, setValue} = useFormContext();
  const lessonCount = useWatch({name: paths.lessonCount});
  const previousCount = useRef(lessonCount);
  useEffect(() => {
    if (Number.isInteger(lessonCount)) {
      if (getValues(paths.name) === buildPackageName(previousCount.current)) {
        setValue(paths.name, buildPackageName(lessonCount));
      }
      previousCount.current = lessonCount;
    }
  }, [getValues, setValue, paths.name, lessonCount]);
}

/** `paths` gives the form's field for each of `name`, `lessonCount`, `priceCents` and `validityDays`. */
export function PackageFields({paths}) {
  const {t} = useTranslation('sales');
  useGeneratedName(paths);
  return (
    <>
      <TextField name={paths.name} label={t('fields.name')} icon="text-short" />
      <FieldColumns>
        <NumberField
          name={paths.lessonCount}
          label={t('fields.lessons')}
          icon="ticket-outline"
          selectTextOnFocus
        />
        <MoneyField name={paths.priceCents} label={t('fields.price')} />
      </FieldColumns>
      <NumberField
        name={paths.validityDays}
        label={t('fields.validity')}
        placeholder={t('students:package.noExpiry')}
        icon="calendar-clock-outline"
        presets={[
          {value: null, label: t('students:package.noExpiry')},
          ...VALIDITY_DAY_PRESETS.map(count => ({value: count, label: t('dayCount', {count})})),
        ]}
      />
    </>
  );
}
