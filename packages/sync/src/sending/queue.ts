import type { Queue, QueueItem, QueueStatus, WaitReason } from '../api/queue';
import type { Core } from '../core';
import { tolerate } from '../runtime/runtime';
import type { DeviceStore } from '../store/device-store';
import { isPhoto, type Outbox, type QueuedCapture } from '../store/outbox';
import type { PendingEntry, Verdict } from '../store/outbox-rows';
import { applyVerdicts } from '../store/verdicts';
import type { Scheduler } from './scheduler';

export function createQueue(core: Core, scheduler: Scheduler): Queue {
  const { runtime, storage, keyring, power } = core;
  let retries = 0;

  function connection(): QueueStatus['connection'] {
    return power.conditions.networked ? (scheduler.records.failure ?? 'online') : 'no-network';
  }

  function status(): QueueStatus {
    const { queued = 0, failed = 0, refused = 0, held = 0 } = storage.store?.outbox.counts ?? {};
    return {
      unsynced: queued + failed + refused,
      failed,
      refused,
      held,
      connection: connection(),
      retrying: retries > 0,
    };
  }

  function reasonFor(outbox: Outbox, entry: PendingEntry): WaitReason {
    if (entry.state !== 'queued') return entry.state;
    const obstacle = outbox.obstacleTo(entry) ?? entry;
    if (obstacle.state === 'refused') return 'depends-on-refused';
    if (outbox.isStranded(obstacle.authorId)) return 'author-must-sign-in';
    const link = connection();
    if (link !== 'online') return link;
    if (isPhoto(entry)) return scheduler.photos.failure ?? 'photos-to-follow';
    return power.policy.mode === 'saving' ? 'saving-battery' : 'its-turn';
  }

  function itemOf(store: DeviceStore, { entries, state }: QueuedCapture): QueueItem | [] {
    const [first] = entries;
    if (!first) return [];
    const inState = (wanted: PendingEntry['state']): PendingEntry | undefined =>
      entries.find((entry) => entry.state === wanted);
    const telling = inState('refused') ?? inState('queued') ?? first;
    const user = keyring.signedIn?.user;
    const visible = user?.siteIds.includes(first.siteId);
    const author =
      visible && first.authorId !== user?.id ? keyring.accountOf(store.scope, first.authorId) : null;
    return {
      id: first.captureId,
      kind: first.kind === 'photo-bytes' ? 'photo' : first.kind,
      label: visible ? first.label : '',
      authorName: author?.user.displayName ?? null,
      queuedAt: first.queuedAt,
      state,
      reason: reasonFor(store.outbox, telling),
      code: telling.code,
      photosWaiting: entries.filter(isPhoto).length,
    };
  }

  function items(): QueueItem[] {
    const { store } = storage;
    return store ? [...store.outbox.captures.values()].flatMap((capture) => itemOf(store, capture)) : [];
  }

  function requeueRefused(
    store: DeviceStore,
    among: (outbox: Outbox) => Iterable<PendingEntry>,
  ): Promise<void> {
    return store.database.forClerk((sql) => {
      const refused = [...new Set(among(store.outbox))].filter(({ state }) => state === 'refused');
      const verdicts = refused.map((entry): Verdict => ({ entry, state: 'queued' }));
      return applyVerdicts(store, sql, verdicts, runtime.time.now());
    });
  }

  async function retry(among: (outbox: Outbox) => Iterable<PendingEntry>): Promise<void> {
    const { store } = storage;
    if (!store) return;
    retries += 1;
    runtime.pulse.beat();
    try {
      await requeueRefused(store, among).catch(tolerate);
      store.outbox.unstrandAll();
      await scheduler.sendNow();
    } finally {
      retries -= 1;
      runtime.pulse.beat();
    }
  }

  return {
    status: runtime.pulse.live(status),
    items: runtime.pulse.live(items),
    retry: (id) =>
      retry((outbox) => outbox.partsOf(id).flatMap((part) => [part, outbox.obstacleTo(part) ?? part])),
    retryAll: () => retry((outbox) => outbox.entries),
    sendQueued: () => scheduler.sendNow(),
  };
}
