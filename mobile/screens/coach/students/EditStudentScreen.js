import {updateStudentSchema} from '@otterlane/domain/schemas/students';
import {useTranslation} from 'react-i18next';

import {FormScreen} from '../../../components/form/FormScreen';
import {QueryState} from '../../../components/layout/QueryState';
import {StudentFields} from '../../../components/students/StudentFields';
import {getStudentQuery, updateStudent} from '../../../src/api/students';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useSave} from '../../../src/hooks/useSave';
import {useEditForm} from '../../../src/hooks/useSchemaForm';

function EditStudentForm({student, navigation}) {
  const {t} = useTranslation();
  const form = useEditForm(updateStudentSchema, student);
  const save = useSave({
    form,
    request: (changes, options) => updateStudent(student.id, changes, options),
    onSuccess: navigation.goBack,
  });
  return (
    <FormScreen form={form} save={save} submitLabel={t('save')}>
      <StudentFields />
    </FormScreen>
  );
}

export function EditStudentScreen({navigation, route}) {
  const studentQuery = useApiQuery(getStudentQuery(route.params.studentId));
  return (
    <QueryState query={studentQuery}>
      {student => <EditStudentForm student={student} navigation={navigation} />}
    </QueryState>
  );
}
