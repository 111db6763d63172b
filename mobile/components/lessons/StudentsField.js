import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {joinStudentNames} from '../../src/i18n/describeSession';
import {openSheet} from '../../src/stores/sheetStore';
import {FieldFrame} from '../form/FieldFrame';
import {SelectBox} from '../form/SelectBox';
import {StudentChecklistSheet} from '../students/StudentPickerSheet';

export function StudentsField({initialStudents}) {
  const {t} = useTranslation('lessons');
  const {field, fieldState} = useController({name: 'studentIds'});
  const [students, setStudents] = useState(initialStudents);
  const label = t('fields.students');

  async function chooseStudents() {
    const chosenStudents = await openSheet(StudentChecklistSheet, {initialStudents: students});
    if (chosenStudents) {
      setStudents(chosenStudents);
      field.onChange(chosenStudents.map(student => student.id));
    }
  }

  return (
    <FieldFrame label={label} error={fieldState.error}>
      <SelectBox
        label={label}
        icon="account-multiple-outline"
        text={joinStudentNames(students)}
        placeholder={t('fields.studentsPlaceholder')}
        hasError={fieldState.invalid}
        onPress={chooseStudents}
      />
    </FieldFrame>
  );
}
