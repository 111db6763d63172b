import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {openSheet} from '../../src/stores/sheetStore';
import {FieldFrame} from '../form/FieldFrame';
import {SelectBox} from '../form/SelectBox';
import {StudentPickerSheet} from '../students/StudentPickerSheet';

export function InvoiceStudentField({billing, isLocked}) {
  const {t} = useTranslation('invoices');
  const {field, fieldState} = useController({name: 'studentId'});
  const [pickedName, setPickedName] = useState(null);
  const label = t('editor.student');
  const hint = billing && !billing.hasParent && t('noParent');

  async function pickStudent() {
    const student = await openSheet(StudentPickerSheet, {title: t('editor.chooseStudent')});
    if (student) {
      setPickedName(student.name);
      field.onChange(student.id);
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <SelectBox
        label={label}
        icon="account-outline"
        text={pickedName ?? billing?.studentName}
        placeholder={t(field.value ? 'loading' : 'editor.chooseStudent')}
        hasError={fieldState.invalid}
        {...(isLocked ? {trailing: null} : {onPress: pickStudent})}
      />
    </FieldFrame>
  );
}
