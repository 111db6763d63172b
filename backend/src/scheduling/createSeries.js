import {listCurrentWeekdays} from '@otterlane/domain/recurrence';

import {generateSessions} from './generateSessions.js';
import {recordLocationUse} from './locationsSql.js';
import {notifyNewSessions} from './notifyRosterChange.js';
import {previewSeries} from './previewSeries.js';
import {insertSeries} from './seriesSql.js';
import {lockSchedule} from './sessionLocksSql.js';

export async function createSeries(transaction, context, input) {
  await lockSchedule(transaction, context.business.id);
  const {conflicts} = await previewSeries(transaction, context, input);
  const series = await insertSeries(transaction, context, input);
  const sessions = await generateSessions(transaction, context, [series]);
  await notifyNewSessions(transaction, context, sessions);
  await recordLocationUse(transaction, context, input.location);
  return {...series, weekdays: listCurrentWeekdays(series), conflicts};
}
