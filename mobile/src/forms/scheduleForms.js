// These forms edit a date and a time apart. Their schemas join the fields into the API's input.
import {createInstant} from '@otterlane/domain/dates';
import {
  createSeriesSchema,
  createSessionSchema,
  rescheduleSessionSchema,
} from '@otterlane/domain/schemas/scheduling';
import {z} from 'zod';

function addStartsAt(values, timezone) {
  return {...values, startsAt: createInstant(values.startDate, values.startTime, timezone)};
}

function applyEndRule({endRule, endDate, occurrences, ...values}) {
  return {
    ...values,
    endDate: endRule === 'DATE' ? endDate : null,
    // An empty count must fail validation, where null would mean a series without an end.
    occurrences: endRule === 'COUNT' ? (occurrences ?? 0) : null,
  };
}

/** The output is `{type, ...input}`, with the input of a series or of a one-time session. */
export function createBuilderSchema(timezone) {
  return z.preprocess(
    values => applyEndRule(addStartsAt(values, timezone)),
    z.discriminatedUnion('type', [
      createSeriesSchema.safeExtend({type: z.literal('WEEKLY')}),
      createSessionSchema.extend({type: z.literal('ONE_TIME')}),
    ]),
  );
}

/** An unchanged coach is left out, so that moving a series does not hand it to a substitute. */
export function createRescheduleSchema(timezone, currentCoachId) {
  return z
    .preprocess(values => addStartsAt(values, timezone), rescheduleSessionSchema)
    .transform(({coachMembershipId, ...input}) =>
      coachMembershipId === currentCoachId ? input : {...input, coachMembershipId},
    );
}
