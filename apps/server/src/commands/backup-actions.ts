import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { backUp } from '../backup/back-up';
import type { Progress } from '../backup/contents';
import { ensureRecoveryKey, readRecoveryKey } from '../backup/recovery-key';
import { restore, type Aftermath } from '../backup/restore';
import { isInside, readSettings } from '../installation/settings';
import { SetupError } from '../installation/setup-error';
import { findBackupPlan } from '../repositories/backup-plan';
import { withInstallation } from './installation-access';
import type { DataOption } from './options';

export interface BackupOptions extends DataOption {
  newRecoveryKey?: string;
}

export interface RestoreOptions extends DataOption {
  recoveryKey: string;
  ledger?: string | false;
  rehearsal?: boolean;
}

const PROGRESS_EVERY_MS = 2_000;

const counted = ({ rows, photos }: Progress): string =>
  `${rows.toLocaleString('en')} rows and ${photos.toLocaleString('en')} photos`;

async function withProgress<Result>(
  work: (progress: Progress) => Promise<Result>,
): Promise<Result & Progress> {
  const progress = { rows: 0, photos: 0 };
  const timer = setInterval(() => console.error(`${counted(progress)} so far`), PROGRESS_EVERY_MS);
  return { ...(await work(progress).finally(() => clearInterval(timer))), ...progress };
}

async function newRecipient(keyFile: string, apartFrom: string[]): Promise<string> {
  const folder = apartFrom.find((each) => isInside(each, keyFile));
  if (!folder) return (await ensureRecoveryKey(keyFile)).recipient;
  throw new SetupError(
    `The recovery key ${keyFile} would be inside ${folder}, so a copy of that folder could be read. Name another place with --new-recovery-key.`,
  );
}

/** Prints only the backup's path on standard output, for a script to pick up. */
export function runBackup(given: string, options: BackupOptions): Promise<void> {
  const folder = resolve(given);
  const { keyFile: masterKeyFile, dataDir, photoDir } = readSettings(options);
  const keyFile = resolve(options.newRecoveryKey ?? join(dirname(masterKeyFile), 'recovery.key'));
  return withInstallation(options, async (context) => {
    const plan = options.newRecoveryKey ? undefined : await findBackupPlan(context);
    const recipient = plan?.recipient ?? (await newRecipient(keyFile, [folder, dataDir]));
    const made = await withProgress((progress) => backUp(context, { folder, recipient, progress }));
    console.error(`Backed up ${counted(made)}.`);
    if (!plan || (existsSync(keyFile) && (await readRecoveryKey(keyFile)).recipient === recipient)) {
      console.error(
        `Only ${keyFile} opens this backup. Move it off this machine: later backups do not need it.`,
      );
    }
    if (made.missingPhotos > 0) {
      console.error(`${made.missingPhotos} photos are not in ${photoDir}, so the backup lacks them.`);
      process.exitCode = 1;
    }
    console.log(made.file);
  });
}

function describe({ code, replayed, needPassword, needPin, hasAdmin }: Aftermath): string {
  const lines = [`${code}: ${replayed} later erasures and changes of access were applied from the ledger.`];
  if (needPassword.length > 0) lines.push(`Set a password again for: ${needPassword.join(', ')}`);
  if (needPin.length > 0) lines.push(`Set a PIN again for: ${needPin.join(', ')}`);
  if (!hasAdmin) lines.push('No administrator is left. Make one with "port-tally add-admin".');
  return lines.join('\n  ');
}

export async function runRestore(file: string, options: RestoreOptions): Promise<void> {
  const settings = readSettings(options);
  const recoveryKey = await readRecoveryKey(options.recoveryKey);
  const done = await withProgress((progress) =>
    restore(settings, { ...options, file, recoveryKey, progress }),
  );
  console.log(`Restored ${counted(done)}, as of ${done.madeAt}. The master key is ${settings.keyFile}.`);
  for (const organisation of done.organisations) console.log(describe(organisation));
  console.log('Start the server at its usual address, and handhelds will send their later work again.');
}
