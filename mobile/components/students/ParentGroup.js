import {useTranslation} from 'react-i18next';

import {DetailGroup, DetailItem} from '../DetailGroup';
import {StatusChip} from '../StatusChip';

export function ParentGroup({student}) {
  const {t} = useTranslation('students');
  return (
    <DetailGroup title={t('parents.title')}>
      {student.parentLinks.length === 0 && (
        <DetailItem icon="account-child-outline" tone="secondaryText" detail={t('parents.none')} />
      )}
      {student.parentLinks.map(({id, parentName, inviteEmail, status}) => (
        <DetailItem
          key={id}
          icon="account-child-outline"
          title={parentName}
          detail={inviteEmail}
          trailing={
            <StatusChip
              label={t(`parents.${status}`)}
              tone={status === 'LINKED' ? 'success' : 'warning'}
            />
          }
        />
      ))}
    </DetailGroup>
  );
}
