import {groupByKey} from '@otterlane/domain/collections';
import {getLocalTime} from '@otterlane/domain/dates';

import {runTransaction} from '../database/runTransaction.js';
import {runForEachBusiness} from '../jobs/runForEachBusiness.js';
import {listParentRecipients} from '../notifications/recipientsSql.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {BILLING_ALERT_DEFINITIONS} from './billingAlertDefinitions.js';
import {claimBillingAlerts} from './billingAlertsSql.js';

// In the business timezone. An alert that becomes due at night is sent in the morning.
const SENDING_START_TIME = '09:00';
const SENDING_END_TIME = '20:00';

async function sendAlerts(transaction, context, {type, headline, selectAlerts, describeAlert}) {
  const alerts = await claimBillingAlerts(transaction, type, selectAlerts(context));
  const alertsByStudent = groupByKey(alerts, alert => alert.studentId);
  const parents = await listParentRecipients(transaction, [...alertsByStudent.keys()]);
  const notices = parents.flatMap(recipient =>
    recipient.children
      .flatMap(child => alertsByStudent.get(child.id))
      .map(alert => ({
        recipient,
        type,
        title: `${headline} for ${alert.studentName} at ${context.business.name}`,
        body: describeAlert(alert),
        subject: {studentId: alert.studentId, invoiceId: alert.invoiceId},
      })),
  );
  await sendNotices(transaction, context, notices, {isLowPriority: true});
}

/** Tells parents, once each, of a last credit, of expiring credits and of an overdue invoice. */
export function sendBillingAlerts(dependencies) {
  return runForEachBusiness(dependencies, async context => {
    const localTime = getLocalTime(context.now, context.business.timezone);
    if (localTime < SENDING_START_TIME || localTime >= SENDING_END_TIME) {
      return;
    }
    for (const definition of BILLING_ALERT_DEFINITIONS) {
      await runTransaction(dependencies.databasePool, transaction =>
        sendAlerts(transaction, context, definition),
      );
    }
  });
}
