import type { Command } from 'commander';
import { restoreBackup } from '../backup/restore-backup';
import { parseConfig } from '../config';

export function registerRestoreBackup(program: Command): void {
  program
    .command('restore-backup')
    .description('replace the data of a stopped server with a backup')
    .argument('<directory>', 'directory written by create-backup')
    .action(async (backupDirectory: string) => {
      const archiveDirectory = await restoreBackup(backupDirectory, parseConfig(process.env).dataDirectory);
      console.log('The backup is restored.');
      if (archiveDirectory) console.log(`The replaced data is in ${archiveDirectory}.`);
    });
}
