import {useFormContext} from 'react-hook-form';

import {DateField} from '../form/DateTimeFields';

/** The form's `startDate`. Choosing a date after `endDate` moves `endDate` to it. */
export function StartDateField({label}) {
  const form = useFormContext();

  function advanceEndDate(startDate) {
    if (form.getValues('endDate') < startDate) {
      form.setValue('endDate', startDate);
    }
  }

  return <DateField name="startDate" label={label} onChange={advanceEndDate} />;
}
