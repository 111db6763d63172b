import {createContext, useContext} from 'react';

/**
 * The device services that an entry point passes to <App>. Each `subscribe` returns the function
 * that unsubscribes.
 *
 * - apiUrl
 * - tokenStore: readToken(), writeToken(token), clearToken()
 * - storage: getItem(key), setItem(key, text), removeItem(key)
 * - network: subscribe(isOnline => {}), which also reports the current state
 * - links: subscribe(url => {}), which also reports the link that opened the app
 * - localNotifications: hasPermission(), requestPermission(), openSettings(),
 *   displayNotice(id, notice), scheduleNotice(id, notice, instant), listScheduledIds(),
 *   cancelScheduledNotice(id), cancelAllNotices(); a notice is {type, payload, notificationId?},
 *   and the entry point passes a pressed one to openNotice
 * - backgroundFetch: scheduleTask(task), which runs `task` periodically in the background
 * - systemAppearance: applyAppearance('system' | 'light' | 'dark')
 * - clipboard: copyText(text)
 * - sharing: shareText(text), shareTextFile({fileName, mimeType, text}), sharePdf({fileName, html});
 *   each resolves when the user dismisses the share sheet too
 * - photoLibrary: savePng({fileName, base64}), which rejects with the code PERMISSION_DENIED
 * - filePicker: pickFile({maxBytes}), which resolves to {name, bytes} or null, and rejects with the
 *   code FILE_TOO_LARGE
 * - DateTimePicker: a component with isVisible, mode ('date' | 'time'), value, minimumDate,
 *   onConfirm(value) and onCancel; values are `YYYY-MM-DD` or `HH:mm`
 */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
