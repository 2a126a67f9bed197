import type { Command } from 'commander';
import { ApiKeyService } from '../modules/api-keys/service';
import { runWithDatabases } from './run-with-databases';

export function registerCreateApiKey(program: Command): void {
  program
    .command('create-api-key')
    .description('create a key for the integration API and print it')
    .argument('<name>', 'name by which the key can be revoked')
    .action(async (name: string) => {
      const apiKey = await runWithDatabases(({ commerce }) => new ApiKeyService(commerce).createKey(name));
      console.log(apiKey);
    });
}
