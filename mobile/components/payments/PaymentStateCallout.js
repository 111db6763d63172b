import {useTranslation} from 'react-i18next';

import {Callout} from '../Callout';

const STATE_APPEARANCES = {
  PAYMENT_CLAIMED: {icon: 'clock-outline', tone: 'warning'},
  REJECTED: {icon: 'alert-circle-outline', tone: 'error'},
  PAYEE_OUTDATED: {icon: 'alert-outline', tone: 'warning'},
  PAID: {icon: 'check-circle-outline', tone: 'success'},
  ZERO_TOTAL: {icon: 'check-circle-outline', tone: 'success'},
  VOID: {icon: 'cancel', tone: 'secondaryText'},
};

function getPaymentState({status, totalCents, isPayeeOutdated, claimRejectionReason}) {
  if (totalCents === 0 && status === 'PAID') {
    return 'ZERO_TOTAL';
  }
  if (status !== 'SENT') {
    return status;
  }
  if (isPayeeOutdated) {
    return 'PAYEE_OUTDATED';
  }
  return claimRejectionReason ? 'REJECTED' : null;
}

/** Tells a parent where their payment stands. Renders nothing for an invoice that is simply unpaid. */
export function PaymentStateCallout({invoice}) {
  const {t} = useTranslation('payments');
  const state = getPaymentState(invoice);
  if (!state) {
    return null;
  }
  const values = {schoolName: invoice.issuer.name, reason: invoice.claimRejectionReason};
  return (
    <Callout
      {...STATE_APPEARANCES[state]}
      title={t(`state.${state}.title`)}
      message={t(`state.${state}.message`, values)}
    />
  );
}
