import type { Correction, Incident, Scan, Weighing, WeighTicket } from '@port-tally/domain';
import type { Bit } from '../connection';
import { table, type SchemaStep } from './table';

// Captured work. Handhelds choose the ids, so every key starts with the organisation.

interface RecordRow {
  org_id: string;
  id: string;
  site_id: string;
  voyage_id: string;
  user_id: string;
  device_id: string;
  /** Divided by spaces, like `photo_ids`. */
  flags: string;
  /** The audit event that last changed the row. Handhelds pull by it. */
  changed_seq: number;
  sealed: Buffer;
}

export interface CaptureRow extends RecordRow {
  captured_at: number;
}

interface ShiftRow extends RecordRow {
  started_at: number;
  ended_at: number | null;
}

export interface ScanRow extends CaptureRow {
  shift_id: string;
  code_type: Scan['codeType'];
  entry: Scan['entry'];
  /** Null for a manifested VIN, which is found through its line: two fewer index entries a car. */
  code_hash: string | null;
  tail_hash: string | null;
  manifest_line_id: string | null;
  quantity: number;
  driver_id: string | null;
  photo_ids: string;
  /** Still exactly what its handheld sent, so that handheld need not pull it back. */
  as_sent: Bit;
}

interface CorrectionRow extends CaptureRow {
  scan_id: string;
  action: Correction['action'];
  quantity: number | null;
}

interface WeighingRow extends CaptureRow {
  shift_id: string | null;
  plate_hash: string;
  pass: Weighing['pass'];
  kg: number;
  source: Weighing['source'];
  status: Weighing['status'];
}

interface TicketRow extends CaptureRow {
  shift_id: string | null;
  ticket_no_hash: string;
  plate_hash: string;
  gross_kg: number;
  tare_kg: number;
  net_kg: number;
  registry_tare_kg: number | null;
  source: WeighTicket['source'];
  status: WeighTicket['status'];
  weighing_id: string | null;
  witness_user_id: string | null;
  scan_id: string | null;
  manifest_line_id: string | null;
  photo_ids: string;
}

interface IncidentRow extends Omit<CaptureRow, 'voyage_id'> {
  voyage_id: string | null;
  shift_id: string | null;
  category: Incident['category'];
  status: Incident['status'];
  scan_id: string | null;
  manifest_line_id: string | null;
  quantity: number;
  released_by: string | null;
  photo_ids: string;
}

export interface RecordTables {
  shifts: ShiftRow;
  scans: ScanRow;
  corrections: CorrectionRow;
  weighings: WeighingRow;
  tickets: TicketRow;
  incidents: IncidentRow;
}

const recordColumns = {
  org_id: 'text',
  id: 'text',
  site_id: 'text',
  voyage_id: 'text',
  user_id: 'text',
  device_id: 'text',
  flags: 'text',
  changed_seq: 'integer',
  sealed: 'bytes',
} as const;
const captureColumns = { ...recordColumns, captured_at: 'integer' } as const;

/** An index that leaves out the rows with nothing in its column. */
function whereSet<Column extends string>(column: Column): { on: ['org_id', Column]; where: string } {
  return { on: ['org_id', column], where: `${column} is not null` };
}

export const recordSchema: SchemaStep[] = [
  table<ShiftRow>('shifts', {
    columns: { ...recordColumns, started_at: 'integer', ended_at: 'integer?' },
    key: ['org_id', 'id'],
    wide: true,
    indexes: [
      { on: ['org_id', 'voyage_id', 'changed_seq'] },
      { on: ['org_id', 'site_id', 'changed_seq'] },
      { on: ['org_id', 'site_id', 'ended_at'] },
    ],
  }),
  table<ScanRow>('scans', {
    columns: {
      ...captureColumns,
      shift_id: 'text',
      code_type: 'text',
      entry: 'text',
      code_hash: 'text?',
      tail_hash: 'text?',
      manifest_line_id: 'text?',
      quantity: 'integer',
      driver_id: 'text?',
      photo_ids: 'text',
      as_sent: 'flag',
    },
    key: ['org_id', 'id'],
    wide: true,
    indexes: [
      { on: ['org_id', 'voyage_id', 'changed_seq'] },
      whereSet('manifest_line_id'),
      whereSet('code_hash'),
      whereSet('tail_hash'),
    ],
  }),
  table<CorrectionRow>('corrections', {
    columns: { ...captureColumns, scan_id: 'text', action: 'text', quantity: 'integer?' },
    key: ['org_id', 'id'],
    wide: true,
    indexes: [{ on: ['org_id', 'voyage_id', 'changed_seq'] }, { on: ['org_id', 'scan_id'] }],
  }),
  table<WeighingRow>('weighings', {
    columns: {
      ...captureColumns,
      shift_id: 'text?',
      plate_hash: 'text',
      pass: 'text',
      kg: 'integer',
      source: 'text',
      status: 'text',
    },
    key: ['org_id', 'id'],
    wide: true,
    indexes: [
      { on: ['org_id', 'voyage_id', 'changed_seq'] },
      { on: ['org_id', 'site_id', 'changed_seq'] },
      { on: ['org_id', 'site_id', 'status', 'changed_seq'] },
      { on: ['org_id', 'plate_hash', 'captured_at'] },
    ],
  }),
  table<TicketRow>('tickets', {
    columns: {
      ...captureColumns,
      shift_id: 'text?',
      ticket_no_hash: 'text',
      plate_hash: 'text',
      gross_kg: 'integer',
      tare_kg: 'integer',
      net_kg: 'integer',
      registry_tare_kg: 'integer?',
      source: 'text',
      status: 'text',
      weighing_id: 'text?',
      witness_user_id: 'text?',
      scan_id: 'text?',
      manifest_line_id: 'text?',
      photo_ids: 'text',
    },
    key: ['org_id', 'id'],
    wide: true,
    indexes: [
      { on: ['org_id', 'voyage_id', 'changed_seq'] },
      { on: ['org_id', 'site_id', 'status', 'changed_seq'] },
      { on: ['org_id', 'plate_hash', 'captured_at'] },
      { on: ['org_id', 'ticket_no_hash'] },
      { on: ['org_id', 'site_id', 'changed_seq'] },
      whereSet('weighing_id'),
      whereSet('scan_id'),
      { ...whereSet('manifest_line_id'), on: ['org_id', 'manifest_line_id', 'captured_at'] },
    ],
  }),
  table<IncidentRow>('incidents', {
    columns: {
      ...captureColumns,
      voyage_id: 'text?',
      shift_id: 'text?',
      category: 'text',
      status: 'text',
      scan_id: 'text?',
      manifest_line_id: 'text?',
      quantity: 'integer',
      released_by: 'text?',
      photo_ids: 'text',
    },
    key: ['org_id', 'id'],
    wide: true,
    indexes: [
      { on: ['org_id', 'voyage_id', 'changed_seq'] },
      { on: ['org_id', 'site_id', 'changed_seq'] },
      { on: ['org_id', 'site_id', 'status', 'changed_seq'] },
      whereSet('scan_id'),
      whereSet('manifest_line_id'),
    ],
  }),
];
