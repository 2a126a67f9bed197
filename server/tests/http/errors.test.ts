import { describe, expect, it } from 'vitest';
import { listInvalidFields, startSeededServer } from '../support/builders';
import { startTestServer } from '../support/test-server';

describe('error responses', () => {
  it('name every invalid field', async () => {
    const { guest } = await startTestServer();

    const response = await guest.post('/auth/login').send({ customerNumber: 815, username: 'anna' });

    expect(listInvalidFields(response)).toEqual(['customerNumber', 'password']);
  });

  it.each(['{"customerNumber":', '[]'])('name the body when it is %s', async (body) => {
    const { guest } = await startTestServer();

    const response = await guest.post('/auth/login').type('json').send(body);

    expect(listInvalidFields(response)).toEqual(['body']);
  });

  it('name the path when its percent-encoding is malformed', async () => {
    const { guest } = await startTestServer();

    const response = await guest.get('/media/%E0%A4');

    expect(listInvalidFields(response)).toEqual(['path']);
  });

  it('state the limit of a body that is too large', async () => {
    const { guest } = await startTestServer();

    const response = await guest.post('/feedback').send({ message: 'x'.repeat(70_000) });

    expect(response).toMatchObject({
      status: 413,
      body: { code: 'PAYLOAD_TOO_LARGE', message: 'Request body exceeds 65536 bytes' },
    });
  });

  it('are JSON for an unknown route', async () => {
    const { guest } = await startTestServer();

    const response = await guest.get('/unknown');

    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });

  it('leave the cause of an unexpected error to the log', async () => {
    const { client, databases, logLines } = await startSeededServer();
    databases.catalog.$client.close();

    const response = await client.get('/categories');

    expect(response.body).toEqual({ code: 'INTERNAL_ERROR', message: 'Internal server error' });
    expect(logLines.join('')).toContain('The database connection is not open');
  });
});
