import {writeFile} from 'node:fs/promises';

import {buildOpenApiDocument, OPENAPI_FILE_URL} from './buildOpenApiDocument.js';

await writeFile(OPENAPI_FILE_URL, await buildOpenApiDocument());
