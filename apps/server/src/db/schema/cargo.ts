import type { Flag, HeldCode, WriteKind, WriteRecord } from '@port-tally/domain';
import type { Bit } from '../connection';
import { recordSchema, type RecordTables } from './cargo-records';
import { table, type SchemaStep } from './table';

interface DriverRow {
  org_id: string;
  id: string;
  site_id: string;
  /** Finds every row of one person. Null once they are erased. */
  licence_digest: string | null;
  changed_seq: number;
  sealed: Buffer;
}

/** Made with the parent record, so a row without `stored_at` is a photo still on its handheld. */
interface PhotoRow {
  org_id: string;
  id: string;
  site_id: string;
  voyage_id: string | null;
  user_id: string;
  device_id: string;
  parent_type: WriteRecord<'photo'>['parentType'];
  parent_id: string;
  taken_at: number;
  stored_at: number | null;
  content_type: string | null;
  changed_seq: number;
}

/** Kept only for writes that change a record: one that creates a record is known again by that record. */
interface WriteReceiptRow {
  org_id: string;
  write_id: string;
  user_id: string;
}

export interface HeldWriteRow {
  org_id: string;
  /** The write's id. */
  id: string;
  record_id: string;
  kind: WriteKind;
  site_id: string;
  voyage_id: string | null;
  user_id: string;
  device_id: string;
  code: HeldCode;
  declined: Bit;
  captured_at: number;
  received_at: number;
  /** The audit event that held it, which keeps each device's order. */
  seq: number;
  sealed: Buffer;
}

export interface ExceptionRow {
  org_id: string;
  id: string;
  site_id: string;
  voyage_id: string;
  kind: Flag;
  entity_type: 'ticket' | 'scan';
  entity_id: string;
  plate_hash: string | null;
  raised_at: number;
  raised_seq: number;
  resolved_at: number | null;
  resolved_by: string | null;
  /** The note that resolved it. */
  sealed: Buffer | null;
}

/** What is known of a handheld's clocks during one launch of the app. */
interface LaunchRow {
  org_id: string;
  device_id: string;
  launch_hash: string;
  /** The true time at which the launch's monotonic clock read `monotonic_ms`. */
  seen_at: number;
  monotonic_ms: number;
  /** How far behind the device's clock was then. */
  skew_ms: number;
  launch_no: number;
  last_write_at: number | null;
  last_write_monotonic_ms: number;
  last_retry_at: number | null;
  last_retry_monotonic_ms: number;
  last_correction_ms: number;
}

export interface CargoTables extends RecordTables {
  drivers: DriverRow;
  photos: PhotoRow;
  write_receipts: WriteReceiptRow;
  held_writes: HeldWriteRow;
  exceptions: ExceptionRow;
  launches: LaunchRow;
}

export const cargoSchema: SchemaStep[] = [
  ...recordSchema,
  table<DriverRow>('drivers', {
    columns: {
      org_id: 'text',
      id: 'text',
      site_id: 'text',
      licence_digest: 'text?',
      changed_seq: 'integer',
      sealed: 'bytes',
    },
    key: ['org_id', 'id'],
    wide: true,
    indexes: [{ on: ['org_id', 'site_id', 'changed_seq'] }, { on: ['org_id', 'licence_digest'] }],
  }),
  table<PhotoRow>('photos', {
    columns: {
      org_id: 'text',
      id: 'text',
      site_id: 'text',
      voyage_id: 'text?',
      user_id: 'text',
      device_id: 'text',
      parent_type: 'text',
      parent_id: 'text',
      taken_at: 'integer',
      stored_at: 'integer?',
      content_type: 'text?',
      changed_seq: 'integer',
    },
    key: ['org_id', 'id'],
    wide: true,
    indexes: [{ on: ['org_id', 'site_id', 'changed_seq'] }, { on: ['org_id', 'parent_id', 'changed_seq'] }],
  }),
  table<WriteReceiptRow>('write_receipts', {
    columns: { org_id: 'text', write_id: 'text', user_id: 'text' },
    key: ['org_id', 'write_id'],
  }),
  table<HeldWriteRow>('held_writes', {
    columns: {
      org_id: 'text',
      id: 'text',
      record_id: 'text',
      kind: 'text',
      site_id: 'text',
      voyage_id: 'text?',
      user_id: 'text',
      device_id: 'text',
      code: 'text',
      declined: 'flag',
      captured_at: 'integer',
      received_at: 'integer',
      seq: 'integer',
      sealed: 'bytes',
    },
    key: ['org_id', 'id'],
    wide: true,
    indexes: [{ on: ['org_id', 'record_id'] }, { on: ['org_id', 'declined', 'seq'] }],
  }),
  table<ExceptionRow>('exceptions', {
    columns: {
      org_id: 'text',
      id: 'text',
      site_id: 'text',
      voyage_id: 'text',
      kind: 'text',
      entity_type: 'text',
      entity_id: 'text',
      plate_hash: 'text?',
      raised_at: 'integer',
      raised_seq: 'integer',
      resolved_at: 'integer?',
      resolved_by: 'text?',
      sealed: 'bytes?',
    },
    key: ['org_id', 'id'],
    wide: true,
    indexes: [{ on: ['org_id', 'site_id', 'resolved_at', 'raised_seq'] }, { on: ['org_id', 'entity_id'] }],
  }),
  table<LaunchRow>('launches', {
    columns: {
      org_id: 'text',
      device_id: 'text',
      launch_hash: 'text',
      seen_at: 'integer',
      monotonic_ms: 'real',
      skew_ms: 'integer',
      launch_no: 'integer',
      last_write_at: 'integer?',
      last_write_monotonic_ms: 'real',
      last_retry_at: 'integer?',
      last_retry_monotonic_ms: 'real',
      last_correction_ms: 'integer',
    },
    key: ['org_id', 'device_id', 'launch_hash'],
  }),
];
