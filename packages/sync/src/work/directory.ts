import {
  identitySchema,
  pageOf,
  shiftSchema,
  voyagePlanSchema,
  type Page,
  type Shift,
  type Site,
  type VoyagePlan,
} from '@port-tally/domain';
import type { z } from 'zod';
import { DeviceRefusal, RequestFailure } from '../api/failures';
import type { Shifts, ShiftView, SiteView } from '../api/quay';
import type { ServerCall, ServerClient } from '../api/session';
import { clerkOf, viewShift, type Clerk, type Core } from '../core';
import { DIRECTORY, type Filing } from '../store/records';

const voyagePageSchema = pageOf(voyagePlanSchema);
const shiftPageSchema = pageOf(shiftSchema);

async function readAll<Item>(
  client: ServerClient,
  call: ServerCall,
  reply: z.ZodType<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let after: string | null = null;
  do {
    const page: Page<Item> = await client.request({ ...call, query: { ...call.query, after }, reply });
    items.push(...page.items);
    after = page.next;
  } while (after);
  return items;
}

/** Leaves out any that the server does not have, or will not show. */
async function readEach<Item>(
  client: ServerClient,
  path: string,
  ids: string[],
  reply: z.ZodType<Item>,
): Promise<Item[]> {
  const read = (id: string): Promise<Item[]> =>
    client.request({ path: `${path}/${id}`, reply }).then(
      (item) => [item],
      (error: unknown) => {
        if (error instanceof RequestFailure && error.kind === 'refused') return [];
        throw error;
      },
    );
  return (await Promise.all([...new Set(ids)].map(read))).flat();
}

function unlisted(ids: string[], listed: { id: string }[]): string[] {
  return ids.filter((id) => !listed.some((item) => item.id === id));
}

/** Brings one site's voyages and shifts up to date, and asks after those that are no longer listed as open. */
async function refreshSite(
  core: Core,
  { store }: Clerk,
  siteId: string,
  listing: Promise<VoyagePlan[]>,
): Promise<void> {
  const { client } = core;
  const [voyages, open, last] = await Promise.all([
    listing,
    readAll(client, { path: '/shifts', query: { siteId, status: 'open' } }, shiftPageSchema),
    client.request({
      path: '/shifts',
      query: { siteId, status: 'closed', limit: 1 },
      reply: shiftPageSchema,
    }),
  ]);
  const thoughtOpen = (known: Iterable<Shift | VoyagePlan>): string[] =>
    [...known]
      .filter((each) => each.siteId === siteId && each.status === 'open' && !store.outbox.creatorOf(each.id))
      .map(({ id }) => id);
  const shifts = [...open, ...last.items];
  const voyageIds = [
    ...thoughtOpen(store.directory.voyages.values()),
    ...shifts.map(({ voyageId }) => voyageId),
  ];
  const [otherShifts, otherVoyages] = await Promise.all([
    readEach(client, '/shifts', unlisted(thoughtOpen(store.directory.shifts.values()), shifts), shiftSchema),
    readEach(client, '/voyages', unlisted(voyageIds, voyages), voyagePlanSchema),
  ]);

  await store.database.forClerk((sql) => {
    // A shift never reopens: one closed here is only still open on the server until the close arrives.
    const news = [...shifts, ...otherShifts].filter(
      ({ id, status }) => status === 'closed' || store.directory.shifts.get(id)?.status !== 'closed',
    );
    const filings: Filing[] = [
      { voyageId: DIRECTORY, kind: 'voyages', records: [...voyages, ...otherVoyages] },
      { voyageId: DIRECTORY, kind: 'shifts', records: news },
    ];
    return store.commit(sql, {
      filings,
      notes: { knownSiteIds: [...new Set([...store.notes.knownSiteIds, siteId])] },
    });
  });
}

/** The newest of the shifts that `wanted` picks and the clerk may see. */
export function latestShift(clerk: Clerk, wanted: (shift: Shift) => boolean): ShiftView | null {
  const timeOf = ({ shift }: ShiftView): string => shift.endedAt ?? shift.startedAt;
  const views = [...clerk.store.directory.shifts.values()]
    .filter(wanted)
    .flatMap((shift) => viewShift(clerk, shift) ?? []);
  return views.sort((a, b) => (timeOf(a) < timeOf(b) ? -1 : 1)).at(-1) ?? null;
}

export function createDirectory(core: Core): Pick<Shifts, 'sites' | 'refresh'> {
  const { keyring, client, runtime } = core;
  /** For a manager, who has no database to keep them in. */
  const listedVoyages = new Map<string, VoyagePlan[]>();

  function viewSite(site: Site): SiteView {
    const clerk = clerkOf(core);
    if (!clerk)
      return {
        ...site,
        openVoyages: listedVoyages.get(site.id) ?? [],
        known: listedVoyages.has(site.id),
        lastHandover: null,
      };
    const { directory, notes } = clerk.store;
    return {
      ...site,
      openVoyages: [...directory.voyages.values()].filter(
        ({ siteId, status }) => siteId === site.id && status === 'open',
      ),
      known: notes.knownSiteIds.includes(site.id),
      lastHandover: latestShift(clerk, ({ siteId, status }) => siteId === site.id && status === 'closed'),
    };
  }

  async function refresh(): Promise<void> {
    const account = keyring.signedIn;
    const clerk = clerkOf(core);
    if (!account) throw new DeviceRefusal('not-signed-in');
    const identity = await client.request({ path: '/me', reply: identitySchema });
    await keyring.amend(account, () => identity);
    await Promise.all(
      identity.sites.map(async ({ id: siteId }) => {
        const listing = readAll(
          client,
          { path: '/voyages', query: { siteId, status: 'open' } },
          voyagePageSchema,
        );
        if (clerk) await refreshSite(core, clerk, siteId, listing);
        else listedVoyages.set(siteId, await listing);
        runtime.pulse.beat();
      }),
    );
  }

  return { sites: runtime.pulse.live(() => keyring.signedIn?.sites.map(viewSite) ?? []), refresh };
}
