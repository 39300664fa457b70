import { randomBytes } from 'node:crypto';
import { Agent } from 'node:https';
import { jpeg } from '@port-tally/server/test-support/jpeg';
import { expect, test } from 'vitest';
import { BLACK_HOLE, LOST_REPLY, onPath, UNAVAILABLE } from './support/faulty-network';
import { cars, DAY, HOUR, MINUTE, SECOND, Terminal } from './support/terminal';

const rewritten = (change) =>
  onPath('/sync', async (_, { deliver }) => ({ status: 200, data: change((await deliver()).data) }));
const withResults = (change) =>
  rewritten((text) => JSON.stringify({ ...JSON.parse(text), results: change(JSON.parse(text).results) }));

test.each([
  ["a captive portal's page", async () => ({ status: 200, data: '<html>Welcome to Port Wi-Fi</html>' })],
  ["a captive portal's 401", async () => ({ status: 401, data: 'Log in to the network' })],
  ['an empty 200', async () => ({ status: 200, data: '' })],
  ['JSON that was cut short', rewritten((text) => text.slice(0, -20))],
  ['a reply that names no write', withResults(() => [])],
])('%s is not taken as delivery', async (_, fault) => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  clerk.network.fault = fault;
  await clerk.scanCars(1, 4);
  await terminal.wait(MINUTE);
  expect(clerk.status).toMatchObject({ unsynced: 4, connection: 'invalid' });
  expect(clerk.app.session.state.get().status).toBe('signed-in');

  clerk.network.fault = null;
  await terminal.wait(2 * MINUTE);
  expect([clerk.status.unsynced, (await terminal.records()).length]).toEqual([0, 4]);
});

test('only writes acknowledged by id leave the queue, and home and handover count the rest alike', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  clerk.network.fault = withResults((results) => (results.length === 4 ? results.slice(0, 2) : []));
  await clerk.scanCars(1, 4);
  await terminal.wait(2 * SECOND);
  expect(clerk.app.scanning.scans.get().map(({ syncState }) => syncState)).toEqual([
    'queued',
    'queued',
    'synced',
    'synced',
  ]);
  expect([clerk.status.unsynced, clerk.app.shifts.handover.get().counts.unsynced]).toEqual([2, 2]);
});

test('a missing photo, a rejected one and one that is always cut off hold up nothing else, and each shows why', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.storage.photos.remove(await clerk.photograph(await clerk.scanCar(1)));
  await clerk.photograph(await clerk.scanCar(2), Buffer.from('not a picture'));
  const cutOff = await clerk.photograph(await clerk.scanCar(3));
  const sound = await clerk.photograph(await clerk.scanCar(4));
  clerk.network.fault = onPath(`/photos/${cutOff}`, BLACK_HOLE);
  await terminal.wait(5 * SECOND);
  await clerk.scanCar(5);
  await terminal.wait(2 * SECOND);
  expect(await terminal.totals()).toMatchObject({ talliedUnits: 5 });

  await terminal.wait(6 * MINUTE);
  expect(await terminal.photo(sound)).not.toBeNull();
  expect(clerk.status).toMatchObject({ unsynced: 3, failed: 3, connection: 'online' });
  expect(clerk.app.queue.items.get()).toMatchObject([
    { code: 'photo_missing' },
    { code: 'unsupported_type' },
    { reason: 'unavailable' },
  ]);
});

