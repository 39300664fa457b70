import type { Page } from '@port-tally/domain';
import { sql, type SqlBool } from 'kysely';
import { isOneOf } from '../../db/bulk';
import type { Scope, Tables } from '../../db/connection';
import { Failure } from '../../failure';
import { selectRows, type ReadableTable, type SyncedTable } from './record-table';

const FILTER_COLUMNS = {
  voyageId: 'voyage_id',
  userId: 'user_id',
  shiftId: 'shift_id',
  scanId: 'scan_id',
  manifestLineId: 'manifest_line_id',
  parentId: 'parent_id',
  status: 'status',
} as const;

export type RecordFilter = { [Field in keyof typeof FILTER_COLUMNS]?: string | undefined } & {
  after?: string | undefined;
  limit: number;
};

/** A list's order: one id column and one number column, which together make its cursor. */
interface Order {
  columns: [string, string];
  direction: 'asc' | 'desc';
}

const ID_THEN_NUMBER = /^([0-9a-f-]{36})_(-?\d{1,15})$/;
const NUMBER_THEN_ID = /^(-?\d{1,15})_([0-9a-f-]{36})$/;

/** Shifts come newest first. The rest follow an index, so a page costs the same however many came before. */
function orderOf(name: SyncedTable, filter: RecordFilter): Order {
  if (name === 'shifts')
    return { columns: [filter.status === 'closed' ? 'ended_at' : 'started_at', 'id'], direction: 'desc' };
  const narrowest = (['parentId', 'scanId', 'manifestLineId', 'voyageId'] as const).find(
    (field) => filter[field],
  );
  const broadest = name === 'scans' || name === 'corrections' ? 'voyage_id' : 'site_id';
  return { columns: [narrowest ? FILTER_COLUMNS[narrowest] : broadest, 'changed_seq'], direction: 'asc' };
}

function readCursor(cursor: string, { direction }: Order): (string | number)[] {
  const [, first, second] = (direction === 'asc' ? ID_THEN_NUMBER : NUMBER_THEN_ID).exec(cursor) ?? [];
  if (!first || !second) throw new Failure('invalid_request', 'after: not a cursor that this list gave out.');
  return direction === 'asc' ? [first, Number(second)] : [Number(first), second];
}

export async function listRecords<Name extends SyncedTable, Item>(
  scope: Scope,
  table: ReadableTable<Name, Item>,
  siteIds: string[],
  filter: RecordFilter,
): Promise<Page<Item>> {
  const order = orderOf(table.name, filter);
  const [first, second] = order.columns;
  let query = selectRows(scope, table.name).where(isOneOf(scope, 'site_id', siteIds));
  for (const [field, column] of Object.entries(FILTER_COLUMNS)) {
    const value = filter[field as keyof typeof FILTER_COLUMNS];
    if (value === undefined) continue;
    const isShiftStatus = table.name === 'shifts' && field === 'status';
    query = isShiftStatus
      ? query.where('ended_at', value === 'open' ? 'is' : 'is not', null)
      : query.where(column, '=', value);
  }
  if (filter.after) {
    const beyond = sql.raw(order.direction === 'asc' ? '>' : '<');
    const place = sql.join(readCursor(filter.after, order));
    query = query.where(sql<SqlBool>`(${sql.ref(first)}, ${sql.ref(second)}) ${beyond} (${place})`);
  }
  query = query.orderBy(first, order.direction).orderBy(second, order.direction);

  const rows = (await query.limit(filter.limit + 1).execute()) as (Tables[Name] & Record<string, unknown>)[];
  const last = rows.length > filter.limit ? rows[filter.limit - 1] : undefined;
  return {
    items: rows.slice(0, filter.limit).map((row) => table.fromRow(scope, row)),
    next: last ? `${String(last[first])}_${String(last[second])}` : null,
  };
}
