const { execFileSync } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Seeds one data directory. Each test file's server runs on its own copy of it. */
module.exports = function seedTestData() {
  const testDirectory = mkdtempSync(join(tmpdir(), 'ferrule-jest-'));
  const seedArguments = ['--data-directory', join(testDirectory, 'seed'), '--size', 'small'];
  execFileSync(process.execPath, ['--import', 'tsx', 'dev/seed/main.ts', ...seedArguments]);
  process.env.FERRULE_TEST_DIRECTORY = testDirectory;
  process.env.TZ = 'Europe/Berlin';
};
