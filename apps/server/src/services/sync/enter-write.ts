import type { HeldCode, RefusedCode } from '@port-tally/domain';
import {
  audit,
  everHadSite,
  MissingRecord,
  Refusal,
  type Author,
  type Entry,
  type Place,
  type Plan,
  type Planned,
} from './entry';
import { KINDS } from './kinds';
import { expectPhotos, photosOf } from './kinds/photos';
import { fileHeldWrite } from './open-book';

export type Verdict =
  | { status: 'accepted' | 'duplicate'; code?: never }
  | { status: 'held'; code: HeldCode }
  | { status: 'refused'; code: RefusedCode; message?: string };

/** A write comes from its handheld, from its handheld again after a restore, or from a manager accepting it. */
export type Arrival = 'sent' | 'resent' | 'accepted';

const ACCEPTED: Verdict = { status: 'accepted' };
const DUPLICATE: Verdict = { status: 'duplicate' };

function doubtAboutAuthor(author: Author, siteId: string): HeldCode | undefined {
  if (author.disabled) return 'account_disabled';
  if (author.deviceRevoked) return 'device_revoked';
  return author.siteIds.includes(siteId) ? undefined : 'site_removed';
}

/** The first thing to have stopped work at this place, if anything has. */
function stoppage(
  { book, author }: Entry,
  { siteId, voyageId }: Place,
): { code: HeldCode; at: number } | undefined {
  const closedAt = voyageId && book.voyages.get(voyageId)?.closedAt;
  const lapsedAt = author.lapsedSites.get(siteId);
  if (closedAt && Date.parse(closedAt) < (lapsedAt ?? Infinity))
    return { code: 'voyage_closed', at: Date.parse(closedAt) };
  return lapsedAt === undefined ? undefined : { code: 'licence_inactive', at: lapsedAt };
}

function hold(entry: Entry, { siteId, voyageId }: Place, code: HeldCode): Verdict {
  const { book, author, write } = entry;
  const about = { id: write.writeId, siteId, voyageId };
  const seq = audit(entry, 'write.held', about, { kind: write.kind, recordId: write.record.id, code });
  const { userId, deviceId } = author;
  const held = {
    write: { ...write, asSent: false },
    code,
    siteId,
    voyageId,
    userId,
    deviceId,
    declined: false,
    receivedAt: book.tx.now,
    seq,
  };
  book.newlyHeld.push(held);
  fileHeldWrite(book, held);
  expectPhotos(entry, held);
  return { status: 'held', code };
}

/** Ids can be guessed, and calling a write a duplicate of someone else's would drop it in silence. */
function duplicateIf(isTheSame: boolean): Verdict {
  if (!isTheSame) throw new Refusal('forbidden');
  return DUPLICATE;
}

/** The answer that this write, or the same record under another write id, has had before. */
function earlierVerdict({ book, author, write }: Entry, arrival: Arrival): Verdict | undefined {
  const { writeId, kind, record } = write;
  const { set, creates } = KINDS[kind];
  if (!creates && book.receipts.has(writeId))
    return duplicateIf(book.receipts.get(writeId) === author.userId);

  // A known shift may now bring its end, and a known photo may not be on its parent yet.
  const known = creates && kind !== 'shift' && kind !== 'photo' ? book[set].get(record.id) : undefined;
  if (known && 'userId' in known) return duplicateIf(known.userId === author.userId);
  if (known && kind === 'driver')
    return duplicateIf(known.licenceIdHash === '' || known.licenceIdHash === record.licenceIdHash);

  if (arrival === 'accepted') return undefined;
  const held = book.heldByWrite.get(writeId) ?? (creates ? book.heldByRecord.get(record.id) : undefined);
  if (!held) return undefined;
  if (held.userId !== author.userId || held.write.record.id !== record.id) throw new Refusal('forbidden');
  return { status: 'held', code: held.code };
}

function plan(entry: Entry, arrival: Arrival): Plan | Verdict {
  const { book, author, write } = entry;
  if ('siteId' in write.record && !everHadSite(author, write.record.siteId)) throw new Refusal('forbidden');
  const earlier = earlierVerdict(entry, arrival);
  if (earlier) return earlier;
  for (const { id } of photosOf(write)) {
    if ((book.photos.get(id) ?? author).userId !== author.userId) throw new Refusal('forbidden');
  }
  const planned = (KINDS[write.kind].plan as (entry: Entry) => Planned)(entry);
  if (planned === 'duplicate') {
    // It changes nothing now, but a copy that arrives late could undo what is done after it.
    if (!KINDS[write.kind].creates) book.receipts.set(write.writeId, author.userId);
    return DUPLICATE;
  }

  const { place, begunAt = -Infinity } = planned;
  const stopped = stoppage(entry, place);
  const doubt =
    doubtAboutAuthor(author, place.siteId) ??
    planned.doubt ??
    (stopped && begunAt > stopped.at ? stopped.code : undefined);
  if (doubt && arrival !== 'accepted') return hold(entry, place, doubt);
  if (stopped) write.flags.push('late');
  return planned;
}

function verdictOnMissing(entry: Entry, arrival: Arrival, missingId: string): Verdict {
  const { book, author, write } = entry;
  const parent = book.heldByRecord.get(missingId) ?? book.heldByWrite.get(missingId);
  const waitsOnHeld = parent !== undefined && everHadSite(author, parent.siteId);
  const isKept = arrival === 'resent' || (arrival === 'sent' && waitsOnHeld);
  const guessedSiteId = waitsOnHeld ? parent.siteId : (author.siteIds[0] ?? author.formerSiteIds[0]);
  const siteId = 'siteId' in write.record ? write.record.siteId : guessedSiteId;
  if (!isKept || siteId === undefined) {
    const message = `There is no record ${missingId}. Send it before the writes that name it.`;
    return { status: 'refused', code: 'unknown_reference', message };
  }

  const voyageId = 'voyageId' in write.record ? write.record.voyageId : null;
  const place = { siteId, voyageId: voyageId ?? (waitsOnHeld ? parent.voyageId : null) };
  return hold(
    entry,
    place,
    doubtAboutAuthor(author, siteId) ?? (waitsOnHeld ? 'depends_on_held' : 'unknown_reference'),
  );
}

/** Decides one write and makes its changes in the book. A write that is refused has changed nothing. */
export async function enterWrite(entry: Entry, arrival: Arrival): Promise<Verdict> {
  try {
    const planned = plan(entry, arrival);
    if ('status' in planned) return planned;
    await planned.apply();
    expectPhotos(entry, planned.place);
    if (!KINDS[entry.write.kind].creates) entry.book.receipts.set(entry.write.writeId, entry.author.userId);
    return ACCEPTED;
  } catch (error) {
    if (error instanceof Refusal) return { status: 'refused', code: error.code };
    if (error instanceof MissingRecord) return verdictOnMissing(entry, arrival, error.id);
    throw error;
  }
}
