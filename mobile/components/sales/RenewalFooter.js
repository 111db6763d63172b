import {formatMoney} from '@otterlane/domain/money';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useRenewPackages} from '../../src/hooks/useRenewPackages';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {FooterBar} from '../layout/FooterBar';
import {MeterBar} from '../MeterBar';
import {confirmAction} from '../sheets/confirmAction';

function formatSum(previews, field) {
  return formatMoney(previews.reduce((sum, {invoice}) => sum + invoice[field], 0));
}

/** Sums up the selected `previews`, and sends them with progress. */
export function RenewalFooter({previews, offerId, isListIncomplete}) {
  const {t} = useTranslation('sales');
  const navigation = useNavigation();
  // The user can leave the screen while the batch runs.
  const renewalSave = useRenewPackages({
    onAllSent: () => navigation.isFocused() && navigation.goBack(),
  });
  const {progress} = renewalSave;
  const values = {
    count: previews.length,
    total: formatSum(previews, 'totalCents'),
    discounts: formatSum(previews, 'discountCents'),
  };
  const statusText = progress ? t('batch.progress', progress) : t('batch.total', values);

  async function confirmSending() {
    const question = {
      title: t('batch.confirm.title', values),
      message: t('batch.confirm.message', values),
      confirmLabel: t('batch.confirm.submit'),
    };
    if (await confirmAction(question)) {
      renewalSave.submit({previews, offerId});
    }
  }

  return (
    <FooterBar>
      <AppText variant="detail" tone="secondaryText" isCentered aria-live="polite">
        {statusText}
      </AppText>
      {progress && (
        <MeterBar label={statusText} value={progress.doneCount} maximum={progress.totalCount} />
      )}
      <Button
        label={t('batch.submit', values)}
        requiresNetwork
        isLoading={renewalSave.isPending}
        isDisabled={previews.length === 0 || isListIncomplete}
        onPress={confirmSending}
      />
    </FooterBar>
  );
}
