import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect, it } from 'vitest';
import { startServerProcess } from '../support/server-process';
import { createTemporaryDirectory } from '../support/temporary-directory';

it('finishes a running request after SIGTERM and exits with code 0', async () => {
  const server = await startServerProcess(createTemporaryDirectory());
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = createRequest(`${server.url}/auth/logout`, { method: 'POST', headers, agent: false });
  await once(request, 'continue');

  const exitCode = server.stopProcess('SIGTERM');
  await server.waitForLogEntry('Server stopping');
  const [response] = await once(request.end('{"refreshToken":"unknown"}'), 'response');

  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});
