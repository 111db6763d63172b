import {formatMoney} from '@otterlane/domain/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {setStandingDiscount} from '../../src/api/discounts';
import {getStudentBillingQuery} from '../../src/api/sales';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useRenewPackages} from '../../src/hooks/useRenewPackages';
import {useSave} from '../../src/hooks/useSave';
import {Button} from '../Button';
import {RenewalPreviewSheet} from './RenewalPreviewSheet';

// The preview follows a change of discount, but never moves on to a newer package: otherwise a
// second tap on Send would renew the renewal.
function useCurrentPreview({studentId, renewal}) {
  const [preview, setPreview] = useState(renewal);
  const latest = useApiQuery(getStudentBillingQuery(studentId)).data?.renewal;
  if (
    latest !== preview &&
    latest?.invoice &&
    latest.renewedFromPackageId === preview.renewedFromPackageId
  ) {
    setPreview(latest);
  }
  return preview;
}

/** For openSheet. Repeats the student's last sale with their standing discount. */
export function RenewSheet({billing, onClose}) {
  const {t} = useTranslation('sales');
  const preview = useCurrentPreview(billing);
  const renewalSave = useRenewPackages({onAllSent: onClose});
  const discountSave = useSave({
    request: (discount, options) => setStandingDiscount(billing.studentId, discount, options),
  });
  const sendButton = (
    <Button
      label={t('renew.submit', {total: formatMoney(preview.invoice.totalCents)})}
      requiresNetwork
      isLoading={renewalSave.isPending}
      isDisabled={discountSave.isPending}
      onPress={() => renewalSave.submit({previews: [preview]})}
    />
  );
  return (
    <RenewalPreviewSheet
      preview={preview}
      footer={sendButton}
      discountSave={discountSave}
      onClose={onClose}
    />
  );
}
