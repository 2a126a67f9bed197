import { describe, expect, it } from 'vitest';
import { getBody, listInvalidFields, startSeededServer } from '../support/builders';
import { startTestServer } from '../support/test-server';

const EVENT = { name: 'search', occurredAt: '2027-03-15T08:59:00.000Z', properties: { resultCount: 3 } };

describe('POST /analytics/events', () => {
  it("delivers events to the integration feed without the sender's identity", async () => {
    const { client, erp } = await startSeededServer();

    await client.post('/analytics/events').send({ installationId: 'random-id', events: [EVENT] });

    const { items } = await getBody(erp, '/integration/analytics/events');
    expect(items).toEqual([{ ...EVENT, id: 1, installationId: 'random-id' }]);
  });

  it('refuses more than 100 events', async () => {
    const { guest } = await startTestServer();
    const events = Array.from({ length: 101 }, () => EVENT);

    const response = await guest.post('/analytics/events').send({ installationId: 'random-id', events });

    expect(listInvalidFields(response)).toEqual(['events']);
  });
});
