import { HOUR, type Account, type ManifestLine, type Page, type StoredVoyage } from '@port-tally/domain';
import { migrate } from '@port-tally/server/db/migrate';
import { openMemorySqlite } from '@port-tally/server/db/sqlite';
import { found } from '@port-tally/server/failure';
import { photosInMemory } from '@port-tally/server/installation/photo-store';
import { Keyring } from '@port-tally/server/keys/keyring';
import { ensureInstallation } from '@port-tally/server/repositories/installation';
import { createOrganisation } from '@port-tally/server/services/provisioning';
import type { ServerContext } from '@port-tally/server/test-support';
import { carLines } from '@port-tally/server/test-support/desk';
import { callDirectly } from '@port-tally/server/test-support/direct-call';
import { CHEAP_HASHES, TEST_PASSWORD, TEST_PIN } from '@port-tally/server/test-support/organisation';
import { Chance } from '../../support/chance';
import { DAWN } from './world';

export const ACCOUNT = { organisationCode: 'simulated', password: TEST_PASSWORD };
export const CLERKS = ['operator-1', 'supervisor-1', 'operator-2', 'supervisor-2', 'operator-3'] as const;

// So little cargo that handhelds keep meeting the same car, mark and truck.
export const CAR_SERIALS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export const MARKS = ['COILS-A', 'BAGS-B'] as const;
export const PLATES = ['AB 123', 'CD 456', 'EF 789'] as const;

/** The terminal as every seed finds it. */
export interface Port {
  database: Buffer;
  installation: ServerContext['installation'];
  installationKey: Buffer;
  orgId: string;
  siteId: string;
  /** Where clerks are moved to when they lose the site. */
  otherSiteId: string;
  clerks: Account[];
  voyageIds: [string, string];
  /** Each voyage's line of bulk cargo. */
  bulkLineIds: Map<string, string>;
}

export function manifestOf(serials: readonly number[]): object {
  const lines: Partial<ManifestLine>[] = [
    { cargoType: 'bulk', billOfLading: 'BL-ORE', description: 'Ore', expectedQty: 500 },
    ...MARKS.map((mark) => ({
      cargoType: 'breakbulk' as const,
      billOfLading: `BL-${mark}`,
      mark,
      expectedQty: 40,
    })),
    ...carLines(...serials),
  ];
  return { lines: lines.map((line, index) => ({ ...line, lineNo: String(index + 1) })) };
}

async function buildPort(): Promise<Port> {
  const random = new Chance(-1);
  const installationKey = random.bytes(32);
  const { snapshot, ...connection } = openMemorySqlite();
  await migrate(connection);
  const installation = await ensureInstallation(
    connection,
    { id: random.uuid(), epoch: '00000000', region: 'eu' },
    null,
  );
  const context: ServerContext = {
    ...connection,
    installation,
    keyring: new Keyring(installationKey),
    photos: photosInMemory(),
    clock: { now: () => DAWN - HOUR },
    random,
    hashCost: CHEAP_HASHES,
  };
  const person = (username: string): { username: string; displayName: string; password: string } => ({
    username,
    displayName: username,
    password: TEST_PASSWORD,
  });
  const { orgId, sites, users } = await createOrganisation(context, {
    code: ACCOUNT.organisationCode,
    name: 'Simulated Terminals',
    sites: ['North Quay', 'South Quay'].map((name) => ({ name, timezone: 'Europe/Amsterdam' })),
    users: [
      { ...person('admin'), role: 'manager', isAdmin: true, sites: [0, 1] },
      ...CLERKS.map((name) =>
        name.startsWith('supervisor')
          ? { ...person(name), role: 'supervisor' as const, pin: TEST_PIN, sites: [0] }
          : { ...person(name), role: 'operator' as const, sites: [0] },
      ),
    ],
  });

  let token = '';
  const call = async <Body>(method: string, url: string, body?: object): Promise<Body> => {
    const reply = await callDirectly(context, { method, url, token, body });
    if (reply.status >= 300) throw new Error(`${method} ${url}: ${JSON.stringify(reply.body)}`);
    return reply.body as Body;
  };
  ({ accessToken: token } = await call<{ accessToken: string }>('POST', '/auth/login', {
    ...ACCOUNT,
    login: 'admin',
  }));

  const siteId = found(sites[0]).id;
  const bulkLineIds = new Map<string, string>();
  const openVoyage = async (voyageNo: string): Promise<string> => {
    const { id } = await call<StoredVoyage>('POST', '/voyages', { siteId, voyageNo, vesselName: voyageNo });
    await call('PUT', `/voyages/${id}/manifest`, manifestOf(CAR_SERIALS.slice(0, -3)));
    await call('POST', `/voyages/${id}/open`);
    const { items } = await call<Page<ManifestLine>>('GET', `/manifest-lines?voyageId=${id}`);
    bulkLineIds.set(id, found(items[0]).id);
    return id;
  };
  const voyageIds: Port['voyageIds'] = [await openVoyage('V1'), await openVoyage('V2')];
  await call('POST', '/trucks', { plate: PLATES[0], registryTareKg: 12_000 });

  const database = snapshot();
  await connection.db.destroy();
  const otherSiteId = found(sites[1]).id;
  return {
    database,
    installation,
    installationKey,
    orgId,
    siteId,
    otherSiteId,
    clerks: users.slice(1),
    voyageIds,
    bulkLineIds,
  };
}

let built: Promise<Port> | undefined;

/** Built once, since copying a database is far quicker than filling one. */
export function thePort(): Promise<Port> {
  return (built ??= buildPort());
}
