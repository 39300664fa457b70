import { MINUTE, SECOND } from '@port-tally/domain';
import { RequestFailure, type RequestFailureKind } from '../api/failures';
import type { Unsubscribe } from '../ports';
import { tolerate, type Runtime } from '../runtime/runtime';

const FIRST_BACKOFF = 2 * SECOND;
const FAILED_AFTER = 5 * MINUTE;

export interface LaneWork {
  /** The monotonic time at which a pass is wanted, backoff aside. Null when none is. */
  dueAt(): number | null;
  pass(): Promise<void>;
  /** Runs when the timer fires, before `dueAt` is asked again. */
  wake(): Promise<void>;
  /** The place in the order of the newest write, which an attempt that starts now covers. */
  newestSeq(): number;
  afterPass(): void;
  longestBackoff: number;
}

/** Runs one kind of sending: one pass at a time, on at most one timer, backing off after failures. */
export class Lane {
  /** Why the last attempt failed, until one succeeds. */
  failure: RequestFailureKind | null = null;
  /** Writes up to this place in the order have been through five minutes of failures. */
  failedThrough = 0;
  plannedAt: number | null = null;
  private failures = 0;
  private retryAt = -Infinity;
  private failedAttempts: { startedAt: number; seq: number }[] = [];
  private cancelTimer: Unsubscribe | null = null;
  private running: Promise<void> | null = null;
  private next: Promise<void> | null = null;

  constructor(
    private readonly runtime: Runtime,
    private readonly work: LaneWork,
  ) {}

  get isFailing(): boolean {
    return this.failures > 0;
  }

  plan(): void {
    const at = this.running ? null : this.dueAt();
    if (at === this.plannedAt) return;
    this.cancelTimer?.();
    this.plannedAt = at;
    const { ports, errands } = this.runtime;
    const wait = Math.max(0, Math.ceil((at ?? 0) - ports.clock.monotonic()));
    this.cancelTimer = at === null ? null : ports.clock.after(wait, () => errands.run(this.onTimer()));
  }

  /** Resolves after a pass that began no earlier than this call. */
  runNow(): Promise<void> {
    if (!this.running) return this.start();
    return (this.next ??= this.running.then(() => {
      this.next = null;
      return this.running ?? this.start();
    }));
  }

  succeeded(): void {
    this.forgetBackoff();
    this.failure = null;
    this.failedThrough = 0;
  }

  /** For when something has changed that may have been the cause, such as the network. */
  forgetBackoff(): void {
    this.failures = 0;
    this.retryAt = -Infinity;
    this.failedAttempts = [];
  }

  /** Lets the next attempt go when it is due, without starting the backoff afresh. */
  skipWait(): void {
    this.retryAt = -Infinity;
  }

  private dueAt(): number | null {
    const at = this.work.dueAt();
    return at === null ? null : Math.max(at, this.retryAt);
  }

  private async onTimer(): Promise<void> {
    await this.work.wake();
    this.cancelTimer?.();
    this.plannedAt = null;
    const isDue = (this.dueAt() ?? Infinity) <= this.runtime.ports.clock.monotonic();
    if (isDue && !this.running) await this.start();
    else this.plan();
  }

  private start(): Promise<void> {
    const attempt = { startedAt: this.runtime.ports.clock.monotonic(), seq: this.work.newestSeq() };
    const running = this.work
      .pass()
      .then(
        () => this.succeeded(),
        (error: unknown) => this.failed(attempt, error),
      )
      .finally(() => {
        this.running = null;
        this.work.afterPass();
      });
    this.running = running;
    this.plan();
    this.runtime.errands.run(running);
    return running;
  }

  private failed(attempt: { startedAt: number; seq: number }, error: unknown): void {
    const kind = error instanceof RequestFailure ? error.kind : null;
    if (kind === 'no-network') return;
    const { clock, random } = this.runtime.ports;
    const now = clock.monotonic();
    this.failure = kind;

    const attempts = [...this.failedAttempts, attempt];
    for (const { startedAt, seq } of attempts) if (now - startedAt >= FAILED_AFTER) this.failedThrough = seq;
    this.failedAttempts = attempts.filter(({ seq }) => seq > this.failedThrough);

    // Jitter keeps a terminal's handhelds from all returning to a recovering server at once.
    const jitter = 0.75 + (random.bytes(1)[0] ?? 0) / 1_024;
    this.retryAt = now + jitter * Math.min(this.work.longestBackoff, FIRST_BACKOFF * 2 ** this.failures++);
    const [oldest] = this.failedAttempts;
    if (oldest && this.failedThrough === 0)
      this.retryAt = Math.min(this.retryAt, oldest.startedAt + FAILED_AFTER);
    tolerate(error);
  }
}
