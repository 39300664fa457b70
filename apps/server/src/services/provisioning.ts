import type { Account, NewAccount, Site } from '@port-tally/domain';
import type { ServerContext } from '../context';
import { Failure, found } from '../failure';
import { chainEnd, FIRST_LINK } from '../keys/audit-chain';
import { KEY_BYTES } from '../keys/cipher';
import { OrganisationSealer } from '../keys/organisation-sealer';
import { insertCounter } from '../repositories/audit';
import { findOrganisation, insertOrganisation } from '../repositories/organisations';
import { insertSite, listSites, setLicenceLapse } from '../repositories/sites';
import { listAdmins, readSecrets, saveUser } from '../repositories/users';
import { auditAccount, hashSecrets, storeNewAccount } from './accounts';
import { audited, withAuditTrail, type AuditedScope } from './audited';

// What only someone on the server may do: there is no self-signup, and licences are sold outside the app.

type NewSite = Pick<Site, 'name' | 'timezone'>;

interface NewOrganisation {
  code: string;
  name: string;
  /** The server's own when left out. */
  region?: string | undefined;
  sites: NewSite[];
  /** Each user's `sites` are positions in the list above. */
  users: (Omit<NewAccount, 'siteIds'> & { sites: number[] })[];
}

async function storeNewSite(tx: AuditedScope, id: string, { name, timezone }: NewSite): Promise<Site> {
  const site = { id, orgId: tx.orgId, name, licenceActive: true, timezone };
  await insertSite(
    tx,
    site,
    tx.audit({ action: 'site.created', entityType: 'site', entityId: id, siteId: id }),
  );
  return site;
}

/** All or nothing. */
export async function createOrganisation(
  context: ServerContext,
  plan: NewOrganisation,
): Promise<{ orgId: string; sites: Site[]; users: Account[] }> {
  const { engine, installation, keyring, random } = context;
  const { code, name, region = installation.region } = plan;
  if (region !== installation.region) {
    throw new Failure(
      'forbidden',
      `This server keeps its data in region "${installation.region}", not "${region}".`,
    );
  }
  const orgId = random.uuid();
  const key = random.bytes(KEY_BYTES);
  const sealer = new OrganisationSealer(key);
  const people = await Promise.all(
    plan.users.map(async (user) => ({ user, secrets: await hashSecrets(context, { sealer }, user) })),
  );

  return context.db.transaction().execute(async (db) => {
    const scope = { db, engine, orgId, sealer };
    if (await findOrganisation(scope, code))
      throw new Failure('conflict', `The organisation code "${code}" is taken.`);
    await insertOrganisation(scope, {
      code,
      name,
      region,
      wrappedKey: keyring.wrapOrganisationKey(orgId, key),
    });
    await insertCounter(scope, chainEnd(sealer, 0, FIRST_LINK));
    return withAuditTrail(context, scope, { orgId }, async (tx) => {
      tx.audit({ action: 'organisation.created', entityType: 'organisation', entityId: orgId, siteId: null });
      const sites: Site[] = [];
      for (const site of plan.sites) sites.push(await storeNewSite(tx, random.uuid(), site));
      const users: Account[] = [];
      for (const { user, secrets } of people) {
        const siteIds = user.sites.map((position) => found(sites[position]).id);
        users.push(await storeNewAccount(tx, random.uuid(), { ...user, siteIds }, secrets));
      }
      return { orgId, sites, users };
    });
  });
}

/** The organisation's admins join the new site, so that someone can set it up. */
export function addSite(context: ServerContext, orgId: string, newSite: NewSite): Promise<Site> {
  return audited(context, { orgId }, async (tx) => {
    if ((await listSites(tx)).some(({ name }) => name.toLowerCase() === newSite.name.toLowerCase())) {
      throw new Failure('conflict', `The organisation already has a site named "${newSite.name}".`);
    }
    const site = await storeNewSite(tx, context.random.uuid(), newSite);
    for (const admin of await listAdmins(tx)) {
      const siteIds = [...admin.siteIds, site.id];
      await saveUser(tx, { ...admin, siteIds }, await readSecrets(tx, admin.id));
      auditAccount(tx, 'user.updated', admin.id, {
        changed: ['siteIds'],
        before: { siteIds: admin.siteIds },
        after: { siteIds },
      });
    }
    return site;
  });
}

export function setLicence(
  context: ServerContext,
  orgId: string,
  siteId: string,
  licenceActive: boolean,
): Promise<void> {
  return audited(context, { orgId }, async (tx) => {
    const site = found((await listSites(tx)).find(({ id }) => id === siteId));
    // Saying "inactive" twice must not move the time of the lapse, which decides what work is late.
    if (site.licenceActive === licenceActive) return;
    await setLicenceLapse(tx, siteId, licenceActive ? null : tx.now);
    const detail = { before: { licenceActive: site.licenceActive }, after: { licenceActive } };
    tx.audit({ action: 'site.updated', entityType: 'site', entityId: siteId, siteId, detail });
  });
}
