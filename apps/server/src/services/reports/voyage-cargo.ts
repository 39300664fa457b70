import {
  byCaptureTime,
  carKey,
  countTally,
  type Incident,
  lineProgress,
  type ManifestLine,
  type Scan,
  standingScans,
  type StoredVoyage,
  voyageProgress,
} from '@port-tally/domain';
import type { Scope } from '../../db/connection';
import { INCIDENTS } from '../../repositories/cargo/incidents';
import { findRecords } from '../../repositories/cargo/record-table';
import { CORRECTIONS } from '../../repositories/cargo/scans';
import { manifestOf } from '../../repositories/manifest-cache';
import { readLineCounts, withTally } from '../../repositories/manifest-lines';
import { groupBy } from '../../collections';

export interface VoyageCargo {
  /** In manifest order. */
  lines: ManifestLine[];
  incidents: Incident[];
  /** Oldest first, with their amendments applied. */
  standing: Scan[];
  /** What makes up the voyage's unmanifested count: each lift, and the latest scan of each car. */
  strays: { scan: Scan; quantity: number }[];
}

/** `scans` are those of the voyage's scans that the caller needs: at least the unmanifested ones. */
export async function readVoyageCargo(
  scope: Scope,
  voyage: StoredVoyage,
  scans: Scan[],
): Promise<VoyageCargo> {
  const { placed, byId: lines } = await manifestOf(scope, voyage);
  const counts = await readLineCounts(scope, voyage.id);
  const incidents = await findRecords(scope, INCIDENTS, 'voyage_id', [voyage.id]);
  const corrections = await findRecords(scope, CORRECTIONS, 'voyage_id', [voyage.id]);
  const standing = standingScans(scans, corrections, lines).sort(byCaptureTime);

  const incidentsByScan = groupBy(incidents, (incident) => incident.scanId);
  const strays = new Map<string, VoyageCargo['strays'][number]>();
  for (const scan of standing.filter(({ unmanifested }) => unmanifested)) {
    const alone = {
      lines,
      scans: [scan],
      incidents: incidentsByScan.get(scan.id) ?? [],
      corrections: [],
      tickets: [],
    };
    const quantity = countTally(alone).totals.unmanifestedCount;
    if (quantity > 0) strays.set(carKey(scan, lines) ?? scan.id, { scan, quantity });
  }
  return {
    lines: placed.map(({ plan }) => withTally(plan, counts)),
    incidents,
    standing,
    strays: [...strays.values()],
  };
}

export type Shortfall = (line: ManifestLine) => number;

export function shortfallOn(voyage: StoredVoyage): Shortfall {
  // A ticket need not name its line, so a bulk line is never shown shorter than the voyage as a whole.
  const tonnesLeft = voyageProgress(voyage).find(({ measure }) => measure === 'tonnes')?.remaining ?? 0;
  return (line) => Math.min(lineProgress(line).remaining, line.cargoType === 'bulk' ? tonnesLeft : Infinity);
}
