/** The groups of the More tab. `textKey` leads to an item's `title` and `detail` strings. */
export const MORE_MENU = {
  school: [
    {
      screenName: 'Report',
      icon: 'chart-box-outline',
      textKey: 'reports:menu',
      permission: 'viewReports',
    },
    {
      screenName: 'Team',
      icon: 'account-group-outline',
      textKey: 'team:menu',
      permission: 'manageBusiness',
    },
    {
      screenName: 'TimeOff',
      icon: 'account-clock-outline',
      textKey: 'team:timeOffMenu',
      permission: 'manageSchedule',
      needsTeam: true,
    },
    {
      screenName: 'Closures',
      icon: 'calendar-remove-outline',
      textKey: 'cancellations:menu',
      permission: 'manageSchedule',
    },
  ],
  billing: [
    {
      screenName: 'PackageOffers',
      icon: 'ticket-outline',
      textKey: 'sales:menu',
      permission: 'manageInvoices',
    },
    {
      screenName: 'Discounts',
      icon: 'tag-outline',
      textKey: 'discounts:menu',
      permission: 'manageInvoices',
    },
  ],
  data: [
    {
      screenName: 'ImportStudents',
      icon: 'file-upload-outline',
      textKey: 'spreadsheets:import',
      permission: 'editStudents',
    },
    {
      screenName: 'Export',
      icon: 'file-download-outline',
      textKey: 'spreadsheets:export',
      permission: 'exportRecords',
    },
  ],
  settings: [
    {
      screenName: 'BusinessSettings',
      icon: 'storefront-outline',
      textKey: 'business:settings',
      permission: 'manageBusiness',
    },
    {
      screenName: 'Settings',
      icon: 'cog-outline',
      textKey: 'account:settings',
      permission: 'viewBusiness',
    },
  ],
};
