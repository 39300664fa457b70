import type { WriteKind } from '@port-tally/domain';
import type { SqlStatement } from '../ports';
import type { Sql } from './database';
import type { Patch } from './records';

/** What is known of a queued write without reading its body. A photo's bytes are queued the same way. */
export interface Entry {
  /** The order of capture on this device, across all its users. */
  seq: number;
  writeId: string;
  kind: WriteKind | 'photo-bytes';
  recordId: string;
  /** True when the write makes that record, and false when it changes it. */
  creates: boolean;
  /** The queue item that it belongs to. */
  captureId: string;
  /** Records that must reach the server first. */
  needs: string[];
  patches?: Patch[];
  authorId: string;
  siteId: string;
  voyageId: string;
  label: string;
  queuedAt: string;
}

export interface PendingEntry extends Entry {
  state: 'queued' | 'refused' | 'held';
  code: string | null;
  /** It had been acknowledged before the server was restored from a backup. */
  resent: boolean;
}

export interface Verdict {
  entry: PendingEntry;
  state: PendingEntry['state'] | 'synced';
  code?: string;
}

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

function seqList(entries: Pick<Entry, 'seq'>[]): string {
  return JSON.stringify(entries.map(({ seq }) => seq));
}

export async function readPending(sql: Sql, scope: string): Promise<PendingEntry[]> {
  const [row] = await sql.select<{ list: string }>({
    sql: `SELECT json_group_array(json_array(json(entry), state, code, resent) ORDER BY seq) AS list
          FROM pending CROSS JOIN writes USING (seq) WHERE scope = ?`,
    params: [scope],
  });
  const rows = JSON.parse(row?.list ?? '[]') as [Entry, PendingEntry['state'], string | null, number][];
  return rows.map(([entry, state, code, resent]) => ({ ...entry, state, code, resent: resent === 1 }));
}

/** The newest write under any scope, since all scopes share one sequence. */
export async function readLastEntry(sql: Sql): Promise<Entry | null> {
  const [row] = await sql.select<{ entry: string }>({
    sql: 'SELECT entry FROM writes ORDER BY seq DESC LIMIT 1',
  });
  return row ? (JSON.parse(row.entry) as Entry) : null;
}

/** The writes as they go on the wire, with commas between. */
export async function readBodies(sql: Sql, entries: Entry[]): Promise<string> {
  const [row] = await sql.select<{ bodies: string | null }>({
    sql: `SELECT group_concat(body ORDER BY seq) AS bodies FROM writes WHERE seq ${IN_LIST}`,
    params: [seqList(entries)],
  });
  return row?.bodies ?? '';
}

export function saveWrite(scope: string, entry: Entry, body: string): SqlStatement[] {
  return [
    {
      sql: 'INSERT INTO writes (seq, scope, entry, body) VALUES (?, ?, ?, ?)',
      params: [entry.seq, scope, JSON.stringify(entry), body],
    },
    { sql: 'INSERT INTO pending (seq) VALUES (?)', params: [entry.seq] },
  ];
}

export function deleteWrites(entries: Pick<Entry, 'seq'>[]): SqlStatement[] {
  const params = [seqList(entries)];
  return ['writes', 'pending'].map((table) => ({ sql: `DELETE FROM ${table} WHERE seq ${IN_LIST}`, params }));
}

/** A few statements for a whole batch, whatever its size. */
export function saveVerdicts(scope: string, verdicts: Verdict[], at: number): SqlStatement[] {
  const seqsOf = (...states: Verdict['state'][]): string =>
    seqList(verdicts.filter(({ state }) => states.includes(state)).map(({ entry }) => entry));
  const unsynced = verdicts.filter(({ state }) => state !== 'synced');
  return [
    { sql: `DELETE FROM pending WHERE seq ${IN_LIST}`, params: [seqsOf('synced')] },
    {
      sql: `UPDATE pending SET state = value ->> 1, code = value ->> 2 FROM json_each(?) WHERE seq = value ->> 0`,
      params: [JSON.stringify(unsynced.map(({ entry, state, code }) => [entry.seq, state, code]))],
    },
    {
      sql: 'INSERT INTO receipts (scope, at, seqs) VALUES (?, ?, ?)',
      params: [scope, at, seqsOf('synced', 'held')],
    },
  ];
}

/**
 * Queues every kept write again, under its original id. That includes refused ones, which the server
 * may have refused only for want of a record that it had lost.
 */
export function queueEverythingAgain(scope: string): SqlStatement {
  return {
    sql: `REPLACE INTO pending (seq, resent)
          SELECT seq, coalesce(resent OR state = 'held', 1) FROM writes LEFT JOIN pending USING (seq)
          WHERE scope = ?`,
    params: [scope],
  };
}
