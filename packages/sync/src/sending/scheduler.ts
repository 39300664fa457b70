import { HOUR, MINUTE } from '@port-tally/domain';
import { clerkOf, postOf, type Core } from '../core';
import type { DeviceConditions } from '../ports';
import type { DeviceStore } from '../store/device-store';
import { keepHouse } from './housekeeping';
import { Lane } from './lane';
import { PhotoSender } from './photo-sender';
import { RecordSender } from './record-sender';

const PRUNE_EVERY = 12 * HOUR;

/** Decides, by the power policy, when the radio is used. With nothing to do it holds no timer. */
export class Scheduler {
  readonly records: Lane;
  readonly photos: Lane;
  private readonly recordSender: RecordSender;
  private readonly photoSender: PhotoSender;
  private readonly wantedVoyageIds = new Set<string>();
  private lastPassAt = -Infinity;
  /** When the oldest capture that no pass has taken up was made. */
  private capturedAt: number | null = null;
  private urgent = false;
  /** While saving, photos go only in the wake of a batch, when the radio is up anyway. */
  private radioIsUp = false;
  private prunedAt = -Infinity;
  private stopped = false;

  constructor(private readonly core: Core) {
    this.recordSender = new RecordSender(core);
    this.photoSender = new PhotoSender(core);
    const shared = {
      wake: () => core.power.read(),
      newestSeq: () => this.store?.lastSeq ?? 0,
      afterPass: () => this.review(),
    };
    this.records = new Lane(core.runtime, {
      ...shared,
      dueAt: () => this.recordsDueAt(),
      pass: () => this.sendRecords(),
      longestBackoff: 2 * MINUTE,
    });
    this.photos = new Lane(core.runtime, {
      ...shared,
      dueAt: () => this.photosDueAt(),
      pass: () => this.sendPhotos(),
      longestBackoff: 5 * MINUTE,
    });
    core.captures.add(({ urgent }) => this.onCapture(urgent));
    // Only a sync reply says what else the device must drop.
    core.access.turnedAway.add(() => core.runtime.errands.run(this.records.runNow()));
    core.power.changes.add((before) => this.onConditions(before));
  }

  /** After a launch, or a change of user or server. */
  restart(): void {
    this.store?.outbox.unstrandAll();
    this.records.succeeded();
    this.photos.succeeded();
    this.lastPassAt = postOf(this.core) || this.hasWork ? -Infinity : this.now;
    this.review();
  }

  stop(): void {
    this.stopped = true;
    this.plan();
  }

  /** Sends records now, and brings this voyage up to date. */
  fetchVoyage(voyageId: string): Promise<void> {
    this.wantedVoyageIds.add(voyageId);
    return this.records.runNow();
  }

  async sendNow(): Promise<void> {
    await this.core.power.read();
    await this.records.runNow();
    if (!this.records.isFailing && this.hasPhotos) await this.photos.runNow();
  }

  get hasWork(): boolean {
    // Photos that wait for a pass of records must bring one about, even with nobody signed in.
    const photosWait = this.isSaving || this.records.failure !== null;
    return Boolean(this.store?.outbox.nextWrites(1).length) || (photosWait && this.hasPhotos);
  }

  private get hasPhotos(): boolean {
    return this.store?.outbox.readyPhotos().next().done === false;
  }

  private get isSaving(): boolean {
    return this.core.power.policy.mode === 'saving';
  }

  private get store(): DeviceStore | null {
    return this.stopped ? null : this.core.storage.store;
  }

  private get now(): number {
    return this.core.runtime.ports.clock.monotonic();
  }

  /** In the background a lane makes one attempt, and leaves the rest to the system's task. */
  private mayTry(lane: Lane): boolean {
    const { networked, foreground } = this.core.power.conditions;
    return this.store !== null && networked && (foreground || !lane.isFailing);
  }

  private recordsDueAt(): number | null {
    const { sendWithinMs, askEveryMs } = this.core.power.policy;
    if (sendWithinMs === null || !this.mayTry(this.records)) return null;
    if (this.hasWork) {
      const since = this.isSaving ? this.lastPassAt : (this.capturedAt ?? -Infinity);
      return this.urgent ? 0 : Math.max(0, since + sendWithinMs);
    }
    if (askEveryMs === null || !clerkOf(this.core)) return null;
    // A failed question is asked again on the backoff's timing, so that a passing fault clears quickly.
    return this.records.failure && !this.isSaving ? 0 : Math.max(0, this.lastPassAt + askEveryMs);
  }

  private photosDueAt(): number | null {
    const mayGo = this.mayTry(this.photos) && !this.records.failure && (this.radioIsUp || !this.isSaving);
    return mayGo && this.hasPhotos ? 0 : null;
  }

  private async sendRecords(): Promise<void> {
    const { store, urgent } = this;
    const workingId = this.core.power.conditions.foreground ? postOf(this.core)?.voyage.id : undefined;
    const voyageIds = [...new Set([...this.wantedVoyageIds, ...(workingId ? [workingId] : [])])];
    this.wantedVoyageIds.clear();
    if (!store) return;
    this.capturedAt = null;
    this.urgent = false;
    try {
      await this.recordSender.pass(store, voyageIds, () => this.onProgress(this.records));
      this.radioIsUp = this.hasPhotos;
    } catch (error) {
      this.urgent ||= urgent;
      throw error;
    } finally {
      if (this.core.power.conditions.networked) this.lastPassAt = this.now;
    }
  }

  private async sendPhotos(): Promise<void> {
    this.radioIsUp = false;
    if (this.store) await this.photoSender.pass(this.store, () => this.onProgress(this.photos));
  }

  private onCapture(urgent: boolean): void {
    this.capturedAt ??= this.now;
    this.urgent ||= urgent;
    if (urgent) this.records.skipWait();
    this.core.power.readIfStale();
    this.records.plan();
  }

  private onConditions(before: DeviceConditions): void {
    const { networked, foreground } = this.core.power.conditions;
    for (const lane of [this.records, this.photos]) {
      if (networked !== before.networked) lane.forgetBackoff();
      else if (foreground && !before.foreground) lane.skipWait();
    }
    this.plan();
  }

  private onProgress(lane: Lane): void {
    lane.succeeded();
    this.review();
    const { store } = this;
    // Only just after the server has confirmed the date: a clock that is weeks ahead would drop today's work.
    if (lane !== this.records || !this.core.runtime.time.isDateConfirmed) return;
    if (!store || this.hasWork || this.now - this.prunedAt < PRUNE_EVERY) return;
    this.prunedAt = this.now;
    this.core.runtime.errands.run(keepHouse(this.core, store));
  }

  private review(): void {
    const outbox = this.store?.outbox;
    const failedBefore = outbox?.counts.failed;
    outbox?.markFailed(this.records.failedThrough, this.photos.failedThrough);
    this.plan();
    const { pulse, notices } = this.core.runtime;
    pulse.beat();
    const userId = this.core.keyring.signedIn?.user.id;
    const count = outbox?.counts.failed;
    if (userId && count && !failedBefore) notices.tell({ kind: 'sync-failed', userId, count });
  }

  private plan(): void {
    this.records.plan();
    this.photos.plan();
  }
}
