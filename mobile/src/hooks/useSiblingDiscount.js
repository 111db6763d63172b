import {getSavedDiscountsQuery} from '../api/discounts';
import {usePagedQuery} from './useApiQuery';
import {useWorkspace} from './useWorkspace';

/** Returns the business's sibling discount, if it has one and the student has `siblingNames`. */
export function useSiblingDiscount({siblingNames}) {
  const discounts = usePagedQuery(getSavedDiscountsQuery(useWorkspace().business.id)).data;
  return siblingNames.length > 0
    ? discounts?.find(discount => discount.isSiblingDiscount)
    : undefined;
}
