import type { HeldCode, RefusedCode, Scan, StoredVoyage, WriteKind } from '@port-tally/domain';
import { toInstant } from '../../db/times';
import type { TimedWrite } from '../../repositories/cargo/held-writes';
import type { StoredShift } from '../../repositories/cargo/shifts';
import type { UserCaller } from '../access';
import type { TallyBook } from './tally-book';

// What every kind of write is entered in the tally book with.

export type Author = Pick<
  UserCaller,
  'userId' | 'deviceId' | 'role' | 'siteIds' | 'formerSiteIds' | 'lapsedSites' | 'disabled' | 'deviceRevoked'
>;

export interface Entry<Kind extends WriteKind = WriteKind> {
  book: TallyBook;
  author: Author;
  write: TimedWrite & { kind: Kind };
}

export interface Place {
  siteId: string;
  voyageId: string | null;
}

/** A write that has passed its checks. Nothing has changed yet, since it may still be held. */
export interface Plan {
  place: Place;
  /** When its shift began, which decides late against held. Left out, a close or lapse never holds it. */
  begunAt?: number;
  /** A reason of its own to hold it. */
  doubt?: HeldCode | undefined;
  apply(): void | Promise<void>;
}

/** `duplicate` when the write would change nothing. A check that fails throws one of the two below. */
export type Planned = Plan | 'duplicate';

export class Refusal extends Error {
  constructor(readonly code: RefusedCode) {
    super(code);
  }
}

export class MissingRecord extends Error {
  constructor(readonly id: string) {
    super(`Record ${id} has not arrived`);
  }
}

export function everHadSite(author: Author, siteId: string): boolean {
  return author.siteIds.includes(siteId) || author.formerSiteIds.includes(siteId);
}

/** The record that a write names. It must be at `siteId`, or failing that at some site of the author's. */
export function named<Item extends { siteId: string }>(
  { author }: Entry,
  records: { get(id: string): Item | undefined },
  id: string,
  siteId?: string,
): Item {
  const item = records.get(id);
  if (!item) throw new MissingRecord(id);
  if (siteId ? item.siteId !== siteId : !everHadSite(author, item.siteId)) throw new Refusal('forbidden');
  return item;
}

export function namedVoyage(entry: Entry, voyageId: string, siteId: string): StoredVoyage {
  return named(entry, entry.book.voyages, voyageId, siteId);
}

/** The author's shift that a capture names, or else the one they were working at the time. */
export function shiftOf(
  entry: Entry,
  { siteId, voyageId }: Place,
  shiftId: string | null,
): StoredShift | undefined {
  const { book, author, write } = entry;
  if (shiftId !== null) {
    const shift = named(entry, book.shifts, shiftId, siteId);
    if (shift.userId !== author.userId) throw new Refusal('forbidden');
    return shift;
  }
  const at = toInstant(write.at);
  return book.shifts
    .now()
    .filter((shift) => shift.userId === author.userId && shift.voyageId === voyageId)
    .sort((a, b) => a.startedAt.localeCompare(b.startedAt))
    .findLast(({ startedAt, endedAt }) => startedAt <= at && at <= (endedAt ?? at));
}

export function begunAt({ write }: Entry, shift: StoredShift | undefined): number {
  return shift ? Date.parse(shift.startedAt) : write.at;
}

/** The voyage of the cargo that a ticket or incident is linked to, which outranks the one it names. */
export function linkedVoyageId(entry: Entry<'ticket' | 'incident'>): string | undefined {
  const { siteId, scanId, manifestLineId } = entry.write.record;
  const scan = scanId === null ? undefined : named(entry, entry.book.scans, scanId, siteId);
  if (manifestLineId === null) return scan?.voyageId;
  const line = entry.book.lines.get(manifestLineId);
  if (!line) throw new MissingRecord(manifestLineId);
  namedVoyage(entry, line.voyageId, siteId);
  if (scan && scan.voyageId !== line.voyageId) throw new Refusal('invalid_write');
  return line.voyageId;
}

/**
 * Operators put right their own work until their shift ends. The rest takes a supervisor, except that a
 * handheld may not have heard of the shift being closed elsewhere: that change waits for a manager.
 */
export function checkRightToAlter(
  { book, author, write }: Entry,
  record: { userId: string; shiftId: string | null },
): Plan['doubt'] {
  if (author.role !== 'operator') return undefined;
  if (record.userId !== author.userId) throw new Refusal('needs_supervisor');
  const endedAt = book.shifts.get(record.shiftId)?.endedAt;
  return endedAt && Date.parse(endedAt) < write.at ? 'shift_closed' : undefined;
}

/** Answers a change that came too late to matter, and has the record pulled again as it stands. */
export function overtaken<Item>(
  { book }: Entry,
  records: { put(item: Item, seq: number): void },
  item: Item,
): 'duplicate' {
  records.put(item, book.tx.nextSeq());
  return 'duplicate';
}

type Stamp = Pick<Scan, 'userId' | 'deviceId' | 'capturedAt' | 'flags'>;

export function stampOf({ author, write }: Entry): Stamp {
  return {
    userId: author.userId,
    deviceId: author.deviceId,
    capturedAt: toInstant(write.at),
    flags: write.flags,
  };
}

/** Adds the write's audit event. `detail` is stored unsealed and for good: ids and figures only. */
export function audit(
  { book, author, write }: Entry,
  action: `${string}.${string}`,
  about: Place & { id: string },
  detail?: object,
): number {
  return book.tx.audit({
    action,
    entityType: action.slice(0, action.indexOf('.')),
    entityId: about.id,
    siteId: about.siteId,
    voyageId: about.voyageId,
    at: write.at,
    detail: write.flags.length > 0 ? { flags: write.flags, ...detail } : detail,
    author,
  });
}
