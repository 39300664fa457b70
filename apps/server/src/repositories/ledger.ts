import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isOneOf } from '../db/bulk';
import type { Scope } from '../db/connection';
import type { AuditEventRow } from '../db/schema/audit';
import { SetupError } from '../installation/setup-error';
import { eventId } from '../keys/audit-chain';
import type { Keyring } from '../keys/keyring';
import { findBackupPlan, type KeyedConnection } from './backup-plan';

// A ledger is a file beside the backups. It repeats the audit events that a restore must not undo,
// one to a line, each behind a keyed mark. Like the audit trail, it holds ids and no names.

export const LEDGER_ACTIONS = [
  'driver.erased',
  'user.erased',
  'deletion-request.fulfilled',
  'user.updated',
  'user.password-reset',
  'user.pin-set',
  'device.revoked',
  'device.restored',
  'api-key.revoked',
] as const;
export type LedgerAction = (typeof LEDGER_ACTIONS)[number];

export interface LedgerEntry {
  event: string;
  orgId: string;
  action: LedgerAction;
  entityId: string;
  at: number;
  /** JSON. */
  detail: string | null;
}

const ACTIONS = new Set<string>(LEDGER_ACTIONS);
export const belongsInLedger = ({ action }: AuditEventRow): boolean => ACTIONS.has(action);

export const ledgerIn = (folder: string, installationId: string): string =>
  join(folder, `port-tally-${installationId.slice(0, 8)}.ledger`);

const marked = (keyring: Keyring, json: string): string =>
  `${keyring.installation.lookup('ledger', json)} ${json}`;

function toLine(keyring: Keyring, event: AuditEventRow): string {
  const { org_id: orgId, action, entity_id: entityId, at, detail } = event;
  return marked(keyring, JSON.stringify({ event: eventId(event), orgId, action, entityId, at, detail }));
}

/** Adds to every ledger the events that it lacks, and gives the ledgers that could not be written. */
export async function addToLedgers(on: KeyedConnection, events: AuditEventRow[]): Promise<string[]> {
  const lines = events.map((event) => toLine(on.keyring, event));
  const outOfReach: string[] = [];
  for (const path of (await findBackupPlan(on))?.ledgers ?? []) {
    try {
      const written = (await readFile(path, 'utf8')).split('\n');
      const known = new Set(written);
      const missing = lines.filter((line) => !known.has(line));
      // A line that a crash left unfinished must not spoil the next.
      const fresh = written.at(-1) === '' ? '' : '\n';
      if (missing.length > 0) await appendFile(path, `${fresh}${missing.join('\n')}\n`, { flush: true });
    } catch {
      outOfReach.push(path);
    }
  }
  return outOfReach;
}

/** Oldest first. */
export async function readLedger(keyring: Keyring, path: string): Promise<LedgerEntry[]> {
  const entries = (await readFile(path, 'utf8')).split(/\r?\n/).flatMap((line, index) => {
    if (line === '') return [];
    const json = line.slice(line.indexOf(' ') + 1);
    if (line === marked(keyring, json)) return JSON.parse(json) as LedgerEntry;
    throw new SetupError(
      `Line ${index + 1} of ${path} is cut short or altered. Use another copy of the ledger, or remove that line. Nothing was restored.`,
    );
  });
  return entries.sort((a, b) => a.at - b.at);
}

/** Events of no site are few, and have an index. */
export function findAccountEvents(scope: Scope, actions: readonly string[]): Promise<AuditEventRow[]> {
  return scope.db
    .selectFrom('audit_events')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('site_id', 'is', null)
    .where(isOneOf(scope, 'action', actions))
    .orderBy('seq')
    .execute();
}
