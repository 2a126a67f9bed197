import { describe, expect, it } from 'vitest';
import { analyticsEvents } from '../../src/db/schema/analytics';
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

  it('keeps only the newest million events', async () => {
    const { guest, erp, databases } = await startTestServer();
    const storedEvents = [1, 2, 1_000_000].map((id) => ({ ...EVENT, id, installationId: 'random-id' }));
    databases.commerce.insert(analyticsEvents).values(storedEvents).run();

    await guest.post('/analytics/events').send({ installationId: 'random-id', events: [EVENT] });

    const { items } = await getBody(erp, '/integration/analytics/events');
    expect(items).toMatchObject([{ id: 2 }, { id: 1_000_000 }, { id: 1_000_001 }]);
  });

  it('refuses properties of more than 1,000 characters', async () => {
    const { guest } = await startTestServer();
    const properties = Object.fromEntries(Array.from({ length: 5 }, (_, key) => [key, 'x'.repeat(200)]));

    const response = await guest
      .post('/analytics/events')
      .send({ installationId: 'random-id', events: [{ ...EVENT, properties }] });

    expect(listInvalidFields(response)).toEqual(['events.0.properties']);
  });

  it('refuses more than 100 events', async () => {
    const { guest } = await startTestServer();
    const events = Array.from({ length: 101 }, () => EVENT);

    const response = await guest.post('/analytics/events').send({ installationId: 'random-id', events });

    expect(listInvalidFields(response)).toEqual(['events']);
  });
});
