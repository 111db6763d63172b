import {runForEachBusiness} from '../jobs/runForEachBusiness.js';
import {runTransaction} from '../database/runTransaction.js';
import {generateSessions} from './generateSessions.js';
import {listUnfinishedSeries} from './seriesSql.js';
import {lockSchedule} from './sessionLocksSql.js';

/** Keeps 12 weeks of every unfinished series generated. */
export function extendSeries(dependencies) {
  return runForEachBusiness(dependencies, context =>
    runTransaction(dependencies.databasePool, async transaction => {
      await lockSchedule(transaction, context.business.id);
      const seriesList = await listUnfinishedSeries(transaction, context.business.id);
      await generateSessions(transaction, context, seriesList);
    }),
  );
}
