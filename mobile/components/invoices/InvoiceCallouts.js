import {formatInstant} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {getInvoiceSummaryQuery} from '../../src/api/invoices';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openSheet} from '../../src/stores/sheetStore';
import {Callout} from '../Callout';
import {ReissueSheet} from './ReissueSheet';

function OutdatedPayeeCallout() {
  const {t} = useTranslation('invoices');
  const {business, membership, hasPermission} = useWorkspace();
  const count = useApiQuery(getInvoiceSummaryQuery(business.id)).data?.reissuableCount;
  const canReissue = hasPermission('manageBusiness') && count > 0;
  return (
    <Callout
      icon="qrcode-remove"
      tone="error"
      title={t('outdatedPayee.title')}
      message={t(`outdatedPayee.${membership.role}`)}
      onPress={canReissue && (() => openSheet(ReissueSheet, {count}))}
    />
  );
}

/** What staff should know about the state of `invoice` before they act on it. */
export function InvoiceCallouts({invoice}) {
  const {t} = useTranslation('invoices');
  const {business, membership} = useWorkspace();
  const {status, claimedAt, claimRejectionReason, voidedAt} = invoice;
  const isAwaitingParent = status === 'DRAFT' || status === 'SENT';
  return (
    <>
      {status === 'PAYMENT_CLAIMED' && (
        <Callout
          icon="cash-clock"
          tone="warning"
          title={t('claim.title')}
          message={t(`claim.${membership.role}`, {
            time: formatInstant(claimedAt, business.timezone),
          })}
        />
      )}
      {status === 'SENT' && claimRejectionReason && (
        <Callout
          icon="cash-remove"
          tone="warning"
          title={t('claim.rejected')}
          message={claimRejectionReason}
        />
      )}
      {status === 'SENT' && invoice.isPayeeOutdated && <OutdatedPayeeCallout />}
      {status === 'VOID' && (
        <Callout
          icon="cancel"
          tone="secondaryText"
          message={t('void.note', {time: formatInstant(voidedAt, business.timezone)})}
        />
      )}
      {isAwaitingParent && invoice.hasParent === false && (
        <Callout icon="account-alert-outline" message={t('noParent')} />
      )}
    </>
  );
}
