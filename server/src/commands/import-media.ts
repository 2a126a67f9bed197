import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Command } from 'commander';
import { z } from 'zod';
import { parseConfig } from '../config';
import { IMAGE_EXTENSION_PATTERN, imageNameSchema, MAX_IMAGE_BYTES } from '../modules/media/schemas';
import { MediaService } from '../modules/media/service';

export function registerImportMedia(program: Command): void {
  program
    .command('import-media')
    .description('store each image of a directory under its file name')
    .argument('<directory>', 'directory of AVIF, GIF, JPEG, PNG or WebP files')
    .action(importMedia);
}

async function importMedia(directory: string): Promise<void> {
  const media = new MediaService(parseConfig(process.env).dataDirectory);
  const fileNames = await readdir(directory);
  const imageNames = fileNames.filter((name) => IMAGE_EXTENSION_PATTERN.test(name) && !name.startsWith('.'));

  const failures: string[] = [];
  for (const name of imageNames) {
    await importImage(media, path.join(directory, name)).catch((error: unknown) =>
      failures.push(`${name}: ${String(error)}`),
    );
  }

  console.log(`Images stored: ${imageNames.length - failures.length}`);
  console.log(`Other files and directories skipped: ${fileNames.length - imageNames.length}`);
  if (failures.length > 0) throw new Error(`Images refused: ${failures.length}\n${failures.join('\n')}`);
}

async function importImage(media: MediaService, filePath: string): Promise<void> {
  const name = imageNameSchema.safeParse(path.basename(filePath));
  if (!name.success) throw new Error(z.prettifyError(name.error));
  const { size } = await stat(filePath);
  if (size > MAX_IMAGE_BYTES) throw new Error(`File size ${size} exceeds ${MAX_IMAGE_BYTES} bytes`);
  await media.saveImage(name.data, await readFile(filePath));
}
