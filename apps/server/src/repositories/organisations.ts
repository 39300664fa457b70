import type { Connection, Scope } from '../db/connection';
import type { OrganisationRow } from '../db/schema/accounts';

export type Organisation = Pick<OrganisationRow, 'id' | 'code' | 'region' | 'active'>;

const COLUMNS = ['id', 'code', 'region', 'active'] as const;

/** Codes are matched in any case. */
export const ORGANISATION_CODE = /^[a-z0-9][a-z0-9-]{0,39}$/i;

export async function findOrganisation({ db }: Connection, code: string): Promise<Organisation | undefined> {
  if (!ORGANISATION_CODE.test(code)) return undefined;
  return db
    .selectFrom('organisations')
    .select(COLUMNS)
    .where('code', '=', code.toLowerCase())
    .executeTakeFirst();
}

export function listOrganisations({ db }: Connection): Promise<Organisation[]> {
  return db.selectFrom('organisations').select(COLUMNS).orderBy('code').execute();
}

export async function insertOrganisation(
  { db, orgId, sealer }: Scope,
  { code, name, region, wrappedKey }: { code: string; name: string; region: string; wrappedKey: Buffer },
): Promise<void> {
  const sealed = sealer.seal('organisations', orgId, { name });
  await db
    .insertInto('organisations')
    .values({ id: orgId, code: code.toLowerCase(), region, active: 1, wrapped_key: wrappedKey, sealed })
    .execute();
}
