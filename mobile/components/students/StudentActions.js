import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {archiveStudent, restoreStudent} from '../../src/api/students';
import {useSave} from '../../src/hooks/useSave';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {confirmAction} from '../sheets/confirmAction';

export function StudentActions({student}) {
  const {t} = useTranslation('students');
  const navigation = useNavigation();
  const {name} = student;
  const archive = useSave({request: archiveStudent, successMessage: t('archive.done', {name})});
  const restore = useSave({request: restoreStudent, successMessage: t('restore.done', {name})});

  async function confirmArchive() {
    const question = {
      title: t('archive.title', {name}),
      message: t('archive.message'),
      confirmLabel: t('archive.action'),
      tone: 'error',
    };
    if (await confirmAction(question)) {
      archive.submit(student.id);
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
          isDisabled={restore.isPending}
          onPress={() => restore.submit(student.id)}
        />
      ) : (
        <DetailItem
          icon="archive-outline"
          tone="error"
          title={t('archive.action')}
          requiresNetwork
          isDisabled={archive.isPending}
          onPress={confirmArchive}
        />
      )}
    </DetailGroup>
  );
}
