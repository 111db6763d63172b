import {create} from 'zustand';

const CLOSED_STATE = {queue: null, entries: [], isRetrying: false};

/** `queue` is the signed-in user's createAttendanceQueue, and the other fields are its state. */
export const useAttendanceQueueStore = create(() => CLOSED_STATE);

export function getAttendanceQueue() {
  return useAttendanceQueueStore.getState().queue;
}

export function getQueueEntries() {
  return useAttendanceQueueStore.getState().entries;
}

export function closeAttendanceQueue() {
  getAttendanceQueue()?.closeQueue();
  useAttendanceQueueStore.setState(CLOSED_STATE);
}
