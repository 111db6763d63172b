import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ExtensionFields} from '../../../components/cancellations/ExtensionFields';
import {
  getConfirmedSessionCount,
  SelectionPreview,
} from '../../../components/cancellations/SelectionPreview';
import {SessionFilterFields} from '../../../components/cancellations/SessionFilterFields';
import {FormScreen} from '../../../components/form/FormScreen';
import {CancelReasonField} from '../../../components/lessons/CancelReasonField';
import {
  createBulkCancellation,
  getBulkCancellationPreviewQuery,
} from '../../../src/api/cancellations';
import {
  createBulkCancellationSchemas,
  SELECTION_DEFAULTS,
} from '../../../src/forms/cancellationForms';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useSave} from '../../../src/hooks/useSave';
import {useSchemaForm} from '../../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function CancelLessonsScreen({navigation}) {
  const {t} = useTranslation('cancellations');
  const {business, today} = useWorkspace();
  const {timezone} = business;
  // `now` stays fixed while the form is open, so the saved range is the range that was previewed.
  const {formSchema, previewSchema} = useMemo(
    () => createBulkCancellationSchemas({timezone, today, now: new Date().toISOString()}),
    [timezone, today],
  );
  const form = useSchemaForm(formSchema, {
    ...SELECTION_DEFAULTS,
    period: 'REST_OF_TODAY',
    startDate: today,
    startTime: '00:00',
    endDate: today,
    endTime: '23:59',
    coachMembershipId: null,
    reason: '',
  });
  const selection = previewSchema.safeParse(useWatch({control: form.control})).data;
  const previewQuery = useApiQuery(getBulkCancellationPreviewQuery(business.id, selection));
  const save = useSave({
    form,
    request: (input, options) => createBulkCancellation(business.id, input, options),
    onSuccess: ({id}) => navigation.replace('BulkCancellation', {bulkCancellationId: id}),
  });

  return (
    <FormScreen
      form={form}
      save={save}
      submitLabel={t('bulk.submit', {count: getConfirmedSessionCount(previewQuery)})}
      submitTone="error"
    >
      <SessionFilterFields />
      <CancelReasonField />
      <ExtensionFields packageCount={previewQuery.data?.packageCount} />
      {selection && <SelectionPreview filter={selection} preview={previewQuery.data} />}
    </FormScreen>
  );
}
