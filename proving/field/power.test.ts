import { expect, test, vi } from 'vitest';
import { BLACK_HOLE, UNAVAILABLE } from './support/faulty-network';
import { cars, HOUR, MINUTE, SECOND, Terminal } from './support/terminal';

async function settledClerk(lines) {
  const terminal = await Terminal.open(lines);
  const clerk = await terminal.onShift();
  await terminal.wait(SECOND);
  clerk.network.requests = [];
  return { terminal, clerk };
}

test('a burst of scans shares one request, within 2 s of the first', async () => {
  const { terminal, clerk } = await settledClerk();
  for (const serial of [1, 2, 3]) {
    await clerk.scanCar(serial);
    await terminal.wait(330);
  }
  await terminal.wait(SECOND);
  expect([clerk.network.requests.length, clerk.status.unsynced]).toEqual([1, 0]);
});

test('an idle handheld asks every 85 s, renews its token only beside a request, and redraws nothing', async () => {
  const { terminal, clerk } = await settledClerk();
  await clerk.scanCar(1);
  await terminal.wait(2 * SECOND);
  const { session, shifts, scanning, queue, power, drivers, incidents } = clerk.app;
  const redraw = vi.fn();
  for (const live of [
    session.state,
    shifts.current,
    scanning.scans,
    scanning.tally,
    queue.status,
    power,
    drivers.chips,
    incidents.open,
  ]) {
    live.subscribe(redraw);
  }
  await terminal.wait(2 * HOUR);

  const times = [...new Set(clerk.network.requests.map(({ at }) => at))];
  expect(new Set(times.slice(1).map((at, index) => at - times[index]))).toEqual(new Set([85 * SECOND]));
  expect(clerk.network.to('/auth/refresh')).not.toEqual([]);
  expect(clerk.network.to('/sync')).toHaveLength(times.length);
  expect([redraw.mock.calls.length, clerk.conditions.listeners.size, terminal.clock.timerCount]).toEqual([
    0, 1, 1,
  ]);
});

test('a fall below 20% with no event starts five-minute batches, photos included, and the queue still drains', async () => {
  const { terminal, clerk } = await settledClerk(cars(30));
  clerk.conditions.set({ batteryLevel: 0.21 });
  await clerk.quiet();
  clerk.conditions.drift({ batteryLevel: 0.19 });
  await clerk.photograph(await clerk.scanCar(1));
  await terminal.wait(2 * SECOND);
  const { policy, batteryPercent, nextBatchAt } = clerk.app.power.get();
  expect([policy.mode, batteryPercent, clerk.app.queue.items.get()[0].reason]).toEqual([
    'saving',
    19,
    'saving-battery',
  ]);
  expect(Math.round((Date.parse(nextBatchAt) - terminal.clock.now()) / MINUTE)).toBe(5);

  for (let serial = 2; serial <= 30; serial += 1) {
    await terminal.wait(MINUTE);
    await clerk.photograph(await clerk.scanCar(serial));
  }
  await terminal.wait(MINUTE);
  expect([new Set(clerk.network.requests.map(({ at }) => at)).size, clerk.status.unsynced]).toEqual([6, 0]);
});

test.each([
  ['a hold', (clerk, scanId) => clerk.report({ category: 'hold', scanId })],
  ['a handover', (clerk) => clerk.app.shifts.close('')],
  ['Retry', (clerk) => clerk.app.queue.retryAll()],
  ['a nearly flat battery', (clerk) => clerk.conditions.set({ batteryLevel: 0.04 })],
  ['the charger', (clerk) => clerk.conditions.set({ charging: true })],
])('while saving, %s sends at once', async (_, act) => {
  const { terminal, clerk } = await settledClerk();
  clerk.conditions.set({ batteryLevel: 0.15 });
  const { id } = await clerk.scanCar(1);
  await terminal.wait(MINUTE);
  expect(clerk.status.unsynced).toBe(1);
  await act(clerk, id);
  await terminal.wait(0);
  expect(clerk.status.unsynced).toBe(0);
});

test.each([
  ['timeouts', BLACK_HOLE],
  ['503s', UNAVAILABLE],
])('twelve hours of %s average under one request a minute, however much is scanned', async (_, fault) => {
  const { terminal, clerk } = await settledClerk(cars(375));
  clerk.network.fault = fault;
  for (let serial = 1; serial <= 375; serial += 1) {
    await clerk.photograph(await clerk.scanCar(serial));
    await terminal.wait((12 * HOUR) / 375);
  }
  expect(clerk.network.requests.length).toBeLessThan(12 * 60);
  expect(clerk.network.requests.at(-1).at).toBeGreaterThan(11.9 * HOUR);
});

test('with no network there are no attempts and no timers', async () => {
  const { terminal, clerk } = await settledClerk();
  await clerk.setNetworked(false);
  await clerk.report({ category: 'hold', scanId: (await clerk.scanCar(1)).id });
  await clerk.app.queue.retryAll();
  await terminal.wait(0);
  expect(terminal.clock.timerCount).toBe(0);
  await terminal.wait(12 * HOUR);
  expect(clerk.network.requests).toEqual([]);
  expect(clerk.status).toMatchObject({ unsynced: 2, failed: 0, connection: 'no-network' });
});

test("in the background nothing polls or retries, and the system's task sends what is queued", async () => {
  const { terminal, clerk } = await settledClerk();
  clerk.network.fault = UNAVAILABLE;
  await clerk.photograph(await clerk.scanCar(1));
  clerk.conditions.set({ foreground: false });
  await terminal.wait(HOUR);
  expect([clerk.network.requests.length, terminal.clock.timerCount]).toEqual([1, 0]);

  clerk.network.fault = null;
  await clerk.restart();
  await clerk.app.queue.sendQueued();
  expect([clerk.status.unsynced, terminal.clock.timerCount]).toEqual([0, 0]);
});

test.each([
  [0.15, 6],
  [0.05, null],
])('a drain of %f an hour from 90%% is forecast flat at hour %s', async (perHour, flatAtHour) => {
  const { terminal, clerk } = await settledClerk();
  const start = terminal.clock.now();
  await clerk.setNetworked(false);
  await terminal.wait(HOUR);
  clerk.conditions.drift({ batteryLevel: 0.9 - perHour });
  await clerk.scanCar(1);
  await clerk.quiet();
  const { flatAt } = clerk.app.power.get();
  expect(flatAt && Math.round((Date.parse(flatAt) - start) / HOUR)).toBe(flatAtHour);
});
