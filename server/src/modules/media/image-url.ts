import type { ProductRow } from '../../db/schema/catalog';

export const PREVIEW_IMAGE_COUNT = 4;

export function getImageUrl(imageName: string): string {
  return `/media/${encodeURIComponent(imageName)}`;
}

export function getMainImageUrl({ imageNames: [imageName] }: ProductRow): string | null {
  return imageName === undefined ? null : getImageUrl(imageName);
}

/** Selects the first few distinct images, for a list row that stands for many products. */
export function selectPreviewImageUrls(imageUrls: (string | null)[]): string[] {
  return [...new Set(imageUrls)].filter((imageUrl) => imageUrl !== null).slice(0, PREVIEW_IMAGE_COUNT);
}
