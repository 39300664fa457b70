import type { ServerRandomness } from '../../context';
import {
  findHeldWrites,
  isAnythingHeld,
  type HeldWrite,
  type TimedWrite,
} from '../../repositories/cargo/held-writes';
import { findReceipts } from '../../repositories/cargo/write-receipts';
import { findLines } from '../../repositories/manifest-lines';
import { findTrucksByPlate } from '../../repositories/trucks';
import type { AuditedScope } from '../audited';
import { KINDS, RECORD_SETS, type RecordSetName } from './kinds';
import { photosOf } from './kinds/photos';
import { TallyBook } from './tally-book';

type Topic = RecordSetName | 'voyages' | 'manifests' | 'voyageShifts' | 'lines' | 'plates' | 'receipts';

/** Everything that some writes mention, by what it is. */
class Mentions {
  readonly #byTopic = new Map<Topic, Set<string>>();

  constructor(writes: readonly TimedWrite[]) {
    for (const write of writes) this.#collect(write);
  }

  of(topic: Topic): Set<string> {
    let values = this.#byTopic.get(topic);
    if (!values) this.#byTopic.set(topic, (values = new Set()));
    return values;
  }

  #add(topic: Topic, value: string | null): void {
    if (value !== null) this.of(topic).add(value);
  }

  #collect(write: TimedWrite): void {
    const { kind, record } = write;
    this.#add(KINDS[kind].set, record.id);
    if (!KINDS[kind].creates) this.#add('receipts', write.writeId);
    for (const photo of photosOf(write)) this.#add('photos', photo.id);
    if ('voyageId' in record) this.#add(kind === 'scan' ? 'manifests' : 'voyages', record.voyageId);
    if ('shiftId' in record) this.#add('shifts', record.shiftId);
    if ('shiftId' in record && record.shiftId === null) this.#add('voyageShifts', record.voyageId);
    if ('scanId' in record) this.#add('scans', record.scanId);
    if (kind === 'photo') this.#add(`${record.parentType}s`, record.parentId);
    if (kind === 'ticket' || kind === 'incident') this.#add('lines', record.manifestLineId);
    if (kind !== 'ticket') return;
    this.#add('plates', record.truckPlate);
    this.#add('weighings', record.weighingId);
    this.#add('weighings', record.pairedWeighingId);
  }
}

export function fileHeldWrite(book: TallyBook, held: HeldWrite): void {
  const { writeId, kind, record } = held.write;
  book.heldByWrite.set(writeId, held);
  if (KINDS[kind].creates) book.heldByRecord.set(record.id, held);
}

async function loadHeldWork(
  book: TallyBook,
  writes: readonly TimedWrite[],
  mentions: Mentions,
): Promise<void> {
  if (!(await isAnythingHeld(book.tx))) return;
  const writeIds = writes.map(({ writeId }) => writeId);
  const recordIds = RECORD_SETS.flatMap((set) => [...mentions.of(set)]);
  for (const held of await findHeldWrites(book.tx, 'id', writeIds)) fileHeldWrite(book, held);
  for (const held of await findHeldWrites(book.tx, 'record_id', recordIds)) fileHeldWrite(book, held);
}

/** Reads all that `writes` can touch, in a number of queries that does not grow with them. */
export async function openBook(
  tx: AuditedScope,
  random: ServerRandomness,
  writes: readonly TimedWrite[],
): Promise<TallyBook> {
  const book = new TallyBook(tx, random);
  const mentions = new Mentions(writes);
  for (const set of RECORD_SETS) await book[set].load('id', mentions.of(set));
  if (mentions.of('lines').size > 0) book.lines = await findLines(tx, mentions.of('lines'));
  if (mentions.of('plates').size > 0) book.trucks = await findTrucksByPlate(tx, [...mentions.of('plates')]);

  const firstPasses = book.tickets.before().map(({ weighingId }) => weighingId);
  await book.tickets.load('weighing_id', [...mentions.of('weighings'), ...firstPasses]);
  const captures = [book.scans, book.weighings, book.tickets, book.incidents].flatMap<{
    shiftId: string | null;
    voyageId: string | null;
  }>((set) => set.before());
  await book.shifts.load(
    'id',
    captures.map(({ shiftId }) => shiftId),
  );
  await book.shifts.load('voyage_id', mentions.of('voyageShifts'));

  const placed = [...captures, ...book.shifts.before(), ...book.lines.values()];
  await book.loadVoyages([
    ...mentions.of('voyages'),
    ...mentions.of('manifests'),
    ...placed.map(({ voyageId }) => voyageId),
  ]);
  await book.loadManifests(mentions.of('manifests'));

  book.receipts = await findReceipts(tx, mentions.of('receipts'));
  await loadHeldWork(book, writes, mentions);
  return book;
}
