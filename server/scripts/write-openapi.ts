import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { systemClock } from '@/domain/clock';
import { parseConfig } from '../src/config';
import { createRoutes } from '../src/create-routes';
import { createServices } from '../src/create-services';
import { openDatabases } from '../src/db/databases';
import { createOpenApiDocument } from '../src/http/openapi';
import { createLogger } from '../src/logger';

const config = parseConfig({ DATA_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'ferrule-openapi-')) });
const databases = openDatabases(config.dataDirectory);
try {
  const dependencies = { config, databases, clock: systemClock, logger: createLogger(config) };
  const document = createOpenApiDocument(createRoutes(createServices(dependencies), dependencies));
  writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
} finally {
  databases.close();
  rmSync(config.dataDirectory, { recursive: true });
}
