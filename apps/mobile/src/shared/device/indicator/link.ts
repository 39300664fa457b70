/** Something that carries a weighbridge indicator's serial output to this device. */
export interface IndicatorAdapter {
  id: string;
  name: string;
}

export interface IndicatorListener {
  /** Chunks split and join frames anywhere. */
  onBytes(chunk: Uint8Array): void;
  /** Called at most once, and never after `disconnect`. */
  onLost(): void;
}

export interface IndicatorConnection {
  write(bytes: Uint8Array): Promise<void>;
  disconnect(): Promise<void>;
}

/** Its promises reject with a `LinkFault`. */
export interface IndicatorLink {
  /** Reports each adapter in range once, until `signal` aborts. */
  discover(onFound: (adapter: IndicatorAdapter) => void, signal: AbortSignal): Promise<void>;
  connect(adapterId: string, listener: IndicatorListener): Promise<IndicatorConnection>;
}

export type LinkFaultReason =
  'unavailable' | 'switchedOff' | 'locationOff' | 'denied' | 'unreachable' | 'notSerial';

export class LinkFault extends Error {
  override readonly name = 'LinkFault';
  readonly reason: LinkFaultReason;

  constructor(reason: LinkFaultReason, cause?: unknown) {
    super(`The indicator link failed: ${reason}`, { cause });
    this.reason = reason;
  }
}
