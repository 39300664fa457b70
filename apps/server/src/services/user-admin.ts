import { isDeepStrictEqual } from 'node:util';
import {
  managesAccount,
  type Account,
  type AccountChange,
  type NewAccount,
  type Page,
  type PageQuery,
} from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../context';
import { Failure, found } from '../failure';
import { slowHash } from '../keys/secrets';
import { endSignIns } from '../repositories/tokens';
import { findUser, listAdmins, listUsers, readSecrets, saveUser, type User } from '../repositories/users';
import { requireSite, type Actor, type UserCaller } from './access';
import { auditAccount, hashSecrets, requireSoundAccount, storeNewAccount, toAccount } from './accounts';
import { audited } from './audited';
import { toPage } from './paging';

const RIGHTS = ['role', 'isAdmin', 'disabled', 'siteIds'] as const;
const NAMES = ['username', 'email', 'displayName'] as const;

export async function pageOfAccounts(
  context: ServerContext,
  caller: UserCaller,
  query: PageQuery & { siteId?: string | undefined },
): Promise<Page<Account>> {
  if (query.siteId) requireSite(caller, query.siteId, 'read');
  const users = await listUsers(await scopeOf(context, caller), { ...query, limit: query.limit + 1 });
  const accounts = users.map((user) => toAccount(user, context.clock.now()));
  return toPage(accounts, query.limit, ({ id }) => id);
}

export async function createAccount(
  context: ServerContext,
  caller: Actor,
  account: NewAccount,
): Promise<Account> {
  const secrets = await hashSecrets(context, await scopeOf(context, caller), account);
  return audited(context, caller, (tx) => storeNewAccount(tx, context.random.uuid(), account, secrets));
}

function requireManages(caller: UserCaller, user: User): void {
  if (!managesAccount(caller, user)) {
    throw new Failure('forbidden', 'Only an administrator manages administrators, or people at other sites.');
  }
}

/** Old and new values of what changed. Names are personal, so the trail says only which of them did. */
function describeChange(before: User, after: User): object | null {
  const changed = [...RIGHTS, ...NAMES].filter((field) => !isDeepStrictEqual(before[field], after[field]));
  const rightsOf = (user: User): object =>
    Object.fromEntries(
      RIGHTS.filter((field) => changed.includes(field)).map((field) => [field, user[field]]),
    );
  return changed.length > 0 ? { changed, before: rightsOf(before), after: rightsOf(after) } : null;
}

export function changeAccount(
  context: ServerContext,
  caller: UserCaller,
  userId: string,
  change: AccountChange,
): Promise<Account> {
  return audited(context, caller, async (tx) => {
    const before = found(await findUser(tx, userId));
    const after = { ...before, ...change, siteIds: [...new Set(change.siteIds ?? before.siteIds)] };
    after.hasPin &&= after.role !== 'operator';
    // Checking both sides is what stops a manager granting more than they hold.
    requireManages(caller, before);
    requireManages(caller, after);
    await requireSoundAccount(tx, after);
    const detail = describeChange(before, after);
    if (!detail) return toAccount(before, tx.now);

    const secrets = await readSecrets(tx, userId);
    await saveUser(tx, after, after.hasPin ? secrets : { ...secrets, pinHash: null });
    if (before.isAdmin && (await listAdmins(tx)).length === 0) throw new Failure('last_admin');
    // While disabled, their tokens stay so that they are told why. They must not work again afterwards.
    if (before.disabled && !after.disabled) await endSignIns(tx, 'user_id', userId);
    auditAccount(tx, 'user.updated', userId, detail);
    return toAccount(after, tx.now);
  });
}

/** Sets or removes a PIN, and lifts its lock. */
export async function setPin(
  context: ServerContext,
  caller: UserCaller,
  userId: string,
  pin: string | null,
): Promise<Account> {
  const { sealer } = await scopeOf(context, caller);
  const pinHash = pin && (await slowHash(context, pin, sealer.pinSecret));
  return audited(context, caller, async (tx) => {
    const user = {
      ...found(await findUser(tx, userId)),
      hasPin: pin !== null,
      pinFailures: 0,
      pinLockedUntil: null,
    };
    requireManages(caller, user);
    await requireSoundAccount(tx, user);
    await saveUser(tx, user, { ...(await readSecrets(tx, userId)), pinHash });
    auditAccount(tx, 'user.pin-set', userId, { hasPin: user.hasPin });
    return toAccount(user, tx.now);
  });
}
