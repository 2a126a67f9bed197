import { describe, expect, it } from 'vitest';
import { createSession, LOGIN, startSeededServer } from '../support/builders';
import { startTestServer } from '../support/test-server';

describe('request log', () => {
  it('has a line with the id that the response carries', async () => {
    const { guest, logLines } = await startTestServer();

    const response = await guest.get('/health');

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { req: { id: response.headers['x-request-id'], method: 'GET', path: '/health' }, res: { status: 200 } },
    ]);
  });

  it('contains no password or token', async () => {
    const { guest, createClient, logLines } = await startSeededServer();
    const { accessToken, refreshToken } = await createSession(guest);
    await createClient(accessToken).get('/me').query({ accessToken });
    await guest.post('/auth/refresh').send({ refreshToken });
    await guest.post('/auth/login').type('json').send(`{"password":"${LOGIN.password}"`);

    const log = logLines.join('');

    expect([LOGIN.password, accessToken, refreshToken].filter((secret) => log.includes(secret))).toEqual([]);
  });
});
