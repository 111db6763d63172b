import {formatDate} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../AppText';
import {DetailItem} from '../DetailGroup';
import {Column} from '../layout/Flex';
import {OUTCOME_APPEARANCES} from '../lessons/appearances';

const ENTRY_APPEARANCES = {
  ...OUTCOME_APPEARANCES,
  PACKAGE_ADDED: {icon: 'ticket-outline'},
  PACKAGE_CORRECTED: {icon: 'pencil-outline'},
  EXPIRY_CHANGED: {icon: 'calendar-edit-outline'},
  PACKAGE_EXPIRED: {icon: 'timer-sand-complete', tone: 'error'},
};

function formatCreditChange(creditChange) {
  return creditChange > 0 ? `+${creditChange}` : String(creditChange).replace('-', '−');
}

export function CreditHistoryItem({entry}) {
  const {t} = useTranslation('students');
  const details = [
    formatDate(entry.date),
    entry.isOwed && t('history.owed'),
    entry.type === 'EXPIRY_CHANGED' &&
      (entry.expiresOn
        ? t('history.newExpiry', {date: formatDate(entry.expiresOn)})
        : t('package.noExpiry')),
  ];
  const amounts = (
    <Column style={styles.amounts}>
      <AppText variant="rowTitle" tone={entry.creditChange > 0 ? 'success' : 'text'}>
        {formatCreditChange(entry.creditChange)}
      </AppText>
      <AppText variant="caption" tone="secondaryText">
        {t(entry.balance < 0 ? 'history.balanceOwed' : 'balance.left', {
          count: Math.abs(entry.balance),
        })}
      </AppText>
    </Column>
  );
  return (
    <DetailItem
      {...ENTRY_APPEARANCES[entry.type]}
      title={t(`history.${entry.type}`)}
      detail={details.filter(Boolean).join(' · ')}
      trailing={amounts}
    />
  );
}

const styles = StyleSheet.create({amounts: {alignItems: 'flex-end'}});
