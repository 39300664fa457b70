import { SECOND, LIMITS, type SyncRequest } from '@port-tally/domain';
import { concatBytes } from '@noble/hashes/utils.js';
import { Gzip, strToU8 } from 'fflate';
import type { Call } from '../net/transport';
import type { DeviceStore } from '../store/device-store';
import { readBodies, type PendingEntry } from '../store/outbox-rows';
import { slicesOf } from '../store/pulled';

const SIZES = { smallest: 20, first: 1_250, largest: LIMITS.writesPerSync, step: 4 };
const QUICK_REPLY = 3 * SECOND;
const SLOW_REPLY = 10 * SECOND;
/** Long notes and codes make some writes 20 times the usual size. */
const MOST_CHARACTERS = 3_000_000;

/** How many writes to put in a request: more while the link is good, fewer once it is slow or drops. */
export class BatchSize {
  now = SIZES.first;

  /** What `now` becomes after a quick reply. */
  get hopedFor(): number {
    return Math.min(SIZES.largest, this.now * SIZES.step);
  }

  answered(count: number, elapsedMs: number): void {
    if (elapsedMs < QUICK_REPLY)
      this.now = count < this.now ? Math.max(this.now, SIZES.first) : this.hopedFor;
    else if (elapsedMs > SLOW_REPLY) this.failed(count);
  }

  failed(count: number): void {
    if (count > SIZES.smallest) this.now = Math.max(SIZES.smallest, Math.ceil(count / SIZES.step));
  }
}

export interface Batch {
  entries: PendingEntry[];
  /** Call once, at the moment of sending, since the rest of the request holds the device's clocks. */
  finish(rest: Omit<SyncRequest, 'writes'>): Pick<Call, 'json' | 'upload'>;
}

/** Reads and compresses a slice at a time, so that scanning is never held up by a large batch. */
export async function prepareBatch(store: DeviceStore, wanted: PendingEntry[]): Promise<Batch> {
  if (wanted.length === 0) return { entries: [], finish: (rest) => ({ json: { writes: [], ...rest } }) };

  const chunks: Uint8Array[] = [];
  // Writes are so alike that a higher level costs time and saves little.
  const gzip = new Gzip({ level: 3, mtime: 0, mem: 4 }, (chunk) => chunks.push(chunk));
  const entries: PendingEntry[] = [];
  let characters = 0;
  for (const slice of slicesOf(wanted)) {
    const bodies = await store.database.forSync((sql) => readBodies(sql, slice));
    gzip.push(strToU8((entries.length === 0 ? '{"writes":[' : ',') + bodies));
    entries.push(...slice);
    characters += bodies.length;
    if (characters > MOST_CHARACTERS) break;
  }
  return {
    entries,
    finish(rest) {
      gzip.push(strToU8(`],${JSON.stringify(rest).slice(1)}`), true);
      // Android drops Content-Encoding from a binary body, so the server knows gzip by its first bytes.
      return { upload: { bytes: concatBytes(...chunks), contentType: 'application/json' } };
    },
  };
}
