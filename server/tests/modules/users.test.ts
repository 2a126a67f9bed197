import { describe, expect, it } from 'vitest';
import {
  createSession,
  getBody,
  listInvalidFields,
  LOGIN,
  logIn,
  saveBranch,
  startSeededServer,
} from '../support/builders';
import { type Client, startTestServer } from '../support/test-server';

const NEW_PASSWORD = 'battery staple';

function changePassword(client: Client, currentPassword = LOGIN.password) {
  return client.put('/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });
}

function saveUser(erp: Client, fields: object) {
  return erp.put('/integration/customers/0815/users/anna').send({ defaultBranchId: 'kassel', ...fields });
}

describe('PATCH /me', () => {
  it('changes the given settings only', async () => {
    const { client, erp } = await startSeededServer();
    await saveBranch(erp, 'fulda');
    await client.patch('/me').send({ trackingConsent: true });

    await client.patch('/me').send({ defaultBranchId: 'fulda' });

    expect(await getBody(client, '/me')).toMatchObject({
      defaultBranchId: 'fulda',
      trackingConsent: true,
      biometricEnabled: false,
    });
  });

  it('ignores fields that are not settings', async () => {
    const { client } = await startSeededServer();

    const response = await client.patch('/me').send({ customerNumber: '4711' });

    expect(response.body.customerNumber).toBe('0815');
  });

  it('refuses an unknown branch', async () => {
    const { client } = await startSeededServer();

    const response = await client.patch('/me').send({ defaultBranchId: 'unknown' });

    expect(listInvalidFields(response)).toEqual(['defaultBranchId']);
  });
});

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const { client, guest } = await startSeededServer();

    await changePassword(client);

    expect(await logIn(guest)).toHaveProperty('status', 401);
    expect(await logIn(guest, { password: NEW_PASSWORD })).toHaveProperty('status', 200);
  });

  it('revokes every session but the current one', async () => {
    const { client, guest, createClient } = await startSeededServer();
    const otherSession = await createSession(guest);

    await changePassword(client);

    expect(await client.get('/me')).toHaveProperty('status', 200);
    expect(await createClient(otherSession.accessToken).get('/me')).toHaveProperty('status', 401);
  });

  it('answers an incorrect current password with 422, which triggers no token refresh', async () => {
    const { client } = await startSeededServer();

    const response = await changePassword(client, 'incorrect');

    expect(response).toMatchObject({ status: 422, body: { code: 'INCORRECT_PASSWORD' } });
  });

  it('throttles failures', async () => {
    const { client } = await startSeededServer({ LOGIN_FAILURE_LIMIT: '1' });
    await changePassword(client, 'incorrect');

    const response = await changePassword(client);

    expect(response.status).toBe(429);
  });
});

describe('PUT /integration/customers/{customerNumber}/users/{username}', () => {
  it.each([{ password: NEW_PASSWORD }, { isDisabled: true }])(
    'revokes the sessions for %o',
    async (fields) => {
      const { client, erp } = await startSeededServer();

      await saveUser(erp, fields).expect(204);

      expect(await client.get('/me')).toHaveProperty('status', 401);
    },
  );

  it.each([{}, { password: LOGIN.password }, { isDisabled: false }])(
    'keeps the sessions for %o',
    async (fields) => {
      const { client, erp } = await startSeededServer();

      await saveUser(erp, fields).expect(204);

      expect(await client.get('/me')).toHaveProperty('status', 200);
    },
  );

  it.each([
    { erpBranchId: 'kassel', expected: 'fulda' },
    { erpBranchId: 'erfurt', expected: 'erfurt' },
  ])(
    'gives $expected for $erpBranchId after the user changed from kassel to fulda',
    async ({ erpBranchId, expected }) => {
      const { client, erp } = await startSeededServer();
      await saveBranch(erp, 'fulda');
      await saveBranch(erp, 'erfurt');
      await client.patch('/me').send({ defaultBranchId: 'fulda' });

      await saveUser(erp, { defaultBranchId: erpBranchId }).expect(204);

      expect(await getBody(client, '/me')).toHaveProperty('defaultBranchId', expected);
    },
  );

  it('keeps a user disabled when only the password changes', async () => {
    const { guest, erp } = await startSeededServer();
    await saveUser(erp, { isDisabled: true });

    await saveUser(erp, { password: NEW_PASSWORD }).expect(204);

    expect(await logIn(guest, { password: NEW_PASSWORD })).toHaveProperty('status', 401);
  });

  it('answers 404 for an unknown customer', async () => {
    const { erp } = await startTestServer();

    const response = await saveUser(erp, {});

    expect(response.status).toBe(404);
  });
});
