import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createPng, getBody, listInvalidFields } from '../support/builders';
import { type Client, startTestServer } from '../support/test-server';
import { createTemporaryDirectory } from '../support/temporary-directory';

function saveImage(erp: Client, bytes: Buffer, name = 'cable.png') {
  return erp.put(`/integration/media/${name}`).type('image/png').send(bytes);
}

async function getThumbnailMetadata(guest: Client, width: number) {
  return sharp(await getBody(guest, '/media/cable.png', { width })).metadata();
}

describe('GET /media/{name}', () => {
  it('sends the original unchanged and lets it be cached', async () => {
    const { guest, erp } = await startTestServer();
    const bytes = await createPng(8);
    await saveImage(erp, bytes);

    const response = await guest.get('/media/cable.png');

    expect(response).toMatchObject({
      body: bytes,
      headers: { 'content-type': 'image/png', 'cache-control': 'public, max-age=86400' },
    });
  });

  it.each([
    { width: 160, expected: { width: 160, height: 80 } },
    { width: 640, expected: { width: 400, height: 200 } },
  ])('fits a 400 × 200 image to width $width without enlarging it', async ({ width, expected }) => {
    const { guest, erp } = await startTestServer();
    await saveImage(erp, await createPng(400, 200));

    const metadata = await getThumbnailMetadata(guest, width);

    expect(metadata).toMatchObject({ ...expected, format: 'webp' });
  });

  it('renders a new thumbnail after the image is replaced', async () => {
    const { guest, erp } = await startTestServer();
    await saveImage(erp, await createPng(400, 200));
    await getThumbnailMetadata(guest, 160);

    await saveImage(erp, await createPng(400, 400));

    expect(await getThumbnailMetadata(guest, 160)).toMatchObject({ height: 160 });
  });

  it('works in a data directory whose name starts with a dot', async () => {
    const { guest, erp } = await startTestServer({
      DATA_DIRECTORY: path.join(createTemporaryDirectory(), '.data'),
    });
    await saveImage(erp, await createPng(8));

    const response = await guest.get('/media/cable.png');

    expect(response.status).toBe(200);
  });

  it('finds an image that was stored with a decomposed umlaut in its name', async () => {
    const { guest, erp } = await startTestServer();
    await saveImage(erp, await createPng(8), 'gru%CC%88n.png');

    const response = await guest.get('/media/gr%C3%BCn.png');

    expect(response.status).toBe(200);
  });

  it('refuses a width outside the fixed set', async () => {
    const { guest } = await startTestServer();

    const response = await guest.get('/media/cable.png?width=161');

    expect(listInvalidFields(response)).toEqual(['width']);
  });

  it.each(['unknown.png', '..%2Fcommerce.db', '..%2Fmedia%2Fcable.png'])(
    'answers 404 for %s',
    async (name) => {
      const { guest, erp } = await startTestServer();
      await saveImage(erp, await createPng(8));

      const response = await guest.get(`/media/${name}`);

      expect(response.status).toBe(404);
    },
  );
});

describe('PUT /integration/media/{name}', () => {
  it.each(['..%2Fcable.png', 'cable.html'])('refuses the name %s', async (name) => {
    const { erp } = await startTestServer();

    const response = await saveImage(erp, await createPng(8), name);

    expect(listInvalidFields(response)).toEqual(['name']);
  });

  it.each([
    ['text', () => Buffer.from('not an image')],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['a truncated image', async () => (await createPng(400)).subarray(0, 200)],
    ['more than 50 million pixels', () => createPng(7100)],
  ])('refuses %s', async (_description, createBytes) => {
    const { erp } = await startTestServer();

    const response = await saveImage(erp, await createBytes());

    expect(listInvalidFields(response)).toEqual(['image']);
  });

  it('refuses more than 20 MB', async () => {
    const { erp } = await startTestServer();

    const response = await saveImage(erp, Buffer.alloc(20 * 1024 * 1024 + 1));

    expect(response.status).toBe(413);
  });
});
