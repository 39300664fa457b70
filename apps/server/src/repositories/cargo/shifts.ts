import type { Shift } from '@port-tally/domain';
import type { Scope } from '../../db/connection';
import { toInstant } from '../../db/times';
import { userNames } from '../users';
import type { RecordTable } from './record-table';
import { toList } from './row-parts';

/** The name stays with the account, so that erasing a user leaves none behind. */
export type StoredShift = Omit<Shift, 'userName'>;

export const SHIFTS: RecordTable<'shifts', StoredShift> = {
  name: 'shifts',
  fromRow: ({ sealer }, row) => ({
    id: row.id,
    userId: row.user_id,
    siteId: row.site_id,
    voyageId: row.voyage_id,
    deviceId: row.device_id,
    startedAt: toInstant(row.started_at),
    endedAt: toInstant(row.ended_at),
    status: row.ended_at === null ? 'open' : 'closed',
    flags: toList(row.flags),
    ...sealer.open<Pick<Shift, 'handoverNote' | 'counts'>>('shifts', row.id, row.sealed),
  }),
  toRow: ({ orgId, sealer }, { handoverNote, counts, ...shift }, changedSeq) => ({
    org_id: orgId,
    id: shift.id,
    site_id: shift.siteId,
    voyage_id: shift.voyageId,
    user_id: shift.userId,
    device_id: shift.deviceId,
    started_at: Date.parse(shift.startedAt),
    ended_at: shift.endedAt === null ? null : Date.parse(shift.endedAt),
    flags: shift.flags.join(' '),
    changed_seq: changedSeq,
    sealed: sealer.seal('shifts', shift.id, { handoverNote, counts }),
  }),
};

/** Looks up the clerks of `shifts` at once, and gives a function that adds the name to each. */
export async function nameShifts(
  scope: Scope,
  shifts: readonly StoredShift[],
): Promise<(shift: StoredShift) => Shift> {
  const userIds = [...new Set(shifts.map(({ userId }) => userId))];
  const names = userIds.length > 0 ? await userNames(scope, userIds) : undefined;
  return (shift) => ({ ...shift, userName: names?.get(shift.userId) ?? '' });
}
