import { vinNumbered } from '@port-tally/server/test-support/desk';
import { jpeg } from '@port-tally/server/test-support/jpeg';
import { expect, test } from 'vitest';
import { stored } from './support/device';
import { UNAVAILABLE } from './support/faulty-network';
import { cars, SECOND, Terminal } from './support/terminal';

const BAGS = {
  cargoType: 'breakbulk',
  mark: 'COCOA-7',
  billOfLading: 'BL-881',
  description: 'Bagged cocoa',
  expectedQty: 60,
};
const CRATE = { cargoType: 'project', mark: 'CRATE-1', description: 'Turbine housing', expectedQty: 1 };

test('acceptance check 2: a manifest VIN links to its line, which counts one more', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  expect(clerk.app.shifts.readiness.get()).toEqual({ lines: 10, asOf: expect.any(String) });

  await clerk.app.scanning.setPosition('Deck 5, lane 3');
  const scan = stored(await clerk.app.scanning.scan(`I${vinNumbered(4)}\r\n`));
  expect(scan).toMatchObject({ line: { vin: vinNumbered(4) }, syncState: 'queued', unmanifested: false });
  expect(clerk.app.scanning.remaining.get()).toHaveLength(9);

  await terminal.wait(2 * SECOND);
  expect(await terminal.records()).toMatchObject([
    { id: scan.id, manifestLineId: scan.line.id, holdPosition: 'Deck 5, lane 3' },
  ]);
  expect(await terminal.totals()).toMatchObject({ talliedUnits: 1 });
  expect(clerk.app.scanning.scans.get()).toMatchObject([{ syncState: 'synced' }]);
});

test('acceptance check 3: two quick pulls on one car give one scan and a prompt, and confirming counts it once', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.app.scanning.setPosition('Deck 2');
  const [first, prompt] = await Promise.all([clerk.pullTrigger(1), clerk.pullTrigger(1)]);
  expect(prompt).toMatchObject({
    kind: 'duplicate',
    countsAgain: false,
    earlier: { id: stored(first).id, holdPosition: 'Deck 2' },
  });
  expect(clerk.status.unsynced).toBe(1);

  await Promise.all([clerk.app.scanning.confirm(prompt), clerk.app.scanning.confirm(prompt)]);
  await terminal.wait(2 * SECOND);
  expect(await terminal.records()).toHaveLength(2);
  expect([clerk.cars, (await terminal.totals()).talliedUnits]).toEqual([1, 1]);
});

test('acceptance check 4: three scans with photos are three items, synced only once their photos are', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.setNetworked(false);
  const photos = new Map();
  for (const serial of [1, 2, 3]) {
    const scan = await clerk.scanCar(serial);
    for (const bytes of [jpeg(), jpeg()]) photos.set(await clerk.photograph(scan, bytes), bytes);
  }
  await clerk.restart();
  const item = { kind: 'scan', reason: 'no-network', photosWaiting: 2 };
  expect(clerk.app.queue.items.get()).toMatchObject([item, item, item]);

  await clerk.setNetworked(true);
  await terminal.wait(2 * SECOND);
  expect(clerk.app.scanning.scans.get().map(({ syncState }) => syncState)).toEqual([
    'synced',
    'synced',
    'synced',
  ]);
  for (const [id, bytes] of photos) expect(await terminal.photo(id)).toEqual(bytes);
});

test('acceptance check 11: a scan is kept through a 503, and Retry sends it', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  clerk.network.fault = UNAVAILABLE;
  await clerk.scanCar(1);
  await terminal.wait(2 * SECOND);
  expect(clerk.status).toMatchObject({ unsynced: 1, connection: 'unavailable' });

  clerk.network.fault = null;
  await clerk.app.queue.retryAll();
  expect(clerk.status).toMatchObject({ unsynced: 0, connection: 'online' });
});

test('a stray car is recorded only when confirmed, and joins its line when the manifest is revised', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  const { scanning } = clerk.app;
  expect(await scanning.scan('1M8GDM9A1KP042788')).toMatchObject({
    kind: 'unmanifested',
    checkDigitOk: false,
  });
  expect(await scanning.scan(' \r\n')).toEqual({ kind: 'empty' });
  expect(clerk.status.unsynced).toBe(0);

  await scanning.confirm(await clerk.pullTrigger(11));
  expect(await clerk.pullTrigger(11)).toMatchObject({ kind: 'duplicate' });
  expect(scanning.tally.get().totals).toMatchObject({ talliedUnits: 0, unmanifestedCount: 1 });

  await terminal.wait(2 * SECOND);
  const line = { voyageId: terminal.voyage.id, lineNo: '11', cargoType: 'vehicle', vin: vinNumbered(11) };
  await terminal.manage('post', '/manifest-lines', line);
  await terminal.wait(90 * SECOND);
  expect(scanning.tally.get()).toMatchObject({
    totals: { talliedUnits: 1, unmanifestedCount: 0 },
    progress: [{ expected: 11 }],
  });
});

