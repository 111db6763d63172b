import {isSameDiscount, NO_DISCOUNT} from '@otterlane/domain/discounts';
import {useEffect, useRef} from 'react';

import {fillFields} from '../forms/fillFields';

/** Keeps the form's discount equal to the given one, unless the user has chosen another. */
export function useDiscountPrefill(form, {discountType, discountValue, discountLabel}) {
  const previousPrefill = useRef(NO_DISCOUNT);
  useEffect(() => {
    const prefill = {discountType, discountValue, discountLabel};
    if (isSameDiscount(form.getValues(), previousPrefill.current)) {
      fillFields(form, prefill, {shouldDirty: false});
    }
    previousPrefill.current = prefill;
  }, [form, discountType, discountValue, discountLabel]);
}
