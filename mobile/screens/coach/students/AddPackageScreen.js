import {addDays} from '@otterlane/domain/dates';
import {createPackageSchema} from '@otterlane/domain/schemas/credits';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Callout} from '../../../components/Callout';
import {DateField} from '../../../components/form/DateTimeFields';
import {FormScreen} from '../../../components/form/FormScreen';
import {NumberField} from '../../../components/form/NumberField';
import {StudentRow} from '../../../components/students/StudentRow';
import {addPackage, getStudentQuery} from '../../../src/api/students';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useSave} from '../../../src/hooks/useSave';
import {useSchemaForm} from '../../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

const LESSON_COUNT_PRESETS = [4, 8, 10, 12];
const VALIDITY_DAY_PRESETS = [30, 60, 90];

export function AddPackageScreen({navigation, route}) {
  const {studentId} = route.params;
  const {t} = useTranslation('students');
  const {today, hasPermission} = useWorkspace();
  const student = useApiQuery(getStudentQuery(studentId)).data;
  const form = useSchemaForm(createPackageSchema, {
    lessonsBought: LESSON_COUNT_PRESETS[0],
    purchasedOn: today,
    expiresOn: null,
  });
  const purchasedOn = useWatch({control: form.control, name: 'purchasedOn'});
  const save = useSave({
    form,
    request: (input, options) => addPackage(studentId, input, options),
    onSuccess: navigation.goBack,
  });
  return (
    <FormScreen form={form} save={save} submitLabel={t('package.submit')}>
      {student && <StudentRow student={student} />}
      {student?.owedLessons > 0 && (
        <Callout tone="warning" message={t('package.settlesOwed', {count: student.owedLessons})} />
      )}
      {hasPermission('manageInvoices') && (
        <Callout
          icon="receipt-text-outline"
          message={t('package.noInvoice')}
          onPress={() => navigation.replace('SellPackage', {studentId})}
        />
      )}
      <NumberField
        name="lessonsBought"
        label={t('package.lessons')}
        icon="ticket-outline"
        presets={LESSON_COUNT_PRESETS.map(count => ({
          value: count,
          label: t('lessonCount', {count}),
        }))}
      />
      <DateField name="purchasedOn" label={t('package.purchasedOn')} />
      <DateField
        name="expiresOn"
        label={t('package.expiresOn')}
        placeholder={t('package.noExpiry')}
        minimumDate={purchasedOn}
        isClearable
        presets={VALIDITY_DAY_PRESETS.map(count => ({
          value: addDays(purchasedOn, count),
          label: t('dayCount', {count}),
        }))}
      />
    </FormScreen>
  );
}
