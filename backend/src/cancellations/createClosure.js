import {getInstantRange} from '@otterlane/domain/dates';

import {cancelSelectedSessions} from './cancelSelectedSessions.js';
import {insertClosure} from './closuresSql.js';
import {getClosure} from './getClosure.js';
import {addReplacementSessions} from './replacementSessions.js';
import {countReplaceableSessions} from './seriesCountsSql.js';
import {lockSelection, previewSelection} from './sessionSelection.js';

function buildSelection({business}, input) {
  return {...input, ...getInstantRange(input.startDate, input.endDate, business.timezone)};
}

export async function previewClosure(database, context, input) {
  const preview = await previewSelection(database, context, buildSelection(context, input));
  const replacementCount = await countReplaceableSessions(database, preview.sessionIds);
  return {...preview, replacementCount};
}

export async function createClosure(transaction, context, input) {
  const sessions = await lockSelection(transaction, context, buildSelection(context, input));
  const {id} = await insertClosure(transaction, context, input);
  const notesById = await addReplacementSessions(transaction, context, sessions);
  await cancelSelectedSessions(transaction, context, sessions, {
    source: {closureId: id},
    reason: input.name,
    extensionDays: input.extensionDays,
    notesById,
  });
  return getClosure(transaction, context, id);
}
