import {useFormContext, useWatch} from 'react-hook-form';

import {DateField} from '../form/DateTimeFields';

/** The form's `startDate`. `endDate` follows it if the range was one day or would be reversed. */
export function StartDateField({label}) {
  const form = useFormContext();
  const [startDate, endDate] = useWatch({name: ['startDate', 'endDate']});

  function updateEndDate(newStartDate) {
    if (endDate === startDate || endDate < newStartDate) {
      form.setValue('endDate', newStartDate);
    }
  }

  return <DateField name="startDate" label={label} onChange={updateEndDate} />;
}
