import type { Changes } from '@port-tally/domain';
import type { SqlStatement } from '../ports';
import type { Sql } from './database';

export type RecordKind = keyof Changes;
export type RecordOf<Kind extends RecordKind> = NonNullable<Changes[Kind]>[number];
export type AnyRecord = RecordOf<RecordKind>;
/** Each kind of record by id, in the order first stored. */
export type Shelf = { [Kind in RecordKind]: Map<string, RecordOf<Kind>> };

/** Voyages and shifts are needed before any voyage is chosen, so they share one shelf. */
export const DIRECTORY = 'directory';

export function shelfOf(kind: RecordKind, voyageId: string): string {
  return kind === 'voyages' || kind === 'shifts' ? DIRECTORY : voyageId;
}

/** A local change to a record. It is laid over the server's copy until the server has answered. */
export interface Patch {
  kind: RecordKind;
  id: string;
  fields?: object;
  addPhotoId?: string;
}

export function patched(record: AnyRecord, { fields, addPhotoId }: Patch): AnyRecord {
  if (addPhotoId && 'photoIds' in record) {
    return { ...record, photoIds: [...new Set([...record.photoIds, addPhotoId])] };
  }
  return { ...record, ...fields };
}

export function shelve(shelf: Shelf, kind: RecordKind, records: AnyRecord[]): void {
  const byId: Map<string, AnyRecord> = shelf[kind];
  for (const record of records) byId.set(record.id, record);
}

export function emptyShelf(): Shelf {
  return {
    voyages: new Map(),
    lines: new Map(),
    trucks: new Map(),
    drivers: new Map(),
    shifts: new Map(),
    scans: new Map(),
    corrections: new Map(),
    weighings: new Map(),
    tickets: new Map(),
    incidents: new Map(),
  };
}

export async function readShelf(sql: Sql, scope: string, name: string): Promise<Shelf> {
  // One row for each kind: crossing to native code costs far more per row than per byte.
  const rows = await sql.select<{ kind: RecordKind; list: string }>({
    sql: `SELECT kind, group_concat(json ORDER BY rowid) AS list FROM records
          WHERE scope = ? AND shelf = ? GROUP BY kind`,
    params: [scope, name],
  });
  const shelf = emptyShelf();
  for (const { kind, list } of rows) shelve(shelf, kind, JSON.parse(`[${list}]`) as AnyRecord[]);
  return shelf;
}

/** Records of one kind that belong to one voyage. `epoch` is set on those that came from the server. */
export interface Filing {
  voyageId: string;
  kind: RecordKind;
  records: AnyRecord[];
  epoch?: string | null;
}

export function saveRecords(scope: string, { voyageId, kind, records, epoch = null }: Filing): SqlStatement {
  return {
    sql: `INSERT INTO records (scope, shelf, kind, epoch, id, json)
          SELECT ?, ?, ?, ?, value ->> 'id', value FROM json_each(?) WHERE true
          ON CONFLICT DO UPDATE SET json = excluded.json, epoch = coalesce(excluded.epoch, epoch)`,
    params: [scope, shelfOf(kind, voyageId), kind, epoch, JSON.stringify(records)],
  };
}

export function deleteRecords(scope: string, ids: string[]): SqlStatement {
  return {
    sql: 'DELETE FROM records WHERE scope = ? AND id IN (SELECT value FROM json_each(?))',
    params: [scope, JSON.stringify(ids)],
  };
}
