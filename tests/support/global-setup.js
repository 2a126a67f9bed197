const { execFileSync } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { buildSync } = require('esbuild');

/** Bundles the development server and seeds one data directory, which each test file copies. */
module.exports = function prepareTestServer() {
  // The bundles lie inside server/, from where they resolve its packages and migrations.
  buildSync({
    entryPoints: { server: 'dev/server/main.ts', seed: 'dev/seed/main.ts' },
    outdir: 'server/.dev-build',
    bundle: true,
    format: 'esm',
    packages: 'external',
    platform: 'node',
  });

  const testDirectory = mkdtempSync(path.join(tmpdir(), 'ferrule-jest-'));
  const seedArguments = ['--data-directory', path.join(testDirectory, 'seed'), '--size', 'small'];
  execFileSync(process.execPath, ['server/.dev-build/seed.js', ...seedArguments]);
  process.env.FERRULE_TEST_DIRECTORY = testDirectory;
  process.env.TZ = 'Europe/Berlin';
};
