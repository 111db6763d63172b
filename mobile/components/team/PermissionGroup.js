import {useTranslation} from 'react-i18next';

import {DetailGroup} from '../DetailGroup';
import {ToggleItem} from '../ToggleItem';

const PERMISSION_ICONS = {
  markAttendance: 'clipboard-check-outline',
  manageSchedule: 'calendar-edit-outline',
  viewStudents: 'account-eye-outline',
  editStudents: 'account-edit-outline',
  manageInvoices: 'receipt-text-outline',
  viewReports: 'chart-box-outline',
};

/** Calls `onChange` with the one permission that changed, such as `{viewReports: true}`. */
export function PermissionGroup({permissions, onChange, requiresNetwork}) {
  const {t} = useTranslation('team');
  return (
    <DetailGroup title={t('permissions.title')}>
      {Object.entries(PERMISSION_ICONS).map(([name, icon]) => {
        const isImplied = name === 'viewStudents' && permissions.editStudents;
        return (
          <ToggleItem
            key={name}
            icon={icon}
            title={t(`permissions.${name}.title`)}
            detail={t(isImplied ? 'permissions.implied' : `permissions.${name}.detail`)}
            value={permissions[name] || isImplied}
            isDisabled={isImplied}
            requiresNetwork={requiresNetwork}
            onChange={isGranted => onChange({[name]: isGranted})}
          />
        );
      })}
    </DetailGroup>
  );
}
