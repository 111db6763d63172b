import {useTranslation} from 'react-i18next';

import {StatusChipRow} from '../StatusChipRow';
import {TIME_OFF_APPEARANCE} from './appearances';

const STATUS_TONES = {
  OWNER: 'primary',
  ACTIVE: 'success',
  INVITED: 'warning',
  DEACTIVATED: 'secondaryText',
  LEFT: 'secondaryText',
};

function getDisplayStatus({role, status, hasLeft}) {
  if (role === 'OWNER') {
    return role;
  }
  return hasLeft ? 'LEFT' : status;
}

export function MemberStatusChips({member}) {
  const {t} = useTranslation('team');
  const status = getDisplayStatus(member);
  return (
    <StatusChipRow
      chips={[
        {label: t(`status.${status}`), tone: STATUS_TONES[status]},
        member.isOnTimeOff && {label: t('status.TIME_OFF'), ...TIME_OFF_APPEARANCE},
      ]}
    />
  );
}
