import type { Incident, SyncReply, SyncRequest } from '@port-tally/domain';
import { RequestFailure } from '../api/failures';
import type { Notice } from '../api/queue';
import { postOf, type Core } from '../core';
import type { Account } from '../session/keyring';
import type { DeviceStore } from '../store/device-store';
import { forgetPeople } from '../store/erasure';
import type { PendingEntry } from '../store/outbox-rows';
import { clearAllButUnsent } from '../store/pruning';
import { applyPulled, type Pulled } from '../store/pulled';
import { applyVerdicts, followEpoch, followHeldWork, verdictsOn } from '../store/verdicts';

/** One request to `/sync` and its reply. */
export interface Exchange {
  account: Account;
  entries: PendingEntry[];
  pull: SyncRequest['pull'];
  reply: SyncReply;
}

/** Takes in a reply: standing, verdicts, erasures, then changes. True when the pulled voyage is up to date. */
export async function takeReply(core: Core, store: DeviceStore, exchange: Exchange): Promise<boolean> {
  const { account, entries, pull, reply } = exchange;
  const { time, ports, notices } = core.runtime;
  time.believeDevice();
  time.isDateConfirmed = !reply.wrongDate;
  await core.access.applyStanding(account, reply.standing);
  // A restored server enters nothing until it has been sent the work that it lost.
  if (await followEpoch(store, reply.epoch)) return false;

  const verdicts = verdictsOn(entries, reply.results);
  if (verdicts.length === 0 && entries.length > 0) throw new RequestFailure('invalid');
  await store.database.forSync((sql) => applyVerdicts(store, sql, verdicts, time.now()));
  const count = verdicts.filter(({ state }) => state === 'refused').length;
  if (count > 0) notices.tell({ kind: 'work-refused', userId: account.user.id, count });
  if (reply.held) await followHeldWork(store, reply.held, time.now());
  if (reply.standing.revoked) await clearAllButUnsent(store, ports.photos);
  if (reply.erased) {
    await core.keyring.anonymise(store.scope, reply.erased.userIds);
    await forgetPeople(store, reply.erased);
  }

  if (!pull || pull.cursor !== store.notes.pulls[pull.voyageId]?.cursor) return false;
  if (!reply.pulled) return true;
  await takeChanges(core, store, pull.voyageId, reply.pulled);
  return !reply.pulled.more;
}

async function takeChanges(core: Core, store: DeviceStore, voyageId: string, pulled: Pulled): Promise<void> {
  const known = store.books.get(voyageId)?.shelf.incidents;
  const news = (pulled.changes.incidents ?? []).flatMap((incident) => {
    const kind = holdNews(known?.get(incident.id), incident);
    return kind ? { kind, id: incident.id } : [];
  });
  await applyPulled(store, voyageId, pulled, core.runtime.time.now());

  const post = postOf(core);
  if (post?.voyage.id !== voyageId) return;
  for (const { kind, id } of news) {
    const incident = post.book.shelf.incidents.get(id);
    // A release made on this device may still be on its way, and then the hold is no news.
    if (!incident || (incident.status === 'open') !== (kind === 'hold-placed')) continue;
    core.runtime.notices.tell({
      kind,
      userId: post.account.user.id,
      incident,
      label: post.book.labelOf(incident),
    });
  }
}

function holdNews(
  before: Incident | undefined,
  now: Incident,
): Extract<Notice['kind'], `hold-${string}`> | null {
  const held = now.status === 'open';
  if (now.category !== 'hold' || held === (before?.status === 'open')) return null;
  return held ? 'hold-placed' : 'hold-released';
}
