import {getLocalDate} from '@otterlane/domain/dates';

import {queryRows, sql} from '../database/query.js';

/**
 * Calls `action(context)` for each open business that matches `condition`. The context has no user
 * and no membership. One business's failure is thrown after the others have run.
 */
export async function runForEachBusiness({databasePool, clock}, action, condition = sql`true`) {
  const now = clock.getCurrentInstant();
  const businesses = await queryRows(
    databasePool,
    sql`SELECT * FROM businesses WHERE closed_at IS NULL AND ${condition}`,
  );
  const errors = [];
  for (const business of businesses) {
    try {
      await action({now, business, today: getLocalDate(now, business.timezone)});
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} businesses failed: ${errors[0].message}`);
  }
}
