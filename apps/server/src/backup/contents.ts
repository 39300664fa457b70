import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';
import type { AnyRow } from '../db/whole-tables';
import type { ArchiveEntry } from './archive';

// In order: backup.json, then rows/TABLE/N.json.gz, then photos/ORGANISATION/ID. Sealed values stay sealed.

export const HEADER_NAME = 'backup.json';

export const headerSchema = z.object({
  /** Of the server that made it. */
  version: z.string(),
  schemaVersion: z.int(),
  madeAt: z.iso.datetime(),
  installationId: z.guid(),
  region: z.string(),
  /** Unwraps every organisation's key and the local authority, which are among the rows. */
  installationKey: z.hex(),
});
export type BackupHeader = z.infer<typeof headerSchema>;

export interface Progress {
  rows: number;
  photos: number;
}

/** Column names first, then one list of values for each row. Bytes are base64, in a list of their own. */
type Page = [string[], ...(number | string | null | [string])[][]];

const FASTEST = { level: 1 };

export function packRows(table: string, number: number, rows: AnyRow[]): ArchiveEntry {
  const values = rows.map((row) =>
    Object.values(row).map((value) => (Buffer.isBuffer(value) ? [value.toString('base64')] : value)),
  );
  const json = JSON.stringify([Object.keys(rows[0] ?? {}), ...values]);
  return { name: `rows/${table}/${number}.json.gz`, content: gzipSync(json, FASTEST) };
}

export function unpackRows(content: Buffer): AnyRow[] {
  const [columns, ...rows] = JSON.parse(gunzipSync(content).toString()) as Page;
  return rows.map((values) => {
    const row: AnyRow = {};
    columns.forEach((column, place) => {
      const value = values[place];
      row[column] = Array.isArray(value) ? Buffer.from(value[0], 'base64') : value;
    });
    return row;
  });
}
