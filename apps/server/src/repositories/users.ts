import type { Account } from '@port-tally/domain';
import type { SelectQueryBuilder } from 'kysely';
import { insertRows, isOneOf } from '../db/bulk';
import { toBit, type Scope, type Tables } from '../db/connection';
import type { UserRow } from '../db/schema/accounts';

type Names = Pick<Account, 'username' | 'email' | 'displayName'>;

export interface User extends Omit<Account, 'pinLockedUntil'> {
  passwordVersion: number;
  pinFailures: number;
  pinLockedUntil: number | null;
}

export interface UserSecrets {
  passwordHash: string;
  pinHash: string | null;
}

type UserQuery = SelectQueryBuilder<Tables, 'users', UserRow>;

/** Usernames and e-mails are matched in any case. */
export const loginKey = (login: string): string => login.normalize('NFKC').toLowerCase();

const loginHash = ({ sealer }: Scope, login: string): string => sealer.lookup('login', loginKey(login));

/** Leaves out erased accounts, so that nothing can list, rename or reopen one. */
async function readUsers(scope: Scope, narrow: (query: UserQuery) => UserQuery): Promise<User[]> {
  const { db, orgId, sealer } = scope;
  const erased = db
    .selectFrom('erasures')
    .select('person_id')
    .where('org_id', '=', orgId)
    .where('kind', '=', 'user');
  const rows = await narrow(
    db.selectFrom('users').selectAll().where('org_id', '=', orgId).where('id', 'not in', erased),
  ).execute();
  const users = new Map<string, User>();
  for (const row of rows) {
    users.set(row.id, {
      id: row.id,
      orgId,
      ...sealer.open<Names>('users', row.id, row.sealed),
      role: row.role,
      siteIds: [],
      isAdmin: row.is_admin === 1,
      disabled: row.disabled === 1,
      hasPin: row.has_pin === 1,
      passwordVersion: row.password_version,
      pinFailures: row.pin_failures,
      pinLockedUntil: row.pin_locked_until,
    });
  }
  const links = await db
    .selectFrom('user_sites')
    .innerJoin('sites', (join) => join.on('sites.org_id', '=', orgId).onRef('sites.id', '=', 'site_id'))
    .select(['user_id', 'site_id'])
    .where('user_sites.org_id', '=', orgId)
    .where(isOneOf(scope, 'user_id', users.keys()))
    .where('removed_at', 'is', null)
    .orderBy('added_seq')
    .execute();
  for (const link of links) users.get(link.user_id)?.siteIds.push(link.site_id);
  return [...users.values()];
}

export async function findUser(scope: Scope, id: string): Promise<User | undefined> {
  return (await readUsers(scope, (query) => query.where('id', '=', id)))[0];
}

export async function findUserByLogin(scope: Scope, login: string): Promise<User | undefined> {
  const column = login.includes('@') ? 'email_hash' : 'username_hash';
  return (await readUsers(scope, (query) => query.where(column, '=', loginHash(scope, login))))[0];
}

function atSites(scope: Scope, query: UserQuery, siteIds: string[]): UserQuery {
  const members = scope.db
    .selectFrom('user_sites')
    .select('user_id')
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'site_id', siteIds))
    .where('removed_at', 'is', null);
  return query.where('id', 'in', members);
}

export function listUsers(
  scope: Scope,
  page: { siteId?: string | undefined; after?: string | undefined; limit: number },
): Promise<User[]> {
  return readUsers(scope, (all) =>
    (page.siteId ? atSites(scope, all, [page.siteId]) : all)
      .where('id', '>', page.after ?? '')
      .orderBy('id')
      .limit(page.limit),
  );
}

export function listAdmins(scope: Scope): Promise<User[]> {
  return readUsers(scope, (query) => query.where('is_admin', '=', 1).where('disabled', '=', 0));
}

export function listPinHolders(scope: Scope, siteIds: string[]): Promise<User[]> {
  return readUsers(scope, (query) =>
    atSites(scope, query, siteIds).where('has_pin', '=', 1).where('disabled', '=', 0),
  );
}

export async function userNames(scope: Scope, ids: Iterable<string>): Promise<Map<string, string>> {
  const rows = await scope.db
    .selectFrom('users')
    .select(['id', 'sealed'])
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'id', new Set(ids)))
    .execute();
  return new Map(
    rows.map(({ id, sealed }) => [id, scope.sealer.open<Names>('users', id, sealed).displayName]),
  );
}

export async function readSecrets({ db, orgId, sealer }: Scope, userId: string): Promise<UserSecrets> {
  const row = await db
    .selectFrom('users')
    .select('sealed_secrets')
    .where('org_id', '=', orgId)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return sealer.open<UserSecrets>('user_secrets', userId, row.sealed_secrets);
}

/** Inserts or replaces the whole account. Sites it no longer has are marked as removed at `now`. */
export async function saveUser(
  scope: Scope & { now: number },
  user: User,
  secrets: UserSecrets,
): Promise<void> {
  const { db, orgId, sealer, now } = scope;
  const { id, username, email, displayName } = user;
  const row = {
    role: user.role,
    is_admin: toBit(user.isAdmin),
    disabled: toBit(user.disabled),
    username_hash: loginHash(scope, username),
    email_hash: email && loginHash(scope, email),
    password_version: user.passwordVersion,
    has_pin: toBit(secrets.pinHash !== null),
    pin_failures: user.pinFailures,
    pin_locked_until: user.pinLockedUntil,
    sealed: sealer.seal('users', id, { username, email, displayName }),
    sealed_secrets: sealer.seal('user_secrets', id, secrets),
  };
  await db
    .insertInto('users')
    .values({ org_id: orgId, id, ...row })
    .onConflict((conflict) => conflict.columns(['org_id', 'id']).doUpdateSet(row))
    .execute();
  await db
    .updateTable('user_sites')
    .set({ removed_at: now })
    .where('org_id', '=', orgId)
    .where('user_id', '=', id)
    .where('removed_at', 'is', null)
    .execute();
  const links = user.siteIds.map((siteId) => ({
    org_id: orgId,
    user_id: id,
    site_id: siteId,
    removed_at: null,
  }));
  await insertRows(scope, 'user_sites', links, {
    key: ['org_id', 'user_id', 'site_id'],
    update: ['removed_at'],
  });
}

export async function setPinFailures(
  { db, orgId }: Scope,
  userId: string,
  failures: number,
  lockedUntil: number | null,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ pin_failures: failures, pin_locked_until: lockedUntil })
    .where('org_id', '=', orgId)
    .where('id', '=', userId)
    .execute();
}
