import { cargoLabel, type Changes, type StoredVoyage } from '@port-tally/domain';
import { idsIn, linked } from '../../collections';
import type { Scope } from '../../db/connection';
import { readChanges, type ChangeWindow } from '../../repositories/cargo/changes';
import { DRIVERS } from '../../repositories/cargo/drivers';
import { INCIDENTS } from '../../repositories/cargo/incidents';
import { recordsById, type Changed } from '../../repositories/cargo/record-table';
import { CORRECTIONS, SCANS } from '../../repositories/cargo/scans';
import { nameShifts, SHIFTS } from '../../repositories/cargo/shifts';
import { TICKETS, WEIGHINGS } from '../../repositories/cargo/weights';
import { manifestOf } from '../../repositories/manifest-cache';
import { findLines } from '../../repositories/manifest-lines';

interface PullView {
  scope: Scope;
  voyage: StoredVoyage;
  deviceId: string;
  sinceSeq: number;
  /** The `seq` of the last item that an earlier page took from this part, or -1. */
  after: number;
  window: ChangeWindow;
}

type ItemOf<List extends keyof Changes> = NonNullable<Changes[List]>[number];
type Part = {
  [List in keyof Changes]-?: [list: List, read: (view: PullView) => Promise<Changed<ItemOf<List>>[]>];
}[keyof Changes];

/** A whole import shares one sequence number, so lines are paged by their place in the manifest. */
async function readLines({
  scope,
  voyage,
  sinceSeq,
  after,
  window,
}: PullView): Promise<Changed<ItemOf<'lines'>>[]> {
  const { placed } = await manifestOf(scope, voyage);
  return placed
    .filter(({ changedSeq, position }) => changedSeq > sinceSeq && position > after)
    .slice(0, window.limit)
    .map(({ plan, position }) => ({ item: plan, seq: position }));
}

async function readShifts(
  { scope, window }: PullView,
  reach: 'voyage' | 'other-voyages',
): Promise<Changed<ItemOf<'shifts'>>[]> {
  const changes = await readChanges(scope, SHIFTS, reach, window);
  const withName = await nameShifts(
    scope,
    changes.map(({ item }) => item),
  );
  return changes.map(({ item, seq }) => ({ item: withName(item), seq }));
}

async function readOtherIncidents({ scope, window }: PullView): Promise<Changed<ItemOf<'incidents'>>[]> {
  const changes = await readChanges(scope, INCIDENTS, 'other-voyages', window);
  const incidents = changes.map(({ item }) => item);
  const scans = await recordsById(
    scope,
    SCANS,
    idsIn(incidents, (each) => each.scanId),
  );
  const lines = await findLines(
    scope,
    idsIn([...incidents, ...scans.values()], (each) => each.manifestLineId),
  );
  return changes.map(({ item, seq }) => {
    const scan = linked(scans, item.scanId);
    const label = cargoLabel(scan, linked(lines, scan?.manifestLineId ?? item.manifestLineId));
    return { item: { ...item, label }, seq };
  });
}

/** In the order they are sent, so that a record comes no earlier than the ones it names. */
export const PULL_PARTS: readonly Part[] = [
  ['lines', readLines],
  ['drivers', ({ scope, window }) => readChanges(scope, DRIVERS, 'site', window)],
  ['shifts', (view) => readShifts(view, 'voyage')],
  ['shifts', (view) => readShifts(view, 'other-voyages')],
  [
    'scans',
    ({ scope, window, deviceId }) =>
      readChanges(scope, SCANS, 'voyage', window, window.isFirst ? undefined : deviceId),
  ],
  ['corrections', ({ scope, window }) => readChanges(scope, CORRECTIONS, 'voyage', window)],
  ['weighings', ({ scope, window }) => readChanges(scope, WEIGHINGS, 'voyage', window)],
  ['weighings', ({ scope, window }) => readChanges(scope, WEIGHINGS, 'other-voyages', window)],
  ['tickets', ({ scope, window }) => readChanges(scope, TICKETS, 'voyage', window)],
  ['tickets', ({ scope, window }) => readChanges(scope, TICKETS, 'other-voyages', window)],
  ['incidents', ({ scope, window }) => readChanges(scope, INCIDENTS, 'voyage', window)],
  ['incidents', readOtherIncidents],
];
