import {Readable} from 'node:stream';

import {EXPORT_PERMISSIONS} from '@otterlane/domain/exports';
import {dateSchema} from '@otterlane/domain/schemas/common';
import {z} from 'zod';

import {runTransaction} from '../database/runTransaction.js';
import {requireBusinessPermission} from '../http/accessRules.js';
import {EXPORT_STATEMENTS} from './exportsSql.js';
import {renderCsv} from './renderCsv.js';

const exportQuerySchema = z.object({
  from: dateSchema.default('2000-01-01'),
  to: dateSchema.default('2099-12-31'),
});

export async function registerExportRoutes(app) {
  for (const [exportName, selectRows] of Object.entries(EXPORT_STATEMENTS)) {
    app.get(`/businesses/:businessId/exports/${exportName}`, {
      config: {access: requireBusinessPermission(EXPORT_PERMISSIONS[exportName])},
      schema: {querystring: exportQuerySchema, produces: ['text/csv']},
      handler: async ({context, query}, reply) => {
        // The file is complete before it is sent, so a slow download holds no database connection.
        const chunks = await runTransaction(app.databasePool, transaction =>
          renderCsv(transaction, selectRows(context, query)),
        );
        return reply.type('text/csv; charset=utf-8').send(Readable.from(chunks));
      },
    });
  }
}
