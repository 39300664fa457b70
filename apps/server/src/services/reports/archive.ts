import { TZDate } from '@date-fns/tz';
import {
  type ArchiveFilter,
  type ArchiveQuery,
  type ArchiveTotalsQuery,
  DAY,
  matchKey,
  type Page,
  type PeriodTotal,
  type Site,
  type StoredVoyage,
} from '@port-tally/domain';
import { formatISO } from 'date-fns/formatISO';
import { scopeOf, type ServerContext } from '../../context';
import { found } from '../../failure';
import { listSites } from '../../repositories/sites';
import { listVoyagesClosedBetween } from '../../repositories/voyages';
import { sitesToRead, type Caller } from '../access';
import { pageByKey } from '../paging';
import { byId } from '../../collections';

interface Archived {
  voyage: StoredVoyage;
  site: Site;
  /** The date of closing at the site, such as 2027-01-31. */
  day: string;
}

const PERIOD_LENGTH = { year: 'yyyy'.length, month: 'yyyy-mm'.length, day: 'yyyy-mm-dd'.length };

async function readArchive(
  context: ServerContext,
  caller: Caller,
  { siteId, from = '0001-01-01', to = '9999-12-31' }: ArchiveFilter,
): Promise<Archived[]> {
  const siteIds = sitesToRead(caller, siteId);
  const scope = await scopeOf(context, caller);
  const sites = byId(await listSites(scope));
  // A day's margin at each end covers every time zone; the site's own then decides.
  const voyages = await listVoyagesClosedBetween(
    scope,
    siteIds,
    Date.parse(from) - DAY,
    Date.parse(to) + 2 * DAY,
  );
  return voyages
    .map((voyage) => {
      const site = found(sites.get(voyage.siteId));
      return {
        voyage,
        site,
        day: formatISO(new TZDate(found(voyage.closedAt), site.timezone), { representation: 'date' }),
      };
    })
    .filter(({ day }) => from <= day && day <= to);
}

/** Closed voyages, the latest to close first. */
export async function searchArchive(
  context: ServerContext,
  caller: Caller,
  query: ArchiveQuery,
): Promise<Page<StoredVoyage>> {
  const key = matchKey(query.search ?? '');
  const voyages = (await readArchive(context, caller, query))
    .map(({ voyage }) => voyage)
    .filter(({ vesselName, voyageNo }) => matchKey(vesselName + voyageNo).includes(key));
  return pageByKey(voyages, query, ({ closedAt, id }) => `${closedAt}${id}`, 'descending');
}

export async function totalArchive(
  context: ServerContext,
  caller: Caller,
  query: ArchiveTotalsQuery,
): Promise<{ items: PeriodTotal[] }> {
  const totals = new Map<string, PeriodTotal>();
  for (const { voyage, site, day } of await readArchive(context, caller, query)) {
    const period = day.slice(0, PERIOD_LENGTH[query.period]);
    const earlier = totals.get(period + site.id);
    totals.set(period + site.id, {
      period,
      siteId: site.id,
      siteName: site.name,
      voyages: (earlier?.voyages ?? 0) + 1,
      talliedUnits: (earlier?.talliedUnits ?? 0) + voyage.talliedUnits,
      talliedPieces: (earlier?.talliedPieces ?? 0) + voyage.talliedPieces,
      talliedKg: (earlier?.talliedKg ?? 0) + voyage.talliedKg,
      unmanifestedCount: (earlier?.unmanifestedCount ?? 0) + voyage.unmanifestedCount,
    });
  }
  return {
    items: [...totals.values()].sort(
      (a, b) => b.period.localeCompare(a.period) || a.siteName.localeCompare(b.siteName),
    ),
  };
}
