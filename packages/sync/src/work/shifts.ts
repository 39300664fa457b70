import { SECOND, type Shift } from '@port-tally/domain';
import { DeviceRefusal } from '../api/failures';
import type { HandoverSummary, Readiness, Shifts, ShiftView } from '../api/quay';
import { clerkOf, postOf, requireClerk, viewShift, type Core, type Post } from '../core';
import type { Scheduler } from '../sending/scheduler';
import type { Sql } from '../store/database';
import { without } from '../store/notes';
import { found, takeTurn, type Turn } from './capture';
import { createDirectory, latestShift } from './directory';
import { countShift, summarise } from './handover';
import { requireSupervisor } from './rights';
import { liveAtPost } from './views';

/** How long a clerk is kept waiting for the server. The fetch itself goes on afterwards. */
const PATIENCE = { withVoyage: 3 * SECOND, without: 20 * SECOND };

function ownOpenShift(core: Core): ShiftView | null {
  const clerk = clerkOf(core);
  return (
    clerk && latestShift(clerk, ({ userId, status }) => userId === clerk.account.user.id && status === 'open')
  );
}

async function postAt(core: Core, sql: Sql, shift: Shift | undefined): Promise<Post> {
  const clerk = requireClerk(core);
  const view = found(viewShift(clerk, shift));
  return { ...clerk, ...view, book: await clerk.store.openBook(sql, view.voyage.id) };
}

/** The shift that would start now. Refuses if the device knows any reason against it. */
function proposeShift(core: Core, voyageId: string): Shift {
  const { account, store } = requireClerk(core);
  const voyage = found(store.directory.voyages.get(voyageId));
  const site = account.sites.find(({ id }) => id === voyage.siteId);
  if (!site) throw new DeviceRefusal('site-not-assigned');
  if (!site.licenceActive) throw new DeviceRefusal('licence-inactive');
  if (voyage.status !== 'open') throw new DeviceRefusal('voyage-closed');
  if (ownOpenShift(core)) throw new DeviceRefusal('shift-already-open');
  return {
    id: core.runtime.newRecordId(),
    userId: account.user.id,
    userName: account.user.displayName,
    siteId: site.id,
    voyageId,
    deviceId: core.keyring.contents.deviceId,
    startedAt: '',
    endedAt: null,
    status: 'open',
    handoverNote: '',
    counts: null,
    flags: [],
  };
}

function begin({ shift: { id, siteId, voyageId }, voyage, capture }: Turn): Promise<void> {
  return capture({
    writes: [{ kind: 'shift', record: { id, siteId, voyageId } }],
    label: voyage.vesselName,
    urgent: true,
    notes: { workingShiftId: id },
  });
}

async function end(turn: Turn, handoverNote: string): Promise<HandoverSummary> {
  const { shift, store, account } = turn;
  // Another operator's handheld may still hold scans, so their counts are left open.
  const counts = shift.userId === account.user.id ? countShift(turn) : null;
  const { workingShiftId, positions } = store.notes;
  await turn.capture({
    writes: [{ kind: 'shift-close', record: { id: shift.id, handoverNote, counts } }],
    label: turn.voyage.vesselName,
    urgent: true,
    notes: {
      positions: without(positions, [shift.id]),
      workingShiftId: workingShiftId === shift.id ? null : workingShiftId,
    },
  });
  return summarise(turn);
}

function readiness({ book, store, voyage }: Post): Readiness {
  return { lines: book.index.currentLines, asOf: store.notes.pulls[voyage.id]?.asOf ?? null };
}

export function createShifts(core: Core, scheduler: Scheduler): Shifts {
  const { ports, pulse } = core.runtime;

  function waitAWhile(ms: number, work: Promise<void>): Promise<void> {
    return new Promise((resolve, reject) => {
      work.finally(ports.clock.after(ms, resolve)).then(resolve, reject);
    });
  }

  async function fetchVoyage(voyageId: string): Promise<void> {
    const held = requireClerk(core).store.notes.pulls[voyageId]?.asOf;
    await waitAWhile(held ? PATIENCE.withVoyage : PATIENCE.without, scheduler.fetchVoyage(voyageId));
  }

  /** Works at a known shift, after hearing what other devices did in it. */
  async function visit<Result>(shiftId: string, work: (turn: Turn) => Promise<Result>): Promise<Result> {
    const clerk = requireClerk(core);
    const known = (): Shift | undefined => clerk.store.directory.shifts.get(shiftId);
    await fetchVoyage(found(viewShift(clerk, known())).voyage.id);
    return takeTurn(core, work, (sql) => postAt(core, sql, known()));
  }

  async function start(voyageId: string): Promise<void> {
    proposeShift(core, voyageId);
    const { store } = requireClerk(core);
    // Opened first, so that the manifest goes straight into memory and is not read back from disk.
    await store.database.forClerk((sql) => store.openBook(sql, voyageId));
    await fetchVoyage(voyageId);
    await takeTurn(core, begin, async (sql) => postAt(core, sql, proposeShift(core, voyageId)));
    if (!scheduler.records.isFailing) await waitAWhile(PATIENCE.withVoyage, scheduler.records.runNow());
  }

  return {
    ...createDirectory(core),
    current: liveAtPost<ShiftView | null>(core, null, ({ shift, site, voyage }) => ({ shift, site, voyage })),
    resumable: pulse.live(() => (postOf(core) ? null : ownOpenShift(core))),
    readiness: liveAtPost(core, { lines: 0, asOf: null }, readiness),
    handover: liveAtPost<HandoverSummary | null>(core, null, summarise),
    start,
    resume: (shiftId) =>
      visit(shiftId, async ({ shift, account, note }) => {
        if (shift.userId !== account.user.id || shift.status !== 'open')
          throw new DeviceRefusal('no-open-shift');
        await note({ workingShiftId: shiftId });
      }),
    close: (handoverNote) => takeTurn(core, (turn) => end(turn, handoverNote)),
    handoverOf: (shiftId) => visit(shiftId, async (turn) => summarise(turn)),
    closeOther: (shiftId, note) =>
      visit(shiftId, async (turn) => {
        requireSupervisor(turn);
        if (turn.shift.status === 'open') await end(turn, note);
      }),
  };
}
