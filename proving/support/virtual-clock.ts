import type { Clock, Unsubscribe } from '@port-tally/sync';

interface Timer {
  at: number;
  task(): void;
}

/** Time that moves only when told to, so that a 12-hour shift takes moments and always plays the same. */
export class VirtualClock implements Clock {
  private elapsed = 0;
  private readonly timers = new Set<Timer>();

  constructor(private readonly startAt: number) {}

  now = (): number => this.startAt + this.elapsed;

  monotonic = (): number => this.elapsed;

  after = (ms: number, task: () => void): Unsubscribe => {
    const timer = { at: this.elapsed + ms, task };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  get timerCount(): number {
    return this.timers.size;
  }

  /** Fires each timer that falls due, in order. `settle` waits for whatever the last one set off. */
  async advance(ms: number, settle: () => Promise<unknown>): Promise<void> {
    const end = this.elapsed + ms;
    await settle();
    for (let timer = this.nextBy(end); timer; timer = this.nextBy(end)) {
      this.timers.delete(timer);
      this.elapsed = Math.max(this.elapsed, timer.at);
      timer.task();
      await settle();
    }
    this.elapsed = end;
  }

  private nextBy(end: number): Timer | undefined {
    let next: Timer | undefined;
    for (const timer of this.timers) if (timer.at <= end && (!next || timer.at < next.at)) next = timer;
    return next;
  }
}
