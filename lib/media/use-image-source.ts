import { useAppServices } from '../services/services-context';

/** The thumbnail widths that the server renders, in pixels. */
export type ImageWidth = 160 | 320 | 640 | 1280;

/** Resolves an image URL from the API against the API's address. */
export function useImageSource(imageUrl: string | null | undefined, width: ImageWidth): string | null {
  const { apiBaseUrl } = useAppServices();
  if (!imageUrl) return null;
  return imageUrl.startsWith('/') ? `${apiBaseUrl}${imageUrl}?width=${width}` : imageUrl;
}
