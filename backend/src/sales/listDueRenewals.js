import {buildPage} from '../http/pagination.js';
import {previewRenewals} from './previewRenewals.js';
import {listDueCandidates} from './renewalsSql.js';

export async function listDueRenewals(database, context, query) {
  const candidates = await listDueCandidates(database, context, query);
  const previews = await previewRenewals(database, context, candidates, query.offerId);
  return buildPage(previews, query.limit, row => [row.sortName, row.studentId]);
}
