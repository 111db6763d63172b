import {useTranslation} from 'react-i18next';

import {StatusChip} from '../StatusChip';
import {useAudience} from './useAudience';

const STATUS_TONES = {
  DRAFT: 'secondaryText',
  SENT: 'primary',
  OVERDUE: 'error',
  PAYMENT_CLAIMED: 'warning',
  PAID: 'success',
  VOID: 'secondaryText',
};

export function InvoiceStatusChip({invoice}) {
  const {t} = useTranslation('payments');
  const status = invoice.isOverdue ? 'OVERDUE' : invoice.status;
  const label = t(`status.${status}`, {context: useAudience()});
  return <StatusChip label={label} tone={STATUS_TONES[status]} />;
}
