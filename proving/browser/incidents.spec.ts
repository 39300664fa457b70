import { HOUR } from '@port-tally/domain';
import { expect, linesOf, test, vinNumbered } from './harness';
import { workShift } from './harness/desk';
import { chooseCargo, enterPin, logIncident, region, startAt, typeWeights } from './harness/quay-jobs';

const VIN = vinNumbered(1);

test('acceptance check 8: an incident with no photo is refused, and kept as a draft', async ({
  terminal,
  clerk,
}) => {
  const voyage = await terminal.openVoyage({
    lines: [{ cargoType: 'breakbulk', description: 'Cocoa bags', expectedQty: 240 }],
  });
  const [bags] = await linesOf(terminal.manager, voyage);
  await startAt(clerk, 'Incident');
  await clerk.press('Save incident');
  await expect(clerk.text('An incident needs at least one photo')).toBeVisible();
  await expect(clerk.text('Scan the cargo’s label, or choose it')).toBeVisible();

  await clerk.open(`/quay/incident?lineId=${bags?.id}`);
  await clerk.field('Quantity').fill('3');
  await clerk.field('Note (optional)').fill('Torn by the sling');
  await clerk.press('Save incident');
  await expect(clerk.text('An incident needs at least one photo')).toBeVisible();
  expect((await terminal.recordsOf(voyage)).incidents ?? []).toEqual([]);

  await clerk.open('/quay/incident');
  await expect(region(clerk, 'Unfinished drafts')).toContainText('Cocoa bags');
  await clerk.press('Continue');
  await clerk.takePhoto();
  await clerk.press('Save incident');
  await expect
    .poll(async () => (await terminal.recordsOf(voyage)).incidents)
    .toMatchObject([
      { category: 'damage', manifestLineId: bags?.id, quantity: 3, note: 'Torn by the sling' },
    ]);
  await clerk.press('Incident');
  await expect(region(clerk, 'Open incidents')).toContainText('Torn by the sling');
  await expect(region(clerk, 'Unfinished drafts')).toBeHidden();
});

test('the trigger links cargo to an incident without tallying it', async ({ terminal, clerk }) => {
  await terminal.openVoyage();
  await startAt(clerk, 'Incident');
  await clerk.button('Save incident').waitFor();
  expect(await clerk.pullTrigger(vinNumbered(99))).toBe('error');
  await clerk.page.keyboard.type(`${VIN}\n`);
  await expect(region(clerk, 'Linked cargo')).toContainText(VIN);
  expect(clerk.beeps).toEqual(['error']);
  await clerk.press('Back');
  await expect(clerk.text('No scans yet this shift')).toBeVisible();
});

test('a hold alarms on a second handheld until a PIN releases it', async ({
  terminal,
  clerk,
  anotherDevice,
}) => {
  const voyage = await terminal.openVoyage();
  const incidents = async () => (await terminal.recordsOf(voyage)).incidents;
  const other = await anotherDevice();
  await other.signIn('supervisor');
  await other.startShift();
  await startAt(clerk, 'Incident');
  await logIncident(clerk, 'Hold', VIN, 'Customs');
  await expect.poll(incidents).toHaveLength(1);

  await other.press('Review');
  await expect(other.text(`On hold, do not move: ${VIN}`)).toBeVisible();
  await other.page.goBack();
  await other.button('Review').waitFor();
  expect(await other.pullTrigger(VIN)).toBe('hold');
  await other.press('Leave it');
  await other.press('Review');
  await other.press('Release hold');
  await enterPin(other);
  await expect(other.text(`Hold released: ${VIN}`)).toBeVisible();
  await other.page.goBack();
  await other.button('Review').waitFor();
  await other.tally(VIN);
  await expect
    .poll(incidents)
    .toMatchObject([{ status: 'released', releasedBy: terminal.organisation.users.supervisor.id }]);

  await clerk.press('Handover');
  await expect(clerk.text(`Hold released: ${VIN}`)).toBeVisible();
});

test('acceptance check 12: a scanned, weighed and damaged car is traced in order', async ({
  terminal,
  clerk,
  anotherDevice,
}) => {
  const voyage = await terminal.openVoyage();
  await clerk.signIn();
  await clerk.startShift();
  await clerk.tally(VIN);
  await clerk.press('Save');
  await clerk.press('Weigh');
  await clerk.field('Truck plate').fill('AB 123');
  await typeWeights(clerk, '13400', '12000');
  await chooseCargo(clerk, 'Link cargo (optional)', VIN);
  await clerk.press('Save ticket');
  await enterPin(clerk);
  await clerk.press('Done');
  await clerk.press('Back');
  await clerk.text(VIN).first().click();
  await clerk.press('Log incident');
  await clerk.takePhoto();
  await clerk.press('Save incident');
  await expect.poll(async () => (await terminal.recordsOf(voyage)).incidents).toHaveLength(1);

  const manager = await anotherDevice();
  await manager.signIn('manager');
  await manager.open('/desk/trace');
  await manager.field('VIN, plate or ticket').fill(VIN);
  await manager.press('Search');
  const movements = manager.page.getByRole('listitem').filter({ hasText: /Scanned|Weighed|Incident logged/ });
  await expect(movements).toHaveText(
    ['Scanned', 'Weighed', 'Incident logged'].map(
      (what) => new RegExp(`${what}.*Operator A · North Quay · .*Device`),
    ),
  );
});

test('a supervisor settles everything on the review list', async ({ terminal, clerk }) => {
  const voyage = await terminal.openVoyage();
  const work = await workShift(terminal, voyage, { startedAt: Date.now() - 13 * HOUR });
  const weighIn = (truckPlate: string, kg: number) =>
    work.write('weighing', { truckPlate, kg, pass: 'gross', source: 'indicator', rawFrame: '02' });
  weighIn('OLD 1', 31_000);
  work.at = Date.now() - 60_000;
  weighIn('TWICE 2', 30_000);
  weighIn('twice-2', 12_000);
  const weighingId = weighIn('AB 123', 30_000);
  work.weigh({ weighingId });
  work.weigh({ weighingId });
  work.report({ category: 'damage', scanId: work.scanCar(1), note: 'Scratched door' });
  work.scanCar(1, { holdPosition: 'Deck 6, lane 1' });
  await work.send();

  async function settle(list: string, button: string | RegExp, field: string, confirm = button) {
    await region(clerk, list).getByRole('button', { name: button }).first().click();
    if (confirm === 'Void ticket') await clerk.press(confirm);
    await clerk.field(field).fill('Checked on the quay');
    await clerk.press(confirm);
    await expect(region(clerk, list)).toBeHidden();
  }

  await startAt(clerk, 'Review', 'supervisor');
  await clerk.press('Pair as one ticket');
  await clerk.press('Make ticket');
  await settle('Open incidents', 'Close incident', 'Closing note');
  await settle('Weighings open over 12 hours', 'Void', 'Reason');
  await settle('Cars scanned twice', 'Void', 'Or in your own words', 'Void scan');
  await settle('Second tickets for one weighing', /AB 123/, 'Reason', 'Void ticket');
  await clerk.press('Done');
  await settle('Other open shifts', 'Close shift', 'Handover note');

  await expect(clerk.text('Nothing to review')).toBeVisible();
  await expect
    .poll(async () => (await terminal.manager.get(`/voyages/${voyage.id}`)).body)
    .toMatchObject({ talliedUnits: 1, talliedKg: 36_000, openShifts: [{ userName: 'Supervisor A' }] });
});
