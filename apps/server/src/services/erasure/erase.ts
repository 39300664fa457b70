import { ERASED_USER_NAME, type Erasure } from '@port-tally/domain';
import type { ServerContext } from '../../context';
import { emptyWriteLog, rewriteTables } from '../../db/scrub';
import { Failure, found } from '../../failure';
import { findRequests, type StoredRequest } from '../../repositories/deletion-requests';
import { findDriverErasures, saveErasures } from '../../repositories/erasures';
import { listNamedDrivers } from '../../repositories/named-drivers';
import { endSignIns } from '../../repositories/tokens';
import { findUser, listAdmins, saveUser, userNames, type User } from '../../repositories/users';
import type { UserCaller } from '../access';
import { auditAccount } from '../accounts';
import { audited, type AuditedScope } from '../audited';
import { anonymiseDriver } from './drivers';
import { nameKey } from './people';
import { fulfilRequests } from './requests';

/** Where names are kept. */
export const PERSONAL_TABLES = ['users', 'drivers', 'held_writes', 'deletion_requests'] as const;

/** Notes that the account is erased, which is how handhelds and the ledger come to know. */
export function recordUserErasure(tx: AuditedScope, id: string): Promise<void> {
  auditAccount(tx, 'user.erased', id);
  return saveErasures(tx, [
    { seq: tx.nextSeq(), kind: 'user', person_id: id, erased_at: tx.now, licence_digest: null },
  ]);
}

/** The account stays, nameless and shut, so that its work keeps an author. Work still on a handheld is held. */
export async function anonymiseUser(tx: AuditedScope, user: User): Promise<void> {
  // No username may hold a slash, so this one can never be taken.
  const names = { username: `erased/${user.id}`, email: null, displayName: ERASED_USER_NAME };
  const rights = { disabled: true, isAdmin: false, siteIds: [] };
  await saveUser(tx, { ...user, ...names, ...rights }, { passwordHash: '', pinHash: null });
  await endSignIns(tx, 'user_id', user.id);
  await recordUserErasure(tx, user.id);
  await fulfilRequests(tx, await findRequests(tx, { kind: 'user', userId: user.id }));
}

async function eraseUser(tx: AuditedScope, admin: UserCaller, id: string): Promise<void> {
  if (id === admin.userId) throw new Failure('conflict', 'Another administrator must erase your account.');
  found((await userNames(tx, [id])).get(id));
  const user = await findUser(tx, id);
  if (user) await anonymiseUser(tx, user);
  // Two administrators may be erasing each other at once.
  if ((await listAdmins(tx)).length === 0) throw new Failure('last_admin');
}

/** Also settles other requests in the driver's name, unless a namesake is left whom they could mean. */
async function eraseDriver(tx: AuditedScope, id: string, request: StoredRequest | undefined): Promise<void> {
  const names = await anonymiseDriver(tx, id, tx.now);
  found((await findDriverErasures(tx, 'person_id', [id]))[0]);

  const gone = new Set([...names, ...(request ? [request.driverName] : [])].map(nameKey));
  for (const { name } of await listNamedDrivers(tx)) gone.delete(nameKey(name));
  const requests = await findRequests(tx, { kind: 'driver' });
  await fulfilRequests(
    tx,
    requests.filter((each) => each.id === request?.id || gone.has(nameKey(each.driverName))),
  );
}

export async function erasePerson(
  context: ServerContext,
  admin: UserCaller,
  { kind, id, requestId }: Erasure,
): Promise<void> {
  await audited(context, admin, async (tx) => {
    const request = requestId ? found((await findRequests(tx, { id: requestId }))[0]) : undefined;
    if (request && (request.kind !== kind || (kind === 'user' && request.userId !== id))) {
      throw new Failure('invalid_request', 'That request is about someone else.');
    }
    await (kind === 'user' ? eraseUser(tx, admin, id) : eraseDriver(tx, id, request));
    await rewriteTables(tx, PERSONAL_TABLES);
  });
  await emptyWriteLog(context);
}
