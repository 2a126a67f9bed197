import { describe, expect, it } from 'vitest';
import { createUserClient, LOGIN, startSeededServer } from '../support/builders';
import { startTestServer } from '../support/test-server';

describe('rate limit per user', () => {
  it('refuses further requests and says when to retry', async () => {
    const { client } = await startSeededServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await client.get('/me').expect(200);

    const response = await client.get('/branches');

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'RATE_LIMITED' },
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it("does not count a colleague's requests", async () => {
    const server = await startSeededServer({ RATE_LIMIT_PER_MINUTE: '1' });
    const colleagueClient = await createUserClient(server, LOGIN.customerNumber, 'ben');
    await colleagueClient.get('/me');

    const response = await server.client.get('/me');

    expect(response.status).toBe(200);
  });
});

describe('rate limit on public routes', () => {
  it('ignores X-Forwarded-For unless a proxy is trusted', async () => {
    const { guest } = await startTestServer({ PUBLIC_RATE_LIMIT_PER_MINUTE: '1' });
    await guest.post('/feedback').set('X-Forwarded-For', '192.0.2.1');

    const response = await guest.post('/feedback').set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(429);
  });

  it('counts each route separately, so that analytics cannot block a token refresh', async () => {
    const { guest } = await startTestServer({ PUBLIC_RATE_LIMIT_PER_MINUTE: '1' });
    await guest.post('/analytics/events');

    const response = await guest.post('/auth/refresh').send({ refreshToken: 'unknown' });

    expect(response.status).toBe(401);
  });

  it('is 20 times as high for reads', async () => {
    const { guest } = await startTestServer({ PUBLIC_RATE_LIMIT_PER_MINUTE: '1' });
    await Promise.all(Array.from({ length: 20 }, () => guest.get('/config').expect(200)));

    const response = await guest.get('/config');

    expect(response.status).toBe(429);
  });
});
