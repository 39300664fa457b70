import { DAY } from '@port-tally/domain';
import type { PhotoLocker, SqlStatement } from '../ports';
import { notSaved } from '../runtime/runtime';
import { toInstant } from '../runtime/timekeeper';
import type { Database, Sql } from './database';
import type { DeviceStore } from './device-store';
import { without } from './notes';
import { DIRECTORY } from './records';

/** Synced work is kept this long, in case the server is restored from a backup and needs it again. */
const KEEP_SYNCED = 7 * DAY;

const UNSENT = `SELECT seq FROM pending WHERE state <> 'held'`;

/** Drops old synced work and voyages no longer worked. It never touches unsent work or drafts. */
export function prune(store: DeviceStore, locker: PhotoLocker, now: number): Promise<void> {
  return store.database.forSync(async (sql) => {
    const cutoff = now - KEEP_SYNCED;
    const inUse = new Set([
      store.workingVoyageId,
      ...[...store.outbox.entries].map(({ voyageId }) => voyageId),
    ]);
    const stale = Object.entries(store.notes.pulls)
      .filter(([id, { asOf }]) => asOf && asOf < toInstant(cutoff) && !inUse.has(id) && !store.books.has(id))
      .map(([id]) => id);
    await store.commit(sql, {
      notes: { pulls: without(store.notes.pulls, stale) },
      statements: [
        ...dropAcknowledged(store.scope, cutoff),
        {
          sql: 'DELETE FROM records WHERE scope = ? AND shelf IN (SELECT value FROM json_each(?))',
          params: [store.scope, JSON.stringify(stale)],
        },
        {
          sql: `DELETE FROM records WHERE scope = ? AND shelf = ? AND json ->> 'endedAt' < ?`,
          params: [store.scope, DIRECTORY, toInstant(cutoff)],
        },
      ],
    });
    if ([...store.outbox.entries].some(({ state }) => state === 'held')) await store.reload(sql);
    await dropUnusedPhotos(sql, locker);
  });
}

/** When the disk is full, gives up the photos that were kept only in case of a restore. */
export function makeRoom(database: Database, locker: PhotoLocker): Promise<void> {
  const syncedPhotos = `FROM writes WHERE body = '' AND seq NOT IN (SELECT seq FROM pending)`;
  return database.forClerk(async (sql) => {
    const rows = await sql.select<{ id: string }>({
      sql: `SELECT entry ->> 'recordId' AS id ${syncedPhotos}`,
    });
    // Files first, since a full disk has no room even for a commit that deletes.
    await Promise.all(rows.map(({ id }) => locker.remove(id))).catch(notSaved);
    await sql.commit([{ sql: `DELETE ${syncedPhotos}` }]);
  });
}

/** The users who have any write on this device, sent or not. */
export async function readAuthorIds(sql: Sql): Promise<string[]> {
  const rows = await sql.select<{ id: string }>({
    sql: `SELECT DISTINCT entry ->> 'authorId' AS id FROM writes`,
  });
  return rows.map(({ id }) => id);
}

/** For a revoked device: everything goes but what has yet to be sent. */
export function clearAllButUnsent(store: DeviceStore, locker: PhotoLocker): Promise<void> {
  return store.database.forSync(async (sql) => {
    await store.commit(sql, {
      notes: { pulls: {}, knownSiteIds: [], workingShiftId: null, positions: {} },
      statements: [
        ...dropAcknowledged(store.scope, Number.MAX_SAFE_INTEGER),
        {
          sql: `DELETE FROM records WHERE scope = ? AND id NOT IN (SELECT entry ->> 'recordId' FROM writes)`,
          params: [store.scope],
        },
      ],
    });
    await store.reload(sql);
    await dropUnusedPhotos(sql, locker);
  });
}

function dropAcknowledged(scope: string, before: number): SqlStatement[] {
  const expired = `scope = ? AND seq NOT IN (${UNSENT}) AND seq NOT IN (SELECT value FROM receipts, json_each(seqs))`;
  return [
    { sql: 'DELETE FROM receipts WHERE scope = ? AND at < ?', params: [scope, before] },
    // Held work that no manager accepted. Without its write, the device would start to count it.
    {
      sql: `DELETE FROM records WHERE id IN (
              SELECT entry ->> 'recordId' FROM pending JOIN writes USING (seq) WHERE entry ->> 'creates' AND ${expired})`,
      params: [scope],
    },
    { sql: `DELETE FROM writes WHERE ${expired}`, params: [scope] },
    { sql: 'DELETE FROM pending WHERE seq NOT IN (SELECT seq FROM writes)' },
  ];
}

/** All scopes share the locker. Photos are only put in it during a turn, so none can be caught halfway. */
async function dropUnusedPhotos(sql: Sql, locker: PhotoLocker): Promise<void> {
  const rows = await sql.select<{ id: string }>({
    sql: `SELECT entry ->> 'recordId' AS id FROM writes WHERE body = ''
          UNION SELECT atom FROM notes, json_tree(notes.json) WHERE name = 'drafts'`,
  });
  const used = new Set(rows.map(({ id }) => id));
  const unused = (await locker.list().catch(notSaved)).filter((id) => !used.has(id));
  await Promise.all(unused.map((id) => locker.remove(id))).catch(notSaved);
}
