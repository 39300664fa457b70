import { HOUR } from '@port-tally/domain';
import { succeeded } from '@port-tally/server/test-support/desk';
import { carLines, expect, linesOf, SCREENS, test, vinNumbered } from './harness';
import { workShift } from './harness/desk';
import { fillIn, finish, openAdmin, pickCsv, pressInRow, rowOf } from './harness/office';

test.use({ viewport: SCREENS.desk });

test('a refused import names its rows, and a re-import is previewed before it is stored', async ({
  terminal,
  clerk: manager,
}) => {
  const voyage = await terminal.openVoyage({ lines: carLines(1, 2, 3) });
  const work = await workShift(terminal, voyage, { startedAt: Date.now() - HOUR });
  work.scanCar(3);
  await work.send();
  const before = await linesOf(terminal.manager, voyage);
  const part = (name: string) => manager.dialog.getByRole('table', { name });
  await openAdmin(manager, 'Voyages');
  await manager.press('Manifest');

  await pickCsv(manager, [
    'VIN,Model',
    `${vinNumbered(1)},Hatchback`,
    `${vinNumbered(2).slice(1)},Hatchback`,
  ]);
  await expect(manager.dialog).toContainText('Nothing was imported');
  await expect(part('Errors')).toContainText(/Row 3.*16 characters/);
  await expect(manager.dialog.getByRole('button', { name: 'Import' })).toBeHidden();

  const badCheckDigit = '1M8GDM9A1KP042788';
  const revision = [
    'VIN,Model',
    `${vinNumbered(1)},Hatchback`,
    `${vinNumbered(2)},Estate`,
    `${badCheckDigit},Van`,
  ];
  await pickCsv(manager, revision, 'Choose a file');
  await expect(part('Added')).toContainText(badCheckDigit);
  await expect(part('Warnings')).toContainText(/Row 4.*check/);
  await expect(part('Changed')).toContainText('Description: Hatchback → Estate');
  await expect(part('Removed')).toContainText(new RegExp(`${vinNumbered(3)}.*1 tallied`));
  expect(await linesOf(terminal.manager, voyage)).toEqual(before);

  const [lateLine] = carLines(9);
  await succeeded(
    terminal.manager.post('/manifest-lines', { ...lateLine, voyageId: voyage.id, lineNo: '9' }),
  );
  await manager.press('Import, remove 1');
  await expect(manager.dialog).toContainText('The manifest changed meanwhile');
  await expect(part('Removed')).toContainText(vinNumbered(9));
  await finish(manager, 'Import, remove 2');
  await expect(rowOf(manager, vinNumbered(2))).toContainText('Estate');
  await expect(rowOf(manager, vinNumbered(3))).toContainText('Withdrawn');

  await pickCsv(manager, revision);
  await expect(manager.dialog).toContainText('The manifest already matches this file');
});

test('a voyage and its lines are edited by hand, with errors in plain words', async ({
  terminal,
  clerk: manager,
}) => {
  await terminal.openVoyage({ lines: carLines(...Array.from({ length: 250 }, (_, index) => index + 1)) });
  await openAdmin(manager, 'Voyages');
  await manager.press('Edit');
  await fillIn(manager, { Vessel: ' ', 'Expected cars': '2,5', 'Expected pieces': 'many' });
  await manager.press('Save');
  await expect(manager.dialog.getByRole('alert')).toContainText([
    'Fill this in.',
    'Type a whole number.',
    'Type a number',
  ]);
  await fillIn(manager, {
    Vessel: 'Amber Plover',
    'Expected cars': '',
    'Expected pieces': '1.200',
    'Expected bulk': '5.000,5',
  });
  await manager.choose('Discharging');
  await finish(manager);
  await expect(rowOf(manager, 'Amber Plover')).toContainText(
    /Discharging.*250 cars · 1,200 pieces · 5,000.5/,
  );

  await manager.press('Manifest');
  await manager.press('Add line');
  await fillIn(manager, { 'Line number': '251', VIN: 'TOO-SHORT' });
  await manager.press('Save');
  await expect(manager.dialog.getByRole('alert')).toContainText('A VIN has 17 letters and digits');
  await manager.choose('Break-bulk');
  await fillIn(manager, { Description: 'Steel coils', Quantity: '40' });
  await finish(manager);

  await manager.page.getByLabel(/^Search by VIN/).fill('coils');
  await pressInRow(manager, 'Steel coils', 'Edit');
  await fillIn(manager, { Quantity: '44' });
  await finish(manager);
  await expect(rowOf(manager, 'Steel coils')).toContainText('44');
  await pressInRow(manager, 'Steel coils', 'Withdraw');
  await finish(manager, 'Withdraw line');
  await expect(rowOf(manager, 'Steel coils')).toContainText('Withdrawn');
  await pressInRow(manager, 'Steel coils', 'Restore');
  await finish(manager, 'Restore line');
  await expect(rowOf(manager, 'Steel coils')).toContainText(/44.*Not tallied/);
});

test('a failed save is shown and keeps what was typed, and leaving asks first', async ({
  terminal,
  clerk: manager,
  page,
}) => {
  await succeeded(terminal.manager.post('/trucks', { plate: 'AB 123', registryTareKg: 9_000 }));
  await openAdmin(manager, 'Trucks');
  await page.setViewportSize(SCREENS.handheld);
  await manager.press('Add truck');
  await fillIn(manager, { Plate: 'ab-123', 'Registry tare': '11,500 kg' });

  await terminal.force(503);
  await manager.press('Save');
  await expect(manager.dialog.getByText('The server is briefly unavailable.')).toBeInViewport();
  await terminal.force(null);

  await manager.press('Cancel');
  await manager.press('Keep editing');
  await page.evaluate(() => history.back());
  await manager.press('Keep editing');
  await expect(manager.field('Registry tare')).toHaveValue('11,500 kg');

  await manager.press('Save');
  await expect(manager.dialog.getByRole('alert')).toContainText('This plate is in the registry already.');
  await expect(manager.field('Plate')).toBeFocused();
  await fillIn(manager, { Plate: 'AB-124' });
  await finish(manager);
  await expect(rowOf(manager, ' kg')).toContainText([/AB 123.*9,000 kg/, /AB-124.*11,500 kg/]);
});

test('saving again after a lost reply adds the line once', async ({ terminal, clerk: manager, page }) => {
  const voyage = await terminal.openVoyage({ lines: carLines(1) });
  await openAdmin(manager, 'Voyages');
  await manager.press('Manifest');
  await manager.press('Add line');
  await manager.choose('Bulk');
  await fillIn(manager, { 'Line number': '2', Description: 'Wheat', Quantity: '12,5' });
  await page.route('**/manifest-lines/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await manager.press('Save');
  await expect(manager.dialog).toContainText('The server cannot be reached');
  await fillIn(manager, { Description: 'Milling wheat' });
  await finish(manager);
  expect(await linesOf(terminal.manager, voyage)).toMatchObject([
    { lineNo: '1' },
    { description: 'Milling wheat', expectedQty: 12.5 },
  ]);
});
