import {instantSchema} from '@otterlane/domain/schemas/common';
import {INVOICE_STATUSES} from '@otterlane/domain/schemas/invoices';
import {z} from 'zod';

import {requireUser} from '../http/accessRules.js';
import {createPageQuerySchema, createPageSchema} from '../http/pagination.js';
import {invoiceResponseSchema} from '../invoices/invoiceResponses.js';
import {getInvoicePage} from '../invoices/invoiceViewsSql.js';
import {matchFamilyInvoices} from './familyInvoicesSql.js';

const invoiceListQuerySchema = createPageQuerySchema([instantSchema, z.int()]).extend({
  status: z.enum(INVOICE_STATUSES).exclude(['DRAFT']).optional(),
});

export async function registerFamilyInvoiceRoutes(app) {
  app.get('/family/invoices', {
    config: {access: requireUser},
    schema: {
      querystring: invoiceListQuerySchema,
      response: {200: createPageSchema(invoiceResponseSchema)},
    },
    handler: ({context, query}) =>
      getInvoicePage(app.databasePool, context.now, matchFamilyInvoices(context, query), query),
  });
}
