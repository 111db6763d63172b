import {addDays} from '@otterlane/domain/dates';
import {correctPackageSchema} from '@otterlane/domain/schemas/credits';
import {useTranslation} from 'react-i18next';

import {Callout} from '../../../components/Callout';
import {DateField} from '../../../components/form/DateTimeFields';
import {NumberField} from '../../../components/form/NumberField';
import {RemovableFormScreen} from '../../../components/form/RemovableFormScreen';
import {NotFoundState, QueryState} from '../../../components/layout/QueryState';
import {StudentRow} from '../../../components/students/StudentRow';
import {correctPackage, getStudentQuery, removePackage} from '../../../src/api/students';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useEditForm} from '../../../src/hooks/useSchemaForm';

const EXTENSION_DAY_PRESETS = [7, 14, 30];

function CorrectPackageForm({student, creditPackage}) {
  const {t} = useTranslation('students');
  const {id, lessonsUsed, purchasedOn, expiresOn, invoiceId} = creditPackage;
  const form = useEditForm(correctPackageSchema, creditPackage);
  const removal = invoiceId === null && {
    id,
    request: removePackage,
    question: {
      title: t('package.removal.title'),
      message: t('package.removal.message', {count: lessonsUsed}),
      confirmLabel: t('package.removal.action'),
    },
  };
  const createExtension = count => ({
    value: addDays(expiresOn, count),
    label: t('package.extendBy', {count}),
  });
  return (
    <RemovableFormScreen
      form={form}
      request={(changes, options) => correctPackage(id, changes, options)}
      removal={removal}
      submitLabel={t('save')}
    >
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
      {invoiceId !== null && (
        <Callout icon="receipt-text-outline" message={t('errors.PACKAGE_INVOICED')} />
      )}
    </RemovableFormScreen>
  );
}

export function CorrectPackageScreen({route}) {
  const {studentId, packageId} = route.params;
  const studentQuery = useApiQuery(getStudentQuery(studentId));
  const creditPackage = studentQuery.data?.packages.find(({id}) => id === packageId);
  return (
    <QueryState query={studentQuery}>
      {student =>
        creditPackage ? (
          <CorrectPackageForm student={student} creditPackage={creditPackage} />
        ) : (
          <NotFoundState />
        )
      }
    </QueryState>
  );
}
