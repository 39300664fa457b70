import { MINUTE, SECOND } from '@port-tally/domain';
import type { Terminal } from '../terminal';
import type { SimulatedDevice } from '../world/device';
import type { Attempt } from './ledger';
import { madeBy, type AnyRecord, type Found, type Stock } from './stocktake';

/** The server believes a clock that is within this. */
const TOLERANCE = 2 * MINUTE;

interface Placed extends Attempt {
  what: string;
  /** Its place in the audit trail, whether it was accepted or held. */
  arrival: number;
  /** The time that the server gave it. */
  at: number;
}

function timeOf(record: AnyRecord): number {
  if ('capturedAt' in record) return Date.parse(record.capturedAt);
  if ('takenAt' in record) return Date.parse(record.takenAt);
  return 'startedAt' in record ? Date.parse(record.startedAt) : NaN;
}

function checkDevice(
  { world, server }: Terminal,
  { radio, clockWasEverWrong }: SimulatedDevice,
  captures: Placed[],
): void {
  // After a restore, one author's work waits for their next sign-in while other people's goes ahead.
  const overtaken = captures.filter(({ arrival }, index) =>
    captures.slice(index).some((later) => later.arrival < arrival),
  );
  if (!server.wasRestored) for (const { what } of overtaken) world.fault('diverged', `${what} was overtaken`);

  // Nothing tells a first request that took minutes to arrive from a clock that is minutes slow.
  const leeway = SECOND + (radio.longestTransit > TOLERANCE ? radio.longestTransit : 0);
  for (const [index, capture] of captures.entries()) {
    const { what, at, begunAt, endedAt } = capture;
    const previous = captures[index - 1] ?? capture;
    // Work that arrives out of turn cannot move the times that are already stored.
    const slack = overtaken.includes(capture) || overtaken.includes(previous) ? TOLERANCE : 0;
    if (at < previous.at - slack)
      world.fault('diverged', `${what} is timed ${previous.at - at} ms before an earlier capture`);
    const isTrue = at >= begunAt - SECOND && at <= endedAt + leeway;
    if (!isTrue && !clockWasEverWrong) world.fault('diverged', `${what} is mistimed by ${at - begunAt} ms`);
  }
}

/** A device's captures reach the server, and are timed by it, in the order they were made. */
export function checkOrder(terminal: Terminal, { events }: Stock, found: Found): void {
  const arrivals = events.map((event) =>
    event.action === 'write.held' ? event.detail?.recordId : madeBy(event),
  );
  const captures = terminal.ledger.makings.flatMap((making) => {
    const record = found.get(making);
    if (!record || !arrivals.includes(record.id)) return [];
    const what = `${making.list} ${record.id} of ${making.device.name}`;
    return { ...making, what, arrival: arrivals.indexOf(record.id), at: timeOf(record) };
  });
  for (const device of terminal.devices)
    checkDevice(
      terminal,
      device,
      captures.filter((capture) => capture.device === device),
    );
}
