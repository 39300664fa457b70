import type { ServerContext } from '../context';
import { insertRows } from '../db/bulk';

export interface BackupPlan {
  /** The public half of the recovery key, which can make backups and cannot open them. */
  recipient: string;
  /** The ledger in each folder that holds backups. */
  ledgers: string[];
}

export type KeyedConnection = Pick<ServerContext, 'db' | 'engine' | 'keyring'>;

/** Undefined until the first backup. */
export async function findBackupPlan({ db, keyring }: KeyedConnection): Promise<BackupPlan | undefined> {
  const row = await db.selectFrom('backup_plan').select('sealed').executeTakeFirst();
  return row && keyring.installation.open<BackupPlan>('backup_plan', 'only', row.sealed);
}

export function saveBackupPlan(on: KeyedConnection, plan: BackupPlan): Promise<void> {
  const sealed = on.keyring.installation.seal('backup_plan', 'only', plan);
  return insertRows(on, 'backup_plan', [{ only_row: 1, sealed }], { key: ['only_row'], update: ['sealed'] });
}
