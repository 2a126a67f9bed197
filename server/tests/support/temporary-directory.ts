import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a directory that is deleted when the current test finishes. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'ferrule-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
