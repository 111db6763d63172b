import {createStackNavigator} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';

import {NoAccessState} from '../components/layout/QueryState';
import {useWorkspace} from '../src/hooks/useWorkspace';

const Stack = createStackNavigator();

function PermissionGuard({permission, children}) {
  const workspace = useWorkspace();
  return !permission || workspace.hasPermission(permission) ? children : <NoAccessState />;
}

/** Each of `screens` is `{name, component, titleKey?, permission?}`. */
export function ScreenStack({screens, initialRouteName, Header}) {
  const {t} = useTranslation();
  const screenOptions = {header: props => <Header {...props} />, cardStyle: {flex: 1}};
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={screenOptions}>
      {screens.map(({name, component, titleKey, permission}) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{title: titleKey ? t(titleKey) : ''}}
          layout={({children}) => (
            <PermissionGuard permission={permission}>{children}</PermissionGuard>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}
