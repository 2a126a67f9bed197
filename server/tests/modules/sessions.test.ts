import { describe, expect, it } from 'vitest';
import { createSession, getBody, startSeededServer } from '../support/builders';
import type { Client } from '../support/test-server';

function refreshSession(guest: Client, { refreshToken }: { refreshToken: string }) {
  return guest.post('/auth/refresh').send({ refreshToken });
}

describe('access token', () => {
  it.each([
    { time: '2027-03-15T09:14:59Z', expected: 200 },
    { time: '2027-03-15T09:15:00Z', expected: 401 },
  ])('from 09:00 is answered with $expected at $time', async ({ time, expected }) => {
    const { client, clock } = await startSeededServer();
    clock.setTime(time);

    const response = await client.get('/me');

    expect(response.status).toBe(expected);
  });
});

describe('POST /auth/refresh', () => {
  it('issues a working access token', async () => {
    const { guest, clock, createClient } = await startSeededServer();
    const session = await createSession(guest);
    clock.setTime('2027-03-16T09:00:00Z');

    const { body: successor } = await refreshSession(guest, session);

    expect(await getBody(createClient(successor.accessToken), '/me')).toMatchObject({ username: 'anna' });
  });

  it('accepts the same token again while its responses get lost', async () => {
    const { guest } = await startSeededServer();
    const session = await createSession(guest);
    await refreshSession(guest, session);
    await refreshSession(guest, session);

    const response = await refreshSession(guest, session);

    expect(response.status).toBe(200);
  });

  it('invalidates the unused successor on a retry', async () => {
    const { guest } = await startSeededServer();
    const session = await createSession(guest);
    const { body: unusedSuccessor } = await refreshSession(guest, session);
    await refreshSession(guest, session);

    const response = await refreshSession(guest, unusedSuccessor);

    expect(response).toMatchObject({ status: 401, body: { code: 'INVALID_REFRESH_TOKEN' } });
  });

  it('revokes the session when a token is reused after its successor was used', async () => {
    const { guest } = await startSeededServer();
    const first = await createSession(guest);
    const { body: second } = await refreshSession(guest, first);
    const { body: third } = await refreshSession(guest, second).expect(200);
    await refreshSession(guest, first).expect(401);

    const response = await refreshSession(guest, third);

    expect(response.status).toBe(401);
  });

  it.each([
    { time: '2027-05-14T08:59:59Z', expected: 200 },
    { time: '2027-05-14T09:00:00Z', expected: 401 },
  ])('answers a token of 15 March with $expected at $time', async ({ time, expected }) => {
    const { guest, clock } = await startSeededServer();
    const session = await createSession(guest);
    clock.setTime(time);

    const response = await refreshSession(guest, session);

    expect(response.status).toBe(expected);
  });

  it('does not extend the lifetime of the previous token', async () => {
    const { guest, clock } = await startSeededServer();
    const session = await createSession(guest);
    clock.setTime('2027-05-13T09:00:00Z');
    await refreshSession(guest, session).expect(200);
    clock.setTime('2027-05-15T09:00:00Z');

    const response = await refreshSession(guest, session);

    expect(response.status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens', async () => {
    const { guest, createClient } = await startSeededServer();
    const session = await createSession(guest);

    await guest.post('/auth/logout').send({ refreshToken: session.refreshToken }).expect(204);

    expect(await createClient(session.accessToken).get('/me')).toHaveProperty('status', 401);
    expect(await refreshSession(guest, session)).toHaveProperty('status', 401);
  });

  it("keeps the user's other sessions", async () => {
    const { guest, client } = await startSeededServer();
    const { refreshToken } = await createSession(guest);

    await guest.post('/auth/logout').send({ refreshToken }).expect(204);

    expect(await client.get('/me')).toHaveProperty('status', 200);
  });
});
