import { scopeOf, type ServerContext } from '../context';
import type { Scope } from '../db/connection';
import type { AuditEventRow } from '../db/schema/audit';
import { BROKEN_LINK, chainEnd, linkOf } from '../keys/audit-chain';
import { appendEvents, takeCounter } from '../repositories/audit';
import { addToLedgers, belongsInLedger } from '../repositories/ledger';
import type { Actor } from './access';

interface AuditEntry {
  /** `<entity>.<what happened>`, such as `scan.created`. */
  action: string;
  entityType: string;
  entityId: string;
  /** Null for what belongs to the whole organisation, such as an account. */
  siteId: string | null;
  voyageId?: string | null;
  /** When it happened, if that was before now. */
  at?: number;
  /** Ids and non-personal values only: this is stored unsealed, and for good. */
  detail?: object | undefined;
  /** Whose work it is, if not the caller's, as when a manager accepts held work. */
  author?: Omit<Actor, 'orgId'>;
}

/** An open transaction that is its organisation's only writer. */
export interface AuditedScope extends Scope {
  now: number;
  /** Adds an event to the transaction, and gives its sequence number. */
  audit(entry: AuditEntry): number;
  /** A sequence number with no event, for a row that changes alongside an audited one. */
  nextSeq(): number;
  /** The events added so far. */
  events: readonly AuditEventRow[];
}

/** As `audited`, inside a transaction that the caller has opened. */
export async function withAuditTrail<Result>(
  context: Pick<ServerContext, 'clock'>,
  scope: Scope,
  actor: Actor,
  work: (tx: AuditedScope) => Promise<Result>,
): Promise<Result> {
  const { sealer } = scope;
  const counter = await takeCounter(scope);
  const now = context.clock.now();
  const events: AuditEventRow[] = [];
  let seq = counter.last_seq;
  // Building on a forged end would make it genuine. Work goes on, and the chain stays visibly broken.
  const isGenuine = chainEnd(sealer, seq, counter.last_link).end_mark === counter.end_mark;
  let link = isGenuine ? counter.last_link : BROKEN_LINK;

  const audit = (entry: AuditEntry): number => {
    const author = entry.author ?? actor;
    const event: AuditEventRow = {
      org_id: scope.orgId,
      seq: ++seq,
      site_id: entry.siteId,
      voyage_id: entry.voyageId ?? null,
      user_id: author.userId ?? null,
      api_key_id: author.apiKeyId ?? null,
      device_id: author.deviceId ?? null,
      action: entry.action,
      entity_type: entry.entityType,
      entity_id: entry.entityId,
      at: Math.round(entry.at ?? now),
      recorded_at: now,
      detail: entry.detail ? JSON.stringify(entry.detail) : null,
      link,
    };
    link = event.link = linkOf(sealer, link, event);
    events.push(event);
    return seq;
  };

  const result = await work({ ...scope, now, audit, events, nextSeq: () => ++seq });
  if (seq > counter.last_seq) await appendEvents(scope, events, chainEnd(sealer, seq, link));
  return result;
}

/**
 * Runs `work` and its audit events as one transaction. An organisation's writers take turns, so what
 * `work` reads stays true until it commits, and sequence numbers are in commit order.
 */
export async function audited<Result>(
  context: ServerContext,
  actor: Actor,
  work: (tx: AuditedScope) => Promise<Result>,
): Promise<Result> {
  const scope = await scopeOf(context, actor);
  const { result, events } = await context.db.transaction().execute((db) =>
    withAuditTrail(context, { ...scope, db }, actor, async (tx) => ({
      result: await work(tx),
      events: tx.events,
    })),
  );
  // A ledger that is out of reach never stops a revocation. Housekeeping reports it, and catches it up.
  const lasting = events.filter(belongsInLedger);
  if (lasting.length > 0) await addToLedgers(context, lasting);
  return result;
}
