import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

/** The workspace of all of a user's children. Every other workspace id is a business id. */
export const PARENT_WORKSPACE_ID = 'PARENT';

const DEFAULT_PREFERENCES = {
  appearance: 'system',
  workspaceId: null,
  notificationPromptStatus: 'pending',
};

let deviceStorage;

export const usePreferencesStore = create(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    version: 1,
    skipHydration: true,
    merge: storedPreferences => ({...DEFAULT_PREFERENCES, ...storedPreferences}),
    storage: createJSONStorage(() => ({
      getItem: key => deviceStorage.getItem(key),
      setItem: (key, text) => deviceStorage.setItem(key, text),
    })),
  }),
);

export function loadPreferences(storage) {
  deviceStorage = storage;
  return usePreferencesStore.persist.rehydrate();
}

export function selectWorkspace(workspaceId) {
  usePreferencesStore.setState({workspaceId});
}

/** `requested` once the system has asked for the permission, or `dismissed` if it was put off. */
export function setNotificationPromptStatus(notificationPromptStatus) {
  usePreferencesStore.setState({notificationPromptStatus});
}

export function selectAppearance(appearance) {
  usePreferencesStore.setState({appearance});
}
