import {formatMoney} from '@otterlane/domain/money';
import {useTranslation} from 'react-i18next';

import {claimPayment} from '../../src/api/familyInvoices';
import {useSave} from '../../src/hooks/useSave';
import {Button} from '../Button';
import {confirmAction} from '../sheets/confirmAction';

/** Asks first, because only the Owner can take a claim back. */
export function ClaimPaymentButton({invoice}) {
  const {t} = useTranslation('payments');
  const schoolName = invoice.issuer.name;
  const save = useSave({request: claimPayment, successMessage: t('claim.done', {schoolName})});

  async function confirmClaim() {
    const isConfirmed = await confirmAction({
      title: t('claim.title', {total: formatMoney(invoice.totalCents)}),
      message: t('claim.message', {schoolName}),
      confirmLabel: t('claim.confirm'),
      cancelLabel: t('claim.cancel'),
    });
    if (isConfirmed) {
      save.submit(invoice.id);
    }
  }

  return (
    <Button
      label={t('claim.action')}
      icon="check"
      variant="tinted"
      tone="success"
      isCompact
      requiresNetwork
      isLoading={save.isPending}
      onPress={confirmClaim}
    />
  );
}
