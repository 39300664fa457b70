import { matchKey, plateKey, type Scan } from '@port-tally/domain';
import type { Scope } from '../../db/connection';
import type { CaptureRow } from '../../db/schema/cargo-records';

export type Keys = Pick<Scope, 'orgId' | 'sealer'>;

const TAIL_LENGTH = 6;

/** Finds a VIN, mark, chassis or container number, however it was spelled. */
export function codeHash({ sealer }: Keys, code: string): string {
  return sealer.lookup('code', matchKey(code));
}

/** Finds a code by its last six characters, which is how cars are called on the quay. */
export function tailHash({ sealer }: Keys, code: string): string {
  return sealer.lookup('code-tail', matchKey(code).slice(-TAIL_LENGTH));
}

export function plateHash({ sealer }: Keys, plate: string): string {
  return sealer.lookup('plate', plateKey(plate));
}

export function ticketNoHash({ sealer }: Keys, ticketNo: string): string {
  return sealer.lookup('ticket', matchKey(ticketNo));
}

export function toInstant(ms: number): string {
  return new Date(ms).toISOString();
}

export function toList(words: string): string[] {
  return words ? words.split(' ') : [];
}

type Capture = Pick<Scan, 'id' | 'siteId' | 'userId' | 'deviceId' | 'capturedAt' | 'flags'>;
type CaptureColumns = Omit<CaptureRow, 'voyage_id' | 'sealed'>;

export function captureFromRow(row: CaptureColumns): Capture {
  return {
    id: row.id,
    siteId: row.site_id,
    userId: row.user_id,
    deviceId: row.device_id,
    capturedAt: toInstant(row.captured_at),
    flags: toList(row.flags),
  };
}

export function captureToRow({ orgId }: Keys, capture: Capture, changedSeq: number): CaptureColumns {
  return {
    org_id: orgId,
    id: capture.id,
    site_id: capture.siteId,
    user_id: capture.userId,
    device_id: capture.deviceId,
    captured_at: Date.parse(capture.capturedAt),
    flags: capture.flags.join(' '),
    changed_seq: changedSeq,
  };
}
