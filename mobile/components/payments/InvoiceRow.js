import {formatDate} from '@otterlane/domain/dateFormats';
import {formatMoney} from '@otterlane/domain/money';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {Row} from '../layout/Flex';
import {ListRow} from '../ListRow';
import {Monogram} from '../Monogram';
import {InvoiceStatusChip} from './InvoiceStatusChip';
import {useAudience} from './useAudience';

function useDateText({status, dueDate, receivedOn}) {
  const {t} = useTranslation('payments');
  if (status === 'DRAFT' || status === 'SENT') {
    return t('dueOn', {date: formatDate(dueDate)});
  }
  return receivedOn && formatDate(receivedOn);
}

/** A parent with several schools sees the school in place of the number. */
export function InvoiceRow({invoice, onPress}) {
  const {studentName, number, issuer, status, totalCents} = invoice;
  const {children} = useWorkspace().account;
  const hasOtherSchool = children.some(child => child.businessId !== invoice.businessId);
  const source = useAudience() === 'parent' && hasOtherSchool ? issuer.name : number;
  const dateText = useDateText(invoice);
  return (
    <ListRow leading={<Monogram name={studentName} />} title={studentName} onPress={onPress}>
      <Row isWrapping style={styles.amountRow}>
        <AppText variant="bodyStrong" isStruck={status === 'VOID'} style={styles.total}>
          {formatMoney(totalCents)}
        </AppText>
        <AppText variant="detail" tone="secondaryText" numberOfLines={1}>
          {source}
        </AppText>
      </Row>
      <Row gap={6} isWrapping>
        <InvoiceStatusChip invoice={invoice} />
        {dateText && (
          <AppText variant="detail" tone="secondaryText">
            {dateText}
          </AppText>
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({amountRow: {rowGap: 0}, total: {flexShrink: 0}});
