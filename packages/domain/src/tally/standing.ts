import type { Correction, Scan } from '../contracts/records';
import type { LinePlan } from '../contracts/voyages';
import { namesOneCar } from './cargo';
import { matchKey } from './matching';

export type TalliedLine = Pick<LinePlan, 'cargoType' | 'vin' | 'chassisNo' | 'withdrawn'>;
export type LinesById = ReadonlyMap<string, TalliedLine>;

export type TalliedScan = Pick<
  Scan,
  'id' | 'codeType' | 'value' | 'manifestLineId' | 'holdPosition' | 'quantity' | 'capturedAt'
>;
export type TalliedCorrection = Pick<
  Correction,
  'id' | 'scanId' | 'action' | 'holdPosition' | 'quantity' | 'capturedAt'
>;

/**
 * Names the one car that a scan is of, so that every scan of it shares a key.
 * Null for cargo that is counted by quantity, where each scan is another lift.
 */
export function carKey(
  scan: Pick<Scan, 'codeType' | 'value' | 'manifestLineId'>,
  lines: LinesById,
): string | null {
  const line = lines.get(scan.manifestLineId ?? '');
  if (line && namesOneCar(line)) return scan.manifestLineId;
  return scan.codeType === 'vin' ? matchKey(scan.value) : null;
}

/** Oldest first, and the same order on every device when two times are equal. */
export function byCaptureTime(
  a: Pick<Scan, 'id' | 'capturedAt'>,
  b: Pick<Scan, 'id' | 'capturedAt'>,
): number {
  if (a.capturedAt !== b.capturedAt) return a.capturedAt < b.capturedAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/**
 * The cargo scans that still stand, with their amendments applied. The order of arrival never matters.
 * "Mistake" voids one scan; "taken off" also voids every earlier scan of that car, from any device.
 */
export function standingScans<Each extends TalliedScan>(
  scans: Iterable<Each>,
  corrections: Iterable<TalliedCorrection>,
  lines: LinesById,
): Each[] {
  const cargo = new Map<string, Each>();
  for (const scan of scans) if (scan.codeType !== 'licence') cargo.set(scan.id, scan);

  const voided = new Set<string>();
  const takenOffAt = new Map<string | null, string>();
  for (const correction of [...corrections].sort(byCaptureTime)) {
    const scan = cargo.get(correction.scanId);
    if (!scan) continue;
    if (correction.action === 'amend') {
      const holdPosition = correction.holdPosition ?? scan.holdPosition;
      cargo.set(scan.id, { ...scan, holdPosition, quantity: correction.quantity ?? scan.quantity });
      continue;
    }
    voided.add(scan.id);
    const car = carKey(scan, lines);
    if (correction.action === 'taken-off' && car) takenOffAt.set(car, correction.capturedAt);
  }

  if (voided.size === 0) return [...cargo.values()];
  return [...cargo.values()].filter(
    (scan) => !voided.has(scan.id) && scan.capturedAt >= (takenOffAt.get(carKey(scan, lines)) ?? ''),
  );
}
