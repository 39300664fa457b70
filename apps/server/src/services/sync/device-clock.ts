import type { SyncRequest, WriteEnvelope } from '@port-tally/domain';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import type { Launch } from '../../repositories/cargo/launches';

export const CLOCK_TOLERANCE_MS = 2 * millisecondsInMinute;
const LONGEST_OFFLINE_MS = 26 * millisecondsInWeek;

type Report = Pick<NonNullable<SyncRequest['report']>, 'sentAt' | 'launchId' | 'monotonicMs'>;
type Stamp = Pick<WriteEnvelope, 'launchId' | 'monotonicMs'>;

export interface ClockHistory {
  launches: readonly Launch[];
  find(launchId: string): Launch | undefined;
}

/**
 * Gives the true time of one handheld's writes, taken in the order it made them.
 * Its wall clock can jump, and its monotonic clock stops while it sleeps, so neither is believed alone.
 */
export class DeviceClock {
  /** What this request taught about each launch, to keep for the next. */
  readonly learned = new Map<string, Launch>();
  #previousWriteAt: number;
  readonly #firstSeenAt: number;
  readonly #skewNow: number = 0;

  /** `resent` writes are older than the ones the server has, so those set no bound on them. */
  constructor(
    private readonly receivedAt: number,
    private readonly history: ClockHistory,
    { report, resent }: { report?: Report | undefined; resent?: boolean | undefined },
  ) {
    const written = resent ? [] : history.launches.map(({ lastWriteAt }) => lastWriteAt ?? -Infinity);
    this.#previousWriteAt = Math.max(...written);
    this.#firstSeenAt = Math.min(receivedAt, ...history.launches.map(({ seenAt }) => seenAt));
    if (!report) return;
    const behind = receivedAt - Date.parse(report.sentAt);
    if (Math.abs(behind) > CLOCK_TOLERANCE_MS) this.#skewNow = behind;
    this.learned.set(report.launchId, {
      seenAt: receivedAt,
      monotonicMs: report.monotonicMs,
      skewMs: this.#skewNow,
      lastWriteAt: history.find(report.launchId)?.lastWriteAt ?? null,
    });
  }

  trueTime(claimed: number, { launchId, monotonicMs }: Stamp): number {
    if (launchId === undefined || monotonicMs === undefined) {
      return claimed > this.receivedAt + CLOCK_TOLERANCE_MS ? this.receivedAt : claimed;
    }
    const launch =
      this.learned.get(launchId) ?? this.history.find(launchId) ?? this.#guessLaunch(claimed, monotonicMs);
    const at = this.#timeInLaunch(launch, claimed, monotonicMs);
    this.#previousWriteAt = Math.max(this.#previousWriteAt, at);
    launch.lastWriteAt = Math.max(launch.lastWriteAt ?? at, at);
    this.learned.set(launchId, launch);
    return at;
  }

  #isPossible(at: number): boolean {
    const earliest = Math.max(this.#previousWriteAt, this.receivedAt - LONGEST_OFFLINE_MS);
    return at >= earliest - CLOCK_TOLERANCE_MS && at <= this.receivedAt + CLOCK_TOLERANCE_MS;
  }

  /** A launch that never met the server: its clock was as wrong as it is now, or right, or lost. */
  #guessLaunch(claimed: number, monotonicMs: number): Launch {
    const lost = Number.isFinite(this.#previousWriteAt) ? this.#previousWriteAt + 1 : this.#firstSeenAt;
    const seenAt = [claimed + this.#skewNow, claimed].find((at) => this.#isPossible(at)) ?? lost;
    return { seenAt, monotonicMs, skewMs: seenAt - claimed, lastWriteAt: null };
  }

  #timeInLaunch(launch: Launch, claimed: number, monotonicMs: number): number {
    const sinceSeen = monotonicMs - launch.monotonicMs;
    const ifAwake = Math.round(launch.seenAt + sinceSeen);
    if (Math.abs(claimed - ifAwake) <= CLOCK_TOLERANCE_MS && ifAwake <= this.receivedAt) return claimed;

    // Sleep can only put a write further from the moment that the launch was seen.
    const isSleep = (at: number): boolean =>
      (sinceSeen < 0 ? ifAwake - at : at - ifAwake) >= -CLOCK_TOLERANCE_MS;
    const [byWallClock] = [claimed + launch.skewMs, claimed]
      .filter((at) => isSleep(at) && this.#isPossible(at))
      .sort((a, b) => Math.abs(a - ifAwake) - Math.abs(b - ifAwake));
    if (byWallClock === claimed) return claimed;

    const at = Math.max(byWallClock ?? ifAwake, this.receivedAt - LONGEST_OFFLINE_MS);
    // Each request measures the skew a little differently, which must not reorder the device's writes.
    const isOvertaking = at <= this.#previousWriteAt && this.#isPossible(at);
    return Math.min(isOvertaking ? this.#previousWriteAt + 1 : at, this.receivedAt);
  }
}
