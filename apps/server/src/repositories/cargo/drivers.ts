import type { Driver } from '@port-tally/domain';
import type { Scope } from '../../db/connection';
import type { ReadableTable, RecordTable } from './record-table';

export interface StoredDriver extends Driver {
  siteId: string;
  licenceDigest: string | null;
}

export function licenceDigest({ sealer }: Scope, licenceIdHash: string): string {
  return sealer.lookup('licence', licenceIdHash.toLowerCase());
}

/** Drivers as they are reported. */
export const DRIVERS: ReadableTable<'drivers', Driver> = {
  name: 'drivers',
  fromRow: ({ sealer }, row) => ({
    id: row.id,
    orgId: row.org_id,
    ...sealer.open<Pick<Driver, 'licenceIdHash' | 'name'>>('drivers', row.id, row.sealed),
  }),
};

export const STORED_DRIVERS: RecordTable<'drivers', StoredDriver> = {
  name: 'drivers',
  fromRow: (scope, row) => ({
    ...DRIVERS.fromRow(scope, row),
    siteId: row.site_id,
    licenceDigest: row.licence_digest,
  }),
  toRow: ({ orgId, sealer }, { licenceIdHash, name, ...driver }, changedSeq) => ({
    org_id: orgId,
    id: driver.id,
    site_id: driver.siteId,
    licence_digest: driver.licenceDigest,
    changed_seq: changedSeq,
    sealed: sealer.seal('drivers', driver.id, { licenceIdHash, name }),
  }),
};
