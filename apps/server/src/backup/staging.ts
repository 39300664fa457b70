import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Connection } from '../db/connection';
import { migrate } from '../db/migrate';
import { photosInFolder, type PhotoStore } from '../installation/photo-store';
import { moveIntoPlace } from '../installation/private-file';
import type { StorageSettings } from '../installation/settings';
import { SetupError } from '../installation/setup-error';
import { EMBEDDED_FILES, openStorage } from '../installation/storage';
import { findWrappedKey } from '../repositories/installation';

/** An installation in the making: one open transaction, and photos in a folder that no server reads. */
export interface Stage extends Connection {
  photos: PhotoStore;
  sharedWrappedKey: Buffer | null;
}

const STAGE = '.restoring';

function occupied(where: string): SetupError {
  return new SetupError(
    `${where} already holds an installation, and a restore never overwrites one. Give it an empty data folder or database.`,
  );
}

function requireNoEmbeddedData({ dataDir, databaseUrl }: StorageSettings): void {
  if (!databaseUrl && EMBEDDED_FILES.some((name) => existsSync(join(dataDir, name)))) throw occupied(dataDir);
}

/** A photo that is already there stays, as when only the database was lost or is moving to PostgreSQL. */
async function mergeInto(from: string, to: string): Promise<void> {
  if (!existsSync(to)) return moveIntoPlace(from, to);
  if (!(await stat(from)).isDirectory()) return;
  for (const name of await readdir(from)) await mergeInto(join(from, name), join(to, name));
}

/** All or nothing: the installation exists only once `fill` has ended well, and its photos are in place. */
export async function buildInstallation<Result>(
  settings: StorageSettings,
  installationKey: Buffer,
  fill: (stage: Stage) => Promise<Result>,
): Promise<Result> {
  const [dataStage, photoStage] = [
    join(settings.dataDir, `${STAGE}-data`),
    join(settings.photoDir, `${STAGE}-photos`),
  ];
  const clearStages = (): Promise<unknown> =>
    Promise.all([dataStage, photoStage].map((folder) => rm(folder, { recursive: true, force: true })));

  async function load(connection: Connection, sharedWrappedKey: Buffer | null): Promise<Result> {
    if (sharedWrappedKey && (await findWrappedKey(connection)))
      throw occupied('The database at DATABASE_URL');
    // A new file has nothing to roll back to, so this spares writing every page twice.
    if (!sharedWrappedKey) await sql`pragma journal_mode = delete`.execute(connection.db);
    await migrate(connection);
    return connection.db.transaction().execute(async (db) => {
      const result = await fill({ ...connection, db, sharedWrappedKey, photos: photosInFolder(photoStage) });
      if (existsSync(photoStage)) await mergeInto(photoStage, settings.photoDir);
      return result;
    });
  }

  requireNoEmbeddedData(settings);
  await clearStages();
  try {
    const { connection, sharedWrappedKey } = await openStorage(
      { ...settings, dataDir: dataStage },
      { mayCreate: true, installationKey },
    );
    const result = await load(connection, sharedWrappedKey).finally(() => connection.db.destroy());
    requireNoEmbeddedData(settings);
    for (const name of sharedWrappedKey ? [] : EMBEDDED_FILES) {
      await moveIntoPlace(join(dataStage, name), join(settings.dataDir, name));
    }
    return result;
  } finally {
    await clearStages();
  }
}
