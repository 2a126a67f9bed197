import sharp from 'sharp';

import { composeCloseUp, composeFullView, composeOfferBanner } from './compositions';
import { drawIllustration } from './draw-illustration';
import type { Illustration, OfferTheme } from './illustration';

type RenderedImage = { name: string; bytes: Buffer };
type OfferArtwork = { illustration: Illustration; theme: OfferTheme };

const DEFAULT_IMAGE_SIZE = 720;
const DEFAULT_OFFER_WIDTH = 1200;

/** In lossless mode `quality` sets the compression effort. At its minimum this is faster than lossy mode. */
const WEBP_OPTIONS = { lossless: true, quality: 1, effort: 0 };

/** Joins the kind and the option values, sorted by option name: "circuit-breaker-1-b16". */
function getSlug({ kind, ...options }: Illustration): string {
  const values = Object.entries(options)
    .toSorted(([firstName], [secondName]) => firstName.localeCompare(secondName))
    .map(([, value]) => String(value));
  return [kind, ...values]
    .join('-')
    .replaceAll(/([a-z])([A-Z])/g, '$1-$2')
    .replaceAll(/\W+/g, '-')
    .toLowerCase();
}

async function renderImage(name: string, svg: string): Promise<RenderedImage> {
  const bytes = await sharp(Buffer.from(svg)).webp(WEBP_OPTIONS).toBuffer();
  return { name, bytes };
}

export function getImageNames(illustration: Illustration): [fullView: string, closeUp: string] {
  const slug = getSlug(illustration);
  return [`${slug}.webp`, `${slug}-close-up.webp`];
}

export function getOfferImageName({ illustration, theme }: OfferArtwork): string {
  return `offer-${theme}-${getSlug(illustration)}.webp`;
}

/** Renders the images of `getImageNames` as transparent squares of `size` pixels. */
export function renderIllustration(
  illustration: Illustration,
  size = DEFAULT_IMAGE_SIZE,
): Promise<RenderedImage[]> {
  const drawing = drawIllustration(illustration);
  const [fullViewName, closeUpName] = getImageNames(illustration);
  return Promise.all([
    renderImage(fullViewName, composeFullView(drawing, size)),
    renderImage(closeUpName, composeCloseUp(drawing, size)),
  ]);
}

/** Renders a 2:1 banner of `width` pixels. */
export function renderOfferImage(artwork: OfferArtwork, width = DEFAULT_OFFER_WIDTH): Promise<RenderedImage> {
  const svg = composeOfferBanner(drawIllustration(artwork.illustration), artwork.theme, width);
  return renderImage(getOfferImageName(artwork), svg);
}
