import {assertActiveStudents} from '../students/studentAssertions.js';
import {buildDraft} from './buildDraft.js';
import {completeDraftSave} from './completeDraftSave.js';
import {insertDrafts, lockBilling} from './invoicesSql.js';

export async function createInvoice(transaction, context, input) {
  await lockBilling(transaction, context.business.id);
  await assertActiveStudents(transaction, context, [input.studentId], 'studentId');
  const [draft] = await insertDrafts(transaction, context, [buildDraft(input)]);
  return completeDraftSave(transaction, context, draft, input);
}
