import {createStudentSchema} from '@otterlane/domain/schemas/students';
import {useTranslation} from 'react-i18next';

import {FormScreen} from '../../../components/form/FormScreen';
import {EmailField} from '../../../components/form/TextField';
import {StudentFields} from '../../../components/students/StudentFields';
import {createStudent} from '../../../src/api/students';
import {useSave} from '../../../src/hooks/useSave';
import {useSchemaForm} from '../../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function AddStudentScreen({navigation}) {
  const {t} = useTranslation('students');
  const {business} = useWorkspace();
  const form = useSchemaForm(createStudentSchema, {
    name: '',
    birthYear: null,
    parentEmail: '',
    notes: '',
  });
  const save = useSave({
    form,
    request: (input, options) => createStudent(business.id, input, options),
    onSuccess: student => navigation.replace('Student', {studentId: student.id}),
  });
  return (
    <FormScreen form={form} save={save} submitLabel={t('form.submit')}>
      <StudentFields>
        <EmailField
          name="parentEmail"
          label={t('form.parentEmail')}
          placeholder={t('optional')}
          hint={t('form.parentEmailHint')}
        />
      </StudentFields>
    </FormScreen>
  );
}
