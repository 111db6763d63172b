import {create} from 'zustand';

/**
 * `destination` is `{screenName, params?, workspaceId?, notificationId?}`. It is stored until a
 * navigator can open it, which can be after launch, sign-in or a change of workspace.
 */
export const useDestinationStore = create(() => ({destination: null}));

export function requestDestination(destination) {
  useDestinationStore.setState({destination});
}

export function clearDestination() {
  useDestinationStore.setState({destination: null});
}
