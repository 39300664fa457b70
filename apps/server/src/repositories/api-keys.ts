import type { ApiKey } from '@port-tally/domain';
import type { Connection, Scope } from '../db/connection';
import { toInstant } from '../db/times';

export async function listApiKeys({ db, orgId, sealer }: Scope): Promise<ApiKey[]> {
  const rows = await db
    .selectFrom('api_keys')
    .selectAll()
    .where('org_id', '=', orgId)
    .orderBy('created_at', 'desc')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    name: sealer.open<Pick<ApiKey, 'name'>>('api_keys', row.id, row.sealed).name,
    access: row.access,
    siteIds: JSON.parse(row.site_ids) as string[],
    createdAt: toInstant(row.created_at),
    revokedAt: toInstant(row.revoked_at),
  }));
}

export async function findLiveApiKey(
  { db }: Connection,
  hash: string,
): Promise<(Pick<ApiKey, 'id' | 'access' | 'siteIds'> & { orgId: string }) | undefined> {
  const row = await db
    .selectFrom('api_keys')
    .select(['id', 'org_id', 'access', 'site_ids'])
    .where('hash', '=', hash)
    .where('revoked_at', 'is', null)
    .executeTakeFirst();
  return (
    row && {
      id: row.id,
      orgId: row.org_id,
      access: row.access,
      siteIds: JSON.parse(row.site_ids) as string[],
    }
  );
}

export async function insertApiKey({ db, orgId, sealer }: Scope, key: ApiKey, hash: string): Promise<void> {
  await db
    .insertInto('api_keys')
    .values({
      org_id: orgId,
      id: key.id,
      hash,
      access: key.access,
      site_ids: JSON.stringify(key.siteIds),
      created_at: Date.parse(key.createdAt),
      revoked_at: null,
      sealed: sealer.seal('api_keys', key.id, { name: key.name }),
    })
    .execute();
}

export async function markApiKeyRevoked({ db, orgId }: Scope, id: string, now: number): Promise<void> {
  await db
    .updateTable('api_keys')
    .set({ revoked_at: now })
    .where('org_id', '=', orgId)
    .where('id', '=', id)
    .execute();
}
