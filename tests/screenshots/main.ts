import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory || outputDirectory.startsWith('-')) {
  console.error('Usage: npm run capture-screenshots -- <output directory> [Playwright arguments]');
  process.exit(1);
}

const { status } = spawnSync('npx', ['playwright', 'test', `--config=${__dirname}`, ...playwrightArguments], {
  stdio: 'inherit',
  env: {
    ...process.env,
    BROWSER_TEST_SEED_SIZE: 'default',
    SCREENSHOT_DIRECTORY: path.resolve(outputDirectory),
  },
});
process.exit(status ?? 1);
