import { vinNumbered } from '@port-tally/server/test-support/desk';
import type { ScanView } from '@port-tally/sync';
import { CAR_SERIALS, MARKS } from '../world/port';
import type { Clerk, Move } from './clerk';

/** Pulls the trigger, and says yes to every prompt. */
function tally(clerk: Clerk, value: string, quantity: number): Promise<unknown> {
  const { scanning } = clerk.app;
  const entered = { value, quantity, holdPosition: scanning.position.get(), voyageId: clerk.voyageId };
  return clerk.make('scans', entered, async () => {
    let outcome = await scanning.scan(value, 'hardware', quantity);
    while (outcome.kind === 'duplicate' || outcome.kind === 'unmanifested' || outcome.kind === 'hold') {
      outcome = await scanning.confirm(outcome);
    }
    if (outcome.kind !== 'stored') throw new Error(`Scanning ${value} gave ${outcome.kind}`);
    return outcome.scan;
  });
}

/** Mostly one of the clerk's own last few, and otherwise any handheld's. */
export function someScan({ app, chance }: Clerk): ScanView | undefined {
  return chance.pick(chance.odds(0.6) ? app.scanning.latest(3).get() : app.scanning.searchScans(''));
}

async function correct(clerk: Clerk): Promise<void> {
  const { app, chance } = clerk;
  const scan = someScan(clerk);
  if (!scan) return;
  const action = chance.pick(['mistake', 'taken-off', 'amend'] as const);
  const amended = scan.codeType === 'vin' ? { holdPosition: 'Deck 9' } : { quantity: chance.between(1, 24) };
  const entered = { scanId: scan.id, action, reason: clerk.remark(), ...(action === 'amend' && amended) };
  await clerk.make('corrections', entered, async () => void (await app.scanning.correct(entered)));
}

async function meetDriver(clerk: Clerk): Promise<void> {
  const name = clerk.remark();
  await clerk.attempt(
    [
      { list: 'drivers', fields: { name } },
      { list: 'scans', fields: { codeType: 'licence', ...clerk.author } },
    ],
    () => clerk.app.drivers.addTyped({ name, licenceId: name }),
  );
}

async function assignDriver(clerk: Clerk): Promise<void> {
  const { drivers } = clerk.app;
  const scan = someScan(clerk);
  const driver = clerk.chance.pick(drivers.chips.get().filter(({ id }) => id !== scan?.driverId));
  if (!scan || !driver) return meetDriver(clerk);
  await clerk.attempt([{ action: 'scan.driver-assigned', id: scan.id, driverId: driver.id }], () =>
    drivers.assign(scan.id, driver.id),
  );
}

async function photograph(clerk: Clerk): Promise<void> {
  const { app, chance } = clerk;
  const ticket = chance.odds(0.25) ? chance.pick(app.weighbridge.tickets.get()) : undefined;
  const parentId = (ticket ?? someScan(clerk))?.id;
  if (!parentId) return;
  const parent = { parentType: ticket ? 'ticket' : 'scan', parentId } as const;
  const bytes = clerk.jpeg();
  await clerk.make('photos', parent, async () => ({ id: await app.photos.add(parent, bytes) }), bytes);
}

export const SCAN_A_CAR: Move = {
  name: 'scans a car',
  weight: 16,
  make: (clerk) => tally(clerk, vinNumbered(clerk.chance.pick(CAR_SERIALS)), 1),
};

export const CARGO_MOVES: Move[] = [
  {
    name: 'tallies a lift',
    weight: 6,
    make: (clerk) => tally(clerk, clerk.chance.pick(MARKS), clerk.chance.between(1, 24)),
  },
  {
    name: 'moves to another deck',
    weight: 2,
    make: ({ app, chance }) => app.scanning.setPosition(`Deck ${chance.between(1, 8)}`),
  },
  { name: 'corrects a scan', weight: 8, make: correct },
  { name: 'meets a driver', weight: 2, make: meetDriver },
  { name: 'assigns a driver', weight: 8, make: assignDriver },
  { name: 'takes a photo', weight: 6, make: photograph },
];
