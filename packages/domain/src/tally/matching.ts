import type { Scan } from '../contracts/records';
import type { LinePlan } from '../contracts/voyages';

/** A VIN, mark, chassis or container number as it is compared: no case, spaces or hyphens. */
export function matchKey(code: string): string {
  return code.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');
}

export type MatchableLine = Pick<
  LinePlan,
  'id' | 'cargoType' | 'vin' | 'chassisNo' | 'containerNo' | 'mark' | 'withdrawn'
>;

export interface ManifestIndex<Line extends MatchableLine> {
  byId: ReadonlyMap<string, Line>;
  /** The lines that a code names. More than one, as with a shared shipping mark, means the clerk picks. */
  linesFor(code: string): Line[];
}

export function indexManifest<Line extends MatchableLine>(lines: Iterable<Line>): ManifestIndex<Line> {
  const byId = new Map<string, Line>();
  const byVehicle = new Map<string, Line[]>();
  const byLabel = new Map<string, Line[]>();
  for (const line of lines) {
    byId.set(line.id, line);
    fileUnder(byVehicle, line.vin, line);
    fileUnder(byVehicle, line.chassisNo, line);
    fileUnder(byLabel, line.containerNo, line);
    fileUnder(byLabel, line.mark, line);
  }
  return {
    byId,
    linesFor(code) {
      const key = matchKey(code);
      const named = byVehicle.get(key) ?? byLabel.get(key) ?? [];
      // A withdrawn line still takes its cargo, as excess, unless a current line claims it.
      const current = named.filter((line) => !line.withdrawn);
      return current.length > 0 ? current : named;
    },
  };
}

function fileUnder<Line>(index: Map<string, Line[]>, code: string | null, line: Line): void {
  const key = code && matchKey(code);
  if (!key) return;
  const filed = index.get(key);
  if (!filed) index.set(key, [line]);
  else if (filed.at(-1) !== line) filed.push(line);
}

/**
 * The line that a scan belongs to, or null when it is unmanifested or not cargo.
 * The code decides where it can; the clerk's choice decides only between lines that share a code,
 * or for cargo that has no code of its own.
 */
export function settleLine<Line extends MatchableLine>(
  manifest: ManifestIndex<Line>,
  scan: Pick<Scan, 'codeType' | 'value' | 'entry' | 'manifestLineId'>,
): Line | null {
  if (scan.codeType === 'licence') return null;
  const chosen = manifest.byId.get(scan.manifestLineId ?? '') ?? null;
  // One car is never tallied against another's line, whatever the handheld says.
  const choiceMayStand = scan.codeType === 'qr' && chosen !== null && !chosen.vin && !chosen.chassisNo;
  if (choiceMayStand && scan.entry === 'picked') return chosen;
  const named = manifest.linesFor(scan.value);
  if (named.length === 0) return choiceMayStand ? chosen : null;
  return named.find((line) => named.length === 1 || line === chosen) ?? null;
}
