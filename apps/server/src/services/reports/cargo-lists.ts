import {
  type CargoList,
  type CargoListQuery,
  type Incident,
  isOpenHold,
  lineProgress,
  type ListedCargo,
  type ManifestLine,
  type Scan,
} from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../../context';
import { readSnapshot } from '../../db/connection';
import { findUnmanifestedScans } from '../../repositories/cargo-search';
import { recordsById } from '../../repositories/cargo/record-table';
import { SCANS } from '../../repositories/cargo/scans';
import type { Caller } from '../access';
import { pageByKey } from '../paging';
import { voyageFor } from '../voyages';
import { byId, idsIn, linked } from '../../collections';
import { readVoyageCargo, shortfallOn } from './voyage-cargo';

/** `key` orders the list: lines as on the manifest, records by capture time. */
type Entry = ListedCargo & { key: string };

const PLACE_DIGITS = 9;

function lineEntries(lines: ManifestLine[], quantityOf: (line: ManifestLine) => number): Entry[] {
  return lines.flatMap((line, place) => {
    const quantity = quantityOf(line);
    const key = String(place).padStart(PLACE_DIGITS, '0');
    return quantity > 0 ? { key, id: line.id, quantity, line, scan: null, incident: null } : [];
  });
}

function recordEntry({ id, capturedAt }: Scan | Incident, rest: Omit<ListedCargo, 'id'>): Entry {
  return { key: capturedAt + id, id, ...rest };
}

export async function listCargo(
  context: ServerContext,
  caller: Caller,
  voyageId: string,
  query: CargoListQuery,
): Promise<CargoList> {
  return readSnapshot(await scopeOf(context, caller), async (scope) => {
    const voyage = await voyageFor(scope, caller, voyageId, 'read');
    const { lines, incidents, strays } = await readVoyageCargo(
      scope,
      voyage,
      await findUnmanifestedScans(scope, voyageId),
    );
    const linesById = byId(lines);
    const scans = await recordsById(
      scope,
      SCANS,
      idsIn(incidents, (incident) => incident.scanId),
    );
    const incidentEntry = (incident: Incident): Entry => {
      const scan = linked(scans, incident.scanId);
      const line = linked(linesById, incident.manifestLineId ?? scan?.manifestLineId);
      return recordEntry(incident, { quantity: incident.quantity, line, scan, incident });
    };

    const missing = lineEntries(lines, shortfallOn(voyage));
    const excess = lineEntries(lines, (line) => lineProgress(line).overBy);
    const unmanifested = strays.map((stray) =>
      recordEntry(stray.scan, { ...stray, line: null, incident: null }),
    );
    const held = incidents.filter(isOpenHold).map(incidentEntry);
    const damaged = incidents.filter(({ category }) => category === 'damage').map(incidentEntry);

    const wanted = { missing, excess, unmanifested, held, damaged }[query.list];
    const { items, next } = pageByKey(wanted, query, ({ key }) => key, 'ascending');
    return {
      items: items.map(({ key, ...listed }) => listed),
      next,
      counts: {
        missing: missing.length,
        excess: excess.length,
        unmanifested: unmanifested.length,
        held: held.length,
        damaged: damaged.length,
      },
    };
  });
}
