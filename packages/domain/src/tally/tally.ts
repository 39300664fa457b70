import type { Incident, WeighTicket } from '../contracts/records';
import type { VoyageTotals } from '../contracts/voyages';
import { carKey, standingScans, type LinesById, type TalliedCorrection, type TalliedScan } from './standing';

export const KG_PER_TONNE = 1_000;

export interface TallyRecords {
  lines: LinesById;
  scans: readonly TalliedScan[];
  corrections: readonly TalliedCorrection[];
  incidents: readonly Pick<Incident, 'category' | 'scanId' | 'quantity'>[];
  tickets: readonly Pick<WeighTicket, 'status' | 'netKg' | 'scanId' | 'manifestLineId'>[];
}

export interface Tally {
  totals: VoyageTotals;
  /** Whole cars, pieces or, for bulk, kilograms. A line with nothing tallied is left out. */
  byLine: Map<string, number>;
}

export function emptyTally(): Tally {
  return {
    totals: { talliedUnits: 0, talliedPieces: 0, talliedKg: 0, unmanifestedCount: 0 },
    byLine: new Map(),
  };
}

/**
 * What counts. This is the only definition: handhelds run it on what they know, and the server's
 * stored totals always equal it.
 *
 * Its cost follows the records given, not the manifest. Records that share no car and no link add
 * up independently, so a change can be counted as its own records' tally after less their tally before.
 */
export function countTally(records: TallyRecords): Tally {
  const tally = emptyTally();
  countScans(records, tally);
  countTickets(records, tally);
  return tally;
}

function countScans({ lines, scans, corrections, incidents }: TallyRecords, { totals, byLine }: Tally): void {
  const refused = new Map<string, number>();
  for (const { category, scanId, quantity } of incidents) {
    if (category === 'refusal') addTo(refused, scanId, quantity);
  }

  const carsCounted = new Set<string>();
  for (const scan of standingScans(scans, corrections, lines)) {
    const line = lines.get(scan.manifestLineId ?? '');
    const car = carKey(scan, lines);
    const accepted = (car ? 1 : scan.quantity) - (refused.get(scan.id) ?? 0);
    // Bulk is counted at the weighbridge: pieces are never added to tonnes.
    if (accepted <= 0 || line?.cargoType === 'bulk' || (car && carsCounted.has(car))) continue;
    if (car) carsCounted.add(car);

    if (!line) {
      totals.unmanifestedCount += accepted;
      continue;
    }
    addTo(byLine, scan.manifestLineId, accepted);
    if (!line.withdrawn) totals[line.cargoType === 'vehicle' ? 'talliedUnits' : 'talliedPieces'] += accepted;
  }
}

function countTickets({ lines, scans, tickets }: TallyRecords, { totals, byLine }: Tally): void {
  if (tickets.length === 0) return;
  const scansById = new Map(scans.map((scan) => [scan.id, scan]));
  for (const ticket of tickets) {
    if (ticket.status !== 'confirmed' || ticket.netKg <= 0) continue;
    const scan = scansById.get(ticket.scanId ?? '');
    const lineId = ticket.manifestLineId ?? scan?.manifestLineId ?? null;
    const cargoType = lines.get(lineId ?? '')?.cargoType;
    // Weighing a car is a fact about that car, not tonnes of bulk.
    if (cargoType === 'vehicle' || scan?.codeType === 'vin') continue;
    totals.talliedKg += ticket.netKg;
    if (cargoType === 'bulk') addTo(byLine, lineId, ticket.netKg);
  }
}

function addTo(sums: Map<string, number>, id: string | null, amount: number): void {
  if (id) sums.set(id, (sums.get(id) ?? 0) + amount);
}

/** What must be added to `before` to reach `after`. Any figure may be negative. */
export function tallyDifference(after: Tally, before: Tally): Tally {
  const totals = { ...after.totals };
  for (const total of Object.keys(totals) as (keyof VoyageTotals)[]) totals[total] -= before.totals[total];
  const byLine = new Map(after.byLine);
  for (const [lineId, count] of before.byLine) {
    if (byLine.get(lineId) === count) byLine.delete(lineId);
    else addTo(byLine, lineId, -count);
  }
  return { totals, byLine };
}
