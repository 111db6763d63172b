import {formatList} from '@otterlane/domain/textFormats';

import {getAccount} from '../accounts/getAccount.js';
import {updateRecord} from '../database/updateRecord.js';
import {createFieldError} from '../http/ApiError.js';
import {listParentRecipients, listStaffRecipients} from '../notifications/recipientsSql.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {lockOwnedBusiness} from './lockOwnedBusiness.js';
import {listActiveStudentIds} from './ownershipSql.js';

function describeClosing({children}) {
  return children
    ? `Lessons and invoices for ${formatList(children.map(child => child.name))} are no longer in the app. Ask the school about upcoming lessons and lessons left.`
    : 'Its lessons and students are no longer in the app.';
}

async function notifyClosing(transaction, context) {
  const {business, membership} = context;
  const studentIds = await listActiveStudentIds(transaction, business.id);
  const parents = await listParentRecipients(transaction, studentIds);
  const staff = await listStaffRecipients(transaction, business.id);
  const coaches = staff.filter(
    ({membershipId, email}) =>
      membershipId !== membership.id && !parents.some(parent => parent.email === email),
  );
  const notices = [...parents, ...coaches].map(recipient => ({
    recipient,
    type: 'BUSINESS_CLOSED',
    title: `${business.name} no longer uses Otterlane`,
    body: describeClosing(recipient),
  }));
  await sendNotices(transaction, context, notices);
}

/** Ends everyone's access at once. The eraseDeletedRecords job removes the data later. */
export async function closeBusiness(transaction, context, {name}) {
  const {business} = context;
  if (name.toLowerCase() !== business.name.toLowerCase()) {
    throw createFieldError('BUSINESS_NAME_MISMATCH', 'name', `expected ${business.name}`);
  }
  await lockOwnedBusiness(transaction, context);
  await updateRecord(transaction, 'businesses', business.id, {closedAt: context.now});
  await notifyClosing(transaction, context);
  return getAccount(transaction, context.user);
}
