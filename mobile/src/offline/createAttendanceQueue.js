import {createQueueStorage} from './createQueueStorage';
import {createEntry, listSessionEntries, rebaseMarks} from './queueEntries';
import {sendEntries} from './sendEntries';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30 * 1000;

/**
 * Creates the queue of one user's unsent marks. Until `closeQueue`, it calls:
 * - `onChange`, with `{entries}` or `{isRetrying}`
 * - `onSessionReceived`, which it awaits, with each session that the server returns
 * - `onReplayed`, after each attempt to send the pending entries
 */
export function createAttendanceQueue({
  storage,
  userId,
  isOnline,
  onChange,
  onSessionReceived,
  onReplayed,
}) {
  let isOpen = true;
  let lastReplay = Promise.resolve();
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimeout;

  const queueStorage = createQueueStorage({
    storage,
    userId,
    onChange: entries => isOpen && onChange({entries}),
  });

  async function runReplay() {
    clearTimeout(retryTimeout);
    const hasSucceeded = await sendEntries(queueStorage, {
      canSend: () => isOpen && isOnline(),
      onSessionReceived: session => isOpen && onSessionReceived(session),
    });
    if (!isOpen) {
      return;
    }
    if (hasSucceeded) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else {
      retryTimeout = setTimeout(replayEntries, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
    onChange({isRetrying: !hasSucceeded});
    onReplayed();
  }

  /** Starts after any running replay, so that at most one request is in flight. */
  function replayEntries() {
    lastReplay = lastReplay.then(runReplay);
    return lastReplay;
  }

  async function updateAndReplay(getNewEntries) {
    await queueStorage.updateEntries(getNewEntries);
    replayEntries();
  }

  /** Resolves once the marks are stored. */
  function enqueueMarks(session, timezone, marks) {
    return updateAndReplay(entries => [...entries, createEntry(session, timezone, marks)]);
  }

  /** Resolves a conflict by sending the session's marks again, against `currentSession`. */
  function applyMarks(currentSession) {
    return updateAndReplay(entries => {
      const sessionEntries = listSessionEntries(entries, currentSession.id);
      const otherEntries = entries.filter(entry => !sessionEntries.includes(entry));
      const marks = rebaseMarks(sessionEntries, currentSession);
      return marks.length === 0
        ? otherEntries
        : [...otherEntries, createEntry(currentSession, sessionEntries[0].timezone, marks)];
    });
  }

  function discardEntries(discardedEntries) {
    const discardedIds = discardedEntries.map(entry => entry.id);
    return queueStorage.updateEntries(entries =>
      entries.filter(({id}) => !discardedIds.includes(id)),
    );
  }

  /** Stops sending. The stored entries stay for the user's next queue. */
  function closeQueue() {
    isOpen = false;
    clearTimeout(retryTimeout);
    queueStorage.closeStorage();
  }

  return {enqueueMarks, replayEntries, applyMarks, discardEntries, closeQueue};
}
