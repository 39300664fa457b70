import type { Account, NewAccount, Profile } from '@port-tally/domain';
import type { ServerContext } from '../context';
import type { Scope } from '../db/connection';
import { toInstant } from '../db/times';
import { Failure, found } from '../failure';
import { slowHash } from '../keys/secrets';
import { listSites } from '../repositories/sites';
import { endSignIns } from '../repositories/tokens';
import {
  findUser,
  findUserByLogin,
  readSecrets,
  saveUser,
  type User,
  type UserSecrets,
} from '../repositories/users';
import type { Actor } from './access';
import { audited, type AuditedScope } from './audited';

// What holds for an account whoever changes it: a manager in the app, or a command on the server.

export function toProfile({
  id,
  orgId,
  username,
  email,
  displayName,
  role,
  siteIds,
  isAdmin,
}: User): Profile {
  return { id, orgId, username, email, displayName, role, siteIds, isAdmin };
}

export function toAccount(user: User, now: number): Account {
  const { disabled, hasPin, pinLockedUntil } = user;
  const isLocked = (pinLockedUntil ?? 0) > now;
  return {
    ...toProfile(user),
    disabled,
    hasPin,
    pinLockedUntil: isLocked ? toInstant(pinLockedUntil) : null,
  };
}

export function auditAccount(tx: AuditedScope, action: string, userId: string, detail?: object): void {
  tx.audit({ action, entityType: 'user', entityId: userId, siteId: null, detail });
}

export async function requireSoundAccount(scope: Scope, user: User): Promise<void> {
  if (user.isAdmin && user.role !== 'manager') {
    throw new Failure('invalid_request', 'Only a manager can be an administrator.');
  }
  if (user.hasPin && user.role === 'operator') {
    throw new Failure('invalid_request', 'Only supervisors and managers hold a PIN.');
  }
  const siteIds = new Set((await listSites(scope)).map(({ id }) => id));
  if (!user.siteIds.every((id) => siteIds.has(id))) throw new Failure('forbidden');
  for (const login of [user.username, user.email]) {
    const holder = login && (await findUserByLogin(scope, login));
    if (holder && holder.id !== user.id) throw new Failure('login_taken');
  }
}

/** Slow, so it runs before the transaction that stores the account. */
export async function hashSecrets(
  context: ServerContext,
  { sealer }: Pick<Scope, 'sealer'>,
  { password, pin }: Pick<NewAccount, 'password' | 'pin'>,
): Promise<UserSecrets> {
  const [passwordHash, pinHash] = await Promise.all([
    slowHash(context, password),
    pin ? slowHash(context, pin, sealer.pinSecret) : null,
  ]);
  return { passwordHash, pinHash };
}

export async function storeNewAccount(
  tx: AuditedScope,
  id: string,
  account: NewAccount,
  secrets: UserSecrets,
): Promise<Account> {
  const { username, email = null, displayName, role, isAdmin = false } = account;
  const rights = { role, isAdmin, siteIds: [...new Set(account.siteIds)] };
  const user: User = {
    id,
    orgId: tx.orgId,
    username,
    email,
    displayName,
    ...rights,
    disabled: false,
    hasPin: secrets.pinHash !== null,
    passwordVersion: 1,
    pinFailures: 0,
    pinLockedUntil: null,
  };
  await requireSoundAccount(tx, user);
  await saveUser(tx, user, secrets);
  auditAccount(tx, 'user.created', id, rights);
  return toAccount(user, tx.now);
}

/** Ends the user's sign-ins everywhere. Work waiting on their handhelds still uploads. */
export async function resetPassword(
  context: ServerContext,
  actor: Actor,
  userId: string,
  password: string,
): Promise<void> {
  const passwordHash = await slowHash(context, password);
  await audited(context, actor, async (tx) => {
    const user = found(await findUser(tx, userId));
    const secrets = { ...(await readSecrets(tx, userId)), passwordHash };
    await saveUser(tx, { ...user, passwordVersion: user.passwordVersion + 1 }, secrets);
    await endSignIns(tx, 'user_id', userId);
    auditAccount(tx, 'user.password-reset', userId);
  });
}
