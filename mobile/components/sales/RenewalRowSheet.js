import {setStandingDiscount} from '../../src/api/discounts';
import {useSave} from '../../src/hooks/useSave';
import {RenewalPreviewSheet} from './RenewalPreviewSheet';

/** For openSheet. It closes when a discount is applied, since the row then shows the new total. */
export function RenewalRowSheet({preview, onClose}) {
  const discountSave = useSave({
    request: (discount, options) => setStandingDiscount(preview.studentId, discount, options),
    onSuccess: onClose,
  });
  return <RenewalPreviewSheet preview={preview} discountSave={discountSave} onClose={onClose} />;
}
