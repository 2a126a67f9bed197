import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/domain': fileURLToPath(new URL('../domain', import.meta.url)) } },
  test: {
    maxWorkers: '100%',
    include: ['tests/**/*.test.ts'],
    globalSetup: 'tests/support/build-server.ts',
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
