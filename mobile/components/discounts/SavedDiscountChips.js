import {isSameDiscount, pickDiscount} from '@otterlane/domain/discounts';
import {useFormContext, useWatch} from 'react-hook-form';

import {getSavedDiscountsQuery} from '../../src/api/discounts';
import {fillFields} from '../../src/forms/fillFields';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {ChoiceChips} from '../ChoiceChips';
import {describeDiscount} from './describeDiscount';

/** One tap copies a saved discount into the enclosing form. */
export function SavedDiscountChips() {
  const form = useFormContext();
  const values = useWatch();
  const {data: discounts = []} = usePagedQuery(getSavedDiscountsQuery(useWorkspace().business.id));
  if (discounts.length === 0) {
    return null;
  }
  return (
    <ChoiceChips
      options={discounts.map(discount => ({value: discount, label: describeDiscount(discount)}))}
      value={discounts.find(discount => isSameDiscount(discount, values))}
      onChange={discount => fillFields(form, pickDiscount(discount))}
      isScrolling
    />
  );
}
