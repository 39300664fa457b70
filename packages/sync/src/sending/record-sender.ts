import { syncReplySchema, type SyncRequest } from '@port-tally/domain';
import { RequestFailure } from '../api/failures';
import type { Core } from '../core';
import { parseReply } from '../net/replies';
import type { Destination } from '../net/transport';
import type { Account } from '../session/keyring';
import type { DeviceStore } from '../store/device-store';
import { isPhoto } from '../store/outbox';
import type { PendingEntry } from '../store/outbox-rows';
import { BatchSize, prepareBatch, type Batch } from './batch';
import { readerOf, sendAsAuthor } from './credentials';
import { takeReply, type Exchange } from './replies';

/** What a deadline allows for a full page of changes. */
const PAGE_BYTES = 400_000;

/** Sends queued writes in order, and fetches changes in the same round trip as the last of them. */
export class RecordSender {
  private readonly size = new BatchSize();
  /** After a pull has failed, the next may have hours of changes to bring. */
  private pullMayBeLarge = false;

  constructor(private readonly core: Core) {}

  /** Runs until nothing more can be sent and each of `voyageIds` is up to date. */
  async pass(store: DeviceStore, voyageIds: string[], onProgress: () => void): Promise<void> {
    const { core } = this;
    const toPull = [...voyageIds];
    // Later captures have a pass of their own, or steady scanning would never let the radio rest.
    const { lastSeq } = store;
    let answered = false;
    let ahead: Batch | null = null;

    while (core.storage.store === store) {
      const due = store.outbox.nextWrites(this.size.now);
      const [voyageId] = readerOf(core, store) ? toPull : [];
      if (answered && !voyageId && (due[0]?.seq ?? Infinity) > lastSeq) return;

      const batch: Batch = ahead && leads(ahead.entries, due) ? ahead : await prepareBatch(store, due);
      const following = store.outbox.nextWrites(this.size.hopedFor, batch.entries.at(-1)?.seq ?? Infinity);
      const isLast = (following[0]?.seq ?? Infinity) > lastSeq;
      const [exchange, prepared] = await Promise.all([
        this.send(store, batch, isLast ? voyageId : undefined),
        isLast ? null : prepareBatch(store, following),
      ]);
      ahead = prepared;
      answered = exchange !== 'may-not-read';
      if (exchange === 'may-not-read') toPull.shift();
      else if (exchange) {
        if (await takeReply(core, store, exchange)) toPull.shift();
        onProgress();
      }
    }
  }

  /** Null when there is no credential to send it under. */
  private async send(
    store: DeviceStore,
    batch: Batch,
    voyageId?: string,
  ): Promise<Exchange | 'may-not-read' | null> {
    const { core } = this;
    const reader = readerOf(core, store);
    const lastUser = core.keyring.accounts.find(({ scope, quay }) => quay && scope === store.scope);
    const authorId = batch.entries[0]?.authorId ?? lastUser?.user.id;
    if (!authorId) return null;
    if (!voyageId || authorId !== reader?.user.id) {
      return sendAsAuthor(core, store, authorId, (to, author) => this.post(store, to, author, batch));
    }

    const pull = { voyageId, cursor: store.notes.pulls[voyageId]?.cursor };
    let tries = 0;
    try {
      return await core.access.call(async (to) => {
        const fresh = tries++ === 0 ? batch : await prepareBatch(store, batch.entries);
        return this.post(store, to, reader, fresh, pull);
      });
    } catch (error) {
      // They have lost the site or the sign-in. Their work goes next, under the upload credential.
      if (error instanceof RequestFailure && [401, 403, 404].includes(error.status ?? 0))
        return 'may-not-read';
      throw error;
    }
  }

  private async post(
    store: DeviceStore,
    to: Destination,
    account: Account,
    { entries, finish }: Batch,
    pull?: SyncRequest['pull'],
  ): Promise<Exchange> {
    const { clock } = this.core.runtime.ports;
    const body = finish({
      report: this.report(store, entries),
      pull,
      resent: entries[0]?.resent || undefined,
      epoch: store.notes.epoch ?? undefined,
      heldCount: store.outbox.held.size > 0 ? store.outbox.heldOnServer : undefined,
      erasedSince: store.notes.erasedSince,
    });
    const expectedBytes = pull && (!pull.cursor || this.pullMayBeLarge) ? PAGE_BYTES : 0;
    const sentAt = clock.monotonic();
    try {
      const text = await this.core.transport.text(to, { path: '/sync', ...body, expectedBytes });
      const reply = parseReply(syncReplySchema, text);
      this.size.answered(entries.length, clock.monotonic() - sentAt);
      this.pullMayBeLarge = reply.pulled?.more ?? this.pullMayBeLarge;
      return { account, entries, pull, reply };
    } catch (error) {
      this.size.failed(entries.length);
      this.pullMayBeLarge = true;
      throw error;
    }
  }

  private report({ outbox }: DeviceStore, entries: PendingEntry[]): SyncRequest['report'] {
    const { deviceAt, launchId, monotonicMs } = this.core.runtime.time.stamp();
    const { queued, failed, refused } = outbox.counts;
    const finishing = entries.filter((entry) => {
      const parts = outbox.partsOf(entry.captureId);
      return parts.at(-1) === entry && !parts.some((part) => isPhoto(part) || part.state === 'refused');
    });
    return {
      sentAt: deviceAt,
      launchId,
      monotonicMs,
      batteryLevel: this.core.power.conditions.batteryLevel,
      queueLength: queued + failed + refused - finishing.length,
      refusedCount: refused,
    };
  }
}

/** A batch made ahead is only good if the reply before it changed nothing about what goes next. */
function leads(prepared: PendingEntry[], due: PendingEntry[]): boolean {
  return prepared.every((entry, index) => entry === due[index]);
}
