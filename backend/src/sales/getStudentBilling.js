import {previewRenewals} from './previewRenewals.js';
import {listCandidatesById} from './renewalsSql.js';

export async function getStudentBilling(database, context, studentId) {
  const candidates = await listCandidatesById(database, context, [studentId]);
  const [renewal] = await previewRenewals(database, context, candidates);
  return {
    studentId,
    studentName: renewal.studentName,
    hasParent: renewal.hasParent,
    standingDiscount: renewal.standingDiscount,
    siblingNames: renewal.siblingNames,
    renewal,
  };
}
