import {useWorkspace} from '../src/hooks/useWorkspace';
import {RoleTabs} from './RoleTabs';
import {COACH_SCREENS} from './screens/coachScreens';

const COACH_TABS = [
  {screenName: 'Home', labelKey: 'tabs.home', icon: 'home-outline'},
  {screenName: 'Calendar', labelKey: 'tabs.calendar', icon: 'calendar-month-outline'},
  {
    screenName: 'Students',
    labelKey: 'tabs.students',
    icon: 'account-multiple-outline',
    permission: 'viewStudents',
  },
  {
    screenName: 'Invoices',
    labelKey: 'tabs.invoices',
    icon: 'receipt-text-outline',
    permission: 'manageInvoices',
  },
  {screenName: 'More', labelKey: 'tabs.more', icon: 'dots-horizontal-circle-outline'},
];

export function CoachTabs() {
  const {hasPermission} = useWorkspace();
  const tabs = COACH_TABS.filter(({permission}) => !permission || hasPermission(permission));
  return <RoleTabs tabs={tabs} screens={COACH_SCREENS} />;
}
