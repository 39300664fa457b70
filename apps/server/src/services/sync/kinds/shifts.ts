import type { Shift } from '@port-tally/domain';
import { toInstant } from '../../../db/times';
import type { StoredShift } from '../../../repositories/cargo/shifts';
import { audit, named, namedVoyage, overtaken, Refusal, type Entry, type Planned } from '../entry';

type Handover = Pick<Shift, 'handoverNote' | 'counts'>;

function close(entry: Entry, shift: StoredShift, { handoverNote, counts }: Handover): void {
  const endedAt = toInstant(Math.max(entry.write.at, Date.parse(shift.startedAt)));
  const closed: StoredShift = {
    ...shift,
    status: 'closed',
    endedAt,
    handoverNote: handoverNote || shift.handoverNote,
    counts,
  };
  entry.book.shifts.put(closed, audit(entry, 'shift.closed', shift));
}

/** A shift may arrive already ended, or be sent again with its end. */
export function planShift(entry: Entry<'shift'>): Planned {
  const { book, author, write } = entry;
  const { id, siteId, voyageId, startedAt, endedAt, handoverNote } = write.record;
  const known = book.shifts.get(id);
  if (known && (known.siteId !== siteId || known.userId !== author.userId)) throw new Refusal('forbidden');
  if (known && (endedAt === null || known.status === 'closed')) return 'duplicate';
  namedVoyage(entry, voyageId, siteId);

  return {
    place: known ?? write.record,
    begunAt: known ? undefined : write.at,
    apply() {
      const shift = known ?? {
        id,
        siteId,
        voyageId,
        userId: author.userId,
        deviceId: author.deviceId,
        startedAt: toInstant(write.at),
        endedAt: null,
        status: 'open',
        handoverNote,
        counts: null,
        flags: write.flags,
      };
      if (!known) book.shifts.put(shift, audit(entry, 'shift.started', shift));
      if (endedAt === null) return;
      const at = Math.min(write.at + Date.parse(endedAt) - Date.parse(startedAt), book.tx.now);
      close({ ...entry, write: { ...write, at } }, shift, { handoverNote, counts: null });
    },
  };
}

export function planShiftClose(entry: Entry<'shift-close'>): Planned {
  const { book, author, write } = entry;
  const shift = named(entry, book.shifts, write.record.id);
  const isOwn = shift.userId === author.userId;
  if (!isOwn && author.role === 'operator') throw new Refusal('needs_supervisor');
  // A supervisor may have closed it while its handheld was away. The clerk's own handover still lands.
  const bringsHandover = isOwn && write.record.counts !== null;
  const isHandedOver =
    shift.counts !== null && shift.handoverNote === (write.record.handoverNote || shift.handoverNote);
  if (shift.status === 'closed' && (!bringsHandover || isHandedOver))
    return overtaken(entry, book.shifts, shift);
  return { place: shift, apply: () => close(entry, shift, write.record) };
}
