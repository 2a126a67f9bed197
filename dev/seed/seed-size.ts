import path from 'node:path';

import { z } from 'zod';

const seedSizeSchema = z.enum(['small', 'default', 'full']);

export type SeedSize = z.infer<typeof seedSizeSchema>;

export function parseSeedSize(value = 'default'): SeedSize {
  const { data: size } = seedSizeSchema.safeParse(value);
  if (size === undefined) {
    throw new Error(`Invalid option: size=${value}, expected one of ${seedSizeSchema.options.join(', ')}`);
  }
  return size;
}

/** Each size has its own directory, so that switching sizes deletes nothing. */
export function getDefaultDataDirectory(size: SeedSize): string {
  return path.join('.data', size);
}
