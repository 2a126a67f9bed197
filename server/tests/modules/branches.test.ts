import { describe, expect, it } from 'vitest';
import { getBody, saveBranch, startSeededServer } from '../support/builders';

describe('branches', () => {
  it('are listed by name', async () => {
    const { client, erp } = await startSeededServer();
    await saveBranch(erp, 'north', { name: 'Bremen' });

    const { items } = await getBody(client, '/branches');

    expect(items).toMatchObject([{ name: 'Bremen' }, { name: 'Kassel' }]);
  });

  it('lose an optional field that the ERP no longer sends', async () => {
    const { client, erp } = await startSeededServer();
    await saveBranch(erp, 'kassel', { phone: '0561 1234' });

    await saveBranch(erp, 'kassel');

    expect(await getBody(client, '/branches')).toMatchObject({ items: [{ phone: null }] });
  });
});
