import sharp from 'sharp';

import { getImageNames, renderIllustration, renderOfferImage } from './render-illustration';

describe('getImageNames', () => {
  it('returns the names of the full view and the close-up', () => {
    const names = getImageNames({ kind: 'fuseLink', rating: '35 A' });

    expect(names).toEqual(['fuse-link-35-a.webp', 'fuse-link-35-a-close-up.webp']);
  });

  it('sorts the options by name', () => {
    const [name] = getImageNames({ rating: 'B16', kind: 'circuitBreaker', poleCount: 1 });

    expect(name).toBe('circuit-breaker-1-b16.webp');
  });
});

describe('renderIllustration', () => {
  it('renders two transparent WebP squares of the given size', async () => {
    const images = await renderIllustration({ kind: 'sheathedCable', coreCount: 3 }, 32);

    const metadata = await Promise.all(images.map(({ bytes }) => sharp(bytes).metadata()));
    const expected = { format: 'webp', width: 32, height: 32, hasAlpha: true };
    expect(metadata).toMatchObject([expected, expected]);
  });

  it('accepts XML syntax characters in a rating', async () => {
    const images = await renderIllustration({ kind: 'contactor', rating: '<9 & 5' }, 32);

    expect(images).toHaveLength(2);
  });
});

describe('renderOfferImage', () => {
  it('renders a banner that is half as high as wide', async () => {
    const { bytes } = await renderOfferImage({ illustration: { kind: 'pliers' }, theme: 'plum' }, 64);

    expect(await sharp(bytes).metadata()).toMatchObject({ width: 64, height: 32 });
  });
});
