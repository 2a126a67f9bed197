import { describe, expect, it } from 'vitest';
import { quickOrderResultSchema } from '../../src/modules/quick-order/schemas';
import {
  BREAKER,
  CABLE,
  createPng,
  importProducts,
  listInvalidFields,
  startSeededServer,
} from '../support/builders';
import type { Client } from '../support/test-server';
import { createRowsXml, createWorkbook } from '../support/workbook';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const CONNECTOR = {
  articleNumber: '048210',
  name: 'Lever connector',
  manufacturer: 'Klemmwerk',
  manufacturerPartNo: '221-413',
  ean: '9521234543213',
  listPrice: '0.31',
  packSize: '50',
};

/** Starts a server with `BREAKER`, `CABLE`, `CONNECTOR` and `products`, and returns a signed-in client. */
async function createClient(...products: Record<string, string>[]) {
  const server = await startSeededServer();
  await importProducts(server, [CONNECTOR, ...products]);
  return server.client;
}

function sendList(client: Client, body: string | Buffer, contentType = 'text/plain') {
  return client.post('/quick-order/resolve').type(contentType).send(body);
}

async function resolveRows(client: Client, body: string | Buffer, contentType?: string) {
  const response = await sendList(client, body, contentType).expect(200);
  return quickOrderResultSchema.parse(response.body).rows;
}

