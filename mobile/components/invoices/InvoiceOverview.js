import {formatMoney} from '@otterlane/domain/money';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getInvoiceSummaryQuery} from '../../src/api/invoices';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openSheet} from '../../src/stores/sheetStore';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Callout} from '../Callout';
import {StatTiles} from '../StatTiles';
import {ReissueSheet} from './ReissueSheet';

const UNKNOWN_AMOUNT = '–';

/** The amounts outstanding, what waits for the Owner, and the ways to sell packages. */
export function InvoiceOverview({onFilter}) {
  const {t} = useTranslation('invoices');
  const navigation = useNavigation();
  const {business, hasPermission} = useWorkspace();
  const summary = useApiQuery(getInvoiceSummaryQuery(business.id)).data;
  const isOwner = hasPermission('manageBusiness');
  const stats = [
    {
      label: t('list.outstanding'),
      value: summary ? formatMoney(summary.outstandingCents) : UNKNOWN_AMOUNT,
    },
    {
      label: t('payments:status.OVERDUE'),
      value: summary ? formatMoney(summary.overdueCents) : UNKNOWN_AMOUNT,
      tone: summary?.overdueCents > 0 ? 'error' : 'text',
      onPress: () => onFilter('OVERDUE'),
    },
  ];
  return (
    <>
      <StatTiles stats={stats} />
      <ButtonRow>
        <Button
          label={t('sales:sell')}
          icon="ticket-outline"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('SellPackage')}
        />
        <Button
          label={t('sales:batch.title')}
          icon="autorenew"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('Renewals')}
        />
      </ButtonRow>
      {isOwner && summary?.reissuableCount > 0 && (
        <Callout
          icon="qrcode-remove"
          tone="error"
          title={t('reissue.banner', {count: summary.reissuableCount})}
          onPress={() => openSheet(ReissueSheet, {count: summary.reissuableCount})}
        />
      )}
      {isOwner && summary?.claimedCount > 0 && (
        <Callout
          icon="cash-clock"
          tone="warning"
          title={t('list.claims', {count: summary.claimedCount})}
          onPress={() => onFilter('PAYMENT_CLAIMED')}
        />
      )}
    </>
  );
}
