import { isDeepStrictEqual } from 'node:util';
import type { Scan } from '@port-tally/domain';
import type { Terminal } from '../terminal';
import type { SimulatedDevice } from '../world/device';
import type { World } from '../world/world';
import { recount } from './recount';
import type { Stock } from './stocktake';

const HEAVIEST_UNWITNESSED_KG = 80_000;
const RESTS_ON_A_PIN = ['ticket-witness', 'incident-release', 'incident-close'];

function compare(world: World, what: string, actual: unknown, expected: unknown): void {
  if (isDeepStrictEqual(actual, expected)) return;
  world.fault('diverged', `${what}: ${JSON.stringify(actual)}, not ${JSON.stringify(expected)}`);
}

const idsOf = (records: { id: string }[]): string[] => records.map(({ id }) => id).sort();

function checkStoredTallies({ world }: Terminal, stock: Stock): void {
  for (const { id, voyageNo, talliedUnits, talliedPieces, talliedKg, unmanifestedCount } of stock.voyages) {
    const { totals, byLine } = recount(stock, id);
    compare(
      world,
      `the server's totals of ${voyageNo}`,
      { talliedUnits, talliedPieces, talliedKg, unmanifestedCount },
      totals,
    );
    for (const line of stock.lines.filter(({ voyageId }) => voyageId === id)) {
      compare(world, `the server's tally of line ${line.id}`, line.tallied, byLine[line.id]);
    }
  }
}

/** A truck's load counts once however many handhelds weighed it out, and never without a witness it needs. */
function checkTickets({ world }: Terminal, { weighings, tickets }: Stock): void {
  for (const { id } of weighings) {
    const closing = tickets.filter(({ weighingId, status }) => weighingId === id && status !== 'void');
    const counted = closing.filter(({ status }) => status !== 'rival').length;
    if (counted > 1) world.fault('doubled', `${counted} tickets count for weighing ${id}`);
  }
  for (const { id, status, source, grossKg, tareKg, witnessUserId, weighingId } of tickets) {
    if (status === 'void' || (status === 'rival' && weighingId)) continue;
    const needsWitness = source === 'manual' || grossKg > HEAVIEST_UNWITNESSED_KG || grossKg <= tareKg;
    compare(
      world,
      `the status of ticket ${id}`,
      status,
      needsWitness && !witnessUserId ? 'awaiting-witness' : 'confirmed',
    );
  }
}

function checkDevice({ world, server }: Terminal, stock: Stock, { app, name }: SimulatedDevice): void {
  const agree = (what: string, actual: unknown, expected: unknown): void =>
    compare(world, `${name} shows ${what}`, actual, expected);
  const voyageId = app.shifts.current.get()?.voyage.id;
  if (!voyageId) return world.fault('diverged', `${name} cannot get back to work`);

  // Work whose PIN a restore lost stays in the queue, refused or held.
  const isHeld = (id: string): boolean =>
    stock.events.some(
      ({ entityId, detail }) =>
        detail?.recordId === id && stock.stillHeld.some(({ writeId }) => writeId === entityId),
    );
  const waiting = app.queue.items
    .get()
    .filter(({ id, code }) => !(server.wasRestored && (code === 'bad_witness' || isHeld(id))));
  agree(
    'a queue',
    waiting.map(({ kind, id, state, reason, code }) => [kind, id, state, reason, code].join(' ')),
    [],
  );

  const { totals, byLine, standing } = recount(stock, voyageId);
  agree('totals', app.scanning.tally.get().totals, totals);
  for (const [id, tallied] of Object.entries(byLine))
    agree(`line ${id}`, app.scanning.line(id)?.progress.tallied, tallied);

  const factsOf = (scan: Scan | null, voided?: boolean): unknown =>
    scan && [
      voided,
      scan.manifestLineId,
      scan.holdPosition,
      scan.quantity,
      scan.driverId,
      scan.photoIds.toSorted(),
    ];
  for (const scan of stock.scans.filter(
    (each) => each.voyageId === voyageId && each.codeType !== 'licence',
  )) {
    const shown = app.scanning.detail(scan.id).get();
    agree(
      `scan ${scan.id}`,
      factsOf(shown, shown?.voided),
      factsOf(standing.get(scan.id) ?? scan, !standing.has(scan.id)),
    );
  }
  for (const { id, status } of stock.tickets.filter((each) => each.voyageId === voyageId)) {
    agree(`ticket ${id}`, app.weighbridge.ticket(id).get()?.status, status);
  }
  const isOpen = ({ status }: { status: string }): boolean => status === 'open';
  agree('open weighings', idsOf(app.weighbridge.openWeighings.get()), idsOf(stock.weighings.filter(isOpen)));
  agree('open incidents', idsOf(app.incidents.open.get()), idsOf(stock.incidents.filter(isOpen)));
}

function checkHeldWork({ world, server }: Terminal, { stillHeld }: Stock): void {
  for (const { kind, writeId } of stillHeld) {
    if (!(server.wasRestored && RESTS_ON_A_PIN.includes(kind)))
      world.fault('diverged', `held ${kind} ${writeId} cannot be accepted`);
  }
}

async function checkEventReader({ world, office }: Terminal, { events }: Stock): Promise<void> {
  while (await office.readEvents(200));
  const [read, written] = [office.eventsRead, events].map((list) => list.map(({ id }) => id));
  if (isDeepStrictEqual(read, written)) return;
  world.fault('diverged', `the event reader's ${read?.length} events are not the trail's ${written?.length}`);
}

/** The server's totals, every handheld's screens and the event reader all agree with a recount. */
export async function checkAgreement(terminal: Terminal, stock: Stock): Promise<void> {
  checkStoredTallies(terminal, stock);
  checkTickets(terminal, stock);
  checkHeldWork(terminal, stock);
  for (const device of terminal.devices) checkDevice(terminal, stock, device);
  await checkEventReader(terminal, stock);
}
