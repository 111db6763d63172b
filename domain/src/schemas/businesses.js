import {z} from 'zod';

import {isTimezone} from '../dates.js';
import {normalizePayNowProxy} from '../payNowProxy.js';
import {allowBlank, createTextSchema, describeRule, nameSchema} from './common.js';

const registrationNumberSchema = createTextSchema(20).overwrite(text =>
  text.replace(/\s/g, '').toUpperCase(),
);

const requiredFieldsSchema = z.object({
  name: nameSchema,
  payNowType: z.enum(['UEN', 'MOBILE']),
  payNowProxy: createTextSchema(30).min(1),
  timezone: z.string().refine(isTimezone, describeRule('TIMEZONE', 'expected an IANA timezone')),
});

const settingsFieldsSchema = requiredFieldsSchema.extend({
  address: allowBlank(createTextSchema(300)),
  phone: allowBlank(createTextSchema(30)),
  uen: allowBlank(
    registrationNumberSchema.refine(
      text => normalizePayNowProxy('UEN', text) === text,
      describeRule('UEN', 'expected a UEN such as 201912345A'),
    ),
  ),
  gstNumber: allowBlank(registrationNumberSchema),
  autoMarkAttendance: z.boolean(),
});

function normalizeProxyField(fields, refinementContext) {
  const {payNowType, payNowProxy: proxyText} = fields;
  if (payNowType === undefined && proxyText === undefined) {
    return fields;
  }
  const payNowProxy = payNowType && proxyText && normalizePayNowProxy(payNowType, proxyText);
  if (!payNowProxy) {
    const message = 'expected payNowType with a matching UEN or Singapore mobile number';
    refinementContext.addIssue({
      code: 'custom',
      ...describeRule(payNowType, message, 'payNowProxy'),
    });
  }
  return {...fields, payNowProxy};
}

export const createBusinessSchema = requiredFieldsSchema.transform(normalizeProxyField);
export const updateBusinessSchema = settingsFieldsSchema.partial().transform(normalizeProxyField);
