/** A clock that stands still at `instant`, which can have any offset, until it is set again. */
export function createFakeClock(instant) {
  let currentInstant = instant;
  return {
    getCurrentInstant: () => new Date(currentInstant).toISOString(),
    setInstant(newInstant) {
      currentInstant = newInstant;
    },
  };
}
