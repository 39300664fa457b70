import type { IncidentDraft } from '../api/quay';
import type { SqlStatement } from '../ports';
import type { Sql } from './database';

interface PullMark {
  cursor?: string;
  /** When the device last had every change. */
  asOf?: string;
  /** The voyage is being read afresh, and what does not come again is lost or finished with. */
  sweep?: boolean;
}

/** What the device keeps for itself and never sends. Each field is one row. */
export interface Notes {
  epoch: string | null;
  /** How far the server's erasures have been followed. */
  erasedSince?: string;
  pulls: Record<string, PullMark>;
  /** Sites whose voyages have been fetched at least once. */
  knownSiteIds: string[];
  workingShiftId: string | null;
  /** The hold position of each open shift. */
  positions: Record<string, string>;
  ticketsIssued: number;
  /** The number of the last launch that captured anything. */
  launchNo: number;
  /** By voyage. */
  drafts: Record<string, IncidentDraft[]>;
}

const BLANK: Notes = {
  epoch: null,
  pulls: {},
  knownSiteIds: [],
  workingShiftId: null,
  positions: {},
  ticketsIssued: 0,
  launchNo: 0,
  drafts: {},
};

export async function readNotes(sql: Sql, scope: string): Promise<Notes> {
  const [row] = await sql.select<{ notes: string }>({
    sql: 'SELECT json_group_object(name, json(json)) AS notes FROM notes WHERE scope = ?',
    params: [scope],
  });
  return { ...BLANK, ...(JSON.parse(row?.notes ?? '{}') as Partial<Notes>) };
}

export function saveNotes(scope: string, notes: Partial<Notes>): SqlStatement[] {
  return Object.entries(notes).map(([name, value]) => ({
    sql: 'REPLACE INTO notes (scope, name, json) VALUES (?, ?, ?)',
    params: [scope, name, JSON.stringify(value)],
  }));
}

export function without<Value>(byId: Record<string, Value>, ids: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(byId).filter(([id]) => !ids.includes(id)));
}
