import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {INBOX_QUERY, markNotificationsRead, UNREAD_COUNT_QUERY} from '../src/api/notifications';
import {queryClient} from '../src/api/queryClient';
import {useWorkspace} from '../src/hooks/useWorkspace';
import {clearDestination, useDestinationStore} from '../src/stores/destinationStore';
import {PARENT_WORKSPACE_ID, selectWorkspace} from '../src/stores/preferencesStore';
import {displayToast} from '../src/stores/toastStore';

function canOpenWorkspace({memberships, children}, workspaceId) {
  return workspaceId === PARENT_WORKSPACE_ID
    ? children.length > 0
    : memberships.some(({businessId, status}) => businessId === workspaceId && status === 'ACTIVE');
}

async function markNotificationRead(notificationId) {
  // After a failure the row stays unread, which is no reason to interrupt the opened screen.
  await markNotificationsRead({notificationIds: [notificationId]}).catch(() => {});
  for (const {queryKey} of [INBOX_QUERY, UNREAD_COUNT_QUERY]) {
    queryClient.invalidateQueries({queryKey});
  }
}

// The first route is HomeTab, or the entry screen of a user who has no tabs.
function navigateHome(navigation) {
  const [firstRouteName] = navigation.getRootState().routeNames;
  navigation.navigate(firstRouteName, {screen: 'Home', pop: true}, {pop: true});
}

/** Opens the requested destination. It must be rendered after the container's navigator. */
export function DestinationOpener() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, workspaceId: currentWorkspaceId} = useWorkspace();
  const destination = useDestinationStore(state => state.destination);

  useEffect(() => {
    if (!destination) {
      return;
    }
    const {screenName, params, workspaceId = currentWorkspaceId, notificationId} = destination;
    const isCurrentWorkspace = workspaceId === currentWorkspaceId;
    if (!isCurrentWorkspace && canOpenWorkspace(account, workspaceId)) {
      // The DestinationOpener of that workspace's navigator opens the screen.
      selectWorkspace(workspaceId);
      return;
    }

    clearDestination();
    if (notificationId) {
      markNotificationRead(notificationId);
    }
    if (screenName === 'Home') {
      navigateHome(navigation);
    } else if (isCurrentWorkspace) {
      navigation.navigate(screenName, params);
    } else {
      displayToast({message: t('errors.NOT_FOUND'), tone: 'error'});
    }
  }, [destination, account, currentWorkspaceId, navigation, t]);

  return null;
}
