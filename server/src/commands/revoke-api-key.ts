import type { Command } from 'commander';
import { ApiKeyService } from '../modules/api-keys/service';
import { runWithDatabases } from './run-with-databases';

export function registerRevokeApiKey(program: Command): void {
  program
    .command('revoke-api-key')
    .description('revoke a key of the integration API, also for a running server')
    .argument('<name>', 'name given to create-api-key')
    .action((name: string) =>
      runWithDatabases(({ commerce }) => new ApiKeyService(commerce).revokeKey(name)),
    );
}
