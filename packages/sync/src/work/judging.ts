import type { LinePlan, Scan } from '@port-tally/domain';
import type { ConfirmPrompt, PendingScan, ScanOutcome } from '../api/scanning';
import type { Post } from '../core';
import { found, type Turn } from './capture';
import { passesCheckDigit, viewLine, viewScan } from './views';

export function placeOf({ site, voyage, shift }: Post): Pick<Scan, 'siteId' | 'voyageId' | 'shiftId'> {
  return { siteId: site.id, voyageId: voyage.id, shiftId: shift.id };
}

/** How a line that was chosen from a list is recorded. A car's own number marks it as typed. */
export function codeOfLine(line: LinePlan): Pick<Scan, 'codeType' | 'value' | 'entry'> {
  if (line.vin) return { codeType: 'vin', value: line.vin, entry: 'typed' };
  if (line.chassisNo) return { codeType: 'qr', value: line.chassisNo, entry: 'typed' };
  return { codeType: 'qr', value: line.containerNo ?? line.mark ?? '', entry: 'picked' };
}

/** Stores a cargo scan, unless there is still something that the clerk must answer first. */
export async function judge(turn: Turn, pending: PendingScan): Promise<ScanOutcome> {
  const { scans } = turn.book.shelf;
  if (!scans.has(pending.id)) {
    const prompt = promptFor(turn, pending);
    if (prompt) return prompt;
    await record(turn, pending);
  }
  return { kind: 'stored', scan: viewScan(turn, found(scans.get(pending.id))) };
}

function cargoOf({
  codeType,
  value,
  line,
}: PendingScan): Pick<Scan, 'codeType' | 'value' | 'manifestLineId'> {
  return { codeType, value, manifestLineId: line?.id ?? null };
}

function promptFor(post: Post, pending: PendingScan): ConfirmPrompt | null {
  const { book } = post;
  const { line, answered } = pending;
  const key = book.index.cargoKey(cargoOf(pending));
  const isCar = book.index.isCar(cargoOf(pending));

  const hold = book.holdOn(key);
  if (hold && !answered.includes('hold')) return { kind: 'hold', pending, hold };

  // Pieces that share a mark are scanned again and again, which is only odd once all have been counted.
  const expectedOnce =
    isCar || !line || (pending.entry !== 'picked' && viewLine(post, line).progress.remaining === 0);
  const earlier = expectedOnce ? book.standingScansOf(key).at(-1) : undefined;
  if (earlier && !answered.includes('duplicate')) {
    return { kind: 'duplicate', pending, earlier: viewScan(post, earlier), countsAgain: !isCar };
  }

  if (line || earlier || answered.includes('unmanifested')) return null;
  return { kind: 'unmanifested', pending, checkDigitOk: passesCheckDigit(pending) };
}

function record(turn: Turn, pending: PendingScan): Promise<void> {
  const { id, codeType, value, entry, quantity, line, answered } = pending;
  const isCar = turn.book.index.isCar(cargoOf(pending));
  const rescan = answered.includes('duplicate') ? 'rescan' : undefined;
  const scan = {
    id,
    ...placeOf(turn),
    codeType,
    holdPosition: turn.store.notes.positions[turn.shift.id] || undefined,
    entry: entry === 'hardware' ? undefined : entry,
    value,
    // A car's number settles its line, here and on the server.
    manifestLineId: isCar ? undefined : line?.id,
    quantity: quantity === 1 || isCar ? undefined : quantity,
    confirmed: answered.includes('hold') ? 'hold' : rescan,
  } as const;
  return turn.capture({ writes: [{ kind: 'scan', record: scan }], label: value || line?.description });
}
