import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SERVER_DIRECTORY } from '../src/infrastructure/config.ts';
import { createOpenApiDocument } from '../src/infrastructure/http/openapi.ts';
import { serverModules } from '../src/server-modules.ts';

const document = createOpenApiDocument(serverModules);
await writeFile(path.join(SERVER_DIRECTORY, 'openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
