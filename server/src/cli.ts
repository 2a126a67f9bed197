import { Command } from 'commander';
import { registerCreateApiKey } from './commands/create-api-key';
import { registerCreateBackup } from './commands/create-backup';
import { registerImportCatalog } from './commands/import-catalog';
import { registerImportMedia } from './commands/import-media';
import { registerRestoreBackup } from './commands/restore-backup';
import { registerRevokeApiKey } from './commands/revoke-api-key';
import { exitWithError } from './exit-with-error';

const program = new Command('ferrule').description('Administers the data in DATA_DIRECTORY');

registerImportCatalog(program);
registerImportMedia(program);
registerCreateApiKey(program);
registerRevokeApiKey(program);
registerCreateBackup(program);
registerRestoreBackup(program);

await program.parseAsync().catch(exitWithError);
