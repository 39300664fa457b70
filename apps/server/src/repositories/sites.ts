import type { Site } from '@port-tally/domain';
import type { Connection, Scope } from '../db/connection';

export async function listSites({ db, orgId, sealer }: Scope): Promise<Site[]> {
  const rows = await db
    .selectFrom('sites')
    .selectAll()
    .where('org_id', '=', orgId)
    .orderBy('added_seq')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    orgId,
    name: sealer.open<Pick<Site, 'name'>>('sites', row.id, row.sealed).name,
    licenceActive: row.licence_lapsed_at === null,
    timezone: row.timezone,
  }));
}

export async function insertSite(
  { db, orgId, sealer }: Scope,
  { id, name, timezone }: Site,
  seq: number,
): Promise<void> {
  const sealed = sealer.seal('sites', id, { name });
  await db
    .insertInto('sites')
    .values({ org_id: orgId, id, added_seq: seq, timezone, licence_lapsed_at: null, sealed })
    .execute();
}

export async function setLicenceLapse(
  { db, orgId }: Scope,
  siteId: string,
  lapsedAt: number | null,
): Promise<void> {
  await db
    .updateTable('sites')
    .set({ licence_lapsed_at: lapsedAt })
    .where('org_id', '=', orgId)
    .where('id', '=', siteId)
    .execute();
}

export interface SiteLink {
  id: string;
  lapsedAt: number | null;
  link: 'own' | 'former' | 'none';
}

/** Every site of the organisation, with what it is to one user. Runs on each call, so it opens no seal. */
export async function listSiteLinks({ db }: Connection, orgId: string, userId = ''): Promise<SiteLink[]> {
  const rows = await db
    .selectFrom('sites')
    .leftJoin('user_sites', (join) =>
      join.on('user_sites.org_id', '=', orgId).on('user_id', '=', userId).onRef('site_id', '=', 'sites.id'),
    )
    .select(['id', 'licence_lapsed_at', 'user_id', 'removed_at'])
    .where('sites.org_id', '=', orgId)
    .orderBy('added_seq')
    .execute();
  return rows.map(({ id, licence_lapsed_at, user_id, removed_at }) => {
    const link = removed_at === null ? 'own' : 'former';
    return { id, lapsedAt: licence_lapsed_at, link: user_id === null ? 'none' : link };
  });
}
