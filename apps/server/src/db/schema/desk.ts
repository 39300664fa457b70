import type { CargoType, VoyagePlan } from '@port-tally/domain';
import type { Bit } from '../connection';
import { table, type SchemaStep } from './table';

export interface VoyageRow {
  org_id: string;
  id: string;
  site_id: string;
  direction: VoyagePlan['direction'];
  status: VoyagePlan['status'];
  /** Site, vessel, voyage number and direction: one call of one ship. */
  call_hash: string;
  /** What a manager typed, which outranks the manifest's own sums. */
  typed_units: number | null;
  typed_pieces: number | null;
  typed_tonnes: number | null;
  manifest_units: number;
  manifest_pieces: number;
  manifest_tonnes: number;
  tallied_units: number;
  tallied_pieces: number;
  tallied_kg: number;
  unmanifested_count: number;
  /** Random rather than counted, so that a rollback or a restore can never reuse one. */
  manifest_version: string;
  created_seq: number;
  /** Moves when the plan is edited, never when the tally does. */
  changed_seq: number;
  closed_at: number | null;
  sealed: Buffer;
}

export interface ManifestLineRow {
  org_id: string;
  id: string;
  voyage_id: string;
  position: number;
  line_no_from_file: Bit;
  cargo_type: CargoType;
  expected_qty: number;
  withdrawn: Bit;
  /** Whole cars, pieces or, for bulk, kilograms. */
  tallied: number;
  changed_seq: number;
  sealed: Buffer;
}

/** Finds a line on any voyage by one of its codes. */
export interface ManifestCodeRow {
  org_id: string;
  /** An era, then the code's hash. Hashes alone scatter, and an import would rewrite pages from all history. */
  code_key: string;
  line_id: string;
}

export interface TruckRow {
  org_id: string;
  id: string;
  plate_hash: string;
  registry_tare_kg: number;
  retired: Bit;
  changed_seq: number;
  sealed: Buffer;
}

/** What one person captured at one site in one hour, so the dashboard never counts raw records. */
export interface CaptureHourRow {
  org_id: string;
  hour: number;
  site_id: string;
  user_id: string;
  scans: number;
  tickets: number;
  first_at: number;
  last_at: number;
}

export interface DeskTables {
  voyages: VoyageRow;
  manifest_lines: ManifestLineRow;
  manifest_codes: ManifestCodeRow;
  trucks: TruckRow;
  capture_hours: CaptureHourRow;
}

export const deskSchema: SchemaStep[] = [
  table<VoyageRow>('voyages', {
    columns: {
      org_id: 'text',
      id: 'text',
      site_id: 'text',
      direction: 'text',
      status: 'text',
      call_hash: 'text',
      typed_units: 'integer?',
      typed_pieces: 'integer?',
      typed_tonnes: 'real?',
      manifest_units: 'integer',
      manifest_pieces: 'integer',
      manifest_tonnes: 'real',
      tallied_units: 'integer',
      tallied_pieces: 'integer',
      tallied_kg: 'integer',
      unmanifested_count: 'integer',
      manifest_version: 'text',
      created_seq: 'integer',
      changed_seq: 'integer',
      closed_at: 'integer?',
      sealed: 'bytes',
    },
    key: ['org_id', 'id'],
    indexes: [
      { on: ['org_id', 'call_hash'], unique: true },
      { on: ['org_id', 'site_id', 'changed_seq'] },
      { on: ['org_id', 'closed_at'] },
      { on: ['org_id', 'status', 'created_seq'] },
      { on: ['org_id', 'created_seq'] },
    ],
  }),
  table<ManifestLineRow>('manifest_lines', {
    columns: {
      org_id: 'text',
      id: 'text',
      voyage_id: 'text',
      position: 'integer',
      line_no_from_file: 'flag',
      cargo_type: 'text',
      expected_qty: 'real',
      withdrawn: 'flag',
      tallied: 'integer',
      changed_seq: 'integer',
      sealed: 'bytes',
    },
    key: ['org_id', 'id'],
    indexes: [{ on: ['org_id', 'voyage_id', 'position'] }],
  }),
  table<ManifestCodeRow>('manifest_codes', {
    columns: { org_id: 'text', code_key: 'text', line_id: 'text' },
    key: ['org_id', 'code_key', 'line_id'],
  }),
  table<TruckRow>('trucks', {
    columns: {
      org_id: 'text',
      id: 'text',
      plate_hash: 'text',
      registry_tare_kg: 'integer',
      retired: 'flag',
      changed_seq: 'integer',
      sealed: 'bytes',
    },
    key: ['org_id', 'id'],
    indexes: [{ on: ['org_id', 'plate_hash'], unique: true }, { on: ['org_id', 'changed_seq'] }],
  }),
  table<CaptureHourRow>('capture_hours', {
    columns: {
      org_id: 'text',
      hour: 'integer',
      site_id: 'text',
      user_id: 'text',
      scans: 'integer',
      tickets: 'integer',
      first_at: 'integer',
      last_at: 'integer',
    },
    key: ['org_id', 'hour', 'site_id', 'user_id'],
  }),
];
