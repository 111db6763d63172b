import {pickDiscount} from '@otterlane/domain/discounts';
import {formatList} from '@otterlane/domain/textFormats';
import {useTranslation} from 'react-i18next';

import {getSavedDiscountsQuery} from '../../src/api/discounts';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Callout} from '../Callout';
import {CalloutButton} from './CalloutButton';
import {describeDiscount} from './describeDiscount';

/** Offers the business's sibling discount, if it has one and the student has a sibling. */
export function SiblingSuggestion({billing, onApply, ...buttonProps}) {
  const {t} = useTranslation('discounts');
  const discountsQuery = usePagedQuery(getSavedDiscountsQuery(useWorkspace().business.id));
  const discount = discountsQuery.data?.find(({isSiblingDiscount}) => isSiblingDiscount);
  if (!discount || billing.siblingNames.length === 0) {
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
