import { isOpenHold } from '@port-tally/domain';
import { spendWitness } from '../../witnessing';
import {
  audit,
  begunAt,
  linkedVoyageId,
  MissingRecord,
  named,
  namedVoyage,
  overtaken,
  Refusal,
  shiftOf,
  stampOf,
  type Entry,
  type Planned,
} from '../entry';

export function planIncident(entry: Entry<'incident'>): Planned {
  const { record } = entry.write;
  if (record.voyageId !== null) namedVoyage(entry, record.voyageId, record.siteId);
  const place = { siteId: record.siteId, voyageId: linkedVoyageId(entry) ?? record.voyageId };
  const shift = shiftOf(entry, place, record.shiftId);
  place.voyageId ??= shift?.voyageId ?? null;
  return {
    place,
    begunAt: begunAt(entry, shift),
    apply() {
      const incident = { ...record, ...place, ...stampOf(entry), shiftId: shift?.id ?? null };
      const seq = audit(entry, 'incident.recorded', incident, { category: record.category });
      entry.book.incidents.put({ ...incident, status: 'open', releasedBy: null, closingNote: '' }, seq);
    },
  };
}

export function planIncidentRelease(entry: Entry<'incident-release'>): Planned {
  const { book, author } = entry;
  const { id, witnessId } = entry.write.record;
  const hold = named(entry, book.incidents, id);
  if (hold.category !== 'hold') throw new Refusal('invalid_write');
  if (hold.status !== 'open') return overtaken(entry, book.incidents, hold);
  return {
    place: hold,
    async apply() {
      const releasedBy = await spendWitness(book.tx, {
        witnessId,
        siteId: hold.siteId,
        subject: { kind: 'release', id },
      });
      if (releasedBy === null) throw new Refusal('bad_witness');
      const flags = releasedBy === author.userId ? [...hold.flags, 'self-witnessed'] : hold.flags;
      const seq = audit(entry, 'incident.released', hold, { witnessUserId: releasedBy });
      book.incidents.put({ ...hold, status: 'released', releasedBy, flags }, seq);
    },
  };
}

export function planIncidentClose(entry: Entry<'incident-close'>): Planned {
  const { incidents } = entry.book;
  const { id, note } = entry.write.record;
  const incident = named(entry, incidents, id);
  if (entry.author.role === 'operator') throw new Refusal('needs_supervisor');
  // Closing a hold would free the cargo with no PIN.
  if (isOpenHold(incident)) {
    const heldRelease = [...entry.book.heldByWrite.values()].find(
      ({ write }) => write.kind === 'incident-release' && write.record.id === id,
    );
    throw heldRelease ? new MissingRecord(heldRelease.write.writeId) : new Refusal('bad_witness');
  }
  if (incident.status === 'closed') return overtaken(entry, incidents, incident);
  return {
    place: incident,
    apply: () =>
      incidents.put(
        { ...incident, status: 'closed', closingNote: note },
        audit(entry, 'incident.closed', incident),
      ),
  };
}
