import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { backUp } from '../backup/back-up';
import { ensureRecoveryKey } from '../backup/recovery-key';
import { restore } from '../backup/restore';
import { readSettings } from '../installation/settings';
import { makeScratch, type Scratch } from './scratch';
import type { TestServer } from './test-server';

interface TestBackup {
  file: string;
  restoreOnto(machine: Scratch, changes?: Partial<Parameters<typeof restore>[1]>): ReturnType<typeof restore>;
}

/** A bare machine, which is removed when the calling test ends. An empty address gives the embedded engine. */
export async function bareMachine(databaseServer?: string): Promise<Scratch> {
  const scratch = await makeScratch(databaseServer);
  onTestFinished(() => scratch.remove());
  return scratch;
}

/** Backs up a running server into a folder of `vault`. */
export async function backUpTo(vault: Scratch, { context }: TestServer): Promise<TestBackup> {
  const recoveryKey = await ensureRecoveryKey(join(vault.folder, 'recovery.key'));
  const progress = { rows: 0, photos: 0 };
  const { file } = await backUp(context, { folder: join(vault.folder, 'backups'), ...recoveryKey, progress });
  return {
    file,
    restoreOnto: ({ env }, changes) =>
      restore(readSettings({}, env), { file, recoveryKey, progress, ...changes }),
  };
}
