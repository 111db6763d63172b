export const CANCELLATION_SCREENS = [];
