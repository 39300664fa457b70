import type { Changes, StoredVoyage, SyncReply, SyncRequest } from '@port-tally/domain';
import { millisecondsInDay } from 'date-fns/constants';
import type { ServerContext } from '../../context';
import { readSnapshot, type Scope } from '../../db/connection';
import { latestSeq } from '../../repositories/audit';
import { findQuietTables } from '../../repositories/cargo/changes';
import { trucksChangedSince } from '../../repositories/trucks';
import { findVoyage, planOf, voyagePlansChangedSince } from '../../repositories/voyages';
import type { UserCaller } from '../access';
import { decodePlace, encodePlace, type PullPlace } from './pull-cursor';
import { PULL_PARTS } from './pull-parts';

/** About 100 kB zipped, which a thin link carries well inside a handheld's deadline. */
const RECORDS_PER_PAGE = 2_500;
const RECENT_SHIFT_MS = 3 * millisecondsInDay;

type Lists = Partial<Record<keyof Changes, unknown[]>>;
type Paging = NonNullable<PullPlace['paging']>;

interface Pull {
  scope: Scope;
  voyage: StoredVoyage;
  deviceId: string;
  sinceSeq: number;
  now: number;
}

function append(lists: Lists, list: keyof Changes, items: unknown[]): void {
  if (items.length > 0) lists[list] = lists[list]?.concat(items) ?? items;
}

async function appendPlans(lists: Lists, { scope, voyage, sinceSeq }: Pull): Promise<void> {
  append(lists, 'voyages', await voyagePlansChangedSince(scope, voyage.siteId, sinceSeq));
  if (sinceSeq === 0 && voyage.status === 'closed') append(lists, 'voyages', [planOf(voyage)]);
  append(lists, 'trucks', await trucksChangedSince(scope, sinceSeq));
}

/** Fills one page, and says where it stopped if there is more. */
async function appendRecords(lists: Lists, pull: Pull, from: Paging): Promise<Paging | undefined> {
  const { voyage, sinceSeq, now } = pull;
  const { upToSeq } = from;
  const stretch = {
    siteId: voyage.siteId,
    voyageId: voyage.id,
    isFirst: sinceSeq === 0,
    recentAfter: now - RECENT_SHIFT_MS,
    upToSeq,
  };
  const quiet = await findQuietTables(pull.scope, voyage, sinceSeq);
  let room = RECORDS_PER_PAGE;
  for (const [part, [list, read]] of PULL_PARTS.entries()) {
    if (part < from.part || quiet.has(list)) continue;
    const after = part === from.part ? from.after : -1;
    const changes = await read({
      ...pull,
      after,
      window: { ...stretch, afterSeq: Math.max(sinceSeq, after), limit: room + 1 },
    });
    const taken = changes.slice(0, room);
    append(
      lists,
      list,
      taken.map(({ item }) => item),
    );
    if (changes.length > room) return { upToSeq, part, after: taken.at(-1)?.seq ?? after };
    room -= taken.length;
  }
  return undefined;
}

/**
 * What changed on a voyage since the cursor, or nothing for a caller who may not read it.
 * Pages cover a fixed stretch of the commit order. A record that changes meanwhile leaves that
 * stretch and comes with the next, so none is missed.
 */
export function pullChanges(
  context: ServerContext,
  organisation: Scope,
  caller: UserCaller,
  asked: NonNullable<SyncRequest['pull']>,
): Promise<SyncReply['pulled']> {
  return readSnapshot(organisation, async (scope) => {
    const voyage = await findVoyage(scope, asked.voyageId);
    if (!voyage || !caller.readableSiteIds.includes(voyage.siteId)) return undefined;
    const latest = await latestSeq(scope);
    const place = decodePlace(context, asked.cursor);
    const isUsable = place !== null && place.sinceSeq <= latest;
    const { sinceSeq, paging }: PullPlace = isUsable ? place : { sinceSeq: 0 };
    if (sinceSeq === latest) return { changes: {}, cursor: encodePlace(context, { sinceSeq }), more: false };

    const lists: Lists = {};
    const pull = { scope, voyage, deviceId: caller.deviceId, sinceSeq, now: context.clock.now() };
    const from = paging ?? { upToSeq: latest, part: 0, after: -1 };
    if (!paging) await appendPlans(lists, pull);
    const stop = await appendRecords(lists, pull, from);
    return {
      changes: lists as Changes,
      cursor: encodePlace(context, stop ? { sinceSeq, paging: stop } : { sinceSeq: from.upToSeq }),
      more: stop !== undefined || from.upToSeq < latest,
      restarted: isUsable ? undefined : true,
    };
  });
}
