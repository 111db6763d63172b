import {useFocusEffect} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import {syncNotifications} from '../notifications/syncNotifications';
import {useServices} from '../services/ServicesContext';
import {setNotificationPromptStatus, usePreferencesStore} from '../stores/preferencesStore';

/** Returns `{isGranted, requestPermission, openSettings}`. `isGranted` is null until it is read. */
export function useNotificationPermission() {
  const services = useServices();
  const {localNotifications} = services;
  const wasRequested = usePreferencesStore(state => state.notificationPromptStatus === 'requested');
  const [isGranted, setIsGranted] = useState(null);

  // The user can change the permission on another screen or in the phone's settings.
  useFocusEffect(
    useCallback(() => {
      const readPermission = () => localNotifications.hasPermission().then(setIsGranted);
      readPermission();
      return focusManager.subscribe(readPermission);
    }, [localNotifications]),
  );

  async function requestPermission() {
    const isNowGranted = await localNotifications.requestPermission();
    setIsGranted(isNowGranted);
    setNotificationPromptStatus('requested');
    if (isNowGranted) {
      await syncNotifications(services);
    } else if (wasRequested) {
      // After a refusal, the system can answer without showing its dialog.
      await localNotifications.openSettings();
    }
  }

  return {isGranted, requestPermission, openSettings: localNotifications.openSettings};
}
