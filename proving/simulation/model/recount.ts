import type { Scan, VoyageTotals } from '@port-tally/domain';
import type { Stock } from './stocktake';

// A second, plain statement of what counts. It shares no code with the product's, and matches cargo
// to lines for itself.

export interface Recount {
  totals: VoyageTotals;
  /** Cars, pieces or tonnes for every line. */
  byLine: Record<string, number>;
  /** The cargo scans that have not been voided, as amended. */
  standing: Map<string, Scan>;
}

function standingScans({ scans, corrections }: Stock, voyageId: string): Scan[] {
  const cargo = scans.filter((scan) => scan.voyageId === voyageId && scan.codeType !== 'licence');
  const inOrder = corrections.toSorted((a, b) => (a.capturedAt + a.id < b.capturedAt + b.id ? -1 : 1));
  return cargo.flatMap((scan) => {
    const amended = { ...scan };
    for (const { scanId, action, capturedAt, holdPosition, quantity } of inOrder) {
      const isOfSameCar =
        scan.codeType === 'vin' && cargo.some(({ id, value }) => id === scanId && value === scan.value);
      if (action === 'taken-off' && isOfSameCar && scan.capturedAt < capturedAt) return [];
      if (scanId !== scan.id) continue;
      if (action !== 'amend') return [];
      amended.holdPosition = holdPosition ?? amended.holdPosition;
      amended.quantity = quantity ?? amended.quantity;
    }
    return amended;
  });
}

const sum = (amounts: number[]): number => amounts.reduce((total, amount) => total + amount, 0);

export function recount(stock: Stock, voyageId: string): Recount {
  const standing = standingScans(stock, voyageId);
  const lines = stock.lines.filter((line) => line.voyageId === voyageId);
  const refusals = stock.incidents.filter(({ category }) => category === 'refusal');
  const tickets = stock.tickets.filter(
    (ticket) => ticket.voyageId === voyageId && ticket.status === 'confirmed',
  );

  const takenIn = ({ id, quantity }: Scan): number =>
    Math.max(
      0,
      quantity - sum(refusals.filter(({ scanId }) => scanId === id).map((refusal) => refusal.quantity)),
    );
  const pieces = (code: string | null): number =>
    sum(standing.filter(({ value }) => value === code).map(takenIn));
  const cars = (vin: string | null): number => Math.min(1, pieces(vin));
  const netKg = (weighed: typeof tickets): number =>
    sum(weighed.map(({ grossKg, tareKg }) => Math.max(0, grossKg - tareKg)));

  const current = lines.filter(({ withdrawn }) => !withdrawn);
  const strays = standing.filter(
    ({ value }) => !lines.some(({ vin, mark }) => vin === value || mark === value),
  );
  return {
    totals: {
      talliedUnits: sum(current.map(({ vin }) => cars(vin))),
      talliedPieces: sum(current.map(({ mark }) => pieces(mark))),
      talliedKg: netKg(tickets),
      unmanifestedCount: sum([...new Set(strays.map(({ value }) => value))].map(cars)),
    },
    byLine: Object.fromEntries(
      lines.map(({ id, vin, mark }) => [
        id,
        cars(vin) +
          pieces(mark) +
          netKg(tickets.filter(({ manifestLineId }) => manifestLineId === id)) / 1_000,
      ]),
    ),
    standing: new Map(standing.map((scan) => [scan.id, scan])),
  };
}
