import {addDays, getInstantRange} from '@otterlane/domain/dates';
import {previewClosureSchema} from '@otterlane/domain/schemas/cancellations';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ClosureFields} from '../../../components/cancellations/ClosureFields';
import {ExtensionFields} from '../../../components/cancellations/ExtensionFields';
import {
  getConfirmedSessionCount,
  SelectionPreview,
} from '../../../components/cancellations/SelectionPreview';
import {FormScreen} from '../../../components/form/FormScreen';
import {createClosure, getClosurePreviewQuery} from '../../../src/api/cancellations';
import {closureFormSchema, SELECTION_DEFAULTS} from '../../../src/forms/cancellationForms';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useSave} from '../../../src/hooks/useSave';
import {useSchemaForm} from '../../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function AddClosureScreen({navigation}) {
  const {t} = useTranslation('cancellations');
  const {business, today} = useWorkspace();
  const tomorrow = addDays(today, 1);
  const form = useSchemaForm(closureFormSchema, {
    ...SELECTION_DEFAULTS,
    name: '',
    startDate: tomorrow,
    endDate: tomorrow,
  });
  const selection = previewClosureSchema.safeParse(useWatch({control: form.control})).data;
  const previewQuery = useApiQuery(getClosurePreviewQuery(business.id, selection));
  const filter = selection && {
    ...getInstantRange(selection.startDate, selection.endDate, business.timezone),
    location: selection.location,
  };
  const save = useSave({
    form,
    request: (input, options) => createClosure(business.id, input, options),
    onSuccess: ({id}) => navigation.replace('Closure', {closureId: id}),
  });

  return (
    <FormScreen
      form={form}
      save={save}
      submitLabel={t('closure.submit', {count: getConfirmedSessionCount(previewQuery)})}
    >
      <ClosureFields />
      <ExtensionFields packageCount={previewQuery.data?.packageCount} />
      {filter && <SelectionPreview filter={filter} preview={previewQuery.data} />}
    </FormScreen>
  );
}
