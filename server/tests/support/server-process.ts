import { spawn, spawnSync } from 'node:child_process';
import { on, once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

const MAIN_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));
const CLI_PATH = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

export function runCli(dataDirectory: string, ...commandArguments: string[]) {
  return spawnSync(process.execPath, [CLI_PATH, ...commandArguments], {
    cwd: tmpdir(),
    env: { DATA_DIRECTORY: dataDirectory },
    encoding: 'utf8',
  });
}

/** Starts the built server on a free loopback port until the current test finishes. */
export async function startServerProcess(dataDirectory: string) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    cwd: tmpdir(),
    env: { DATA_DIRECTORY: dataDirectory, PORT: '0', RATE_LIMIT_PER_MINUTE: '100000' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logReader = createInterface({ input: child.stdout });

  async function waitForLogEntry(message: string) {
    for await (const [line] of on(logReader, 'line', { close: ['close'] })) {
      const entry = JSON.parse(line);
      if (entry.msg === message) return entry;
    }
    throw new Error(`Server exited before logging "${message}"`);
  }

  async function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  onTestFinished(async () => {
    await stopProcess('SIGKILL');
  });
  const { address } = await waitForLogEntry('Server listening');
  const url = `http://127.0.0.1:${address.port}`;
  const createClient = (token: string) => supertest.agent(url).auth(token, { type: 'bearer' });
  return { url, guest: supertest.agent(url), createClient, waitForLogEntry, stopProcess };
}
