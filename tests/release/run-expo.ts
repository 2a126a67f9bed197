import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs Expo CLI as for a release and returns its output. A failure throws with its stderr. */
export function runExpo(cliArguments: string[], apiUrl = 'https://api.example.com') {
  return execFileSync('npx', ['expo', ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}
