import { expect, test } from 'vitest';
import { MINUTE, SECOND, Terminal } from './support/terminal';

async function acceptHeldWork(terminal) {
  const { items } = await terminal.manage('get', '/held-work');
  const writeIds = items.flatMap(({ writes }) => writes.map(({ writeId }) => writeId));
  expect(await terminal.manage('post', '/held-work/accept', { writeIds })).toMatchObject({ stillHeld: [] });
}

/** Sends the handheld's queue while its clerk is moved to the other site, so that all of it is held. */
async function sendWhileMovedAway(terminal, device, login) {
  const { users, siteA, siteB } = terminal.org;
  await terminal.manage('patch', `/users/${users[login].id}`, { siteIds: [siteB] });
  await device.setNetworked(true);
  await device.app.queue.sendQueued();
  await terminal.manage('patch', `/users/${users[login].id}`, { siteIds: [siteA] });
}

test('a void made below deck after a supervisor closed the shift waits for a manager, and is not refused', async () => {
  const terminal = await Terminal.open();
  const [clerk, supervisor] = [await terminal.onShift(), await terminal.onShift('supervisor')];
  const { id: scanId, shiftId } = await clerk.scanCar(1);
  await clerk.setNetworked(false);
  await supervisor.app.shifts.closeOther(shiftId, 'No answer on the radio');
  await terminal.wait(MINUTE);
  await clerk.app.scanning.correct({ scanId, action: 'taken-off', reason: 'Driven off again' });
  await clerk.setNetworked(true);
  await terminal.wait(2 * SECOND);
  expect(clerk.app.queue.items.get()).toMatchObject([{ state: 'held', code: 'shift_closed' }]);

  await acceptHeldWork(terminal);
  await terminal.wait(2 * MINUTE);
  expect([(await terminal.totals()).talliedUnits, clerk.app.queue.items.get()]).toEqual([0, []]);
});

test('closing a hold waits with its held release, and both leave the queue once they are accepted', async () => {
  const terminal = await Terminal.open();
  const supervisor = await terminal.onShift('supervisor');
  const { id } = await supervisor.report({ category: 'hold', scanId: (await supervisor.scanCar(1)).id });
  await terminal.wait(2 * SECOND);
  await supervisor.app.incidents.release(id, terminal.pin);
  await supervisor.app.incidents.close(id, 'Customs cleared');
  await sendWhileMovedAway(terminal, supervisor, 'supervisor');
  expect(supervisor.status).toMatchObject({ held: 1, refused: 0 });

  await acceptHeldWork(terminal);
  await terminal.wait(2 * MINUTE);
  expect(await terminal.records('incidents')).toMatchObject([{ status: 'closed' }]);
  expect(supervisor.app.queue.items.get()).toEqual([]);
});

test("reading a voyage afresh drops another voyage's weighing that was voided meanwhile", async () => {
  const terminal = await Terminal.open();
  const other = await terminal.manage('post', '/voyages', {
    siteId: terminal.org.siteA,
    voyageNo: '2',
    vesselName: 'Other',
  });
  await terminal.manage('post', `/voyages/${other.id}/open`);
  const weighman = await (await terminal.handheld()).startShift('supervisor', other.id);
  const { id } = await weighman.app.weighbridge.saveFirstPass({
    truckPlate: 'AB 123',
    pass: 'tare',
    kg: 12_000,
    rawFrame: '02',
  });
  await terminal.wait(2 * SECOND);
  const clerk = await terminal.onShift();
  expect(clerk.app.weighbridge.openWeighings.get()).toMatchObject([{ id }]);

  await clerk.setNetworked(false);
  await clerk.photograph(await clerk.scanCar(1));
  await weighman.app.weighbridge.voidWeighing(id, 'Left empty');
  await terminal.wait(2 * SECOND);
  await sendWhileMovedAway(terminal, clerk, 'operator');
  await clerk.app.shifts.refresh();
  await terminal.wait(4 * MINUTE);
  expect([clerk.app.shifts.current.get()?.shift.status, clerk.app.weighbridge.openWeighings.get()]).toEqual([
    'open',
    [],
  ]);
});
