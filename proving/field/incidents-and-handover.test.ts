import { vinNumbered } from '@port-tally/server/test-support/desk';
import { jpeg } from '@port-tally/server/test-support/jpeg';
import { expect, test } from 'vitest';
import { stored } from './support/device';
import { SECOND, Terminal } from './support/terminal';

test('acceptance check 8: an incident with no photo is refused, and stays a draft that the handover shows', async () => {
  const clerk = await (await Terminal.open()).onShift();
  const { incidents, shifts } = clerk.app;
  const { id } = await incidents.saveDraft({ note: 'Cracked mirror' });
  await incidents.removeDraftPhoto(id, await incidents.addDraftPhoto(id, jpeg()));
  await expect(incidents.submit(id)).rejects.toMatchObject({ code: 'photo-required' });
  expect(await clerk.storage.photos.list()).toEqual([]);
  expect(await shifts.close('')).toMatchObject({ openIncidents: [], drafts: [{ note: 'Cracked mirror' }] });
});

test('a held car alarms on every handheld that has synced, until a PIN releases it', async () => {
  const terminal = await Terminal.open();
  const [clerk, supervisor] = [await terminal.onShift(), await terminal.onShift('supervisor')];
  const [line] = supervisor.app.scanning.searchLines(vinNumbered(3));
  const hold = await supervisor.report({ category: 'hold', manifestLineId: line.id });
  await expect(supervisor.app.incidents.close(hold.id, 'Done')).rejects.toMatchObject({
    code: 'hold-needs-release',
  });
  await terminal.wait(90 * SECOND);
  const alarm = await clerk.pullTrigger(3);
  expect(alarm).toMatchObject({ kind: 'hold', hold: { id: hold.id } });
  stored(await clerk.app.scanning.confirm(alarm));
  await terminal.wait(2 * SECOND);
  expect(await terminal.records()).toMatchObject([{ flags: ['recorded-despite-hold'] }]);

  await supervisor.app.incidents.release(hold.id, terminal.pin);
  await terminal.wait(90 * SECOND);
  expect(await clerk.pullTrigger(3)).toMatchObject({ kind: 'duplicate' });
  expect(clerk.notices).toMatchObject([
    { kind: 'hold-placed', label: vinNumbered(3) },
    { kind: 'hold-released' },
  ]);
  expect(supervisor.notices).toEqual([]);
});

test('an incident on another voyage at the site names its cargo and its vessel', async () => {
  const terminal = await Terminal.open();
  const plan = { siteId: terminal.org.siteA, voyageNo: '2', vesselName: 'Other' };
  const other = await terminal.manage('post', '/voyages', plan);
  await terminal.manage('post', `/voyages/${other.id}/open`);
  const clerk = await terminal.onShift();
  await clerk.report({ category: 'damage', scanId: (await clerk.scanCar(1)).id });
  await terminal.wait(2 * SECOND);
  const supervisor = await (await terminal.handheld()).startShift('supervisor', other.id);
  const [line] = clerk.app.scanning.searchLines(vinNumbered(3));
  await clerk.report({ category: 'hold', manifestLineId: line.id });
  await terminal.wait(90 * SECOND);

  const named = [3, 1].map((serial) => ({ label: vinNumbered(serial), vesselName: 'Test Carrier' }));
  expect(supervisor.app.incidents.open.get()).toMatchObject(named);
  expect(supervisor.notices).toMatchObject([{ kind: 'hold-placed', label: vinNumbered(3) }]);
  expect((await supervisor.app.shifts.close('')).openIncidents).toMatchObject(named);
});

