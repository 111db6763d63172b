import {NavigationContainer} from '@react-navigation/native';

import {SheetHost} from '../components/sheets/SheetHost';
import {ToastHost} from '../components/ToastHost';
import {useAppLinks} from '../src/hooks/useAppLinks';
import {useSync} from '../src/hooks/useSync';
import {useWorkspace} from '../src/hooks/useWorkspace';
import {useAuthStore} from '../src/stores/authStore';
import {PARENT_WORKSPACE_ID} from '../src/stores/preferencesStore';
import {useAppTheme} from '../src/theme';
import {CoachTabs} from './CoachTabs';
import {DestinationOpener} from './DestinationOpener';
import {EntryStack} from './EntryStack';
import {ParentTabs} from './ParentTabs';
import {
  DEACTIVATED_SCREENS,
  NAME_SCREENS,
  ROLE_SCREENS,
  SIGN_IN_SCREENS,
} from './screens/entryScreens';
import {WorkspaceProvider} from './WorkspaceProvider';

function NavigationFrame({children}) {
  return (
    <NavigationContainer theme={useAppTheme().navigationTheme}>
      <SheetHost>{children}</SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}

function WorkspaceScreens() {
  const {workspaceId, membership} = useWorkspace();
  if (workspaceId === PARENT_WORKSPACE_ID) {
    return <ParentTabs />;
  }
  if (!membership) {
    return <EntryStack key="role" screens={ROLE_SCREENS} />;
  }
  return membership.status === 'ACTIVE' ? (
    <CoachTabs />
  ) : (
    <EntryStack screens={DEACTIVATED_SCREENS} />
  );
}

// The key discards the navigation state of the previous workspace.
function WorkspaceNavigator() {
  const {account, workspaceId} = useWorkspace();
  return (
    <NavigationFrame key={workspaceId}>
      {account.user.name === '' ? (
        <EntryStack screens={NAME_SCREENS} />
      ) : (
        <>
          <WorkspaceScreens />
          <DestinationOpener />
        </>
      )}
    </NavigationFrame>
  );
}

export function AppNavigator() {
  const isSignedIn = useAuthStore(state => state.token !== null);
  useAppLinks();
  useSync(isSignedIn);

  return isSignedIn ? (
    <WorkspaceProvider>
      <WorkspaceNavigator />
    </WorkspaceProvider>
  ) : (
    <NavigationFrame>
      <EntryStack screens={SIGN_IN_SCREENS} />
    </NavigationFrame>
  );
}
