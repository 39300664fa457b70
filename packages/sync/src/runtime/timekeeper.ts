import { DAY, MINUTE, SECOND } from '@port-tally/domain';
import type { Clock } from '../ports';

/** Before the app existed, and after the dates that handhelds reset to. */
const EARLIEST_PLAUSIBLE = Date.UTC(2025, 0, 1);
/** Monotonic time may stand still while a handheld sleeps, so a shorter leap forward is believed. */
const LONGEST_SLEEP = 30 * DAY;

export function toInstant(ms: number): string {
  return new Date(ms).toISOString();
}

export interface Stamp {
  /** By the device's clock, right or wrong. The server corrects it from the other two. */
  deviceAt: string;
  launchId: string;
  monotonicMs: number;
  /** For the device's own copy of a record, which must sort after those before it. */
  steadyAt: string;
}

/** Keeps a time that carries on from the last one known when the device's clock is reset. */
export class Timekeeper {
  /** Whether the server found the device's date right when it last answered. */
  isDateConfirmed = false;
  private anchor: { at: number; monotonic: number } | null = null;
  private lastStamped = 0;

  constructor(
    private readonly clock: Clock,
    private readonly launchId: string,
  ) {}

  now(device = this.clock.now()): number {
    const monotonic = this.clock.monotonic();
    const expected = this.anchor ? this.anchor.at + Math.floor(monotonic - this.anchor.monotonic) : device;
    if (device < expected - SECOND || device > expected + LONGEST_SLEEP) return expected;
    this.anchor = { at: device, monotonic };
    return device;
  }

  /** Takes in a time that an earlier launch had reached. */
  recall(at: number): void {
    if (at > this.now()) this.anchor = { at, monotonic: this.clock.monotonic() };
    this.lastStamped = Math.max(this.lastStamped, at);
  }

  /** The server's certificate has just passed, so the device's clock is near enough to believe again. */
  believeDevice(): void {
    const device = this.clock.now();
    if (device < EARLIEST_PLAUSIBLE || Math.abs(device - this.now()) < MINUTE) return;
    this.anchor = null;
    this.lastStamped = 0;
  }

  deviceClockLooksWrong(): boolean {
    const device = this.clock.now();
    return (
      device < EARLIEST_PLAUSIBLE || (this.now() >= EARLIEST_PLAUSIBLE && Math.abs(device - this.now()) > DAY)
    );
  }

  /** No two stamps share a millisecond, so a correction always sorts after the scan it corrects. */
  stamp(): Stamp {
    const device = this.clock.now();
    const now = this.now(device);
    this.lastStamped = Math.max(now, this.lastStamped + 1);
    const nudge = this.lastStamped - now;
    return {
      deviceAt: toInstant(device + nudge),
      launchId: this.launchId,
      monotonicMs: Math.round(this.clock.monotonic() + nudge),
      steadyAt: toInstant(this.lastStamped),
    };
  }
}
