import {createFieldError} from '../http/ApiError.js';

export function assertBirthYearNotInFuture(birthYear, today) {
  const currentYear = Number(today.slice(0, 4));
  if (birthYear > currentYear) {
    throw createFieldError('FUTURE_BIRTH_YEAR', 'birthYear', `expected at most ${currentYear}`);
  }
}
