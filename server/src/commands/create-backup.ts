import type { Command } from 'commander';
import { createBackup } from '../backup/create-backup';
import { runWithDatabases } from './run-with-databases';

export function registerCreateBackup(program: Command): void {
  program
    .command('create-backup')
    .description('copy both databases and the media, also while the server runs')
    .argument('<directory>', 'new or empty directory for the backup')
    .action(async (backupDirectory: string) => {
      await runWithDatabases((databases, config) =>
        createBackup(databases, config.dataDirectory, backupDirectory),
      );
      console.log(`The backup is in ${backupDirectory}.`);
    });
}
