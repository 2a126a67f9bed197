import { describe, expect, it } from 'vitest';
import { createSession, LOGIN, logIn, startSeededServer } from '../support/builders';

describe('POST /auth/login', () => {
  it('returns a 15-minute session and the user', async () => {
    const { guest } = await startSeededServer();

    const response = await logIn(guest);

    expect(response.body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      expiresAt: '2027-03-15T09:15:00.000Z',
      user: {
        id: expect.any(String),
        customerNumber: '0815',
        username: 'anna',
        companyName: 'Elektro Brandt',
        defaultBranchId: 'kassel',
        biometricEnabled: false,
        trackingConsent: false,
      },
    });
  });

  it('accepts the capital letter and trailing space that a phone keyboard adds to the user name', async () => {
    const { guest } = await startSeededServer();

    const response = await logIn(guest, { username: 'Anna ' });

    expect(response.status).toBe(200);
  });

  it.each([{ password: 'incorrect' }, { username: 'unknown' }, { customerNumber: '815' }])(
    'gives the same 401 for %o',
    async (overrides) => {
      const { guest } = await startSeededServer();

      const response = await logIn(guest, overrides);

      expect(response).toMatchObject({
        status: 401,
        body: { code: 'INVALID_CREDENTIALS', message: 'customerNumber, username or password is incorrect' },
      });
    },
  );

  it('stores neither the password nor the tokens in plain text', async () => {
    const { guest, databases } = await startSeededServer();
    const { accessToken, refreshToken } = await createSession(guest);
    const secrets = [LOGIN.password, accessToken, ...refreshToken.split('.')];

    const databaseBytes = databases.commerce.$client.serialize();

    expect(secrets.filter((secret) => databaseBytes.includes(secret))).toEqual([]);
  });

  it('hashes the password with argon2id', async () => {
    const { databases } = await startSeededServer();

    const passwordHash = databases.commerce.$client.prepare('select password_hash from users').pluck().get();

    expect(passwordHash).toMatch('$argon2id$v=19$m=19456,t=2,p=1$');
  });
});

describe('login throttling', () => {
  it('refuses even the correct password after too many failures, in any spelling of the user name', async () => {
    const { guest } = await startSeededServer({ LOGIN_FAILURE_LIMIT: '2' });
    await logIn(guest, { username: 'ANNA', password: 'incorrect' });
    await logIn(guest, { username: ' anna', password: 'incorrect' });

    const response = await logIn(guest);

    expect(response).toMatchObject({ status: 429, body: { code: 'RATE_LIMITED' } });
  });

  it('throttles an unknown account like an existing one', async () => {
    const { guest } = await startSeededServer({ LOGIN_FAILURE_LIMIT: '1' });
    await logIn(guest, { username: 'unknown' });

    const response = await logIn(guest, { username: 'unknown' });

    expect(response.status).toBe(429);
  });

  it('does not count failures of another account', async () => {
    const { guest } = await startSeededServer({ LOGIN_FAILURE_LIMIT: '1' });
    await logIn(guest, { username: 'unknown' });

    const response = await logIn(guest);

    expect(response.status).toBe(200);
  });

  it.each([
    { address: '192.0.2.1', expected: 429 },
    { address: '192.0.2.2', expected: 200 },
  ])(
    'answers $address with $expected after 192.0.2.1 failed on ten accounts',
    async ({ address, expected }) => {
      const { guest } = await startSeededServer({ LOGIN_FAILURE_LIMIT: '1', TRUST_PROXY: '1' });
      for (let index = 0; index < 10; index++) {
        await logIn(guest, { username: `user-${index}` }).set('X-Forwarded-For', '192.0.2.1');
      }

      const response = await logIn(guest).set('X-Forwarded-For', address);

      expect(response.status).toBe(expected);
    },
  );
});
