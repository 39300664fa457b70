import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Scope, Tables } from '../../db/connection';
import { selectRows, type Changed, type ReadableTable, type SyncedTable } from './record-table';

/** A stretch of the organisation's commit order, as one voyage's handhelds see it. */
export interface ChangeWindow {
  siteId: string;
  voyageId: string;
  /** The handheld has nothing yet, so other voyages' finished work is of no use to it. */
  isFirst: boolean;
  /** Shifts that ended after this still have a handover worth showing. */
  recentAfter: number;
  afterSeq: number;
  upToSeq: number;
  limit: number;
}

type Reach = 'voyage' | 'site' | 'other-voyages';

/** The part of another voyage's work that the next shift at the site must know of. */
function carriedOver(name: SyncedTable, { isFirst, recentAfter }: ChangeWindow): RawBuilder<SqlBool> {
  if (name === 'tickets' && isFirst) return sql`status = 'awaiting-witness'`;
  if (name === 'tickets') return sql`(status in ('awaiting-witness', 'void') or witness_user_id is not null)`;
  if (!isFirst) return sql`true`;
  return name === 'shifts' ? sql`(ended_at is null or ended_at > ${recentAfter})` : sql`status = 'open'`;
}

/** In commit order, each record in its latest state. */
export async function readChanges<Name extends SyncedTable, Item>(
  scope: Scope,
  table: ReadableTable<Name, Item>,
  reach: Reach,
  window: ChangeWindow,
  exceptAsSentBy?: string,
): Promise<Changed<Item>[]> {
  let query = selectRows(scope, table.name)
    .where('changed_seq', '>', window.afterSeq)
    .where('changed_seq', '<=', window.upToSeq);
  query =
    reach === 'voyage'
      ? query.where('voyage_id', '=', window.voyageId)
      : query.where('site_id', '=', window.siteId);
  if (reach === 'other-voyages') {
    query = query
      .where('voyage_id', 'is distinct from', window.voyageId)
      .where(carriedOver(table.name, window));
  }
  if (exceptAsSentBy !== undefined)
    query = query.where(sql<SqlBool>`(as_sent = 0 or device_id != ${exceptAsSentBy})`);
  const rows = (await query.orderBy('changed_seq').limit(window.limit).execute()) as Tables[Name][];
  return rows.map((row) => ({ item: table.fromRow(scope, row), seq: row.changed_seq }));
}

const WIDEST_REACH = {
  drivers: 'site_id',
  shifts: 'site_id',
  scans: 'voyage_id',
  corrections: 'voyage_id',
  weighings: 'site_id',
  tickets: 'site_id',
  incidents: 'site_id',
};

const PROBES = sql.raw(
  Object.entries(WIDEST_REACH)
    .map(
      ([table, column]) => `exists (select 1 from ${table} where org_id = asked.org_id
        and ${column} = asked.${column} and changed_seq > asked.seq) as ${table}`,
    )
    .join(', '),
);

/** The tables with nothing new for a voyage. Most pulls find news in one at most, so one query asks them all. */
export async function findQuietTables(
  { db, orgId }: Scope,
  voyage: { id: string; siteId: string },
  sinceSeq: number,
): Promise<Set<string>> {
  const { rows } = await sql<Record<string, number | boolean>>`select ${PROBES} from (
    select cast(${orgId} as text) as org_id, cast(${voyage.siteId} as text) as site_id,
      cast(${voyage.id} as text) as voyage_id, cast(${sinceSeq} as bigint) as seq) as asked`.execute(db);
  return new Set(Object.keys(WIDEST_REACH).filter((table) => !rows[0]?.[table]));
}
