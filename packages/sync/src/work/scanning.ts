import {
  byCaptureTime,
  emptyTally,
  labelSchema,
  type LinePlan,
  readCode,
  type Scan,
} from '@port-tally/domain';
import { DeviceRefusal } from '../api/failures';
import type {
  CorrectionInput,
  PendingScan,
  ScanDetail,
  Scanning,
  ScanOutcome,
  ScanView,
  VoyageTally,
} from '../api/scanning';
import { postOf, type Core, type Post } from '../core';
import { found, takeTurn, type Turn } from './capture';
import { driverWith, hashLicence, meetDriver } from './drivers';
import { codeOfLine, judge } from './judging';
import { mayCorrect, requireMayCorrect } from './rights';
import { searchLines, searchScans } from './search';
import { liveAtPost, viewLine, viewScan, viewScans, viewTally } from './views';

const NO_TALLY: VoyageTally = { totals: emptyTally().totals, progress: [] };

async function scanPayload(
  core: Core,
  turn: Turn,
  raw: string,
  how: Pick<Scan, 'entry' | 'quantity'>,
): Promise<ScanOutcome> {
  const reading = readCode(raw);
  if (!reading) return { kind: 'empty' };
  const { codeType, value } = reading;
  const { entry } = how;
  if (reading.codeType === 'licence') {
    if (!value) return { kind: 'unreadable-licence' };
    const licenceIdHash = hashLicence(turn, value, reading.issuer);
    return meetDriver(core, turn, { licenceIdHash, name: reading.name, entry });
  }

  const lines = turn.book.index.manifest.linesFor(value);
  if (lines.length === 0) {
    // A badge looks like any other label, but for having been named once.
    const licenceIdHash = hashLicence(turn, value);
    if (driverWith(turn, licenceIdHash)) return meetDriver(core, turn, { licenceIdHash, entry });
  }
  const pending: PendingScan = {
    id: core.runtime.newRecordId(),
    codeType,
    value,
    ...how,
    line: null,
    answered: [],
  };
  if (lines.length > 1)
    return { kind: 'choose-line', pending, lines: lines.map((line) => viewLine(turn, line)) };
  return judge(turn, { ...pending, line: lines[0] ?? null });
}

/** Bulk is counted at the weighbridge, so a lift of it would be a scan that adds nothing. */
function countableLine({ book }: Post, lineId: string | null): LinePlan {
  const line = found(book.shelf.lines.get(lineId ?? ''));
  if (line.cargoType === 'bulk') throw new DeviceRefusal('invalid-input');
  return line;
}

function lastLift(post: Post): ScanView | null {
  const { liftsByShift, standing } = post.book.index;
  const ids = liftsByShift.of(post.shift.id);
  for (let back = 1; back <= ids.length; back += 1) {
    const scan = standing.get(ids.at(-back) ?? '');
    if (scan) return viewScan(post, scan);
  }
  return null;
}

function latest(post: Post, count: number): ScanView[] {
  const ids = post.book.index.cargoByShift.of(post.shift.id);
  return viewScans(post, ids.slice(Math.max(0, ids.length - count)).reverse());
}

function detail(post: Post, scanId: string): ScanDetail | null {
  const { index, shelf } = post.book;
  const scan = shelf.scans.get(scanId);
  if (!scan) return null;
  return {
    ...viewScan(post, scan),
    corrections: index
      .linkedTo(scanId, shelf.corrections)
      .filter(({ id }) => post.book.isCounted(id))
      .sort(byCaptureTime),
    incidents: index.linkedTo(scanId, shelf.incidents).sort(byCaptureTime),
    mayCorrect: mayCorrect(post, scan),
  };
}

async function correct(core: Core, turn: Turn, correction: CorrectionInput): Promise<void> {
  const scan = found(turn.book.shelf.scans.get(correction.scanId));
  requireMayCorrect(turn, scan);
  const record = { id: core.runtime.newRecordId(), ...correction };
  await turn.capture({ writes: [{ kind: 'correction', record }], label: scan.value });
}

async function setPosition({ store, shift, note }: Turn, typed: string): Promise<void> {
  const position = labelSchema.safeParse(typed);
  if (!position.success) throw new DeviceRefusal('invalid-input', position.error);
  await note({ positions: { ...store.notes.positions, [shift.id]: position.data } });
}

export function createScanning(core: Core): Scanning {
  async function tallyLine(turn: Turn, lineId: string | null, quantity: number): Promise<ScanOutcome> {
    const line = countableLine(turn, lineId);
    return judge(turn, { id: core.runtime.newRecordId(), ...codeOfLine(line), quantity, line, answered: [] });
  }

  function listAtPost<Item>(list: (post: Post) => Item[]): Item[] {
    const post = postOf(core);
    return post ? list(post) : [];
  }

  return {
    scans: liveAtPost(core, [], (post) => latest(post, Infinity)),
    latest: (count) => liveAtPost(core, [], (post) => latest(post, count)),
    detail: (scanId) => liveAtPost(core, null, (post) => detail(post, scanId)),
    line(lineId) {
      const post = postOf(core);
      const line = post?.book.shelf.lines.get(lineId);
      return post && line ? viewLine(post, line) : null;
    },
    tally: liveAtPost(core, NO_TALLY, viewTally),
    remaining: liveAtPost(core, [], (post) =>
      [...post.book.shelf.lines.values()]
        .map((line) => viewLine(post, line))
        .filter(({ progress }) => progress.remaining > 0),
    ),
    lastLift: liveAtPost(core, null, lastLift),
    position: liveAtPost(core, '', ({ store, shift }) => store.notes.positions[shift.id] ?? ''),
    setPosition: (position) => takeTurn(core, (turn) => setPosition(turn, position)),
    scan: (raw, entry = 'hardware', quantity = 1) =>
      takeTurn(core, (turn) => scanPayload(core, turn, raw, { entry, quantity })),
    confirm: ({ kind, pending }) =>
      takeTurn(core, (turn) => judge(turn, { ...pending, answered: [...pending.answered, kind] })),
    chooseLine: (pending, lineId, quantity = pending.quantity) =>
      takeTurn(core, async (turn) =>
        judge(turn, { ...pending, quantity, line: countableLine(turn, lineId) }),
      ),
    tallyLine: (lineId, quantity = 1) => takeTurn(core, (turn) => tallyLine(turn, lineId, quantity)),
    repeatLastLift: () =>
      takeTurn(core, async (turn) => {
        const { manifestLineId, quantity } = found(lastLift(turn));
        return tallyLine(turn, manifestLineId, quantity);
      }),
    searchLines: (text) =>
      listAtPost((post) =>
        searchLines(post.book.shelf.lines.values(), text).map((line) => viewLine(post, line)),
      ),
    searchScans: (text) =>
      listAtPost((post) =>
        searchScans(post.book.index.standing.values(), text).map((scan) => viewScan(post, scan)),
      ),
    correct: (correction) => takeTurn(core, (turn) => correct(core, turn, correction)),
  };
}