test('a refused write is set aside uncounted, only its dependants wait, and Retry sends them all', async () => {
  const terminal = await Terminal.open();
  const [clerk, supervisor] = [await terminal.onShift(), await terminal.onShift('supervisor')];
  const { id: scanId } = await clerk.scanCar(1);
  await terminal.wait(90 * SECOND);
  const setRole = (role) => terminal.manage('patch', `/users/${terminal.pin.supervisorId}`, { role });
  await setRole('operator');
  await supervisor.app.scanning.correct({ scanId, action: 'mistake', reason: 'Wrong car' });
  await supervisor.scanCar(2);
  expect(supervisor.cars).toBe(1);
  await terminal.wait(2 * SECOND);
  await supervisor.restart();
  expect(supervisor.app.queue.items.get()).toMatchObject([{ state: 'refused', code: 'needs_supervisor' }]);
  expect(supervisor.notices).toMatchObject([{ kind: 'work-refused', count: 1 }]);
  expect([supervisor.cars, (await terminal.totals()).talliedUnits]).toEqual([2, 2]);
  await setRole('supervisor');
  await supervisor.app.queue.retryAll();
  expect([supervisor.cars, (await terminal.totals()).talliedUnits]).toEqual([1, 1]);

  // The scan is from a newer app than the server knows, until the server is upgraded.
  const database = await clerk.storage.openDatabase();
  const setFormat = (format) =>
    database.commit([
      {
        sql: `UPDATE writes SET body = json_set(body, '$.format', ${format}) WHERE entry ->> 'kind' = 'scan'`,
      },
    ]);
  const photoId = await clerk.photograph(await clerk.scanCar(3));
  const incident = await clerk.report({ scanId: clerk.app.scanning.scans.get()[0].id });
  await setFormat(99);
  await clerk.scanCar(4);
  await terminal.wait(MINUTE);
  expect(clerk.app.queue.items.get()).toMatchObject([
    { code: 'newer_format' },
    { id: incident.id, reason: 'depends-on-refused' },
  ]);
  expect([clerk.cars, (await terminal.totals()).talliedUnits]).toEqual([2, 2]);
  await setFormat(1);
  await clerk.app.queue.retry(incident.id);
  expect([clerk.cars, clerk.status.unsynced]).toEqual([3, 0]);
  expect(await terminal.photo(photoId)).not.toBeNull();
});

test.each(['delivered', 'lost'])(
  'changes made while a reply is delayed survive when it is %s',
  async (fate) => {
    const terminal = await Terminal.open();
    const clerk = await terminal.onShift();
    const driver = await clerk.app.drivers.addTyped({ name: 'Driver A', licenceId: '1' });
    await clerk.scanCar(1);
    const { scan } = await clerk.app.scanning.confirm(await clerk.pullTrigger(1));
    const hold = await clerk.report({ category: 'hold', scanId: scan.id });
    clerk.network.fault = onPath('/sync', async (_, { deliver, stall, drop }) => {
      clerk.network.fault = onPath('/sync', UNAVAILABLE);
      const reply = await deliver();
      await stall(5 * SECOND);
      return fate === 'lost' ? drop() : reply;
    });
    await terminal.wait(2 * SECOND);
    await clerk.app.drivers.assign(scan.id, driver.id);
    await clerk.app.incidents.release(hold.id, terminal.pin);
    await terminal.wait(4 * SECOND);
    expect(clerk.app.scanning.detail(scan.id).get()).toMatchObject({
      driverId: driver.id,
      incidents: [{ status: 'released' }],
    });

    await clerk.app.shifts.close('Done');
    clerk.network.fault = LOST_REPLY;
    await terminal.wait(10 * SECOND);
    clerk.network.fault = null;
    await terminal.wait(2 * MINUTE);
    expect((await terminal.records()).filter(({ id }) => id === scan.id)).toMatchObject([
      { driverId: driver.id },
    ]);
    expect(await terminal.records('incidents')).toMatchObject([{ status: 'released' }]);
    expect(await terminal.records('shifts')).toMatchObject([{ status: 'closed', handoverNote: 'Done' }]);
    expect([clerk.status.unsynced, (await terminal.totals()).talliedUnits]).toEqual([0, 1]);
  },
);

test('375 scans from six hours offline go by themselves after a restart and a reconnection', async () => {
  const terminal = await Terminal.open(cars(375));
  const clerk = await terminal.onShift();
  clerk.network.fault = UNAVAILABLE;
  await terminal.wait(20 * MINUTE);
  await clerk.setNetworked(false);
  for (let serial = 1; serial <= 375; serial += 1) {
    await clerk.scanCar(serial);
    await terminal.wait((6 * HOUR) / 375);
    if (serial === 200) await clerk.restart();
  }
  expect(clerk.status).toMatchObject({ unsynced: 375, failed: 0 });

  clerk.network.fault = null;
  await clerk.setNetworked(true);
  await terminal.wait(2 * SECOND);
  expect([clerk.status.unsynced, (await terminal.totals()).talliedUnits]).toEqual([0, 375]);
});

