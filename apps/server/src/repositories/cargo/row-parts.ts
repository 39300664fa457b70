import type { Scan } from '@port-tally/domain';
import type { Scope } from '../../db/connection';
import type { CaptureRow } from '../../db/schema/cargo-records';
import { toInstant } from '../../db/times';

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

export function captureToRow({ orgId }: Scope, capture: Capture, changedSeq: number): CaptureColumns {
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
