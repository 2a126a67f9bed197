import { describe, expect, it } from 'vitest';
import { BREAKER, CABLE, getBody, listInvalidFields, startSeededServer } from '../support/builders';
import { type Client, startTestServer } from '../support/test-server';

function saveOffer(erp: Client, overrides = {}) {
  const offer = {
    title: 'Spring offer',
    imageUrl: '/media/spring.webp',
    articleNumbers: [BREAKER.articleNumber],
    validUntil: '2027-03-31',
  };
  return erp.put('/integration/offers/spring').send({ ...offer, ...overrides });
}

describe('offers', () => {
  it.each([
    { validity: { validFrom: '2027-03-15', validUntil: '2027-03-15' }, expected: 1 },
    { validity: { validFrom: '2027-03-16' }, expected: 0 },
    { validity: { validUntil: '2027-03-14' }, expected: 0 },
  ])(
    'with $validity appear $expected times on the home screen of 15 March',
    async ({ validity, expected }) => {
      const { client, erp } = await startSeededServer();
      await saveOffer(erp, validity).expect(204);

      const { offers } = await getBody(client, '/home');

      expect(offers).toHaveLength(expected);
    },
  );

  it("list their known products in the ERP's order", async () => {
    const { client, erp } = await startSeededServer();
    await saveOffer(erp, { articleNumbers: [CABLE.articleNumber, 'unknown', BREAKER.articleNumber] });

    const { products } = await getBody(client, '/offers/spring');

    expect(products).toMatchObject([{ name: CABLE.name }, { name: BREAKER.name }]);
  });

  it('answer 404 after their deletion', async () => {
    const { client, erp } = await startSeededServer();
    await saveOffer(erp).expect(204);

    await erp.delete('/integration/offers/spring');

    expect(await client.get('/offers/spring')).toHaveProperty('status', 404);
  });

  it('cannot end before they start', async () => {
    const { erp } = await startTestServer();

    const response = await saveOffer(erp, { validFrom: '2027-04-01' });

    expect(listInvalidFields(response)).toEqual(['validFrom']);
  });
});
