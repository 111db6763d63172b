import {isDeepStrictEqual} from 'node:util';

import {createInvoiceSchema} from '@otterlane/domain/schemas/invoices';

import {updateRecord} from '../database/updateRecord.js';
import {createFieldError} from '../http/ApiError.js';
import {compileValidator} from '../http/schemaCompilers.js';
import {assertActiveStudents} from '../students/studentAssertions.js';
import {buildDraft} from './buildDraft.js';
import {completeDraftSave} from './completeDraftSave.js';
import {lockInvoice} from './lockInvoice.js';

const validateInvoice = compileValidator({schema: createInvoiceSchema, httpPart: 'body'});

function mergeChanges(stored, changes) {
  const {value, error} = validateInvoice({...stored, ...changes});
  if (error) {
    throw error;
  }
  return buildDraft(value);
}

function assertKeptPackageUnchanged(stored, draft) {
  for (const field of ['studentId', 'packageTerms']) {
    if (!isDeepStrictEqual(draft[field], stored[field])) {
      const message = `cannot change on a draft that bills kept package ${stored.keptPackageId}`;
      throw createFieldError('KEPT_PACKAGE_LOCKED', field, message);
    }
  }
}

export async function updateDraft(transaction, context, invoiceId, changes) {
  const stored = await lockInvoice(transaction, context, invoiceId, ['DRAFT']);
  const draft = mergeChanges(stored, changes);
  const isSameStudent = draft.studentId === stored.studentId;
  if (!isSameStudent) {
    await assertActiveStudents(transaction, context, [draft.studentId], 'studentId');
  }
  if (stored.keptPackageId) {
    assertKeptPackageUnchanged(stored, draft);
  }

  const updated = await updateRecord(transaction, 'invoices', invoiceId, {
    ...draft,
    items: JSON.stringify(draft.items),
    renewedFromPackageId: isSameStudent && draft.packageTerms ? stored.renewedFromPackageId : null,
    replacesNumber: isSameStudent ? stored.replacesNumber : null,
  });
  return completeDraftSave(transaction, context, updated, changes);
}
