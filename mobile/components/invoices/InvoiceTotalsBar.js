import {formatMoney} from '@otterlane/domain/money';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {estimateTotals} from '../../src/forms/invoiceForm';
import {AppText} from '../AppText';
import {Column, Row} from '../layout/Flex';

function LabelledAmount({label, amount, style, ...textProps}) {
  return (
    <Column accessible aria-label={`${label}: ${amount}`} style={style}>
      <AppText variant="caption" tone="secondaryText">
        {label}
      </AppText>
      <AppText variant="bodyStrong" {...textProps}>
        {amount}
      </AppText>
    </Column>
  );
}

/** The totals of the enclosing invoice form, which follow each keystroke. */
export function InvoiceTotalsBar() {
  const {t} = useTranslation('payments');
  const {subtotalCents, discountCents, totalCents} = estimateTotals(useWatch());
  const hasDiscount = discountCents > 0;
  return (
    <Row isWrapping style={styles.bar}>
      <LabelledAmount label={t('lines.subtotal')} amount={formatMoney(subtotalCents)} />
      <LabelledAmount
        label={t('lines.discount')}
        amount={hasDiscount ? `−${formatMoney(discountCents)}` : t('none')}
        tone={hasDiscount ? 'success' : 'secondaryText'}
      />
      <LabelledAmount
        label={t('lines.total')}
        amount={formatMoney(totalCents)}
        variant="rowTitle"
        style={styles.total}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {justifyContent: 'space-between', paddingHorizontal: 4},
  total: {alignItems: 'flex-end'},
});
