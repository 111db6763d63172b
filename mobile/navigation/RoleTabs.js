import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '../components/Icon';
import {TopBar} from '../components/layout/TopBar';
import {InboxButton} from '../components/notifications/InboxButton';
import {SyncBanner} from '../components/offline/SyncBanner';
import {FONTS, useAppTheme} from '../src/theme';
import {ScreenStack} from './ScreenStack';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;

function TabHeader(props) {
  return (
    <>
      <TopBar {...props}>
        <InboxButton />
      </TopBar>
      <SyncBanner />
    </>
  );
}

/**
 * Each of `tabs` is `{screenName, labelKey, icon}`, and its route is `<screenName>Tab`. Every tab's
 * stack has all of `screens`, so a link between screens stays in the current tab.
 */
export function RoleTabs({tabs, screens}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15},
    tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2},
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {tabs.map(({screenName, labelKey, icon}) => (
        <Tab.Screen
          key={screenName}
          name={`${screenName}Tab`}
          options={{
            title: t(labelKey),
            tabBarIcon: ({color}) => <Icon name={icon} color={color} size={24} />,
          }}
        >
          {() => <ScreenStack screens={screens} initialRouteName={screenName} Header={TabHeader} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
