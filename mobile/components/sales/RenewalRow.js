import {formatDateAs} from '@otterlane/domain/dateFormats';
import {formatMoney} from '@otterlane/domain/money';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useSiblingDiscount} from '../../src/hooks/useSiblingDiscount';
import {openSheet} from '../../src/stores/sheetStore';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {CheckIcon} from '../CheckIcon';
import {describeDiscount} from '../discounts/describeDiscount';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Column, Row} from '../layout/Flex';
import {StatusChip} from '../StatusChip';
import {BalanceChip} from '../students/BalanceChip';
import {Touchable} from '../Touchable';
import {describeOffer} from './describePackage';
import {RenewalRowSheet} from './RenewalRowSheet';

function RenewalChips({preview}) {
  const {t} = useTranslation('sales');
  const {earliestExpiry, unpaidCents, hasUpcomingSession, hasParent, invoice} = preview;
  const siblingDiscount = useSiblingDiscount(preview);
  return (
    <Row gap={6} isWrapping style={styles.chips}>
      <BalanceChip student={preview} />
      {earliestExpiry && (
        <StatusChip
          tone="secondaryText"
          label={t('students:package.expires', {date: formatDateAs(earliestExpiry, 'D MMM')})}
        />
      )}
      {unpaidCents > 0 && (
        <StatusChip tone="error" label={t('batch.unpaid', {amount: formatMoney(unpaidCents)})} />
      )}
      {!hasUpcomingSession && (
        <StatusChip tone="secondaryText" label={t('students:lessons.empty')} />
      )}
      {siblingDiscount && invoice?.discountType === 'NONE' && (
        <StatusChip tone="warning" label={t('batch.undiscountedSibling')} />
      )}
      {!hasParent && <StatusChip tone="secondaryText" label={t('batch.noParent')} />}
    </Row>
  );
}

export function RenewalRow({preview, isSelected, onToggle}) {
  const {t} = useTranslation('sales');
  const {studentName: name, invoice} = preview;
  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={invoice ? isSelected : undefined}
        onPress={invoice && onToggle}
        style={styles.checkbox}
      >
        {invoice ? (
          <CheckIcon isChecked={isSelected} />
        ) : (
          <Icon name="minus-circle-outline" size={24} />
        )}
        <Column gap={2} isFilling>
          <AppText variant="rowTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" tone={invoice ? 'text' : 'secondaryText'}>
            {invoice
              ? describeOffer({name: invoice.items[0].description, priceCents: invoice.totalCents})
              : t('batch.noSale')}
          </AppText>
          {invoice?.discountCents > 0 && (
            <AppText variant="detail" tone="success">
              {describeDiscount(invoice)}
            </AppText>
          )}
          <RenewalChips preview={preview} />
        </Column>
      </Touchable>
      {invoice && (
        <IconButton
          icon="file-eye-outline"
          tone="primary"
          label={t('batch.preview', {name})}
          onPress={() => openSheet(RenewalRowSheet, {preview})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: 4,
    borderRadius: 14,
  },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    paddingRight: 0,
  },
  chips: {marginTop: 4},
});
