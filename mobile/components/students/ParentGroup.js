import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openSheet} from '../../src/stores/sheetStore';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {ParentEmailSheet} from './ParentEmailSheet';
import {ParentItem} from './ParentItem';

export function ParentGroup({student}) {
  const {t} = useTranslation('students');
  const canEdit = useWorkspace().hasPermission('editStudents');
  const addAction = canEdit && {
    label: t('parents.add.title'),
    icon: 'plus',
    onPress: () => openSheet(ParentEmailSheet, {student}),
  };
  return (
    <DetailGroup title={t('parents.title')} action={addAction}>
      {student.parentLinks.length === 0 && (
        <DetailItem icon="account-child-outline" tone="secondaryText" detail={t('parents.none')} />
      )}
      {student.parentLinks.map(parentLink => (
        <ParentItem
          key={parentLink.id}
          student={student}
          parentLink={parentLink}
          canEdit={canEdit}
        />
      ))}
    </DetailGroup>
  );
}
