import {z} from 'zod';

import {idSchema, nameSchema} from './common.js';

export const offerTransferSchema = z.object({membershipId: idSchema});

/** The Owner confirms by typing the business's name. */
export const closeBusinessSchema = z.object({name: nameSchema});
