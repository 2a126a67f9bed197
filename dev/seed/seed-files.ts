import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const API_KEY_FILE_NAME = 'dev-api-key.txt';
const STATE_FILE_NAME = 'dev-seed.json';

const seedStateSchema = z.object({
  /** The position of the order feed after the seeded history. */
  orderFeedCursor: z.string(),
  /** The date that the validity of offers and open quotes is relative to. */
  referenceDate: z.iso.date(),
});

type SeedState = z.infer<typeof seedStateSchema>;

export function readApiKey(dataDirectory: string): string {
  return readFileSync(path.join(dataDirectory, API_KEY_FILE_NAME), 'utf8');
}

export function writeApiKey(dataDirectory: string, apiKey: string): void {
  writeFileSync(path.join(dataDirectory, API_KEY_FILE_NAME), apiKey);
}

/** The seed writes its state last, so the file marks a complete seed. */
export function isSeeded(dataDirectory: string): boolean {
  return existsSync(path.join(dataDirectory, STATE_FILE_NAME));
}

export function readSeedState(dataDirectory: string): SeedState {
  return seedStateSchema.parse(JSON.parse(readFileSync(path.join(dataDirectory, STATE_FILE_NAME), 'utf8')));
}

export function writeSeedState(dataDirectory: string, state: SeedState): void {
  writeFileSync(path.join(dataDirectory, STATE_FILE_NAME), JSON.stringify(state));
}
