import {z} from 'zod';

import {MAX_RENEWALS_PER_REQUEST} from '../limits.js';
import {idSchema, nameSchema} from './common.js';
import {packageTermsSchema, priceCentsSchema} from './invoices.js';

export const packageOfferSchema = packageTermsSchema.extend({
  name: nameSchema,
  priceCents: priceCentsSchema,
});

/** Without `offerId`, a renewal repeats the student's last sale. */
export const renewalOptionsSchema = z.object({offerId: idSchema.optional()});

// Each renewal repeats values of its preview, so the server can tell that the preview is stale.
const renewalSchema = z.object({
  studentId: idSchema,
  renewedFromPackageId: idSchema.nullable(),
  totalCents: priceCentsSchema.optional(),
});

export const renewPackagesSchema = renewalOptionsSchema.extend({
  renewals: z.array(renewalSchema).min(1).max(MAX_RENEWALS_PER_REQUEST),
});
