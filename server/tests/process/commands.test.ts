import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createPng } from '../support/builders';
import { startTestServer } from '../support/test-server';
import { runCli } from '../support/server-process';
import { createTemporaryDirectory } from '../support/temporary-directory';

describe('create-api-key', () => {
  it('prints only a key, which a running server accepts', async () => {
    const { config, createClient } = await startTestServer();

    const { stdout } = runCli(config.dataDirectory, 'create-api-key', 'erp');

    expect(await createClient(stdout.trim()).get('/integration/orders')).toHaveProperty('status', 200);
  });

  it('refuses a name that is in use', async () => {
    const { config, apiKeyName } = await startTestServer();

    const result = runCli(config.dataDirectory, 'create-api-key', apiKeyName);

    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('already exists'),
    });
  });
});

describe('revoke-api-key', () => {
  it('takes effect in a running server', async () => {
    const { config, erp, apiKeyName } = await startTestServer();

    runCli(config.dataDirectory, 'revoke-api-key', apiKeyName);

    expect(await erp.get('/integration/orders')).toHaveProperty('status', 401);
  });

  it('refuses an unknown name', () => {
    const result = runCli(createTemporaryDirectory(), 'revoke-api-key', 'unknown');

    expect(result).toMatchObject({ status: 1, stderr: 'API key "unknown" does not exist\n' });
  });
});

describe('import-media', () => {
  it('names a damaged image and stores the others', async () => {
    const { config, guest } = await startTestServer();
    const imageDirectory = createTemporaryDirectory();
    writeFileSync(path.join(imageDirectory, 'Damaged.png'), 'not an image');
    writeFileSync(path.join(imageDirectory, 'Kabel grün.PNG'), await createPng(8));

    const result = runCli(config.dataDirectory, 'import-media', imageDirectory);

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('Damaged.png') });
    expect(await guest.get('/media/Kabel%20gr%C3%BCn.PNG')).toHaveProperty('status', 200);
  });
});
