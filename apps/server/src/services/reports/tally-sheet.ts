import {
  type Incident,
  isOpenHold,
  KG_PER_TONNE,
  lineProgress,
  type ManifestLine,
  type Progress,
  type Scan,
  type StoredVoyage,
} from '@port-tally/domain';
import { stringify } from 'csv-stringify/sync';
import { scopeOf, type ServerContext } from '../../context';
import { readSnapshot } from '../../db/connection';
import { findRecords } from '../../repositories/cargo/record-table';
import { SCANS } from '../../repositories/cargo/scans';
import { userNames } from '../../repositories/users';
import type { Caller } from '../access';
import { voyageFor } from '../voyages';
import { byId, groupBy, idsIn, linked } from '../../collections';
import { readVoyageCargo, type Shortfall, shortfallOn, type VoyageCargo } from './voyage-cargo';

interface Row {
  cargo: Partial<ManifestLine>;
  count: Pick<Progress, 'measure' | 'expected' | 'tallied'>;
  status: string;
  incidents?: Incident[];
  /** The latest scan that stands. */
  scan?: Scan;
}

function quantityIn({ incidents = [] }: Row, counts: (incident: Incident) => boolean): number {
  return incidents.filter(counts).reduce((total, { quantity }) => total + quantity, 0);
}

const COLUMNS: Record<string, (row: Row, names: Map<string, string>) => string | number | null | undefined> =
  {
    Line: ({ cargo }) => cargo.lineNo,
    'Cargo type': ({ cargo }) => cargo.cargoType,
    VIN: ({ cargo }) => cargo.vin,
    'Chassis no': ({ cargo }) => cargo.chassisNo,
    'Container no': ({ cargo }) => cargo.containerNo,
    Mark: ({ cargo }) => cargo.mark,
    'Bill of lading': ({ cargo }) => cargo.billOfLading,
    Port: ({ cargo }) => cargo.port,
    Description: ({ cargo }) => cargo.description,
    Unit: ({ count }) => count.measure,
    Expected: ({ count }) => count.expected,
    Tallied: ({ count }) => count.tallied,
    Status: ({ status }) => status,
    Damaged: (row) => quantityIn(row, ({ category }) => category === 'damage'),
    'On hold': (row) => quantityIn(row, isOpenHold),
    Refused: (row) => quantityIn(row, ({ category }) => category === 'refusal'),
    Position: ({ scan }) => scan?.holdPosition,
    'Last scanned (UTC)': ({ scan }) => scan?.capturedAt,
    'Scanned by': ({ scan }, names) => linked(names, scan?.userId),
  };

function statusOf(line: ManifestLine, shortfall: number): string {
  const { remaining, overBy } = lineProgress(line);
  if (overBy > 0) return 'excess';
  if (line.withdrawn) return 'withdrawn';
  if (remaining === 0) return 'complete';
  if (shortfall === 0) return 'weighed';
  return line.tallied === 0 ? 'missing' : 'short';
}

/** So that the sheet's tonnes add up to the voyage's, though a ticket need not name a line. */
function unassignedTonnes(voyage: StoredVoyage, lines: ManifestLine[]): Row[] {
  const onLines = lines.reduce((tonnes, line) => tonnes + (line.cargoType === 'bulk' ? line.tallied : 0), 0);
  const kg = voyage.talliedKg - Math.round(onLines * KG_PER_TONNE);
  const cargo = { cargoType: 'bulk', description: 'Weighed on tickets that name no bulk line' } as const;
  const count = { measure: 'tonnes', expected: 0, tallied: kg / KG_PER_TONNE } as const;
  return kg > 0 ? [{ cargo, count, status: 'weighed' }] : [];
}

function cargoRows(
  { lines, incidents, standing, strays }: VoyageCargo,
  scans: Map<string, Scan>,
  shortfallOf: Shortfall,
): Row[] {
  const latestByLine = new Map(standing.map((scan) => [scan.manifestLineId, scan]));
  const incidentsByScan = groupBy(incidents, (incident) => incident.scanId);
  const incidentsByLine = groupBy(
    incidents,
    (incident) => incident.manifestLineId ?? linked(scans, incident.scanId)?.manifestLineId,
  );
  const manifested = lines.map((line) => ({
    cargo: line,
    count: lineProgress(line),
    status: statusOf(line, shortfallOf(line)),
    incidents: incidentsByLine.get(line.id),
    scan: latestByLine.get(line.id),
  }));
  const unmanifested = strays.map(({ scan, quantity }): Row => ({
    cargo: scan.codeType === 'vin' ? { vin: scan.value } : { mark: scan.value },
    count: { measure: scan.codeType === 'vin' ? 'cars' : 'pieces', expected: 0, tallied: quantity },
    status: 'unmanifested',
    incidents: incidentsByScan.get(scan.id),
    scan,
  }));
  return [...manifested, ...unmanifested];
}

// Where lists are divided by semicolons, a spreadsheet also starts a cell in the middle of our quoted text.
const FORMULA_AFTER_DIVIDER = /([;\t\r\n])(?=[ "]*[=+\-@])/g;

function toCsv(rows: Row[], names: Map<string, string>): string {
  const cells = Object.values(COLUMNS);
  const records = rows.map((row) => cells.map((cellOf) => cellOf(row, names)));
  return stringify(records, {
    columns: Object.keys(COLUMNS),
    header: true,
    // Without the mark, Excel reads UTF-8 as its own code page.
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    escape_formulas: true,
    cast: { string: (text) => text.trim().replace(FORMULA_AFTER_DIVIDER, "$1'") },
  });
}

/** One row for each manifest line, then one for each unmanifested car or lift. */
export async function exportTally(
  context: ServerContext,
  caller: Caller,
  voyageId: string,
): Promise<{ fileName: string; csv: string }> {
  return readSnapshot(await scopeOf(context, caller), async (scope) => {
    const voyage = await voyageFor(scope, caller, voyageId, 'read');
    const scans = await findRecords(scope, SCANS, 'voyage_id', [voyageId]);
    const cargo = await readVoyageCargo(scope, voyage, scans);
    const names = await userNames(
      scope,
      idsIn(scans, (scan) => scan.userId),
    );
    return {
      fileName: `tally-${voyage.vesselName}-${voyage.voyageNo}.csv`,
      csv: toCsv(
        [...cargoRows(cargo, byId(scans), shortfallOn(voyage)), ...unassignedTonnes(voyage, cargo.lines)],
        names,
      ),
    };
  });
}
