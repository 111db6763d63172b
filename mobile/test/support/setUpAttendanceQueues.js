import {configureApiClient} from '../../src/api/client';
import {createAttendanceQueue} from '../../src/offline/createAttendanceQueue';
import {useAuthStore} from '../../src/stores/authStore';
import {createFakeServices} from './createFakeServices';

/**
 * Returns `openQueue(client, storage?)`, which creates the real queue without the app around it.
 * It also has `entries` and `storage`, and is offline until `reconnect()`.
 */
export function setUpAttendanceQueues(proxy) {
  const queues = [];
  afterEach(() => queues.forEach(queue => queue.closeQueue()));

  return function openQueue(client, storage = createFakeServices().storage) {
    configureApiClient({apiUrl: proxy.url, onError: () => {}});
    useAuthStore.setState({token: client.token});
    let isOnline = false;
    const queue = createAttendanceQueue({
      storage,
      userId: client.user.id,
      isOnline: () => isOnline,
      onChange: change => Object.assign(queue, change),
      onSessionReceived: () => {},
      onReplayed: () => {},
    });
    queues.push(queue);

    function reconnect() {
      isOnline = true;
      return queue.replayEntries();
    }

    return Object.assign(queue, {storage, reconnect});
  };
}
