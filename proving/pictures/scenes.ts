import { DEMO } from '@port-tally/server/demo/seed';
import type { Clerk } from '../browser/harness/clerk';
import { openSection, pickCsv, pressInRow, rowOf } from '../browser/harness/office';
import { enterPin, logIncident, region, typeWeights } from '../browser/harness/quay-jobs';
import { licenceOf } from '../browser/quay-cargo';
import { BULK_CARRIER, CAR_CARRIER } from './morning';
import { shoot } from './strip';

type Screens<Name extends string> = Promise<Record<Name, Buffer>>;

/** The VINs that the scenes follow. */
export type Cast = Record<'sound' | 'damaged' | 'belowDeck' | 'held', string>;

/** Toasts cover the header for four seconds. */
async function outlastToast({ page }: Clerk): Promise<void> {
  await page.waitForTimeout(4_000);
}

export async function tallyCars(
  clerk: Clerk,
  cars: Cast,
): Screens<'home' | 'detail' | 'duplicate' | 'offline'> {
  await clerk.startShift(CAR_CARRIER);
  await clerk.setPosition('4', '12');
  await clerk.pullTrigger(licenceOf('Yard', 'driver', 'T1000001'));
  await clerk.pullTrigger(licenceOf('Ramp', 'driver', 'T1000002'));
  await clerk.tally(cars.sound);
  await clerk.tally(cars.damaged);
  await clerk.choose('Ramp driver');
  await clerk.takePhoto();
  await region(clerk, 'Scan result').scrollIntoViewIfNeeded();
  await outlastToast(clerk);
  const detail = await shoot(clerk, 'night');

  await clerk.press('Save');
  await clerk.button('Queue: 0').waitFor();
  const home = await shoot(clerk);
  await clerk.pullTrigger(cars.sound);
  const duplicate = await shoot(clerk);
  await clerk.press('Confirm re-scan');

  await clerk.setOffline(true);
  await clerk.tally(cars.belowDeck);
  await clerk.press('Save');
  const offline = await shoot(clerk, 'night');
  await clerk.setOffline(false);
  return { home, detail, duplicate, offline };
}

export async function reportAndHandOver(clerk: Clerk, cars: Cast): Promise<Buffer> {
  await clerk.press('Incident');
  await logIncident(clerk, 'Hold', cars.held.slice(-6), 'Customs inspection');
  await clerk.press('Incident');
  await logIncident(clerk, 'Damage', cars.damaged.slice(-6), 'Scratch on the left front door');
  await clerk.button('Queue: 0').waitFor();
  await clerk.press('Handover');
  await outlastToast(clerk);
  return shoot(clerk);
}

export async function supervise(supervisor: Clerk): Screens<'weigh' | 'witness' | 'review'> {
  await supervisor.startShift(BULK_CARRIER);
  await supervisor.press('Weigh');
  await supervisor.field('Truck plate').fill('BR-63-PV');
  await supervisor.press('Capture gross');
  const weigh = await shoot(supervisor);

  await typeWeights(supervisor, '38460', '12000');
  await supervisor.press('Save ticket');
  await supervisor.button('OK').waitFor();
  const witness = await shoot(supervisor, 'night');
  await enterPin(supervisor, DEMO.pin);
  await supervisor.press('Done');
  await supervisor.press('Back');

  await supervisor.press('Review');
  await supervisor.button('Release hold').waitFor();
  return { weigh, witness, review: await shoot(supervisor) };
}

function goTo({ page }: Clerk, place: string): Promise<void> {
  return page.getByRole('link', { name: place }).click();
}

export async function watchTheQuay(manager: Clerk, cars: Cast): Screens<'dashboard' | 'voyage' | 'trace'> {
  await manager.press('Open dashboard');
  await manager.choose('North Quay');
  await manager.text('BR-63-PV').first().waitFor();
  const dashboard = await shoot(manager);

  await manager.page.getByRole('button', { name: CAR_CARRIER }).first().click();
  await rowOf(manager, cars.held).waitFor();
  const voyage = await shoot(manager);

  await goTo(manager, 'Trace');
  await manager.field('VIN, plate or ticket').fill(cars.damaged.slice(-6));
  await manager.press('Search');
  await manager.text('oldest first').waitFor();
  return { dashboard, voyage, trace: await shoot(manager, 'night') };
}

const REVISED_MANIFEST = [
  'B/L,Marks,Description,Quantity,Port of discharge',
  'BB-201,HRC-7741,Hot-rolled steel coils,186,Gdynia',
  'BB-202,TMB-0932,"Sawn timber, bundles",420,Gdynia',
  'BB-203,,"Urea, 50 kg bags in slings of 24",2400,Gdynia',
  'BB-205,PLY-2208,"Plywood, packs",64,Gdynia',
];

export async function administer(manager: Clerk): Screens<'users' | 'revision'> {
  await goTo(manager, 'Admin');
  await openSection(manager, 'Users');
  await rowOf(manager, 'Demo Supervisor').waitFor();
  const users = await shoot(manager);

  await openSection(manager, 'Voyages');
  await pressInRow(manager, 'Halden Trader', 'Manifest');
  await pickCsv(manager, REVISED_MANIFEST);
  await manager.dialog.getByRole('table', { name: 'Added' }).waitFor();
  return { users, revision: await shoot(manager, 'night') };
}
