import {addDays, createInstant, getInstantRange} from '@otterlane/domain/dates';
import {
  createBulkCancellationSchema,
  createClosureSchema,
  previewBulkCancellationSchema,
} from '@otterlane/domain/schemas/cancellations';
import {z} from 'zod';

/** The default values that both the bulk cancellation form and the closure form have. */
export const SELECTION_DEFAULTS = {
  location: null,
  excludedSessionIds: [],
  markedSessionIds: [],
  isExtending: false,
  extensionDays: 7,
};

function applyExtensionToggle({isExtending, extensionDays, ...values}) {
  // An empty count must fail validation, where null would mean no extension.
  return {...values, extensionDays: isExtending ? (extensionDays ?? 0) : null};
}

function getPeriodRange(values, {timezone, today, now}) {
  const tomorrow = addDays(today, 1);
  switch (values.period) {
    case 'REST_OF_TODAY':
      return {startsAt: now, endsAt: createInstant(tomorrow, '00:00', timezone)};
    case 'TOMORROW':
      return getInstantRange(tomorrow, tomorrow, timezone);
    default:
      return {
        startsAt: createInstant(values.startDate, values.startTime, timezone),
        endsAt: createInstant(values.endDate, values.endTime, timezone),
      };
  }
}

/** `currentTime` is `{timezone, today, now}`, from which the form's `period` is resolved. */
export function createBulkCancellationSchemas(currentTime) {
  const addRange = values => ({...values, ...getPeriodRange(values, currentTime)});
  return {
    previewSchema: z.preprocess(addRange, previewBulkCancellationSchema),
    formSchema: z.preprocess(
      values => applyExtensionToggle(addRange(values)),
      createBulkCancellationSchema,
    ),
  };
}

export const closureFormSchema = z.preprocess(applyExtensionToggle, createClosureSchema);
