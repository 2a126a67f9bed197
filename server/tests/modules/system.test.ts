import { describe, expect, it } from 'vitest';
import { getBody } from '../support/builders';
import { startTestServer } from '../support/test-server';
import openApiDocument from '../../openapi.json' with { type: 'json' };

describe('GET /health', () => {
  it('is ok for a new data directory', async () => {
    const { guest } = await startTestServer();

    expect(await getBody(guest, '/health')).toEqual({ status: 'ok' });
  });

  it.each(['commerce', 'catalog'] as const)('answers 503 if the %s database is unreadable', async (name) => {
    const { guest, databases } = await startTestServer();
    databases[name].$client.close();

    const response = await guest.get('/health');

    expect(response.status).toBe(503);
  });
});

describe('GET /config', () => {
  it('returns the configured links and the time zone', async () => {
    const { guest } = await startTestServer({ REGISTRATION_URL: 'https://example.com/register' });

    const appConfig = await getBody(guest, '/config');

    expect(appConfig).toEqual({
      registrationUrl: 'https://example.com/register',
      branchFinderUrl: null,
      privacyPolicyUrl: null,
      timeZone: 'Europe/Berlin',
    });
  });
});

describe('GET /openapi.json', () => {
  it('serves the committed file', async () => {
    const { guest } = await startTestServer();

    expect(await getBody(guest, '/openapi.json')).toEqual(openApiDocument);
  });
});
