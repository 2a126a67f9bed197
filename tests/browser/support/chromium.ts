import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromiumOnPath() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return directories
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
}

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');

  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-sync',
    ],
  };
}
