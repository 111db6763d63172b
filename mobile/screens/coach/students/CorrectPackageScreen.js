import {addDays} from '@otterlane/domain/dates';
import {correctPackageSchema} from '@otterlane/domain/schemas/credits';
import {useTranslation} from 'react-i18next';

import {Callout} from '../../../components/Callout';
import {DateField} from '../../../components/form/DateTimeFields';
import {FormScreen} from '../../../components/form/FormScreen';
import {NumberField} from '../../../components/form/NumberField';
import {NotFoundState, QueryState} from '../../../components/layout/QueryState';
import {StudentRow} from '../../../components/students/StudentRow';
import {correctPackage, getStudentQuery} from '../../../src/api/students';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useSave} from '../../../src/hooks/useSave';
import {useEditForm} from '../../../src/hooks/useSchemaForm';

const EXTENSION_DAY_PRESETS = [7, 14, 30];

function CorrectPackageForm({student, creditPackage, navigation}) {
  const {t} = useTranslation('students');
  const {id, lessonsUsed, purchasedOn, expiresOn} = creditPackage;
  const form = useEditForm(correctPackageSchema, creditPackage);
  const save = useSave({
    form,
    request: (changes, options) => correctPackage(id, changes, options),
    onSuccess: navigation.goBack,
  });
  const createExtension = count => ({
    value: addDays(expiresOn, count),
    label: t('package.extendBy', {count}),
  });
  return (
    <FormScreen form={form} save={save} submitLabel={t('save')}>
      <StudentRow student={student} />
      <NumberField
        name="lessonsBought"
        label={t('package.lessons')}
        hint={t('package.usedHint', {count: lessonsUsed})}
        icon="ticket-outline"
      />
      <DateField
        name="expiresOn"
        label={t('package.expiresOn')}
        placeholder={t('package.noExpiry')}
        minimumDate={purchasedOn}
        isClearable
        presets={expiresOn && EXTENSION_DAY_PRESETS.map(createExtension)}
      />
      <Callout message={t('package.correctionNote')} />
    </FormScreen>
  );
}

export function CorrectPackageScreen({navigation, route}) {
  const {studentId, packageId} = route.params;
  const studentQuery = useApiQuery(getStudentQuery(studentId));
  const creditPackage = studentQuery.data?.packages.find(({id}) => id === packageId);
  return (
    <QueryState query={studentQuery}>
      {student =>
        creditPackage ? (
          <CorrectPackageForm
            student={student}
            creditPackage={creditPackage}
            navigation={navigation}
          />
        ) : (
          <NotFoundState />
        )
      }
    </QueryState>
  );
}
