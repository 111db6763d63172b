import {formatDate} from '@otterlane/domain/dateFormats';
import {formatMoney} from '@otterlane/domain/money';
import {formatCount} from '@otterlane/domain/textFormats';

import {
  selectExpiringCredits,
  selectLastCredits,
  selectOverdueInvoices,
} from './billingAlertsSql.js';

function describeLastCredit({expiresOn}) {
  const advice = 'Ask your coach for a new package to keep lessons going.';
  return expiresOn ? `Use it by ${formatDate(expiresOn)}. ${advice}` : advice;
}

function describeExpiringCredits({creditCount, expiresOn}) {
  return `${formatCount(creditCount, 'unused lesson')} will expire on ${formatDate(expiresOn)}.`;
}

function describeOverdueInvoice({number, totalCents, dueDate}) {
  return [
    `${number} for ${formatMoney(totalCents)} was due on ${formatDate(dueDate)}.`,
    'Open it in Otterlane to pay by PayNow, or to say that you have paid.',
  ].join('\n');
}

export const BILLING_ALERT_DEFINITIONS = [
  {
    type: 'LOW_CREDITS',
    headline: '1 lesson left',
    selectAlerts: selectLastCredits,
    describeAlert: describeLastCredit,
  },
  {
    type: 'CREDITS_EXPIRING',
    headline: 'Lessons expire soon',
    selectAlerts: selectExpiringCredits,
    describeAlert: describeExpiringCredits,
  },
  {
    type: 'INVOICE_OVERDUE',
    headline: 'Invoice overdue',
    selectAlerts: selectOverdueInvoices,
    describeAlert: describeOverdueInvoice,
  },
];
