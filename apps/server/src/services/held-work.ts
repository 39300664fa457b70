import type { HeldDecision, HeldOutcome, HeldWork, HeldWorkQuery, Page, Write } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../context';
import type { Scope } from '../db/connection';
import { toInstant } from '../db/times';
import {
  findHeldWrites,
  listHeldWrites,
  removeHeldWrites,
  saveHeldWrites,
  type HeldWrite,
} from '../repositories/cargo/held-writes';
import { userNames } from '../repositories/users';
import { findVoyages } from '../repositories/voyages';
import { requireSite, sitesToRead, type UserCaller } from './access';
import { audited, type AuditedScope } from './audited';
import { encodeCursor, decodeCursor, toPage } from './paging';
import { closeBook } from './sync/close-book';
import { enterWrite } from './sync/enter-write';
import { openBook } from './sync/open-book';

function subjectOf({ record }: Write): string {
  if ('value' in record) return record.value;
  if ('truckPlate' in record) return record.truckPlate;
  if ('category' in record) return record.category;
  return 'reason' in record ? record.reason : '';
}

async function groupByAuthor(scope: Scope, held: readonly HeldWrite[]): Promise<HeldWork[]> {
  const names = await userNames(scope, [...new Set(held.map(({ userId }) => userId))]);
  const voyages = await findVoyages(scope, new Set(held.flatMap(({ voyageId }) => voyageId ?? [])));
  const groups = new Map<string, HeldWork>();
  for (const { write, code, siteId, voyageId, userId, deviceId } of held) {
    const key = [siteId, voyageId, userId, deviceId].join('/');
    const { voyageNo = null, vesselName = null } = voyages.get(voyageId ?? '') ?? {};
    const userName = names.get(userId) ?? '';
    const group = groups.get(key) ?? {
      siteId,
      voyageId,
      voyageNo,
      vesselName,
      userId,
      userName,
      deviceId,
      reasons: [],
      writes: [],
    };
    groups.set(key, group);
    if (code !== 'depends_on_held' && !group.reasons.includes(code)) group.reasons.push(code);
    group.writes.push({
      writeId: write.writeId,
      kind: write.kind,
      capturedAt: toInstant(write.at),
      subject: subjectOf(write),
    });
  }
  for (const { reasons } of groups.values()) if (reasons.length === 0) reasons.push('depends_on_held');
  return [...groups.values()];
}

export async function listHeldWork(
  context: ServerContext,
  caller: UserCaller,
  query: HeldWorkQuery,
): Promise<Page<HeldWork>> {
  const afterSeq = decodeCursor(context, query.after);
  const scope = await scopeOf(context, caller);
  const filter = { siteIds: sitesToRead(caller, query.siteId), declined: query.status === 'declined' };
  const read = await listHeldWrites(scope, { ...filter, afterSeq, limit: query.limit + 1 });
  const { items, next } = toPage(read, query.limit, ({ seq }) => encodeCursor(context, seq));
  return { items: await groupByAuthor(scope, items), next };
}

/** Ids that are no longer held are passed over, so two managers may decide the same work at once. */
async function findDecidable(
  tx: AuditedScope,
  manager: UserCaller,
  { writeIds }: HeldDecision,
): Promise<HeldWrite[]> {
  const held = await findHeldWrites(tx, 'id', writeIds);
  for (const { siteId } of held) requireSite(manager, siteId, 'write');
  return held;
}

function auditDecision(tx: AuditedScope, action: string, { write, siteId, voyageId }: HeldWrite): void {
  const detail = { kind: write.kind, recordId: write.record.id };
  tx.audit({ action, entityType: 'write', entityId: write.writeId, siteId, voyageId, detail });
}

/** Enters the writes as a handheld's are entered: under their author's name, on the manager's authority. */
export function acceptHeldWork(
  context: ServerContext,
  manager: UserCaller,
  decision: HeldDecision,
): Promise<HeldOutcome> {
  return audited(context, manager, async (tx) => {
    const held = await findDecidable(tx, manager, decision);
    const book = await openBook(
      tx,
      context.random,
      held.map(({ write }) => write),
    );
    const accepted: string[] = [];
    const stillHeld: HeldOutcome['stillHeld'] = [];
    for (const each of held) {
      const { write, userId, deviceId } = each;
      const { code } = await enterWrite(
        { book, author: { ...manager, userId, deviceId }, write },
        'accepted',
      );
      if (code) {
        stillHeld.push({ writeId: write.writeId, code });
        continue;
      }
      auditDecision(tx, 'write.accepted', each);
      accepted.push(write.writeId);
    }
    await closeBook(book);
    await removeHeldWrites(tx, accepted);
    return { decided: accepted.length, stillHeld };
  });
}

/** Declined work is kept, uncounted, and can still be accepted. */
export function declineHeldWork(
  context: ServerContext,
  manager: UserCaller,
  decision: HeldDecision,
): Promise<HeldOutcome> {
  return audited(context, manager, async (tx) => {
    const waiting = (await findDecidable(tx, manager, decision)).filter(({ declined }) => !declined);
    for (const each of waiting) auditDecision(tx, 'write.declined', each);
    await saveHeldWrites(
      tx,
      waiting.map((each) => ({ ...each, declined: true })),
    );
    return { decided: waiting.length, stillHeld: [] };
  });
}
