import type { Scan } from '@port-tally/domain';
import { isOneOf } from '../db/bulk';
import type { Scope, Tables } from '../db/connection';
import { selectRows, type ColumnOf } from './cargo/record-table';
import { toList } from './cargo/row-parts';
import { SCANS } from './cargo/scans';

export type CaptureTable = 'scans' | 'weighings' | 'tickets' | 'incidents';

/** A record's links, which can be read without unsealing it. */
export interface Links {
  id: string;
  scanId: string | null;
  weighingId: string | null;
  manifestLineId: string | null;
  photoIds: string[];
}

const LINK_COLUMNS: { [Name in CaptureTable]: ColumnOf<Name>[] } = {
  scans: ['id', 'manifest_line_id', 'photo_ids'],
  weighings: ['id'],
  tickets: ['id', 'scan_id', 'weighing_id', 'manifest_line_id', 'photo_ids'],
  incidents: ['id', 'scan_id', 'manifest_line_id', 'photo_ids'],
};

/** The newest records at these sites whose `column`, which leads an index, holds one of `values`. */
export async function findNewestLinks<Name extends CaptureTable>(
  scope: Scope,
  table: Name,
  search: { column: ColumnOf<Name>; values: string[]; siteIds: string[]; before?: number; limit: number },
): Promise<Links[]> {
  if (search.values.length === 0) return [];
  const rows = await selectRows(scope, table)
    .clearSelect()
    .select(LINK_COLUMNS[table] as string[])
    .where(isOneOf(scope, search.column, search.values))
    .where(isOneOf(scope, 'site_id', search.siteIds))
    .where('captured_at', '<', search.before ?? Number.MAX_SAFE_INTEGER)
    .orderBy('captured_at', 'desc')
    .limit(search.limit)
    .$castTo<{ id: string } & Partial<Tables['tickets']>>()
    .execute();
  return rows.map((row) => ({
    id: row.id,
    scanId: row.scan_id ?? null,
    weighingId: row.weighing_id ?? null,
    manifestLineId: row.manifest_line_id ?? null,
    photoIds: toList(row.photo_ids ?? ''),
  }));
}

export async function findUnmanifestedScans(scope: Scope, voyageId: string): Promise<Scan[]> {
  const rows = await scope.db
    .selectFrom('scans')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('voyage_id', '=', voyageId)
    .where('manifest_line_id', 'is', null)
    .execute();
  return rows.map((row) => SCANS.fromRow(scope, row)).filter((scan) => scan.unmanifested);
}
