import {useShallow} from 'zustand/react/shallow';

import {applyQueuedMarks, listSessionEntries} from '../offline/queueEntries';
import {useAttendanceQueueStore} from '../stores/attendanceQueueStore';

/** Returns the session with its queued marks. A mark on another session causes no render. */
export function useQueuedMarks(session) {
  const sessionEntries = useAttendanceQueueStore(
    useShallow(state => listSessionEntries(state.entries, session.id)),
  );
  return applyQueuedMarks(session, sessionEntries);
}

/** Does the same for a summary of many sessions, and renders again on every mark. */
export function useSessionsWithQueuedMarks(sessions = []) {
  const entries = useAttendanceQueueStore(state => state.entries);
  return sessions.map(session =>
    applyQueuedMarks(session, listSessionEntries(entries, session.id)),
  );
}
