import { bytesToHex } from '@noble/hashes/utils.js';
import { DeviceRefusal, RequestFailure } from '../api/failures';
import type { Notice } from '../api/queue';
import type { HandheldPorts } from '../ports';
import { createIdSource } from './ids';
import { Listeners } from './listeners';
import { Pulse } from './pulse';
import { Timekeeper } from './timekeeper';

/** Lets a failure of the network or the disk pass, for work that is tried again. A bug still throws. */
export function tolerate(error: unknown): void {
  if (!(error instanceof RequestFailure || error instanceof DeviceRefusal)) throw error;
}

/** For `catch` on a call to the disk or keystore. */
export function notSaved(cause: unknown): never {
  throw new DeviceRefusal('not-saved', cause);
}

/** Work that no caller waits for. */
class Errands {
  private readonly running = new Set<Promise<unknown>>();

  run(work: Promise<unknown>): void {
    const errand = work.catch(tolerate).finally(() => this.running.delete(errand));
    this.running.add(errand);
  }

  async settled(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}

/** What every part of one launch shares. */
export interface Runtime {
  ports: HandheldPorts;
  pulse: Pulse;
  time: Timekeeper;
  newRecordId(): string;
  newWriteId(): string;
  errands: Errands;
  notices: Listeners<Notice>;
}

export function createRuntime(ports: HandheldPorts): Runtime {
  return {
    ports,
    pulse: new Pulse(ports.clock),
    time: new Timekeeper(ports.clock, bytesToHex(ports.random.bytes(6))),
    newRecordId: createIdSource(ports.random),
    newWriteId: createIdSource(ports.random),
    errands: new Errands(),
    notices: new Listeners(),
  };
}
