import { describe, expect, it } from 'vitest';
import { ADDRESS, getBody, startSeededServer } from '../support/builders';

const SITE = { name: 'Site A', street: 'Ringstr. 1', postcode: '01067', city: 'Dresden' };

describe('addresses', () => {
  it("lists an added address after the ERP's", async () => {
    const { client } = await startSeededServer();

    const { body: site } = await client.post('/addresses').send(SITE).expect(201);

    expect(await getBody(client, '/addresses')).toEqual({ items: [ADDRESS, { ...SITE, id: site.id }] });
  });

  it('adds no duplicate for a retried request', async () => {
    const { client } = await startSeededServer();
    await client.post('/addresses').send(SITE);

    await client.post('/addresses').send(SITE).expect(201);

    expect(await getBody(client, '/addresses')).toHaveProperty('items.length', 2);
  });

  it('keeps added addresses when the ERP replaces its own', async () => {
    const { client, erp } = await startSeededServer();
    await client.post('/addresses').send(SITE);

    await erp.put('/integration/customers/0815').send({ companyName: 'Brandt', addresses: [] });

    expect(await getBody(client, '/addresses')).toMatchObject({ items: [SITE] });
  });

  it('keeps all addresses when the ERP omits them', async () => {
    const { client, erp } = await startSeededServer();

    await erp.put('/integration/customers/0815').send({ companyName: 'Brandt' }).expect(204);

    expect(await getBody(client, '/addresses')).toEqual({ items: [ADDRESS] });
  });
});
