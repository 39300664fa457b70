import type { SyncState } from '../api/queue';
import type { Entry, PendingEntry, Verdict } from './outbox-rows';

type UnsyncedState = Exclude<SyncState, 'synced'>;

/** One item of the queue: the writes and photos of a capture that are not yet synced. */
export interface QueuedCapture {
  entries: PendingEntry[];
  state: UnsyncedState;
}

/** A capture is in the worst state that any of its parts is. */
const WORST_FIRST: UnsyncedState[] = ['refused', 'failed', 'queued', 'held'];

export function isPhoto(entry: Entry): boolean {
  return entry.kind === 'photo-bytes';
}

/** The queue in memory: what may go next, and what state each capture is in. It does no I/O. */
export class Outbox {
  readonly captures = new Map<string, QueuedCapture>();
  readonly counts: Record<UnsyncedState, number> = { queued: 0, failed: 0, refused: 0, held: 0 };
  /** In order of capture. */
  readonly entries = new Set<PendingEntry>();
  /** The few entries that change a record, so that a pull need not look through the rest. */
  readonly patching = new Set<PendingEntry>();
  readonly held = new Set<PendingEntry>();
  /** How many of this device's writes the server last said it held. Null once it has held another. */
  heldOnServer: number | null = null;
  private readonly creators = new Map<string, PendingEntry>();
  /** For each record that cannot reach the server, the write that is in its way. */
  private readonly obstacles = new Map<string, PendingEntry>();
  private strandedAuthors = new Set<string>();
  private failedThrough = { records: 0, photos: 0 };

  constructor(entries: PendingEntry[]) {
    for (const entry of entries) this.add(entry);
  }

  add(entry: PendingEntry): void {
    this.entries.add(entry);
    if (entry.creates) this.creators.set(entry.recordId, entry);
    if (entry.patches) this.patching.add(entry);
    if (entry.state === 'held') this.held.add(entry);
    this.noteObstacle(entry);
    this.regroup(entry.captureId, [...this.partsOf(entry.captureId), entry]);
  }

  apply(verdicts: Verdict[]): void {
    for (const { entry, state, code = null } of verdicts) {
      if (state === 'synced') this.forget(entry);
      else Object.assign(entry, { state, code });
      this.noteHeld(entry, state === 'held');
      this.regroup(
        entry.captureId,
        this.partsOf(entry.captureId).filter((part) => this.entries.has(part)),
      );
    }
    if (this.obstacles.size > 0 || this.counts.refused > 0) this.findObstacles();
  }

  stateOf(captureId: string): SyncState {
    return this.captures.get(captureId)?.state ?? 'synced';
  }

  partsOf(captureId: string): PendingEntry[] {
    return this.captures.get(captureId)?.entries ?? [];
  }

  creatorOf(recordId: string): PendingEntry | undefined {
    return this.creators.get(recordId);
  }

  /** False for a record that the server has refused, or holds for a manager. */
  isCounted(recordId: string): boolean {
    return (this.creators.get(recordId)?.state ?? 'queued') === 'queued';
  }

  obstacleTo(entry: Entry): PendingEntry | undefined {
    if (this.obstacles.size === 0) return undefined;
    return entry.needs.map((id) => this.obstacles.get(id)).find(Boolean);
  }

  isStranded(authorId: string): boolean {
    return this.strandedAuthors.has(authorId);
  }

  /** Passes over an author whom the server no longer knows, so that other people's work still goes. */
  strand(authorId: string): void {
    this.strandedAuthors.add(authorId);
    this.findObstacles();
  }

  unstrandAll(): void {
    this.strandedAuthors = new Set();
    this.findObstacles();
  }

  /** Whatever is still queued up to these places in the order shows as failed. */
  markFailed(records: number, photos: number): void {
    if (records === this.failedThrough.records && photos === this.failedThrough.photos) return;
    this.failedThrough = { records, photos };
    for (const [id, { entries }] of this.captures) this.regroup(id, entries);
  }

  /** The next writes that can share a request. It stops at a change of author, to keep the order. */
  nextWrites(limit: number, afterSeq = 0): PendingEntry[] {
    const batch: PendingEntry[] = [];
    for (const entry of this.entries) {
      if (entry.seq <= afterSeq || isPhoto(entry) || !this.maySend(entry)) continue;
      const first = batch[0] ?? entry;
      if (entry.authorId !== first.authorId || entry.resent !== first.resent) break;
      if (batch.push(entry) === limit) break;
    }
    return batch;
  }

  /** Photos whose records the server has, oldest first. */
  *readyPhotos(): Generator<PendingEntry> {
    for (const entry of this.entries) {
      if (!this.maySend(entry)) continue;
      // Everything from here on waits for this record, which goes first.
      if (!isPhoto(entry)) return;
      yield entry;
    }
  }

  private maySend(entry: PendingEntry): boolean {
    return entry.state === 'queued' && !this.isStranded(entry.authorId) && !this.obstacleTo(entry);
  }

  private forget(entry: PendingEntry): void {
    this.entries.delete(entry);
    this.patching.delete(entry);
    if (entry.creates) this.creators.delete(entry.recordId);
  }

  private noteHeld(entry: PendingEntry, isHeld: boolean): void {
    if (!isHeld) return void this.held.delete(entry);
    this.held.add(entry);
    this.heldOnServer = null;
  }

  private findObstacles(): void {
    this.obstacles.clear();
    for (const entry of this.entries) this.noteObstacle(entry);
  }

  private noteObstacle(entry: PendingEntry): void {
    if (!entry.creates || entry.state === 'held') return;
    const stuck = entry.state === 'refused' || this.isStranded(entry.authorId);
    const obstacle = stuck ? entry : this.obstacleTo(entry);
    if (obstacle) this.obstacles.set(entry.recordId, obstacle);
  }

  private regroup(captureId: string, entries: PendingEntry[]): void {
    const before = this.captures.get(captureId);
    if (before) this.counts[before.state] -= 1;
    const state = WORST_FIRST.find((worst) => entries.some((entry) => this.shownState(entry) === worst));
    if (!state) {
      this.captures.delete(captureId);
      return;
    }
    this.counts[state] += 1;
    this.captures.set(captureId, { entries, state });
  }

  private shownState(entry: PendingEntry): UnsyncedState {
    const { records, photos } = this.failedThrough;
    if (entry.state === 'queued') {
      return entry.seq <= records || (isPhoto(entry) && entry.seq <= photos) ? 'failed' : 'queued';
    }
    // A scan still counts when only its photo was turned away.
    return isPhoto(entry) ? 'failed' : entry.state;
  }
}