describe('POST /quick-order/resolve', () => {
  it('rounds a quantity up to whole packs', async () => {
    const client = await createClient();

    const rows = await resolveRows(client, '048210;120', 'text/csv');

    expect(rows).toMatchObject([{ identifier: '048210', requestedQty: 120, qty: 150 }]);
  });

  it('matches 68 of 70 rows and reports the other two with their row numbers', async () => {
    const client = await createClient();
    const breakerLines = Array.from({ length: 67 }, () => `${BREAKER.articleNumber};3`);
    const lines = ['048210;120', '99999999;1', ...breakerLines, `${BREAKER.articleNumber};100000`];

    const rows = await resolveRows(client, `\uFEFF${lines.join('\r\n')}\r\n`, 'text/csv');

    expect(rows.filter((row) => row.status === 'matched')).toHaveLength(68);
    expect(rows.filter((row) => row.status !== 'matched')).toMatchObject([
      { rowNumber: 2, status: 'notFound' },
      { rowNumber: 70, status: 'invalid', problem: 'quantityTooLarge' },
    ]);
  });

  it.each([
    ['an EAN', '9 521234 543213'],
    ['a part number', '221-413'],
    ['an article number without its leading zero', '48210'],
  ])('matches %s', async (_name, identifier) => {
    const rows = await resolveRows(await createClient(), `100x ${identifier}`);

    expect(rows).toMatchObject([{ status: 'matched', qty: 100, candidates: [{ articleNumber: '048210' }] }]);
  });

  it('asks to confirm free text even if only one product fits', async () => {
    const rows = await resolveRows(await createClient(), '100m nym 3x1,5');

    expect(rows).toMatchObject([
      {
        status: 'ambiguous',
        candidates: [{ articleNumber: CABLE.articleNumber, stock: { branchId: 'kassel' } }],
      },
    ]);
  });

  it("converts packs by each candidate's pack size", async () => {
    const client = await createClient({ ...CONNECTOR, articleNumber: '048211', packSize: '500' });

    const rows = await resolveRows(client, `${CONNECTOR.ean}, 2 Pack`);

    expect(rows).toMatchObject([{ status: 'ambiguous', candidates: [{ qty: 100 }, { qty: 1000 }] }]);
  });

  it('does not convert packs of a product that is sold by the pack', async () => {
    const client = await createClient({
      articleNumber: '700100',
      name: 'Tape',
      unit: 'Rolle',
      packSize: '10',
    });

    expect(await resolveRows(client, '20 Rollen 700100')).toMatchObject([{ qty: 20 }]);
  });

  it.each([
    ['multiplies rings by their stated length', '2 Ringe nym 3x1,5 100m', { qty: 200 }],
    ['multiplies rings in a table too', 'Item;Qty;Unit\nnym 3x1,5 100m;2;Ringe', { qty: 200 }],
    ['multiplies a length in a quantity cell', 'Item;Qty\nnym 3x1,5;2x100m', { qty: 200 }],
    ['converts kilometers', 'Item;Qty;Unit\nnym 3x1,5;0,5;km', { qty: 500 }],
    ['takes one pack if no quantity is given', '048210', { status: 'matched', requestedQty: null, qty: 50 }],
    ['reduces 99,990 to whole packs', '048210 99990', { status: 'matched', qty: 99_950 }],
    ['refuses packs whose content exceeds the maximum', '2000 Pack 048210', { problem: 'quantityTooLarge' }],
    [
      'asks to confirm a length of a product that is sold by the piece',
      '100m 048210',
      { status: 'ambiguous' },
    ],
    [
      'offers both readings of 1,000',
      '048210 1,000',
      { status: 'invalid', qty: null, qtyOptions: [1, 1000] },
    ],
    ['reports an EAN that a spreadsheet has rounded', '9,52123E+12;5', { problem: 'roundedIdentifier' }],
    ['keeps a line that names no product', 'Guten Morgen', { status: 'notFound', rawText: 'Guten Morgen' }],
  ])('%s', async (_name, line, expectedRow) => {
    expect(await resolveRows(await createClient(), line)).toMatchObject([expectedRow]);
  });

  it("searches the description beside another supplier's article number", async () => {
    const list = 'Artikelnummer;Bezeichnung;Menge\nXY900123;Lever connector;50';

    const rows = await resolveRows(await createClient(), list);

    expect(rows).toMatchObject([{ status: 'ambiguous', candidates: [{ articleNumber: '048210' }] }]);
  });

  it.each([
    ['an article number', `Hersteller-Nr.;Menge\n${BREAKER.articleNumber};5`],
    ['the part number of another manufacturer', 'Hersteller;Typ;Menge\nNorkab;221-413;5'],
  ])('does not match a part number that equals %s', async (_name, list) => {
    expect(await resolveRows(await createClient(), list)).toMatchObject([{ status: 'ambiguous' }]);
  });

  it('offers the successor of a discontinued product without matching it', async () => {
    const client = await createClient({
      articleNumber: '048200',
      name: 'Old connector',
      isDiscontinued: 'true',
      successorArticleNumber: '048210',
    });

    expect(await resolveRows(client, '048200 50')).toMatchObject([
      { status: 'invalid', problem: 'discontinued', candidates: [{ articleNumber: '048210', qty: 50 }] },
    ]);
  });

  it.each([
    ['a workbook', createWorkbook(createRowsXml([[48_210, 100]])), XLSX_TYPE],
    ['a CSV file that is labelled as Excel', Buffer.from('048210;100'), 'application/vnd.ms-excel'],
  ])('reads %s', async (_name, bytes, contentType) => {
    const rows = await resolveRows(await createClient(), bytes, contentType);

    expect(rows).toMatchObject([{ status: 'matched', qty: 100 }]);
  });

  it('accepts 2,000 rows below a header', async () => {
    const list = `Artikel;Menge\n${'048210;50\n'.repeat(2000)}`;

    expect(await resolveRows(await createClient(), list)).toHaveLength(2000);
  });

  it('refuses 2,001 rows', async () => {
    const response = await sendList(await createClient(), '048210;50\n'.repeat(2001));

    expect(response.body).toEqual({ code: 'PAYLOAD_TOO_LARGE', message: 'The list has more than 2000 rows' });
  });

  it('refuses a ninth list while eight of the same user are running', async () => {
    const client = await createClient();
    const list = '048210;50\n'.repeat(2000);

    const responses = await Promise.all(Array.from({ length: 9 }, () => sendList(client, list)));

    expect(responses.filter((response) => response.status === 429)).toHaveLength(1);
  });

  it('accepts any number of lists one after another', async () => {
    const client = await createClient();
    for (let count = 0; count < 8; count++) await sendList(client, '048210;50');

    expect(await resolveRows(client, '048210;50')).toHaveLength(1);
  });

  it('refuses an image', async () => {
    const response = await sendList(await createClient(), await createPng(8), 'application/octet-stream');

    expect(listInvalidFields(response)).toEqual(['body']);
  });
});
