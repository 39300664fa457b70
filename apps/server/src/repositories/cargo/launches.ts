import { DAY } from '@port-tally/domain';
import { insertRows } from '../../db/bulk';
import type { Scope } from '../../db/connection';

/** What a handheld's two clocks read at one known moment of one launch of the app. */
export interface Launch {
  seenAt: number;
  monotonicMs: number;
  /** How far behind the device's clock was; 0 when it was near enough. */
  skewMs: number;
  launchNo: number;
  lastWriteAt: number | null;
  lastWriteMonotonicMs: number;
  /** Likewise for the last write that arrived after a newer one. */
  lastRetryAt: number | null;
  lastRetryMonotonicMs: number;
  /** What was last added to a write's time, which a retry needs after the clock has been put right. */
  lastCorrectionMs: number;
}

/** Handhelds keep acknowledged writes for a week; after that a launch is rarely heard of again. */
const KEPT_MS = 14 * DAY;

/** A launch id is the device's own text, so it is stored as a hash. */
export function launchHash({ sealer }: Scope, launchId: string): string {
  return sealer.lookup('launch', launchId);
}

/** Keyed by `launchHash`. */
export async function findLaunches({ db, orgId }: Scope, deviceId: string): Promise<Map<string, Launch>> {
  const rows = await db
    .selectFrom('launches')
    .select([
      'launch_hash',
      'seen_at as seenAt',
      'monotonic_ms as monotonicMs',
      'skew_ms as skewMs',
      'launch_no as launchNo',
      'last_write_at as lastWriteAt',
      'last_write_monotonic_ms as lastWriteMonotonicMs',
      'last_retry_at as lastRetryAt',
      'last_retry_monotonic_ms as lastRetryMonotonicMs',
      'last_correction_ms as lastCorrectionMs',
    ])
    .where('org_id', '=', orgId)
    .where('device_id', '=', deviceId)
    .execute();
  return new Map(rows.map(({ launch_hash, ...launch }) => [launch_hash, launch]));
}

export async function saveLaunches(
  scope: Scope,
  deviceId: string,
  launches: ReadonlyMap<string, Launch>,
  now: number,
): Promise<void> {
  if (launches.size === 0) return;
  await scope.db
    .deleteFrom('launches')
    .where('org_id', '=', scope.orgId)
    .where('device_id', '=', deviceId)
    .where('seen_at', '<', now - KEPT_MS)
    .execute();
  const rows = Array.from(launches, ([launchId, launch]) => ({
    org_id: scope.orgId,
    device_id: deviceId,
    launch_hash: launchHash(scope, launchId),
    seen_at: launch.seenAt,
    monotonic_ms: launch.monotonicMs,
    skew_ms: launch.skewMs,
    launch_no: launch.launchNo,
    last_write_at: launch.lastWriteAt,
    last_write_monotonic_ms: launch.lastWriteMonotonicMs,
    last_retry_at: launch.lastRetryAt,
    last_retry_monotonic_ms: launch.lastRetryMonotonicMs,
    last_correction_ms: launch.lastCorrectionMs,
  }));
  await insertRows(scope, 'launches', rows, {
    key: ['org_id', 'device_id', 'launch_hash'],
    update: [
      'seen_at',
      'monotonic_ms',
      'skew_ms',
      'launch_no',
      'last_write_at',
      'last_write_monotonic_ms',
      'last_retry_at',
      'last_retry_monotonic_ms',
      'last_correction_ms',
    ],
  });
}
