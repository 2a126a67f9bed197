import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { joinLines, readFixture, writeFiles } from '../importers/test-catalog';
import { BREAKER, getBody, startSeededServer } from '../support/builders';
import { runCli } from '../support/server-process';

const CLI_PATH = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

/** Kills an import after it has renamed `BREAKER`, while it reads a second file that takes seconds. */
async function killImportMidway(dataDirectory: string) {
  const fillerRows = Array.from({ length: 200_000 }, (_, index) => `F${index},Filler`);
  const filePaths = writeFiles({
    'first.csv': joinLines('articleNumber,name', `${BREAKER.articleNumber},Renamed`),
    'second.csv': joinLines('articleNumber,name', fillerRows.join('\n')),
  });
  const child = spawn(process.execPath, [CLI_PATH, 'import-catalog', ...filePaths], {
    env: { DATA_DIRECTORY: dataDirectory },
  });
  child.stderr.on('data', (output: Buffer) => {
    if (output.includes('Reading second.csv')) child.kill('SIGKILL');
  });
  await once(child, 'exit');
}

describe('import-catalog', () => {
  it('reaches a running server without a restart', async () => {
    const { config, client } = await startSeededServer();
    const filePaths = writeFiles({ 'DATANORM.001': readFixture('datanorm-4/DATANORM.001') });

    runCli(config.dataDirectory, 'import-catalog', ...filePaths);

    expect(await getBody(client, '/products/0048377')).toMatchObject({
      name: 'Installationsschütz 25 A weiß',
      netPriceCents: 2850,
    });
  });

  it('reports a dry run, with the products whose metal has no quotation', async () => {
    const { config } = await startSeededServer();
    const filePaths = writeFiles({ 'products.csv': readFixture('products.csv') });

    const { stdout } = runCli(config.dataDirectory, 'import-catalog', '--dry-run', ...filePaths);

    expect(stdout).toBe(
      joinLines(
        'Dry run: the catalog is unchanged.',
        'Added                 3',
        'Changed               0',
        'Unchanged             0',
        'Discontinued          0',
        'Skipped               0',
        'No price              1  until metal CU has a quotation (PUT /integration/metal-quotations/CU)',
      ),
    );
  });

  it('exits with 1 and names the file, line and field of a refusal', async () => {
    const { config } = await startSeededServer();
    const filePaths = writeFiles({ 'products.csv': joinLines('articleNumber,name,packSize', 'A1,Box,ten') });

    const result = runCli(config.dataDirectory, 'import-catalog', ...filePaths);

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('products.csv, line 2, packSize'),
    });
  });

  it('leaves the old catalog serving when it is killed', async () => {
    const { config, client } = await startSeededServer();

    await killImportMidway(config.dataDirectory);

    expect(await getBody(client, `/products/${BREAKER.articleNumber}`)).toMatchObject({ name: BREAKER.name });
  });

  it('runs again after it was killed', async () => {
    const { config } = await startSeededServer();
    const filePaths = writeFiles({ 'products.csv': readFixture('products.csv') });
    await killImportMidway(config.dataDirectory);

    const { status } = runCli(config.dataDirectory, 'import-catalog', ...filePaths);

    expect(status).toBe(0);
  });
});