test('our own deadline ends a stalled request, five minutes of them show failed, and failed work goes by itself', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  clerk.network.fault = BLACK_HOLE;
  await clerk.scanCar(1);
  await terminal.wait(20 * SECOND);
  expect(clerk.status).toMatchObject({ connection: 'unavailable', failed: 0 });

  await terminal.wait(4.5 * MINUTE);
  await clerk.scanCar(2);
  expect(clerk.status.failed).toBe(0);
  await terminal.wait(1.5 * MINUTE);
  expect(clerk.app.scanning.scans.get().map(({ syncState }) => syncState)).toEqual(['queued', 'failed']);
  expect(clerk.notices).toMatchObject([{ kind: 'sync-failed', count: 1 }]);

  clerk.network.fault = null;
  await terminal.wait(4 * MINUTE);
  expect(clerk.status).toMatchObject({ unsynced: 0, failed: 0, connection: 'online' });
});

test("a day's backlog gets through 256 kbit/s that drops every 30 s, records first", async () => {
  const terminal = await Terminal.open(cars(375));
  const clerk = await terminal.onShift();
  await clerk.setNetworked(false);
  const photo = jpeg(randomBytes(400_000));
  for (let serial = 1; serial <= 375; serial += 1) {
    const scan = await clerk.scanCar(serial);
    if (serial <= 200) await clerk.photograph(scan, photo);
  }
  clerk.network.fault = ({ wireBytes, at }, { stall, deliver, drop }) => {
    clerk.network.requests = [];
    const [needed, untilDrop] = [Math.ceil(wireBytes / 32) + 150, 30 * SECOND - (at % (30 * SECOND))];
    return needed < untilDrop ? stall(needed).then(deliver) : stall(untilDrop).then(drop);
  };
  await clerk.setNetworked(true);
  await terminal.wait(10 * SECOND);
  expect([(await terminal.totals()).talliedUnits, clerk.status.unsynced]).toEqual([375, 200]);

  // The photos alone are 42 minutes of this link.
  await terminal.wait(55 * MINUTE);
  expect(clerk.status.unsynced).toBe(0);
});

test('a batch too large for a link that keeps dropping is split until it fits', async () => {
  const terminal = await Terminal.open(cars(600));
  const clerk = await terminal.onShift();
  await clerk.scanCars(1, 600);
  clerk.network.fault = ({ body }, { deliver, drop }) => (body.length > 30_000 ? drop() : deliver());
  await terminal.wait(5 * MINUTE);
  expect([clerk.status.unsynced, (await terminal.records()).length]).toEqual([0, 600]);
});

test.each([
  ['1970', (now) => -now],
  ['a year ahead', () => 365 * DAY],
])(
  'with the clock jumping to %s, order and timers hold, and the server flags and corrects the times',
  async (_, errorAt) => {
    const terminal = await Terminal.open();
    const clerk = await terminal.onShift();
    const { id: scanId } = await clerk.scanCar(1);
    await terminal.wait(MINUTE);
    clerk.clockError = errorAt(terminal.clock.now());
    clerk.network.fault = (_, { drop }) => drop();
    await clerk.app.scanning.correct({ scanId, action: 'taken-off', reason: 'Driven off' });
    await terminal.wait(MINUTE);
    const [again, trueTime] = [await clerk.scanCar(1), terminal.clock.now()];
    expect([clerk.cars, clerk.status.connection]).toEqual([1, 'wrong-clock']);
    await clerk.app.session.signOut();
    await clerk.signIn('operator');

    clerk.clockError = 0;
    clerk.network.fault = null;
    await terminal.wait(3 * MINUTE);
    const onServer = (await terminal.records()).find(({ id }) => id === again.id);
    expect(onServer.flags).toEqual(['clock-skew']);
    expect(Math.abs(Date.parse(onServer.capturedAt) - trueTime)).toBeLessThan(SECOND);
    expect([clerk.status.unsynced, (await terminal.totals()).talliedUnits]).toEqual([0, 1]);
  },
);

test('a certificate that is not trusted is named as the cause, while capture goes on', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  terminal.server.agent = new Agent();
  await clerk.scanCar(1);
  await terminal.wait(2 * SECOND);
  expect(clerk.status).toMatchObject({ unsynced: 1, connection: 'untrusted-certificate' });
});
