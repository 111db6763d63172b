import {RoleTabs} from './RoleTabs';
import {PARENT_SCREENS} from './screens/parentScreens';

const PARENT_TABS = [
  {screenName: 'Home', labelKey: 'tabs.home', icon: 'home-outline'},
  {screenName: 'Schedule', labelKey: 'tabs.schedule', icon: 'calendar-month-outline'},
  {screenName: 'Invoices', labelKey: 'tabs.invoices', icon: 'receipt-text-outline'},
  {screenName: 'Settings', labelKey: 'tabs.settings', icon: 'cog-outline'},
];

export function ParentTabs() {
  return <RoleTabs tabs={PARENT_TABS} screens={PARENT_SCREENS} />;
}
