import type { FileReply } from '@port-tally/server/http/route';
import type { Terminal } from '../terminal';
import { describe, type Making } from './ledger';
import { checkOrder } from './order';
import { LISTS, madeBy, type AnyRecord, type Found, type Stock } from './stocktake';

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

export async function checkExactlyOnce(terminal: Terminal, stock: Stock): Promise<void> {
  const found = pairUp(terminal, stock);
  await checkPhotos(terminal, stock, found);
  checkTrail(terminal, stock, found);
  checkOrder(terminal, stock, new Map([...found].filter(([making]) => isUnmistakable(making))));
}
