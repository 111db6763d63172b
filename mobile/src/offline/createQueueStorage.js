// A change to the fields of an entry needs a new version, and a migration from the earlier key.
// Each version has its own key, so that no release overwrites marks that it cannot read.
const FORMAT_VERSION = 1;

/**
 * Holds one user's queue entries in `storage`. Updates run one at a time, and `onChange(entries)`
 * reports only entries that are stored.
 */
export function createQueueStorage({storage, userId, onChange}) {
  const storageKey = `attendanceQueue:v${FORMAT_VERSION}:${userId}`;
  let entries;
  let isClosed = false;
  let lastOperation = Promise.resolve();

  function runWithEntries(operation) {
    const result = lastOperation.then(async () => {
      if (!entries) {
        entries = JSON.parse(await storage.getItem(storageKey)) ?? [];
        onChange(entries);
      }
      return operation();
    });
    // The caller receives the failure through `result`. Later operations must still run.
    lastOperation = result.catch(() => {});
    return result;
  }

  async function writeEntries(newEntries) {
    if (newEntries.length === 0) {
      await storage.removeItem(storageKey);
    } else {
      await storage.setItem(storageKey, JSON.stringify(newEntries));
    }
    entries = newEntries;
    onChange(entries);
  }

  async function updateEntries(getNewEntries) {
    // A late response must not overwrite what a newer queue has stored under the same key.
    if (isClosed) {
      throw new Error(`storage key ${storageKey} is closed for updates`);
    }
    await runWithEntries(() => writeEntries(getNewEntries(entries)));
  }

  function closeStorage() {
    isClosed = true;
  }

  return {readEntries: () => runWithEntries(() => entries), updateEntries, closeStorage};
}
