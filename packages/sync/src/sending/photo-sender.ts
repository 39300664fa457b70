import { photoSchema } from '@port-tally/domain';
import { RequestFailure } from '../api/failures';
import type { Core } from '../core';
import { parseReply } from '../net/replies';
import { notSaved } from '../runtime/runtime';
import type { DeviceStore } from '../store/device-store';
import type { PendingEntry, Verdict } from '../store/outbox-rows';
import { applyVerdicts } from '../store/verdicts';
import { sendAsAuthor } from './credentials';

const receiptSchema = photoSchema.pick({ id: true });
/** The server's word on this photo, as opposed to its word on every request. */
const REFUSALS = [400, 404, 409, 413, 415];

/** Sends photos one at a time, apart from records, so that a slow upload never holds up a scan. */
export class PhotoSender {
  private readonly failures = new WeakMap<PendingEntry, number>();

  constructor(private readonly core: Core) {}

  async pass(store: DeviceStore, onProgress: () => void): Promise<void> {
    const { storage, runtime } = this.core;
    for (let entry = this.next(store); entry && storage.store === store; entry = this.next(store)) {
      this.failures.set(entry, this.failuresOf(entry) + 1);
      const verdict = await this.upload(store, entry);
      await store.database.forSync(async (sql) => {
        // The queue may have been read afresh meanwhile. The photo is then in it again, and goes again.
        const current = verdict && store.outbox.entries.has(verdict.entry);
        if (current) await applyVerdicts(store, sql, [verdict], runtime.time.now());
      });
      onProgress();
    }
  }

  /** The oldest of those that have failed least, so one that is always cut off lets the rest by. */
  private next({ outbox }: DeviceStore): PendingEntry | undefined {
    let next: PendingEntry | undefined;
    for (const entry of outbox.readyPhotos()) {
      if (!next || this.failuresOf(entry) < this.failuresOf(next)) next = entry;
      if (this.failuresOf(next) === 0) break;
    }
    return next;
  }

  private failuresOf(entry: PendingEntry): number {
    return this.failures.get(entry) ?? 0;
  }

  private async upload(store: DeviceStore, entry: PendingEntry): Promise<Verdict | null> {
    const { core } = this;
    const bytes = await core.runtime.ports.photos.get(entry.recordId).catch(notSaved);
    if (!bytes) return { entry, state: 'refused', code: 'photo_missing' };
    const call = {
      method: 'PUT',
      path: `/photos/${entry.recordId}`,
      upload: { bytes, contentType: 'image/jpeg' },
    } as const;
    try {
      return await sendAsAuthor<Verdict>(core, store, entry.authorId, async (to) => {
        const { id } = parseReply(receiptSchema, await core.transport.text(to, call));
        if (id !== entry.recordId) throw new RequestFailure('invalid');
        return { entry, state: 'synced' };
      });
    } catch (error) {
      if (!(error instanceof RequestFailure && error.code && REFUSALS.includes(error.status ?? 0)))
        throw error;
      return { entry, state: 'refused', code: error.code };
    }
  }
}
