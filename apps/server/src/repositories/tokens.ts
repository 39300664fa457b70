import type { Role } from '@port-tally/domain';
import { insertRows } from '../db/bulk';
import type { Connection, Scope } from '../db/connection';
import type { TokenRow } from '../db/schema/credentials';

/** Whose a token is, and how they stand at this moment. */
export interface TokenHolder {
  orgId: string;
  userId: string;
  deviceId: string;
  role: Role;
  isAdmin: boolean;
  disabled: boolean;
  deviceRevoked: boolean;
}

export async function findToken(
  { db }: Connection,
  hash: string,
  now: number,
): Promise<{ kind: TokenRow['kind']; signInId: string; holder: TokenHolder } | undefined> {
  const row = await db
    .selectFrom('tokens')
    .innerJoin('users', (join) =>
      join.onRef('users.org_id', '=', 'tokens.org_id').onRef('users.id', '=', 'user_id'),
    )
    .innerJoin('devices', (join) =>
      join.onRef('devices.org_id', '=', 'tokens.org_id').onRef('devices.id', '=', 'device_id'),
    )
    .select([
      'kind',
      'sign_in_id',
      'tokens.org_id',
      'user_id',
      'device_id',
      'role',
      'is_admin',
      'disabled',
      'revoked_at',
    ])
    .where('hash', '=', hash)
    .where('expires_at', '>', now)
    .executeTakeFirst();
  if (!row) return undefined;
  const holder = {
    orgId: row.org_id,
    userId: row.user_id,
    deviceId: row.device_id,
    role: row.role,
    isAdmin: row.is_admin === 1,
    disabled: row.disabled === 1,
    deviceRevoked: row.revoked_at !== null,
  };
  return { kind: row.kind, signInId: row.sign_in_id, holder };
}

/** Stores new tokens, and gives a known one its new expiry. */
export function saveTokens(scope: Scope, tokens: TokenRow[]): Promise<void> {
  return insertRows(scope, 'tokens', tokens, { key: ['hash'], update: ['expires_at'] });
}

export async function deleteExpiredTokens({ db, orgId }: Scope, now: number): Promise<void> {
  await db.deleteFrom('tokens').where('expires_at', '<=', now).where('org_id', '=', orgId).execute();
}

/** Upload credentials stay, so that work already captured can still arrive. */
export async function endSignIns(
  { db, orgId }: Scope,
  by: 'sign_in_id' | 'user_id' | 'device_id',
  id: string,
): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('org_id', '=', orgId)
    .where(by, '=', id)
    .where('kind', 'in', ['access', 'refresh'])
    .execute();
}