test('two offline handhelds scan one car: it counts once, and the supervisor gets the pair', async () => {
  const terminal = await Terminal.open();
  const devices = [await terminal.onShift(), await terminal.onShift('supervisor')];
  for (const device of devices) await device.setNetworked(false);
  for (const device of devices) await device.scanCar(1);
  await devices[0].scanCar(2);
  for (const device of devices) await device.setNetworked(true);
  await terminal.wait(90 * SECOND);

  expect([...devices.map((device) => device.cars), (await terminal.totals()).talliedUnits]).toEqual([
    2, 2, 2,
  ]);
  expect(await devices[1].pullTrigger(2)).toMatchObject({ kind: 'duplicate' });
  const [pair] = devices[1].app.review.get().duplicateScans;
  expect(pair).toHaveLength(2);

  const theirs = {
    scanId: pair.find(({ userId }) => userId === terminal.pin.supervisorId).id,
    action: 'taken-off',
    reason: 'Driven off',
  };
  await expect(devices[0].app.scanning.correct(theirs)).rejects.toMatchObject({ code: 'needs-supervisor' });
  await devices[1].app.scanning.correct(theirs);
  await terminal.wait(90 * SECOND);
  expect([...devices.map((device) => device.cars), (await terminal.totals()).talliedUnits]).toEqual([
    1, 1, 1,
  ]);
});

test('a scan is amended or voided offline with a reason, and a voided car scans clean again', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  const { scanning } = clerk.app;
  await clerk.setNetworked(false);
  const { id: scanId } = await clerk.scanCar(1);
  await expect(scanning.correct({ scanId, action: 'mistake', reason: ' ' })).rejects.toMatchObject({
    code: 'invalid-input',
  });
  await scanning.correct({ scanId, action: 'amend', reason: 'Wrong lane', holdPosition: 'Lane 9' });
  expect(scanning.detail(scanId).get()).toMatchObject({ holdPosition: 'Lane 9', voided: false });

  await scanning.correct({ scanId, action: 'taken-off', reason: 'Flat tyre' });
  expect([clerk.cars, scanning.detail(scanId).get().voided]).toEqual([0, true]);
  await clerk.scanCar(1);
  await clerk.setNetworked(true);
  await terminal.wait(2 * SECOND);
  expect([clerk.cars, (await terminal.totals()).talliedUnits]).toEqual([1, 1]);
});

test('unlabelled cargo is tallied by line and quantity, and one tap repeats the lift', async () => {
  const terminal = await Terminal.open([...cars(30), BAGS]);
  const { app } = await terminal.onShift();
  const [line] = app.scanning.searchLines('bl 881');
  await app.scanning.tallyLine(line.id, 24);
  await app.scanning.repeatLastLift();
  await app.scanning.repeatLastLift();
  expect(app.scanning.searchLines('cocoa')).toMatchObject([
    { progress: { tallied: 72, remaining: 0, overBy: 12 } },
  ]);

  const [car] = app.scanning.searchLines('00002');
  expect(stored(await app.scanning.tallyLine(car.id))).toMatchObject({
    value: vinNumbered(2),
    entry: 'typed',
  });
  await terminal.wait(2 * SECOND);
  expect(await terminal.totals()).toMatchObject({ talliedPieces: 72, talliedUnits: 1 });
});

test('a label prompts once its line is complete, when it is a known stray, or when two lines share it', async () => {
  const terminal = await Terminal.open([CRATE, BAGS, { ...BAGS, billOfLading: 'BL-882' }]);
  const { scanning } = (await terminal.onShift()).app;
  stored(await scanning.scan('crate 1'));
  expect(await scanning.scan('CRATE-1')).toMatchObject({ kind: 'duplicate', countsAgain: true });

  await scanning.confirm(await scanning.scan('STRAY-9'));
  expect(await scanning.scan('STRAY-9')).toMatchObject({ kind: 'duplicate' });

  const { kind, pending, lines } = await scanning.scan('COCOA-7');
  expect([kind, lines.length]).toEqual(['choose-line', 2]);
  const scan = stored(await scanning.chooseLine(pending, lines[1].id, 5));
  await terminal.wait(2 * SECOND);
  expect(await terminal.records()).toContainEqual(
    expect.objectContaining({ id: scan.id, manifestLineId: lines[1].id, quantity: 5 }),
  );
});

test('a seventh photo is refused', async () => {
  const clerk = await (await Terminal.open()).onShift();
  const scan = await clerk.scanCar(1);
  const results = await Promise.allSettled(Array.from({ length: 7 }, () => clerk.photograph(scan)));
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'too-many-photos' } },
  ]);
  expect(clerk.app.scanning.detail(scan.id).get().photoIds).toHaveLength(6);
});
