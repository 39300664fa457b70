import type { Page, StoredVoyage, VoyageDetail, VoyageInput, VoyageQuery } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../context';
import type { Scope } from '../db/connection';
import { toInstant } from '../db/times';
import { Failure, found } from '../failure';
import { listOpenShifts } from '../repositories/site-activity';
import { userNames } from '../repositories/users';
import { findVoyage, findVoyageIdOfCall, listVoyagesBefore, saveVoyage } from '../repositories/voyages';
import { requireSite, sitesToRead, type Caller } from './access';
import { audited, type AuditedScope } from './audited';
import { describeEdit } from './edits';
import { encodeCursor, decodeCursor, toPage } from './paging';

export async function voyageFor(
  scope: Scope,
  caller: Caller,
  id: string,
  intent: 'read' | 'write',
): Promise<StoredVoyage> {
  const voyage = found(await findVoyage(scope, id));
  requireSite(caller, voyage.siteId, intent);
  return voyage;
}

export function requireNotClosed(voyage: StoredVoyage): void {
  if (voyage.status === 'closed')
    throw new Failure('conflict', 'This voyage is closed. Reopen it to change it.');
}

export function auditVoyage(
  tx: AuditedScope,
  { id, siteId }: Pick<StoredVoyage, 'id' | 'siteId'>,
  action: string,
  detail: object,
): number {
  return tx.audit({ action, entityType: 'voyage', entityId: id, siteId, voyageId: id, detail });
}

export async function listVoyages(
  context: ServerContext,
  caller: Caller,
  query: VoyageQuery,
): Promise<Page<StoredVoyage>> {
  const read = await listVoyagesBefore(await scopeOf(context, caller), {
    siteIds: sitesToRead(caller, query.siteId),
    status: query.status,
    beforeSeq: decodeCursor(context, query.after),
    limit: query.limit + 1,
  });
  const { items, next } = toPage(read, query.limit, ({ seq }) => encodeCursor(context, seq));
  return { items: items.map(({ voyage }) => voyage), next };
}

async function openShiftsOn(scope: Scope, voyage: StoredVoyage): Promise<VoyageDetail['openShifts']> {
  const shifts = (await listOpenShifts(scope, [voyage.siteId])).filter(
    ({ voyageId }) => voyageId === voyage.id,
  );
  const names = await userNames(
    scope,
    shifts.map(({ userId }) => userId),
  );
  return shifts.map(({ id, userId, startedAt }) => ({
    id,
    userId,
    userName: names.get(userId) ?? '',
    startedAt: toInstant(startedAt),
  }));
}

export async function showVoyage(context: ServerContext, caller: Caller, id: string): Promise<VoyageDetail> {
  const scope = await scopeOf(context, caller);
  const voyage = await voyageFor(scope, caller, id, 'read');
  return { ...voyage, openShifts: await openShiftsOn(scope, voyage) };
}

/** Creates the voyage or replaces its plan. Saying the same again changes nothing. */
export async function planVoyage(
  tx: AuditedScope,
  id: string,
  { siteId, ...plan }: VoyageInput,
): Promise<StoredVoyage> {
  const earlier = await findVoyage(tx, id);
  if (earlier && earlier.siteId !== siteId)
    throw new Failure('conflict', 'A voyage cannot move to another site.');
  const edit = describeEdit(earlier && { ...earlier, ...earlier.typedTotals }, plan);
  if (!edit) return found(earlier);
  if (earlier) requireNotClosed(earlier);

  const { voyageNo, vesselName, direction, ...typedTotals } = plan;
  const voyage = { id, siteId, voyageNo, vesselName, direction, typedTotals, closedAt: null };
  if (((await findVoyageIdOfCall(tx, voyage)) ?? id) !== id) {
    throw new Failure('conflict', 'This site already has a voyage with this vessel, number and direction.');
  }
  const seq = auditVoyage(tx, voyage, earlier ? 'voyage.updated' : 'voyage.created', edit);
  await saveVoyage(tx, { ...voyage, status: earlier?.status ?? 'planned' }, seq);
  return found(await findVoyage(tx, id));
}

export function putVoyage(
  context: ServerContext,
  caller: Caller,
  input: VoyageInput,
  id = context.random.uuid(),
): Promise<StoredVoyage> {
  requireSite(caller, input.siteId, 'write');
  return audited(context, caller, (tx) => planVoyage(tx, id, input));
}

const OPERATIONS = {
  open: { status: 'open', action: 'voyage.opened' },
  close: { status: 'closed', action: 'voyage.closed' },
  reopen: { status: 'open', action: 'voyage.reopened' },
} as const;

interface Operation {
  name: keyof typeof OPERATIONS;
  despiteOpenShifts?: boolean;
}

/** A voyage that is in the wanted state already is left as it is, so a retry is harmless. */
export async function applyOperation(
  tx: AuditedScope,
  voyage: StoredVoyage,
  { name, despiteOpenShifts }: Operation,
): Promise<StoredVoyage> {
  const { status, action } = OPERATIONS[name];
  if (voyage.status === status) return voyage;
  if (name === 'open') requireNotClosed(voyage);
  if (name === 'reopen' && voyage.status === 'planned')
    throw new Failure('conflict', 'Only a closed voyage can be reopened.');

  const openShifts = name === 'close' ? (await openShiftsOn(tx, voyage)).length : undefined;
  if (openShifts && !despiteOpenShifts) {
    throw new Failure(
      'conflict',
      `Shifts still open on this voyage: ${openShifts}. Their handhelds may hold unsent work. Confirm to close it anyway.`,
    );
  }
  const moved = { ...voyage, status, closedAt: status === 'closed' ? toInstant(tx.now) : null };
  const detail = { ...describeEdit<Pick<StoredVoyage, 'status'>>(voyage, { status }), openShifts };
  await saveVoyage(tx, moved, auditVoyage(tx, voyage, action, detail));
  return moved;
}

export function operateVoyage(
  context: ServerContext,
  caller: Caller,
  id: string,
  operation: Operation,
): Promise<StoredVoyage> {
  return audited(context, caller, async (tx) =>
    applyOperation(tx, await voyageFor(tx, caller, id, 'write'), operation),
  );
}
