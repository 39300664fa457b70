import { type Incident, matchKey } from '@port-tally/domain';
import type { LineView, ScanView } from '@port-tally/sync';
import { handheld } from '@/shared/api';

/** The cargo that a ticket or an incident is about. */
export type CargoLink = Pick<Incident, 'scanId' | 'manifestLineId'>;

export const NO_CARGO: CargoLink = { scanId: null, manifestLineId: null };

export function linkToScan({ id, manifestLineId }: ScanView): CargoLink {
  return { scanId: id, manifestLineId };
}

export function linkToLine({ id }: LineView): CargoLink {
  return { scanId: null, manifestLineId: id };
}

/** A tallied car is offered by its scan alone, because only a scan can be refused out of the tally. */
export function searchCargo(text: string): { scans: ScanView[]; lines: LineView[] } {
  const { searchScans, searchLines } = handheld.scanning;
  return {
    scans: searchScans(text),
    lines: searchLines(text).filter(
      ({ cargoType, progress }) => cargoType !== 'vehicle' || progress.tallied === 0,
    ),
  };
}

/** A label's newest scan, or else the one line that carries it. */
export function cargoWithLabel(code: string): CargoLink | null {
  const isLabel = (text: string | null): boolean => text !== null && matchKey(text) === matchKey(code);
  const { scans, lines } = searchCargo(code);
  const scan = scans.find(({ value }) => isLabel(value));
  if (scan) return linkToScan(scan);
  const [line, another] = lines.filter(({ vin, chassisNo, containerNo, mark }) =>
    [vin, chassisNo, containerNo, mark].some(isLabel),
  );
  return line && !another ? linkToLine(line) : null;
}
