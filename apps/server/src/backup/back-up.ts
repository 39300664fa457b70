import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pMapIterable } from 'p-map';
import { version } from '../version';
import type { ServerContext } from '../context';
import { readSnapshot } from '../db/connection';
import { SCHEMA_VERSION } from '../db/migrate';
import { toInstant } from '../db/times';
import { allowLongPauses, listTables, readWholeTable } from '../db/whole-tables';
import { createPrivateFile, moveIntoPlace } from '../installation/private-file';
import { findBackupPlan, saveBackupPlan } from '../repositories/backup-plan';
import { ledgerIn } from '../repositories/ledger';
import { everyStoredPhoto } from '../repositories/stored-photos';
import { catchUpLedgers } from '../services/housekeeping';
import { writeArchive, type AddEntry } from './archive';
import { HEADER_NAME, packRows, type BackupHeader, type Progress } from './contents';

const PHOTOS_READ_AHEAD = 4;

interface BackupOrder {
  folder: string;
  recipient: string;
  /** Counted up as the work goes on. */
  progress: Progress;
}

function addRows(context: ServerContext, add: AddEntry, progress: Progress): Promise<void> {
  return readSnapshot(context, async (snapshot) => {
    await allowLongPauses(snapshot);
    for (const table of await listTables(snapshot)) {
      let pages = 0;
      for await (const rows of readWholeTable(snapshot, table)) {
        await add(packRows(table, ++pages, rows));
        progress.rows += rows.length;
      }
    }
  });
}

/**
 * Outside the snapshot, which would otherwise stay open for hours. A stored photo never changes or goes,
 * so this finds all that the snapshot names. Gives the number whose files are missing.
 */
async function addPhotos(context: ServerContext, add: AddEntry, progress: Progress): Promise<number> {
  const photos = pMapIterable(
    everyStoredPhoto(context),
    async ({ orgId, id }) => ({
      name: `photos/${orgId}/${id}`,
      content: await context.photos.get(orgId, id),
    }),
    { concurrency: PHOTOS_READ_AHEAD },
  );
  let missing = 0;
  for await (const { name, content } of photos) {
    if (content) await add({ name, content }).then(() => progress.photos++);
    else missing++;
  }
  return missing;
}

/** From now on the server notes erasures and revocations in this folder too. */
async function openLedger(context: ServerContext, { folder, recipient }: BackupOrder): Promise<void> {
  const ledger = ledgerIn(folder, context.installation.id);
  await createPrivateFile(ledger, '');
  const stillThere = (await findBackupPlan(context))?.ledgers.filter(existsSync);
  await saveBackupPlan(context, { recipient, ledgers: [...new Set(stillThere).add(ledger)] });
  await catchUpLedgers(context);
}

/** Safe while serving. The file has its name only once it is whole. */
export async function backUp(
  context: ServerContext,
  order: BackupOrder,
): Promise<{ file: string; missingPhotos: number }> {
  await openLedger(context, order);
  const { id: installationId, region } = context.installation;
  const header: BackupHeader = {
    version,
    schemaVersion: SCHEMA_VERSION,
    madeAt: toInstant(context.clock.now()),
    installationId,
    region,
    installationKey: context.keyring.exportForBackup().toString('hex'),
  };
  const file = join(
    order.folder,
    `port-tally-${installationId.slice(0, 8)}-${header.madeAt.replace(/[-:]/g, '')}.tar.age`,
  );
  const draft = `${file}.partial`;
  let missingPhotos = 0;
  try {
    await writeArchive(draft, order.recipient, async (add) => {
      await add({ name: HEADER_NAME, content: Buffer.from(JSON.stringify(header)) });
      await addRows(context, add, order.progress);
      missingPhotos = await addPhotos(context, add, order.progress);
    });
    await moveIntoPlace(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return { file, missingPhotos };
}
