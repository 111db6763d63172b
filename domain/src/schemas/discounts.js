import {z} from 'zod';

import {MAX_INVOICE_TOTAL_CENTS} from '../limits.js';
import {allowBlank, createTextSchema, dateSchema, describeRule} from './common.js';

const labelSchema = createTextSchema(60).overwrite(text => text.replace(/\s+/g, ' '));

export const discountFieldsSchema = z.object({
  discountType: z.enum(['NONE', 'PERCENT', 'FIXED']),
  discountValue: z.int(),
  discountLabel: allowBlank(labelSchema),
});

const VALUE_RANGES = {
  NONE: {maximum: MAX_INVOICE_TOTAL_CENTS, code: 'AMOUNT_RANGE'},
  PERCENT: {maximum: 100, code: 'PERCENT_RANGE'},
  FIXED: {maximum: MAX_INVOICE_TOTAL_CENTS, code: 'AMOUNT_RANGE'},
};

function checkDiscountRange({discountType, discountValue}, refinementContext) {
  const {maximum, code} = VALUE_RANGES[discountType];
  if (discountValue < 0 || discountValue > maximum) {
    const message = `expected 0 to ${maximum} for discountType ${discountType}`;
    refinementContext.addIssue({code: 'custom', ...describeRule(code, message, 'discountValue')});
  }
}

/**
 * Adds the range of `discountValue`, which depends on `discountType`. The rule also runs while
 * other fields are invalid, so a half-filled form reports it.
 */
export function limitDiscountValue(schema) {
  return schema.superRefine(checkDiscountRange, {
    when: ({value}) => discountFieldsSchema.safeParse(value).success,
  });
}

const reusableDiscountSchema = discountFieldsSchema.extend({
  discountType: z.enum(['PERCENT', 'FIXED']),
  discountValue: z
    .int()
    .refine(value => value !== 0, describeRule('ZERO_DISCOUNT', 'expected more than 0')),
});

export const savedDiscountSchema = limitDiscountValue(
  reusableDiscountSchema.extend({
    discountLabel: labelSchema.min(1),
    isSiblingDiscount: z.boolean().default(false),
    updateStandingDiscounts: z.boolean().default(false),
  }),
);

export const standingDiscountSchema = limitDiscountValue(
  reusableDiscountSchema.extend({endsOn: allowBlank(dateSchema)}),
);
