import {createBulkCancellation, createClosure} from '../../support/cancellationFixtures.js';
import {createSession} from '../../support/fixtures.js';

const SCHEDULERS = ['owner', 'manageSchedule'];

export const ALLOWED_ROLES = {
  'GET /businesses/:businessId/cancellable-sessions': SCHEDULERS,
  'GET /businesses/:businessId/bulk-cancellations': SCHEDULERS,
  'POST /businesses/:businessId/bulk-cancellations': SCHEDULERS,
  'POST /businesses/:businessId/bulk-cancellations/preview': SCHEDULERS,
  'GET /bulk-cancellations/:bulkCancellationId': SCHEDULERS,
  'GET /bulk-cancellations/:bulkCancellationId/sessions': SCHEDULERS,
  'POST /bulk-cancellations/:bulkCancellationId/undo': SCHEDULERS,
  'GET /businesses/:businessId/closures': SCHEDULERS,
  'POST /businesses/:businessId/closures': SCHEDULERS,
  'POST /businesses/:businessId/closures/preview': SCHEDULERS,
  'GET /closures/:closureId': SCHEDULERS,
  'GET /closures/:closureId/sessions': SCHEDULERS,
  'POST /closures/:closureId/remove': SCHEDULERS,
};

export async function createPathParameters({school, student}) {
  // No other session of the scenario has this location, so none of them is cancelled.
  const location = 'Closed Pool';
  await createSession(school, [student], {location});
  const bulkCancellation = await createBulkCancellation(school, {location});
  const closure = await createClosure(school, {location});
  return {bulkCancellationId: bulkCancellation.id, closureId: closure.id};
}
