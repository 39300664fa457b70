import type { Command } from 'commander';
import type { BackupOptions, RestoreOptions } from './backup-actions';
import { dataCommand } from './options';

const actions = (): Promise<typeof import('./backup-actions')> => import('./backup-actions');

export const backupCommands: Command[] = [
  dataCommand('backup', 'write an encrypted backup, photos included; safe while serving')
    .argument('<folder>', 'where backups and their ledger are kept')
    .option(
      '--new-recovery-key <file>',
      'encrypt this and later backups for this key, made if the file is not there',
    )
    .option('--demo', "use the demo's data folder")
    .addHelpText(
      'after',
      '\nThe first backup makes recovery.key beside the master key. Move it off this machine.',
    )
    .action(async (folder: string, options: BackupOptions) => (await actions()).runBackup(folder, options)),

  dataCommand('restore', 'restore a backup into an empty data folder, or the empty database at DATABASE_URL')
    .argument('<backup>', 'a .tar.age file')
    .requiredOption('--recovery-key <file>', 'the key that opens it')
    .option('--ledger <file>', 'the ledger of erasures and revocations (default: the one beside the backup)')
    .option('--no-ledger', 'restore without a ledger, bringing back whoever was erased or revoked since')
    .option('--rehearsal', 'make a trial copy, which never writes to the ledger')
    .action(async (file: string, options: RestoreOptions) => (await actions()).runRestore(file, options)),
];
