import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { NotFoundError, ValidationError } from '../../http/errors';
import { getDataPaths } from '../../paths';
import { imageNameSchema } from './schemas';

const MAX_IMAGE_PIXELS = 50_000_000;
const MAX_WEBP_HEIGHT = 16_383;
const VALIDATION_WIDTH = 16;

// sharp reports AVIF as `heif`.
const RASTER_FORMATS = new Set(['gif', 'heif', 'jpeg', 'png', 'webp']);

export class MediaService {
  private readonly paths;
  private readonly pendingThumbnails = new Map<string, Promise<void>>();

  constructor(dataDirectory: string) {
    this.paths = getDataPaths(dataDirectory);
  }

  /** Stores `bytes` unchanged. `name` has to satisfy `imageNameSchema`. */
  async saveImage(name: string, bytes: Buffer): Promise<void> {
    await assertDecodable(bytes);
    const { originalPath, thumbnailDirectory } = this.getStoragePaths(name);
    await writeFileAtomically(originalPath, bytes);
    await rm(thumbnailDirectory, { recursive: true, force: true });
  }

  /** Returns the path of the original or, with `width`, of a thumbnail that is rendered on first use. */
  async getImagePath(name: string, width?: number): Promise<string> {
    const { originalPath, thumbnailDirectory } = this.getStoragePaths(name);
    const stats =
      imageNameSchema.safeParse(name).success && statSync(originalPath, { throwIfNoEntry: false });
    if (!stats) throw new NotFoundError('Image', name);
    if (width === undefined) return originalPath;

    // With the modification time in the path, a replaced original never gets an old thumbnail.
    const thumbnailPath = path.join(thumbnailDirectory, `${stats.mtimeMs}-${width}.webp`);
    if (!existsSync(thumbnailPath)) await this.createThumbnailOnce(originalPath, thumbnailPath, width);
    return thumbnailPath;
  }

  private getStoragePaths(name: string): { originalPath: string; thumbnailDirectory: string } {
    // File names from macOS have decomposed umlauts, and catalogs have composed ones.
    const fileName = name.normalize();
    return {
      originalPath: path.join(this.paths.mediaDirectory, fileName),
      thumbnailDirectory: path.join(this.paths.thumbnailDirectory, fileName),
    };
  }

  private createThumbnailOnce(originalPath: string, thumbnailPath: string, width: number): Promise<void> {
    const pendingThumbnail =
      this.pendingThumbnails.get(thumbnailPath) ??
      readFile(originalPath)
        .then((original) => renderThumbnail(original, width))
        .then((thumbnail) => writeFileAtomically(thumbnailPath, thumbnail))
        .finally(() => this.pendingThumbnails.delete(thumbnailPath));
    this.pendingThumbnails.set(thumbnailPath, pendingThumbnail);
    return pendingThumbnail;
  }
}

function renderThumbnail(original: Buffer, width: number): Promise<Buffer> {
  return sharp(original, { limitInputPixels: MAX_IMAGE_PIXELS, autoOrient: true, failOn: 'error' })
    .resize({ width, height: MAX_WEBP_HEIGHT, fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
}

async function assertDecodable(bytes: Buffer): Promise<void> {
  try {
    const { format } = await sharp(bytes).metadata();
    if (!RASTER_FORMATS.has(format)) throw new Error(`Unsupported format ${format}`);
    await renderThumbnail(bytes, VALIDATION_WIDTH);
  } catch (error) {
    const message = `Expected a complete image of at most ${MAX_IMAGE_PIXELS} pixels (${String(error)})`;
    throw new ValidationError({ field: 'image', message });
  }
}

async function writeFileAtomically(filePath: string, bytes: Buffer): Promise<void> {
  const directory = path.dirname(filePath);
  const temporaryPath = path.join(directory, `.${randomUUID()}.tmp`);
  await mkdir(directory, { recursive: true });
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, filePath);
}
