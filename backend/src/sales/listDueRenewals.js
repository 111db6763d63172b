import {runTransaction} from '../database/runTransaction.js';
import {buildPage} from '../http/pagination.js';
import {previewRenewals} from './previewRenewals.js';
import {listDueCandidates} from './renewalsSql.js';

export async function listDueRenewals(databasePool, context, query) {
  const candidates = await runTransaction(databasePool, async transaction => {
    // For 5,000 students, JIT compilation takes ten times as long as the query itself.
    await transaction.query('SET LOCAL jit = off');
    return listDueCandidates(transaction, context, query);
  });
  const previews = await previewRenewals(databasePool, context, candidates, query.offerId);
  return buildPage(previews, query.limit, row => [row.sortName, row.studentId]);
}
