/** The groups of the More tab. `textKey` leads to an item's `title` and `detail` strings. */
export const MORE_MENU = {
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
