import type { AuditEvent } from '@port-tally/domain';
import type { FileReply } from '@port-tally/server/http/route';
import { MINUTE, SECOND } from '../../support/durations';
import type { Terminal } from '../terminal';
import { describe, type Attempt, type List, type Making, type Records } from './ledger';
import { LISTS, type Stock } from './stocktake';

type AnyRecord = Records[List];
type Found = Map<Making & Attempt, AnyRecord>;

const MADE_BY = /^(shift\.started|driver\.added|photo\.attached|\w+\.recorded)$/;

/** The record whose making this event tells of. */
function madeBy({ action, entityId, detail }: AuditEvent): unknown {
  return MADE_BY.test(action) ? entityId : detail?.correctionId;
}

function timeOf(record: AnyRecord): number {
  if ('capturedAt' in record) return Date.parse(record.capturedAt);
  if ('takenAt' in record) return Date.parse(record.takenAt);
  return 'startedAt' in record ? Date.parse(record.startedAt) : NaN;
}

/** True when no other record could be taken for this one. */
function isUnmistakable({ fields }: Making): boolean {
  return 'id' in fields || 'reason' in fields;
}

/** Pairs each capture with a record of its own. A beep with no record is lost; a record with no capture is doubled. */
function pairUp({ world, ledger }: Terminal, stock: Stock): Found {
  const found: Found = new Map();
  const beeped = ledger.makings.filter(({ outcome }) => outcome === 'beeped');
  const surestFirst = [
    ...beeped.filter(isUnmistakable),
    ...beeped.filter((making) => !isUnmistakable(making)),
    ...ledger.makings.filter(({ outcome }) => outcome === 'in doubt'),
  ];
  for (const list of LISTS) {
    const unclaimed = new Set<AnyRecord>(stock[list]);
    for (const making of surestFirst.filter((each) => each.list === list)) {
      const entered = Object.entries(making.fields);
      const record = [...unclaimed].find((each) =>
        entered.every(([name, value]) => Reflect.get(each, name) === value),
      );
      if (record) {
        unclaimed.delete(record);
        found.set(making, record);
      } else if (making.outcome === 'beeped') {
        world.fault('lost', `the server lacks ${describe(making)} from ${making.device.name}`);
      }
    }
    for (const record of unclaimed)
      world.fault('doubled', `no capture accounts for ${list} ${JSON.stringify(record)}`);
  }
  return found;
}

async function checkPhotos({ world, office }: Terminal, stock: Stock, found: Found): Promise<void> {
  const shown = [...stock.scans, ...stock.tickets, ...stock.incidents].flatMap(({ photoIds }) => photoIds);
  for (const [{ bytes }, { id }] of found) {
    if (!bytes) continue;
    const { status, body } = await office.try('GET', `/photos/${id}`);
    if (status !== 200) world.fault('lost', `the bytes of photo ${id} never arrived`);
    else if (!bytes.equals((body as FileReply).content as Buffer))
      world.fault('diverged', `the bytes of photo ${id} changed`);
    const times = shown.filter((each) => each === id).length;
    if (times !== 1) world.fault(times ? 'doubled' : 'lost', `photo ${id} is on its record ${times} times`);
  }
}

function checkTrail({ world }: Terminal, { events }: Stock, found: Found): void {
  const made = events.map(madeBy);
  for (const [making, record] of found) {
    // An incident's photos come with it, under its event.
    if ('parentType' in record && record.parentType === 'incident') continue;
    const times = made.filter((id) => id === record.id).length;
    if (times !== 1) world.fault(times ? 'doubled' : 'lost', `${times} events tell of ${describe(making)}`);
  }
}

/** A device's captures reach the server, and are timed by it, in the order they were made. */
function checkOrder({ world, ledger, devices, server }: Terminal, { events }: Stock, found: Found): void {
  const arrivals = events.map((event) =>
    event.action === 'write.held' ? event.detail?.recordId : madeBy(event),
  );
  for (const device of devices) {
    // Nothing tells a first request that took minutes to arrive from a clock that is minutes slow.
    const { longestTransit } = device.radio;
    const leeway = longestTransit > 2 * MINUTE ? longestTransit + SECOND : SECOND;
    let last = { arrival: -1, at: -Infinity };
    for (const making of ledger.makings) {
      const record = found.get(making);
      if (making.device !== device || !record || !isUnmistakable(making)) continue;
      const now = { arrival: arrivals.indexOf(record.id), at: timeOf(record) };
      if (now.arrival === -1) continue;
      const what = `${making.list} ${record.id} of ${device.name}`;
      // After a restore, one author's work waits for their next sign-in while other people's goes ahead.
      if (now.arrival < last.arrival && !server.wasRestored)
        world.fault('diverged', `${what} overtook an earlier capture`);
      if (now.at < last.at)
        world.fault('diverged', `${what} is timed ${last.at - now.at} ms before an earlier capture`);
      const isTrue = now.at >= making.begunAt - SECOND && now.at <= making.endedAt + leeway;
      if (!isTrue && !device.clockWasEverWrong)
        world.fault('diverged', `${what} is mistimed by ${now.at - making.begunAt} ms`);
      last = now;
    }
  }
}

export async function checkExactlyOnce(terminal: Terminal, stock: Stock): Promise<void> {
  const found = pairUp(terminal, stock);
  await checkPhotos(terminal, stock, found);
  checkTrail(terminal, stock, found);
  checkOrder(terminal, stock, found);
}
