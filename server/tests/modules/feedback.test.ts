import { describe, expect, it } from 'vitest';
import { feedback } from '../../src/db/schema/feedback';
import { getBody, listInvalidFields, startSeededServer } from '../support/builders';
import { startTestServer } from '../support/test-server';

const FEEDBACK = {
  category: 'idea',
  message: 'Please add cable drums.',
  appVersion: '1.0.0',
  sentAt: '2027-03-15T08:59:00.000Z',
} as const;

describe('POST /feedback', () => {
  it("delivers a guest's message to the integration feed", async () => {
    const { guest, erp } = await startTestServer();

    await guest.post('/feedback').send(FEEDBACK).expect(204);

    expect(await getBody(erp, '/integration/feedback')).toEqual({
      items: [{ ...FEEDBACK, id: 1, customerNumber: null, receivedAt: '2027-03-15T09:00:00.000Z' }],
      nextCursor: '1',
    });
  });

  it('keeps only the newest 100,000 messages', async () => {
    const { guest, erp, databases } = await startTestServer();
    const storedMessages = [1, 2, 100_000].map((id) => ({ ...FEEDBACK, id, receivedAt: FEEDBACK.sentAt }));
    databases.commerce.insert(feedback).values(storedMessages).run();

    await guest.post('/feedback').send(FEEDBACK);

    const { items } = await getBody(erp, '/integration/feedback');
    expect(items).toMatchObject([{ id: 2 }, { id: 100_000 }, { id: 100_001 }]);
  });

  it('records the customer of a signed-in sender', async () => {
    const { client, erp } = await startSeededServer();

    await client.post('/feedback').send(FEEDBACK);

    expect(await getBody(erp, '/integration/feedback')).toMatchObject({
      items: [{ customerNumber: '0815' }],
    });
  });

  it.each([9, 2001])('refuses a message of %d characters', async (length) => {
    const { guest } = await startTestServer();

    const response = await guest.post('/feedback').send({ ...FEEDBACK, message: 'x'.repeat(length) });

    expect(listInvalidFields(response)).toEqual(['message']);
  });
});
