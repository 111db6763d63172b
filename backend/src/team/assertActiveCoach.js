import {createFieldError, createNotFoundError} from '../http/ApiError.js';
import {findCoach} from './coachesSql.js';

/** Checks an id from the request body's `field`. */
export async function assertActiveCoach(database, {business}, membershipId, field) {
  const coach = await findCoach(database, business.id, membershipId);
  if (!coach) {
    throw createNotFoundError(field, membershipId);
  }
  if (coach.status !== 'ACTIVE') {
    const message = `expected an ACTIVE membership, received ${coach.status}`;
    throw createFieldError('COACH_NOT_ACTIVE', field, message);
  }
}

/** Checks that `replacementId`, from the request body's `field`, can take another's sessions. */
export async function assertReplacementCoach(
  database,
  context,
  {membershipId, replacementId},
  field,
) {
  if (replacementId === membershipId) {
    throw createFieldError('SAME_COACH', field, `expected a membership other than ${membershipId}`);
  }
  await assertActiveCoach(database, context, replacementId, field);
}
