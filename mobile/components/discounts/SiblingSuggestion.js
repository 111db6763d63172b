import {pickDiscount} from '@otterlane/domain/discounts';
import {formatList} from '@otterlane/domain/textFormats';
import {useTranslation} from 'react-i18next';

import {useSiblingDiscount} from '../../src/hooks/useSiblingDiscount';
import {Callout} from '../Callout';
import {CalloutButton} from './CalloutButton';
import {describeDiscount} from './describeDiscount';

/** Offers the business's sibling discount, if it has one and the student has a sibling. */
export function SiblingSuggestion({billing, onApply, ...buttonProps}) {
  const {t} = useTranslation('discounts');
  const discount = useSiblingDiscount(billing);
  if (!discount) {
    return null;
  }
  const names = {name: billing.studentName, siblings: formatList(billing.siblingNames)};
  return (
    <Callout
      icon="account-multiple-outline"
      title={describeDiscount(discount)}
      message={t('sibling.suggestion', names)}
    >
      <CalloutButton onPress={() => onApply(pickDiscount(discount))} {...buttonProps} />
    </Callout>
  );
}
