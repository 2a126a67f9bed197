import { execSync } from 'node:child_process';

/** Vitest's global setup. The tests in `tests/process` run the bundles that are deployed. */
export function setup() {
  execSync('npm run build', { cwd: new URL('../..', import.meta.url) });
}
