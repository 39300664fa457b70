import { expect, test } from 'vitest';
import { everythingStored } from './support/storage-probes';
import { SECOND, Terminal } from './support/terminal';

const LICENCE =
  '@\n\x1e\rANSI 636000100002DL00410278ZV03190008DLDAQT64235789\nDCSSAMPLE\nDACALEX\nDAG2300 WEST BROAD STREET\n\r';

test('a licence gives a driver and no cargo, and its number is never stored or sent', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  const { driver } = await clerk.app.scanning.scan(LICENCE);
  expect(driver.name).toBe('ALEX SAMPLE');
  expect(await clerk.app.scanning.scan(LICENCE)).toEqual({ kind: 'driver-stored', driver });
  expect(await clerk.app.scanning.scan(LICENCE.replace('DAQ', 'DAX'))).toEqual({
    kind: 'unreadable-licence',
  });
  await terminal.wait(2 * SECOND);

  expect(clerk.app.scanning.scans.get()).toEqual([]);
  expect(await terminal.totals()).toMatchObject({ talliedUnits: 0, unmanifestedCount: 0 });
  for (const text of [
    await everythingStored(clerk.storage),
    clerk.network.requests.map(({ body }) => body).join(),
  ]) {
    expect(text).toContain('ALEX SAMPLE');
    expect(text).not.toMatch(/T64235789|BROAD/);
  }
});

test("chips list this shift's drivers, latest first, then the voyage's others, and one tap assigns", async () => {
  const terminal = await Terminal.open();
  const [clerk, colleague] = [await terminal.onShift(), await terminal.onShift('supervisor')];
  const { drivers, scanning } = clerk.app;
  await colleague.app.drivers.addTyped({ name: 'Driver A', licenceId: 'NL-1' });
  await colleague.app.drivers.addTyped({ name: 'Driver B', licenceId: 'NL-2' });
  await drivers.addTyped({ name: 'Driver B', licenceId: 'nl 2' });
  const { licenceIdHash } = await drivers.fromBadge((await scanning.scan('BADGE-0042')).pending);
  const badged = await drivers.name(licenceIdHash, 'Driver C');
  await terminal.wait(90 * SECOND);
  expect(drivers.chips.get().map(({ name }) => name)).toEqual(['Driver C', 'Driver B', 'Driver A']);
  expect(await colleague.app.scanning.scan('BADGE-0042')).toEqual({ kind: 'driver-stored', driver: badged });

  const { id } = await clerk.scanCar(1);
  await drivers.assign(id, badged.id);
  expect(scanning.latest(1).get()).toMatchObject([{ driverName: 'Driver C' }]);
  expect(clerk.status.unsynced).toBe(1);
});
