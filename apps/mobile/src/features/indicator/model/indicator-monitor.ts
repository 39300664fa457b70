import {
  type CaptureRefusal,
  type CaptureVerdict,
  createFrameReader,
  type FrameReader,
  INDICATOR_SILENCE_MS,
  type IndicatorProtocol,
  judgeCapture,
  NO_WEIGHT_YET,
  POLL_AFTER_MS,
  pollRequest,
  watchFrame,
  type WeightWatch,
} from '@port-tally/domain';
import { type Clock, Listeners, type Unsubscribe } from '@port-tally/sync';
import { type IndicatorConnection, type IndicatorLink, LinkFault } from '@/shared/device/indicator/link';

/** Two frames or more of any protocol. */
const BYTES_SHOWN = 48;

export interface IndicatorSource {
  link: IndicatorLink;
  adapterId: string;
  protocol: IndicatorProtocol;
  retryMs: number;
}

/** How far the indicator's output gets, which tells an installer what to check. */
export type Reception = 'connecting' | 'no-link' | 'no-bytes' | 'no-valid-frame' | 'reading';

export interface IndicatorStatus {
  reception: Reception;
  fault: LinkFault['reason'] | null;
  kg: number | null;
  /** Null while the weight may be captured. */
  refusal: CaptureRefusal | null;
  lastBytes: readonly number[];
}

/** What one connection has brought so far. Times are monotonic. */
interface Heard {
  watch: WeightWatch;
  lastBytes: readonly number[];
  bytesAt: number;
  readingAt: number;
}

const NOTHING_HEARD: Heard = {
  watch: NO_WEIGHT_YET,
  lastBytes: [],
  bytesAt: -Infinity,
  readingAt: -Infinity,
};

/** Keeps one indicator connected, and turns its bytes into a status that screens watch. */
export class IndicatorMonitor {
  private heard = NOTHING_HEARD;
  /** Null while connected. */
  private fault: IndicatorStatus['fault'] = 'unreachable';
  /** The first try has neither failed nor had its five seconds. */
  private connecting = true;
  private status: IndicatorStatus;
  private running = Promise.resolve();
  private readonly listeners = new Listeners();

  constructor(private readonly clock: Clock) {
    this.status = this.assess();
  }

  get = (): IndicatorStatus => this.status;

  subscribe = this.listeners.add;

  /** Judged at this instant, whatever the screen last drew. */
  capture(): CaptureVerdict {
    return judgeCapture(this.heard.watch, this.clock.monotonic());
  }

  /** Connects, and connects again after every loss, until the returned function is called. */
  listen(source: IndicatorSource): Unsubscribe {
    const listening = new AbortController();
    // An adapter takes one connection, so the last screen's must be closed before the next one's opens.
    this.running = this.running.then(() => this.keepConnected(source, listening.signal));
    return () => listening.abort();
  }

  private async keepConnected(source: IndicatorSource, stopped: AbortSignal): Promise<void> {
    const cancel = this.clock.after(INDICATOR_SILENCE_MS, () => {
      this.connecting = false;
      this.publish();
    });
    while (!stopped.aborted) {
      const failure = await this.readUntilLost(source, stopped).catch((error: unknown) => error);
      this.connecting = false;
      this.forget(failure instanceof LinkFault ? failure.reason : 'unreachable');
      await this.pause(source.retryMs, stopped);
    }
    cancel();
    this.connecting = true;
    this.forget('unreachable');
  }

  private async readUntilLost(
    { link, adapterId, protocol }: IndicatorSource,
    stopped: AbortSignal,
  ): Promise<void> {
    const reader = createFrameReader(protocol);
    const open = new AbortController();
    const end = (): void => {
      open.abort();
      this.heard = NOTHING_HEARD;
    };
    stopped.addEventListener('abort', end);
    try {
      const connection = await link.connect(adapterId, {
        onBytes: (chunk) => {
          if (!open.signal.aborted) this.take(chunk, reader);
        },
        onLost: end,
      });
      this.fault = null;
      await this.attend(connection, protocol, open.signal).finally(() => connection.disconnect());
    } finally {
      end();
      stopped.removeEventListener('abort', end);
    }
  }

  /** Notices silence, and asks for a weight where the protocol allows it. */
  private async attend(
    connection: IndicatorConnection,
    protocol: IndicatorProtocol,
    ended: AbortSignal,
  ): Promise<void> {
    let attempt = 0;
    let askedAt = -Infinity;
    while (await this.pause(POLL_AFTER_MS, ended)) {
      this.publish();
      const now = this.clock.monotonic();
      if (now - this.heard.readingAt < POLL_AFTER_MS) continue;
      if (this.heard.readingAt < askedAt) attempt += 1;
      askedAt = now;
      const request = pollRequest(protocol, attempt);
      if (request) await connection.write(request);
    }
  }

  /** Resolves false, at once, when `signal` cuts it short. */
  private pause(ms: number, signal: AbortSignal): Promise<boolean> {
    return new Promise((resolve) => {
      const finish = (): void => {
        cancel();
        signal.removeEventListener('abort', finish);
        resolve(!signal.aborted);
      };
      const cancel = this.clock.after(ms, finish);
      if (signal.aborted) finish();
      else signal.addEventListener('abort', finish);
    });
  }

  private take(chunk: Uint8Array, reader: FrameReader): void {
    const now = this.clock.monotonic();
    const frames = reader.push(chunk);
    this.heard = {
      watch: frames.reduce((watch: WeightWatch, frame) => watchFrame(watch, frame, now), this.heard.watch),
      lastBytes: [...this.heard.lastBytes, ...chunk.subarray(-BYTES_SHOWN)].slice(-BYTES_SHOWN),
      bytesAt: now,
      readingAt: frames.some(({ reading }) => reading) ? now : this.heard.readingAt,
    };
    this.publish();
  }

  private forget(fault: IndicatorStatus['fault']): void {
    this.heard = NOTHING_HEARD;
    this.fault = fault;
    this.publish();
  }

  private reception(): Reception {
    const isRecent = (at: number): boolean => this.clock.monotonic() - at < INDICATOR_SILENCE_MS;
    if (isRecent(this.heard.readingAt)) return 'reading';
    if (isRecent(this.heard.bytesAt)) return 'no-valid-frame';
    if (this.connecting) return 'connecting';
    return this.fault ? 'no-link' : 'no-bytes';
  }

  private assess(): IndicatorStatus {
    const { watch, lastBytes } = this.heard;
    const verdict = this.capture();
    const refusal = verdict.ok ? null : verdict.reason;
    const kg = refusal === 'disconnected' ? null : (watch.reading?.kg ?? null);
    return { reception: this.reception(), fault: this.fault, kg, refusal, lastBytes };
  }

  private publish(): void {
    this.status = this.assess();
    this.listeners.tell();
  }
}
