import { startTestServer } from '@port-tally/server/test-support';
import { backUpTo, bareMachine } from '@port-tally/server/test-support/backups';
import { vinNumbered } from '@port-tally/server/test-support/desk';
import { jpeg } from '@port-tally/server/test-support/jpeg';
import { expect, test } from 'vitest';
import { cars, DAY, MINUTE, SECOND, Terminal } from './support/terminal';

/** An embedded server, whose restore is onto a bare machine at the same address: PostgreSQL, where there is one. */
async function terminalWithBackups() {
  const [scratch, vault, replacement] = [await bareMachine(''), await bareMachine(''), await bareMachine()];
  const terminal = await Terminal.open(cars(120), { scratch });
  let backup;
  return {
    terminal,
    async backUp() {
      backup = await backUpTo(vault, terminal.server);
    },
    async restore() {
      await terminal.server.stop();
      await backup.restoreOnto(replacement);
      terminal.server = await startTestServer({
        scratch: replacement,
        port: terminal.server.port,
        clock: terminal.clock,
      });
    },
  };
}

test('after a restore from backup, handhelds send again what the server lost, and nothing doubles', async () => {
  const { terminal, backUp, restore } = await terminalWithBackups();
  const [clerk, colleague] = [await terminal.onShift(), await terminal.onShift('supervisor')];
  await clerk.scanCars(1, 10);
  await terminal.wait(2 * SECOND);
  await backUp();

  const bytes = jpeg();
  await clerk.scanCars(11, 109);
  const photoId = await colleague.photograph(await colleague.scanCar(110), bytes);
  const line = { voyageId: terminal.voyage.id, lineNo: '121', cargoType: 'vehicle', vin: vinNumbered(121) };
  await terminal.manage('post', '/manifest-lines', line);
  await terminal.wait(2 * MINUTE);
  expect(clerk.app.shifts.readiness.get().lines).toBe(121);
  await restore();
  expect(await terminal.totals()).toMatchObject({ talliedUnits: 10 });

  await terminal.wait(4 * MINUTE);
  expect([(await terminal.records()).length, await terminal.photo(photoId)]).toEqual([110, bytes]);
  for (const device of [clerk, colleague]) {
    expect([device.cars, device.status.unsynced, device.app.shifts.readiness.get().lines]).toEqual([
      110, 0, 120,
    ]);
  }
});

test('a sign-in that the restore lost keeps its work waiting until its author signs in again', async () => {
  const { terminal, backUp, restore } = await terminalWithBackups();
  await backUp();
  const clerk = await terminal.onShift();
  await clerk.scanCars(1, 5);
  await terminal.wait(2 * SECOND);
  await restore();
  await clerk.scanCar(6);
  await terminal.wait(2 * MINUTE);
  expect(clerk.app.queue.items.get()).toMatchObject([{ reason: 'author-must-sign-in' }]);

  await clerk.signIn('operator');
  await terminal.wait(2 * SECOND);
  expect([clerk.status.unsynced, (await terminal.totals()).talliedUnits]).toEqual([0, 6]);
});

test('work made since a restore waits for the work that it lost, so that the order holds', async () => {
  const { terminal, backUp, restore } = await terminalWithBackups();
  const clerk = await terminal.onShift();
  await backUp();
  const lost = await clerk.scanCar(1);
  await terminal.wait(2 * SECOND);
  await restore();
  const since = await clerk.scanCar(2);
  await terminal.wait(2 * MINUTE);
  const { items } = await terminal.manage('get', '/events');
  const recorded = items.filter(({ action }) => action === 'scan.recorded');
  expect(recorded.map(({ entityId }) => entityId)).toEqual([lost.id, since.id]);
});

test('a handheld whose date is a month ahead keeps the synced work that a restore needs', async () => {
  const { terminal, backUp, restore } = await terminalWithBackups();
  const clerk = await terminal.onShift();
  await backUp();
  await clerk.scanCars(1, 3);
  await terminal.wait(2 * SECOND);
  clerk.clockError = 30 * DAY;
  await clerk.restart();
  await terminal.wait(2 * SECOND);
  await restore();
  await terminal.wait(4 * MINUTE);
  expect((await terminal.totals()).talliedUnits).toBe(3);
});

test('a slow refusal of the old credential does not stop the work of someone who has signed in again', async () => {
  const { terminal, backUp, restore } = await terminalWithBackups();
  await backUp();
  const clerk = await terminal.onShift();
  await restore();
  await clerk.scanCar(1);
  await clerk.app.session.signOut();
  await clerk.quiet();
  clerk.network.fault = (_, { stall, deliver }) => stall(10 * SECOND).then(deliver);
  await terminal.wait(2 * SECOND);
  clerk.network.fault = null;
  await clerk.signIn('operator');
  await terminal.wait(MINUTE);
  expect((await terminal.totals()).talliedUnits).toBe(1);
});
