import {EXPIRING_WINDOW_DAYS} from '@otterlane/domain/credits';
import {formatDate} from '@otterlane/domain/dateFormats';
import {countDaysBetween} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useToday} from '../../src/hooks/useToday';
import {AppText} from '../AppText';
import {Column, Row} from '../layout/Flex';
import {useBalanceSummary} from '../students/useBalanceSummary';
import {CreditMeter} from './CreditMeter';

function ExpiryText({child}) {
  const {t} = useTranslation('parent');
  const {remainingCredits, expiringCredits, earliestExpiry} = child;
  const today = useToday(child.timezone);
  if (!earliestExpiry) {
    return (
      <AppText variant="detail" tone="secondaryText">
        {t('students:package.noExpiry')}
      </AppText>
    );
  }
  const isExpiring = countDaysBetween(today, earliestExpiry) <= EXPIRING_WINDOW_DAYS;
  const key =
    expiringCredits < remainingCredits ? 'balance.someExpire' : 'students:package.expires';
  return (
    <AppText
      variant={isExpiring ? 'detailStrong' : 'detail'}
      tone={isExpiring ? 'warning' : 'secondaryText'}
    >
      {t(key, {count: expiringCredits, date: formatDate(earliestExpiry)})}
    </AppText>
  );
}

/** A child's lessons left or owed, with the next expiry. */
export function ChildBalance({child, hasMeter = true}) {
  const {t} = useTranslation('parent');
  const {remainingCredits, boughtCredits, owedLessons} = child;
  const {tone} = useBalanceSummary(child);
  const isSufficient = tone === 'success';
  return (
    <Column gap={8}>
      <Row gap={4} isWrapping style={styles.summary}>
        <AppText variant="rowTitle" tone={isSufficient ? 'text' : tone}>
          {owedLessons > 0
            ? t('balance.owed', {count: owedLessons})
            : t('balance.left', {count: remainingCredits})}
        </AppText>
        {remainingCredits > 0 && <ExpiryText child={child} />}
        {owedLessons > 0 && (
          <AppText variant="detail" tone="secondaryText">
            {t('balance.owedHint')}
          </AppText>
        )}
      </Row>
      {hasMeter && remainingCredits > 0 && (
        <CreditMeter
          remainingCredits={remainingCredits}
          boughtCredits={boughtCredits}
          tone={isSufficient ? 'primary' : tone}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({summary: {justifyContent: 'space-between'}});
