export const systemClock = {
  getCurrentInstant: () => new Date().toISOString(),
};
