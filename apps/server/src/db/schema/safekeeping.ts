import type { DeletionRequest, Erasure } from '@port-tally/domain';
import { table, type SchemaStep } from './table';

interface DeletionRequestRow {
  org_id: string;
  id: string;
  kind: DeletionRequest['kind'];
  user_id: string;
  status: DeletionRequest['status'];
  lodged_at: number;
  lodged_seq: number;
  decided_at: number | null;
  sealed: Buffer;
}

/** One for each erased account or driver row. Handhelds follow them by `seq`. */
export interface ErasureRow {
  org_id: string;
  seq: number;
  kind: Erasure['kind'];
  person_id: string;
  erased_at: number;
  /** Recognises late copies of a driver, and is cleared after 30 days. */
  licence_digest: string | null;
}

/** Sealed, so that whoever can write to the database cannot have backups made out to their own key. */
interface BackupPlanRow {
  only_row: 1;
  sealed: Buffer;
}

export interface SafekeepingTables {
  deletion_requests: DeletionRequestRow;
  erasures: ErasureRow;
  backup_plan: BackupPlanRow;
}

export const safekeepingSchema: SchemaStep[] = [
  table<DeletionRequestRow>('deletion_requests', {
    columns: {
      org_id: 'text',
      id: 'text',
      kind: 'text',
      user_id: 'text',
      status: 'text',
      lodged_at: 'integer',
      lodged_seq: 'integer',
      decided_at: 'integer?',
      sealed: 'bytes',
    },
    key: ['org_id', 'id'],
  }),
  table<ErasureRow>('erasures', {
    columns: {
      org_id: 'text',
      seq: 'integer',
      kind: 'text',
      person_id: 'text',
      erased_at: 'integer',
      licence_digest: 'text?',
    },
    key: ['org_id', 'seq'],
    indexes: [{ on: ['org_id', 'person_id', 'kind'], unique: true }, { on: ['org_id', 'licence_digest'] }],
  }),
  table<BackupPlanRow>('backup_plan', { columns: { only_row: 'flag', sealed: 'bytes' }, key: ['only_row'] }),
];
