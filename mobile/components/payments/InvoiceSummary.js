import {formatDate} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {formatMoney} from '@otterlane/domain/money';
import {useTranslation} from 'react-i18next';

import {createStylesHook, getTint, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Column, Row} from '../layout/Flex';
import {Waves} from '../Waves';
import {InvoiceStatusChip} from './InvoiceStatusChip';
import {useAudience} from './useAudience';

function LabelledDate({label, date, tone}) {
  return (
    <Column gap={2} style={useStyles().date}>
      <AppText variant="caption" tone="secondaryText">
        {label}
      </AppText>
      <AppText variant="action" tone={tone}>
        {formatDate(date)}
      </AppText>
    </Column>
  );
}

/** The head of an invoice screen: number, status, total, student and dates. */
export function InvoiceSummary({invoice}) {
  const {number, status, totalCents, studentName, issuer, sentAt, dueDate, receivedOn} = invoice;
  const {t} = useTranslation('payments');
  const {colors} = useAppTheme();
  const styles = useStyles();
  const audience = useAudience();
  return (
    <Card style={styles.card}>
      <Column gap={2} style={styles.band}>
        <Waves color={colors.primary} height={60} />
        <Row isWrapping style={styles.numberRow}>
          <AppText variant="detailStrong" tone="secondaryText">
            {number ?? t('summary.notSent')}
          </AppText>
          <InvoiceStatusChip invoice={invoice} />
        </Row>
        <AppText role="heading" variant="display" isStruck={status === 'VOID'}>
          {formatMoney(totalCents)}
        </AppText>
        <AppText variant="bodyStrong">{studentName}</AppText>
        {audience === 'parent' && <AppText variant="detail">{issuer.name}</AppText>}
      </Column>
      <Row isWrapping style={styles.dates}>
        {sentAt && (
          <LabelledDate label={t('summary.issued')} date={getLocalDate(sentAt, issuer.timezone)} />
        )}
        <LabelledDate
          label={t('summary.due')}
          date={dueDate}
          tone={invoice.isOverdue ? 'error' : 'text'}
        />
        {receivedOn && (
          <LabelledDate label={t('summary.received')} date={receivedOn} tone="success" />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  band: {padding: 14, backgroundColor: getTint(colors.primary)},
  numberRow: {justifyContent: 'space-between'},
  dates: {paddingHorizontal: 14, paddingVertical: 11},
  date: {flexGrow: 1},
}));
