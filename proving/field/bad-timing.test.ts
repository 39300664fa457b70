import { expect, test } from 'vitest';
import { stored } from './support/device';
import { onPath, UNAVAILABLE } from './support/faulty-network';
import { HOUR, MINUTE, SECOND, Terminal } from './support/terminal';

test.each([
  ['in one launch', () => undefined],
  ['across a restart', (clerk) => clerk.restart()],
])(
  'a car taken off and scanned again counts, though the clock was set back a minute %s',
  async (_, between) => {
    const terminal = await Terminal.open();
    const clerk = await terminal.onShift();
    await terminal.wait(10 * MINUTE);
    await clerk.app.scanning.correct({
      scanId: (await clerk.scanCar(1)).id,
      action: 'taken-off',
      reason: 'Restowed',
    });
    await terminal.wait(10 * SECOND);
    clerk.clockError = -MINUTE;
    await between(clerk);
    await clerk.scanCar(1);
    await terminal.wait(2 * SECOND);
    expect([clerk.cars, (await terminal.totals()).talliedUnits]).toEqual([1, 1]);
  },
);

test("a scan made just after a fast clock was put right gets the server's time back", async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.setNetworked(false);
  clerk.clockError = 3 * HOUR;
  await clerk.scanCar(1);
  await terminal.wait(MINUTE);
  clerk.clockError = 0;
  const { id } = stored(await clerk.pullTrigger(2));
  const scannedAt = new Date(terminal.clock.now()).toISOString();
  await clerk.setNetworked(true);
  await terminal.wait(2 * SECOND);
  expect(clerk.app.scanning.detail(id).get().capturedAt).toBe(scannedAt);
});

test('a late copy of a request that changed nothing does not undo what was done after it', async () => {
  const terminal = await Terminal.open();
  const [clerk, colleague] = [await terminal.onShift(), await terminal.onShift('supervisor')];
  const first = await clerk.app.drivers.addTyped({ name: 'Driver One', licenceId: 'D1' });
  const second = await clerk.app.drivers.addTyped({ name: 'Driver Two', licenceId: 'D2' });
  const { id } = await clerk.scanCar(1);
  await terminal.wait(2 * MINUTE);
  await colleague.app.drivers.assign(id, first.id);
  await terminal.wait(2 * SECOND);

  let deliverAgain;
  clerk.network.fault = (_, { deliver }) => (deliverAgain = deliver)();
  await clerk.app.drivers.assign(id, first.id);
  await terminal.wait(2 * SECOND);
  clerk.network.fault = null;
  await clerk.app.drivers.assign(id, second.id);
  await terminal.wait(2 * SECOND);
  await deliverAgain();
  expect(await terminal.records()).toContainEqual(expect.objectContaining({ id, driverId: second.id }));
});

test('a photo still goes when the last request before a sign-out failed', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  clerk.network.fault = onPath('/photos', UNAVAILABLE);
  const photoId = await clerk.photograph(await clerk.scanCar(1));
  await terminal.wait(2 * SECOND);

  clerk.network.fault = (_, { stall, drop }) => stall(5 * SECOND).then(drop);
  void clerk.app.queue.retryAll();
  await terminal.wait(SECOND);
  await clerk.app.session.signOut();
  await terminal.wait(10 * SECOND);
  clerk.network.fault = null;
  await terminal.wait(10 * MINUTE);
  expect(await terminal.photo(photoId)).not.toBeNull();
});
