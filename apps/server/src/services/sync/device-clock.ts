import type { SyncRequest, WriteEnvelope } from '@port-tally/domain';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import type { Launch } from '../../repositories/cargo/launches';

export const CLOCK_TOLERANCE_MS = 2 * millisecondsInMinute;
const LONGEST_OFFLINE_MS = 26 * millisecondsInWeek;
/** The server gives up on a request that takes longer. */
const LONGEST_TRANSIT_MS = 5 * millisecondsInMinute;
const NO_WRITES = {
  launchNo: 0,
  lastWriteAt: null,
  lastWriteMonotonicMs: 0,
  lastRetryAt: null,
  lastRetryMonotonicMs: 0,
  lastCorrectionMs: 0,
};

type Report = Pick<NonNullable<SyncRequest['report']>, 'sentAt' | 'launchId' | 'monotonicMs'>;
type Stamp = Pick<WriteEnvelope, 'launchId' | 'launchNo' | 'monotonicMs'>;

export interface ClockHistory {
  launches: readonly Launch[];
  find(launchId: string): Launch | undefined;
}

/** A request that was slow to arrive looks like a slow clock, except that its clock has not been set back. */
function trueSendingTime(report: Report, known: Launch | undefined, receivedAt: number): number {
  if (!known) return receivedAt;
  const bySameClock = Date.parse(report.sentAt) + known.skewMs;
  const ifAwake = known.seenAt + report.monotonicMs - known.monotonicMs;
  const transit = receivedAt - bySameClock;
  const wasSlow = transit > CLOCK_TOLERANCE_MS && transit <= LONGEST_TRANSIT_MS;
  return wasSlow && bySameClock >= ifAwake - CLOCK_TOLERANCE_MS ? bySameClock : receivedAt;
}

/**
 * Gives the true time of one handheld's writes, taken in the order it made them.
 * Its wall clock can jump, and its monotonic clock stops while it sleeps, so neither is believed alone.
 */
export class DeviceClock {
  /** What this request taught about each launch, to keep for the next. */
  readonly learned = new Map<string, Launch>();
  /** The time of the write made just before the one being placed. */
  #previousWriteAt = -Infinity;
  #placing: { launchId: string; launch: Launch } | undefined;
  readonly #firstSeenAt: number;
  readonly #skewNow: number = 0;

  constructor(
    private readonly receivedAt: number,
    private readonly history: ClockHistory,
    report?: Report,
  ) {
    this.#firstSeenAt = Math.min(receivedAt, ...history.launches.map(({ seenAt }) => seenAt));
    if (!report) return;
    const known = history.find(report.launchId);
    const seenAt = trueSendingTime(report, known, receivedAt);
    const behind = seenAt - Date.parse(report.sentAt);
    if (Math.abs(behind) > CLOCK_TOLERANCE_MS) this.#skewNow = behind;
    const sighting = { seenAt, monotonicMs: report.monotonicMs, skewMs: this.#skewNow };
    this.learned.set(report.launchId, { ...NO_WRITES, ...known, ...sighting });
  }

  trueTime(claimed: number, { launchId, launchNo, monotonicMs }: Stamp): number {
    if (launchId === undefined || monotonicMs === undefined) {
      return claimed > this.receivedAt + CLOCK_TOLERANCE_MS ? this.receivedAt : claimed;
    }
    if (this.#placing?.launchId !== launchId) {
      this.#previousWriteAt = this.#lastWriteBefore(launchNo);
      const launch =
        this.learned.get(launchId) ?? this.history.find(launchId) ?? this.#guessLaunch(claimed, monotonicMs);
      this.learned.set(launchId, Object.assign(launch, { launchNo }));
      this.#placing = { launchId, launch };
    }
    const { launch } = this.#placing;
    // A write that comes again, or after a Retry, is older than its launch's last. It follows others like it.
    const isNewest = monotonicMs >= launch.lastWriteMonotonicMs;
    const earlierRetryAt = monotonicMs > launch.lastRetryMonotonicMs ? launch.lastRetryAt : null;
    const follows = isNewest ? launch.lastWriteAt : earlierRetryAt;
    this.#previousWriteAt = Math.max(this.#previousWriteAt, follows ?? -Infinity);

    const skews = [launch.skewMs, 0, isNewest ? 0 : launch.lastCorrectionMs];
    // Even a millisecond out of order, a car scanned again after it was taken off would go uncounted.
    const at = Math.max(this.#timeInLaunch(launch, claimed, monotonicMs, skews), this.#previousWriteAt + 1);
    if (Math.abs(at - claimed) > CLOCK_TOLERANCE_MS) launch.lastCorrectionMs = at - claimed;
    if (isNewest) Object.assign(launch, { lastWriteAt: at, lastWriteMonotonicMs: monotonicMs });
    else Object.assign(launch, { lastRetryAt: at, lastRetryMonotonicMs: monotonicMs });
    return (this.#previousWriteAt = at);
  }

  #lastWriteBefore(launchNo: number): number {
    const earlier = [...this.history.launches, ...this.learned.values()].filter(
      (launch) => launch.launchNo < launchNo,
    );
    return Math.max(...earlier.map(({ lastWriteAt }) => lastWriteAt ?? -Infinity));
  }

  #isPossible(at: number): boolean {
    const earliest = Math.max(this.#previousWriteAt, this.receivedAt - LONGEST_OFFLINE_MS);
    return at >= earliest - CLOCK_TOLERANCE_MS && at <= this.receivedAt + CLOCK_TOLERANCE_MS;
  }

  /** A launch that never met the server: its clock was as wrong as it is now, or right, or lost. */
  #guessLaunch(claimed: number, monotonicMs: number): Launch {
    const lost = Number.isFinite(this.#previousWriteAt) ? this.#previousWriteAt + 1 : this.#firstSeenAt;
    const seenAt = [claimed + this.#skewNow, claimed].find((at) => this.#isPossible(at)) ?? lost;
    return { ...NO_WRITES, seenAt, monotonicMs, skewMs: seenAt - claimed };
  }

  #timeInLaunch(launch: Launch, claimed: number, monotonicMs: number, skews: number[]): number {
    const sinceSeen = monotonicMs - launch.monotonicMs;
    const ifAwake = Math.round(launch.seenAt + sinceSeen);
    if (Math.abs(claimed - ifAwake) <= CLOCK_TOLERANCE_MS && ifAwake <= this.receivedAt) return claimed;

    // Sleep can only put a write further from the moment that the launch was seen.
    const isSleep = (at: number): boolean =>
      (sinceSeen < 0 ? ifAwake - at : at - ifAwake) >= -CLOCK_TOLERANCE_MS;
    const [byWallClock] = skews
      .map((skew) => claimed + skew)
      .filter((at) => isSleep(at) && this.#isPossible(at))
      .sort((a, b) => Math.abs(a - ifAwake) - Math.abs(b - ifAwake));
    if (byWallClock === claimed) return claimed;

    const at = Math.max(byWallClock ?? ifAwake, this.receivedAt - LONGEST_OFFLINE_MS);
    return Math.min(at, this.receivedAt);
  }
}
