import { describe, expect, it } from 'vitest';
import { startSeededServer } from '../support/builders';
import { startTestServer } from '../support/test-server';

describe('response headers', () => {
  it('forbid storing customer data', async () => {
    const { client } = await startSeededServer();

    const response = await client.get('/me');

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('include the security headers', async () => {
    const { guest } = await startTestServer();

    const response = await guest.get('/health');

    expect(response.headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age='),
    });
  });

  it.each([
    { accepted: 'gzip', expected: 'gzip' },
    { accepted: 'identity', expected: undefined },
  ])('have the content encoding $expected if $accepted is accepted', async ({ accepted, expected }) => {
    const { guest } = await startTestServer();

    const response = await guest.get('/openapi.json').set('Accept-Encoding', accepted);

    expect(response.headers['content-encoding']).toBe(expected);
  });
});