test('damaged pieces count and refused pieces do not, and only a supervisor closes an incident', async () => {
  const terminal = await Terminal.open([{ cargoType: 'breakbulk', mark: 'BAGS', expectedQty: 100 }]);
  const [clerk, supervisor] = [await terminal.onShift(), await terminal.onShift('supervisor')];
  const { id: scanId } = stored(await clerk.app.scanning.scan('BAGS', 'camera', 24));
  const damage = await clerk.report({ category: 'damage', scanId, quantity: 3 });
  await clerk.report({ category: 'refusal', scanId, quantity: 2 });
  expect(clerk.app.scanning.tally.get().totals.talliedPieces).toBe(22);
  await expect(clerk.app.incidents.close(damage.id, 'Rebagged')).rejects.toMatchObject({
    code: 'needs-supervisor',
  });

  await terminal.wait(90 * SECOND);
  await supervisor.app.incidents.close(damage.id, 'Rebagged');
  await terminal.wait(90 * SECOND);
  expect(clerk.app.incidents.open.get()).toMatchObject([{ category: 'refusal', label: 'BAGS' }]);
  expect(await terminal.totals()).toMatchObject({ talliedPieces: 22 });
});

test('acceptance check 10: a handover closes the shift, and the next operator sees its counts and two open incidents', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.setNetworked(false);
  for (const serial of [1, 2]) await clerk.report({ scanId: (await clerk.scanCar(serial)).id });
  await clerk.app.scanning.correct({
    scanId: (await clerk.scanCar(3)).id,
    action: 'mistake',
    reason: 'Wrong ship',
  });
  const counts = { scans: 2, vehicles: 2, voided: 1, incidents: 2, photos: 2, unsynced: 6 };
  const summary = {
    counts,
    openIncidents: [{ label: vinNumbered(2) }, { label: vinNumbered(1) }],
    shift: { status: 'closed', handoverNote: 'Ramp is wet' },
  };
  expect(await clerk.app.shifts.close('Ramp is wet')).toMatchObject(summary);
  expect([clerk.app.shifts.current.get(), clerk.app.shifts.resumable.get()]).toEqual([null, null]);
  await expect(clerk.pullTrigger(4)).rejects.toMatchObject({ code: 'no-open-shift' });

  await clerk.setNetworked(true);
  await terminal.wait(SECOND);
  const next = await terminal.handheld();
  await next.signIn('supervisor');
  await next.app.shifts.refresh();
  const [{ lastHandover }] = next.app.shifts.sites.get();
  expect(await next.app.shifts.handoverOf(lastHandover.shift.id)).toMatchObject(summary);
});

test("a dead handheld's shift is resumed on another, and its late scans still land", async () => {
  const terminal = await Terminal.open();
  const dead = await terminal.onShift();
  await dead.scanCars(1, 2);
  await terminal.wait(2 * SECOND);
  await dead.setNetworked(false);
  await dead.scanCar(3);

  const spare = await terminal.handheld();
  await expect(spare.startShift('operator')).rejects.toMatchObject({ code: 'shift-already-open' });
  await spare.app.shifts.resume(spare.app.shifts.resumable.get().shift.id);
  await spare.scanCar(4);
  expect(spare.app.scanning.scans.get().map(({ value }) => value)).toEqual([4, 2, 1].map(vinNumbered));
  await dead.setNetworked(true);
  await terminal.wait(90 * SECOND);
  expect([spare.cars, (await terminal.records('shifts')).length]).toEqual([4, 1]);
});

test('a supervisor closes a shift whose handheld is away, which hears of it and sends the rest', async () => {
  const terminal = await Terminal.open();
  const [clerk, supervisor] = [await terminal.onShift(), await terminal.onShift('supervisor')];
  await clerk.setNetworked(false);
  await clerk.scanCar(1);
  const [{ shift }] = supervisor.app.review.get().otherOpenShifts;
  await supervisor.app.shifts.closeOther(shift.id, 'Handheld left on deck');
  await terminal.wait(SECOND);
  await clerk.setNetworked(true);
  await terminal.wait(2 * SECOND);
  expect([clerk.app.shifts.current.get(), (await terminal.totals()).talliedUnits]).toEqual([null, 1]);
  expect(supervisor.app.shifts.current.get()).not.toBeNull();
});
