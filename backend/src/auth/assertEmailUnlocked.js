import {ApiError} from '../http/ApiError.js';

export function assertEmailUnlocked({lockedUntil}, now) {
  if (lockedUntil && lockedUntil > now) {
    throw new ApiError(429, 'EMAIL_LOCKED', `email is locked until ${lockedUntil}`);
  }
}
