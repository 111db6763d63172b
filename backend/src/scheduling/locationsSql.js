import {MAX_PAGE_SIZE} from '@otterlane/domain/limits';

import {executeStatement, queryRows, sql} from '../database/query.js';

export function recordLocationUse(transaction, {business, now}, name) {
  return executeStatement(
    transaction,
    sql`INSERT INTO locations (business_id, name, last_used_at)
        VALUES (${business.id}, ${name}, ${now})
        ON CONFLICT (business_id, lower(name))
        DO UPDATE SET name = excluded.name, last_used_at = excluded.last_used_at`,
  );
}

export function listRecentLocations(database, businessId) {
  return queryRows(
    database,
    sql`SELECT name FROM locations WHERE business_id = ${businessId}
        ORDER BY last_used_at DESC, name LIMIT ${MAX_PAGE_SIZE}`,
  );
}
