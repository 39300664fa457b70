import type { DeletionRequest, DeletionRequestQuery, NewDeletionRequest, Page } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../../context';
import type { Scope } from '../../db/connection';
import { toInstant } from '../../db/times';
import { Failure, found } from '../../failure';
import { findRequests, saveRequest, type StoredRequest } from '../../repositories/deletion-requests';
import { userNames } from '../../repositories/users';
import type { UserCaller } from '../access';
import { audited, type AuditedScope } from '../audited';
import { encodeCursor, decodeCursor, toPage } from '../paging';
import { nameKey } from './people';

async function describe(scope: Scope, requests: StoredRequest[]): Promise<DeletionRequest[]> {
  const names = await userNames(
    scope,
    requests.map(({ userId }) => userId),
  );
  return requests.map(({ driverName, lodgedSeq, ...request }) => {
    const userName = names.get(request.userId) ?? '';
    return {
      ...request,
      userName,
      subjectName: request.kind === 'user' ? userName : driverName,
      lodgedAt: toInstant(request.lodgedAt),
      decidedAt: toInstant(request.decidedAt),
    };
  });
}

function auditRequest(
  tx: AuditedScope,
  outcome: string,
  { id, kind }: Pick<StoredRequest, 'id' | 'kind'>,
): number {
  const entityType = 'deletion-request';
  return tx.audit({
    action: `${entityType}.${outcome}`,
    entityType,
    entityId: id,
    siteId: null,
    detail: { kind },
  });
}

/** Asking again, as after a lost reply, gives the request that is already waiting. */
export function lodgeRequest(
  context: ServerContext,
  caller: UserCaller,
  asked: NewDeletionRequest,
): Promise<DeletionRequest> {
  const { kind, note } = asked;
  const driverName = asked.kind === 'driver' ? asked.driverName : '';
  return audited(context, caller, async (tx) => {
    const waiting = { kind, userId: caller.userId, status: 'waiting' } as const;
    let request = (await findRequests(tx, waiting)).find(
      (each) => kind === 'user' || (nameKey(each.driverName) === nameKey(driverName) && each.note === note),
    );
    if (!request) {
      const id = context.random.uuid();
      const lodged = { lodgedAt: tx.now, lodgedSeq: auditRequest(tx, 'lodged', { id, kind }) };
      request = { id, ...waiting, ...lodged, driverName, note, decidedAt: null, decisionNote: '' };
      await saveRequest(tx, request);
    }
    return found((await describe(tx, [request]))[0]);
  });
}

export async function pageOfRequests(
  context: ServerContext,
  caller: UserCaller,
  { after, limit, ...filter }: DeletionRequestQuery & { userId?: string },
): Promise<Page<DeletionRequest>> {
  const scope = await scopeOf(context, caller);
  const read = await findRequests(scope, {
    ...filter,
    beforeSeq: decodeCursor(context, after),
    limit: limit + 1,
  });
  const { items, next } = toPage(read, limit, ({ lodgedSeq }) => encodeCursor(context, lodgedSeq));
  return { items: await describe(scope, items), next };
}

export function declineRequest(
  context: ServerContext,
  admin: UserCaller,
  id: string,
  decisionNote: string,
): Promise<DeletionRequest> {
  return audited(context, admin, async (tx) => {
    const request = found((await findRequests(tx, { id }))[0]);
    if (request.status === 'erased') throw new Failure('conflict', 'This person has already been erased.');
    const declined = { ...request, status: 'declined', decidedAt: tx.now, decisionNote } as const;
    await saveRequest(tx, declined);
    auditRequest(tx, 'declined', request);
    return found((await describe(tx, [declined]))[0]);
  });
}

/** A request's own words name the person, so they go with them. */
export async function fulfilRequests(tx: AuditedScope, requests: StoredRequest[]): Promise<void> {
  for (const request of requests.filter(({ status }) => status !== 'erased')) {
    await saveRequest(tx, {
      ...request,
      status: 'erased',
      decidedAt: tx.now,
      driverName: '',
      note: '',
      decisionNote: '',
    });
    auditRequest(tx, 'fulfilled', request);
  }
}
