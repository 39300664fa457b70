import {
  audit,
  begunAt,
  named,
  namedVoyage,
  overtaken,
  checkRightToAlter,
  shiftOf,
  stampOf,
  type Entry,
  type Planned,
} from '../entry';

export function planWeighing(entry: Entry<'weighing'>): Planned {
  const { record } = entry.write;
  namedVoyage(entry, record.voyageId, record.siteId);
  const shift = shiftOf(entry, record, record.shiftId);
  return {
    place: record,
    begunAt: begunAt(entry, shift),
    apply() {
      const seq = audit(entry, 'weighing.recorded', record, { pass: record.pass, kg: record.kg });
      entry.book.weighings.put(
        { ...record, ...stampOf(entry), shiftId: shift?.id ?? null, status: 'open' },
        seq,
      );
    },
  };
}

export function planWeighingVoid(entry: Entry<'weighing-void'>): Planned {
  const { weighings } = entry.book;
  const { id, reason } = entry.write.record;
  const weighing = named(entry, weighings, id);
  const doubt = checkRightToAlter(entry, weighing);
  if (weighing.status !== 'open') return overtaken(entry, weighings, weighing);
  return {
    place: weighing,
    doubt,
    apply: () =>
      weighings.put(
        { ...weighing, status: 'void', voidReason: reason },
        audit(entry, 'weighing.voided', weighing),
      ),
  };
}
