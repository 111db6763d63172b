import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useDebounce} from 'use-debounce';

import {describeIssue} from '../i18n/describeIssue';

const PREVIEW_DELAY_MS = 250;

/** A form whose submitted values are the output of the zod `schema`. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({defaultValues, resolver: zodResolver(schema, {error: describeIssue})});
}

/** A form for a stored `record`. When the record is refreshed, untouched fields follow it. */
export function useEditForm(schema, record) {
  return useForm({
    defaultValues: record,
    values: record,
    resetOptions: {keepDirtyValues: true},
    resolver: zodResolver(schema, {error: describeIssue}),
  });
}

/** Returns the output of `schema` once typing pauses, or undefined while the form is invalid. */
export function useValidInput(form, schema) {
  const values = useWatch({control: form.control});
  const [debouncedValues] = useDebounce(values, PREVIEW_DELAY_MS);
  return schema.safeParse(debouncedValues).data;
}
