import {formatMoney} from '@otterlane/domain/money';
import {useTranslation} from 'react-i18next';

import {createStylesHook} from '../../src/theme';
import {AppText} from '../AppText';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {Column, Row} from '../layout/Flex';

function AmountRow({label, amount, ...textProps}) {
  const styles = useStyles();
  return (
    <Row gap={12} style={styles.amountRow}>
      <AppText {...textProps}>{label}</AppText>
      <AppText {...textProps} style={styles.amount}>
        {amount}
      </AppText>
    </Row>
  );
}

function DiscountRows({invoice}) {
  const {subtotalCents, discountType, discountValue, discountLabel, discountCents} = invoice;
  const {t} = useTranslation('payments');
  const name = discountLabel || t('lines.discount');
  const label =
    discountType === 'PERCENT' ? t('lines.percentDiscount', {name, percent: discountValue}) : name;
  return (
    <>
      <AmountRow
        label={t('lines.subtotal')}
        amount={formatMoney(subtotalCents)}
        tone="secondaryText"
      />
      <AmountRow label={label} amount={`−${formatMoney(discountCents)}`} tone="success" />
    </>
  );
}

/** The items of an invoice, then its discount, total and included GST. */
export function InvoiceLines({invoice}) {
  const {items, discountCents, totalCents, gstRatePercent, gstCents, issuer} = invoice;
  const {t} = useTranslation('payments');
  const styles = useStyles();
  return (
    <DetailGroup title={t('lines.title')}>
      {items.map(({description, qty, unitPriceCents}, index) => (
        <DetailItem
          key={index}
          title={description}
          detail={t('lines.quantity', {quantity: qty, unitPrice: formatMoney(unitPriceCents)})}
          trailing={
            <AppText variant="bodyStrong" style={styles.amount}>
              {formatMoney(qty * unitPriceCents)}
            </AppText>
          }
        />
      ))}
      <Column gap={6} style={styles.totals}>
        {discountCents > 0 && <DiscountRows invoice={invoice} />}
        <AmountRow label={t('lines.total')} amount={formatMoney(totalCents)} variant="rowTitle" />
        {gstRatePercent > 0 && (
          <AmountRow
            label={t('lines.gst', {percent: gstRatePercent, gstNumber: issuer.gstNumber})}
            amount={formatMoney(gstCents)}
            variant="detail"
            tone="secondaryText"
          />
        )}
      </Column>
    </DetailGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  totals: {padding: 14, borderTopWidth: 1, borderTopColor: colors.border},
  amountRow: {alignItems: 'flex-start', justifyContent: 'space-between'},
  amount: {flexShrink: 0},
}));
