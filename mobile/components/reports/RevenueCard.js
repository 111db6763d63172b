import {formatMoney} from '@otterlane/domain/money';
import {useTranslation} from 'react-i18next';

import {createStylesHook, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Column, Row} from '../layout/Flex';
import {Waves} from '../Waves';

function Amount({label, cents, variant}) {
  return (
    <Column accessible aria-label={`${label}: ${formatMoney(cents)}`}>
      <AppText variant="detailStrong" tone="onPrimary">
        {label}
      </AppText>
      <AppText variant={variant} tone="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(cents)}
      </AppText>
    </Column>
  );
}

export function RevenueCard({report, isCurrentWeek}) {
  const {t} = useTranslation('reports');
  const {colors} = useAppTheme();
  const styles = useStyles();
  return (
    <Column gap={14} style={styles.card}>
      <Waves color={colors.onPrimary} height={64} />
      <Amount
        label={t(isCurrentWeek ? 'collectedSoFar' : 'collected')}
        cents={report.collectedCents}
        variant="display"
      />
      <Row gap={28} isWrapping>
        <Amount label={t('invoiced')} cents={report.invoicedCents} variant="rowTitle" />
        <Amount label={t('discounts')} cents={report.discountCents} variant="rowTitle" />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {padding: 20, borderRadius: 16, backgroundColor: colors.primary, overflow: 'hidden'},
}));
