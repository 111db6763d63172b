import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {archiveStudent, restoreStudent} from '../../src/api/students';
import {useSave} from '../../src/hooks/useSave';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {confirmAction} from '../sheets/confirmAction';

export function StudentActions({student}) {
  const {t} = useTranslation('students');
  const navigation = useNavigation();
  const {name, owedLessons} = student;
  const archivalSave = useSave({
    request: archiveStudent,
    successMessage: t('archive.done', {name}),
  });
  const restorationSave = useSave({
    request: restoreStudent,
    successMessage: t('restore.done', {name}),
  });

  async function confirmArchive() {
    const owedWarning = owedLessons > 0 && t('archive.owed', {count: owedLessons});
    const question = {
      title: t('archive.title', {name}),
      message: [owedWarning, t('archive.message')].filter(Boolean).join(' '),
      confirmLabel: t('archive.action'),
      tone: 'error',
    };
    if (await confirmAction(question)) {
      archivalSave.submit(student.id);
    }
  }

  return (
    <DetailGroup>
      <DetailItem
        icon="pencil-outline"
        title={t('edit')}
        onPress={() => navigation.navigate('EditStudent', {studentId: student.id})}
      />
      {student.archived ? (
        <DetailItem
          icon="archive-arrow-up-outline"
          title={t('restore.action')}
          requiresNetwork
          isDisabled={restorationSave.isPending}
          onPress={() => restorationSave.submit(student.id)}
        />
      ) : (
        <DetailItem
          icon="archive-outline"
          tone="error"
          title={t('archive.action')}
          requiresNetwork
          isDisabled={archivalSave.isPending}
          onPress={confirmArchive}
        />
      )}
    </DetailGroup>
  );
}
