import type { Scan } from '@port-tally/domain';
import { isOneOf } from '../db/bulk';
import type { Scope, Tables } from '../db/connection';
import { selectRows, type ColumnOf, type ReadableTable } from './cargo/record-table';
import { SCANS } from './cargo/scans';

export type CaptureTable = 'scans' | 'weighings' | 'tickets' | 'incidents';

/** The newest records at these sites whose `column`, which leads an index, holds one of `values`. */
export async function findNewest<Name extends CaptureTable, Item>(
  scope: Scope,
  table: ReadableTable<Name, Item>,
  search: { column: ColumnOf<Name>; values: string[]; siteIds: string[]; limit: number },
): Promise<Item[]> {
  if (search.values.length === 0) return [];
  const rows = await selectRows(scope, table.name)
    .where(isOneOf(scope, search.column, search.values))
    .where(isOneOf(scope, 'site_id', search.siteIds))
    .orderBy('captured_at', 'desc')
    .limit(search.limit)
    .execute();
  return rows.map((row) => table.fromRow(scope, row as Tables[Name]));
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
