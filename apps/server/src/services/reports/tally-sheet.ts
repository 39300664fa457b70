import {
  KG_PER_TONNE,
  type Incident,
  type ManifestLine,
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
import { byId, groupBy, idsIn, linked } from './links';
import { lineProgress, readVoyageCargo, type VoyageCargo } from './voyage-cargo';

const COLUMNS = {
  lineNo: 'Line',
  cargoType: 'Cargo type',
  vin: 'VIN',
  chassisNo: 'Chassis no',
  containerNo: 'Container no',
  mark: 'Mark',
  billOfLading: 'Bill of lading',
  port: 'Port',
  description: 'Description',
  measure: 'Unit',
  expected: 'Expected',
  tallied: 'Tallied',
  status: 'Status',
  damaged: 'Damaged',
  held: 'On hold',
  refused: 'Refused',
  holdPosition: 'Position',
  scannedAt: 'Last scanned (UTC)',
  scannedBy: 'Scanned by',
};

type Row = { [Column in keyof typeof COLUMNS]?: string | number | null };

function statusOf(line: ManifestLine): string {
  const { remaining, overBy } = lineProgress(line);
  if (overBy > 0) return 'excess';
  if (line.withdrawn) return 'withdrawn';
  if (remaining === 0) return 'complete';
  return line.tallied === 0 ? 'missing' : 'short';
}

function incidentCells(incidents: Incident[] = []): Row {
  const sum = (counts: (incident: Incident) => boolean): number =>
    incidents.filter(counts).reduce((total, { quantity }) => total + quantity, 0);
  return {
    damaged: sum(({ category }) => category === 'damage'),
    held: sum(({ category, status }) => category === 'hold' && status === 'open'),
    refused: sum(({ category }) => category === 'refusal'),
  };
}

/** So that the sheet's tonnes add up to the voyage's, though a ticket need not name a line. */
function unassignedTonnes(voyage: StoredVoyage, lines: ManifestLine[]): Row[] {
  const onLines = lines.reduce((tonnes, line) => tonnes + (line.cargoType === 'bulk' ? line.tallied : 0), 0);
  const kg = voyage.talliedKg - Math.round(onLines * KG_PER_TONNE);
  const description = 'Weighed on tickets that name no bulk line';
  return kg > 0
    ? [{ cargoType: 'bulk', description, measure: 'tonnes', tallied: kg / KG_PER_TONNE, status: 'weighed' }]
    : [];
}

function cargoRows(
  { lines, incidents, standing, strays }: VoyageCargo,
  scans: Map<string, Scan>,
  names: Map<string, string>,
): Row[] {
  const latestByLine = new Map(standing.map((scan) => [scan.manifestLineId, scan]));
  const incidentsByScan = groupBy(incidents, (incident) => incident.scanId);
  const incidentsByLine = groupBy(
    incidents,
    (incident) => incident.manifestLineId ?? linked(scans, incident.scanId)?.manifestLineId,
  );
  const scanCells = (scan: Scan | undefined): Row => ({
    holdPosition: scan?.holdPosition,
    scannedAt: scan?.capturedAt,
    scannedBy: linked(names, scan?.userId),
  });

  const manifested = lines.map((line) => ({
    ...line,
    ...lineProgress(line),
    status: statusOf(line),
    ...incidentCells(incidentsByLine.get(line.id)),
    ...scanCells(latestByLine.get(line.id)),
  }));
  const unmanifested = strays.map(({ scan, quantity }) => ({
    ...(scan.codeType === 'vin'
      ? { vin: scan.value, measure: 'cars' }
      : { mark: scan.value, measure: 'pieces' }),
    expected: 0,
    tallied: quantity,
    status: 'unmanifested',
    ...incidentCells(incidentsByScan.get(scan.id)),
    ...scanCells(scan),
  }));
  return [...manifested, ...unmanifested];
}

// Where lists are divided by semicolons, a spreadsheet also starts a cell in the middle of our quoted text.
const FORMULA_AFTER_DIVIDER = /([;\t\r\n])(?=[ "]*[=+\-@])/g;

function toCsv(rows: Row[]): string {
  return stringify(rows, {
    columns: COLUMNS,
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
      csv: toCsv([...cargoRows(cargo, byId(scans), names), ...unassignedTonnes(voyage, cargo.lines)]),
    };
  });
}
