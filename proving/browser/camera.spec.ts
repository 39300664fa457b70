import { succeeded } from '@port-tally/server/test-support/desk';
import { expect, test, vinNumbered as vin } from './harness';

const LOAD_LIST = [
  'LOAD LIST;;;;',
  'Vessel: Test Carrier;;;;',
  'Seq;VIN;Make;Model;Discharge port',
  ...[1, 2, 3, 4, 5, 6].map((serial) => `${serial};${vin(serial)};Sample;Estate;Vigo`),
  'Total;6;;;',
].join('\r\n');

test('a car on an imported load list is filmed and reaches the dashboard, as do three more scanned offline', async ({
  clerk,
  terminal,
  camera,
  anotherDevice,
}) => {
  const voyage = await terminal.openVoyage({ lines: [] });
  await succeeded(terminal.manager.post(`/voyages/${voyage.id}/manifest-import`, Buffer.from(LOAD_LIST)));
  const manager = await anotherDevice();
  await manager.signIn('manager');
  await manager.press('Open dashboard');
  const progress = manager.page.getByRole('progressbar', { name: 'Cars' });
  await expect(progress).toHaveAttribute('aria-valuenow', '0');

  await clerk.signIn();
  await clerk.startShift();
  camera.showBarcode(vin(1));
  await clerk.press('Scan');
  await expect(clerk.page.getByRole('region', { name: 'Scan result' })).toContainText(vin(1));
  await expect(progress).toHaveAttribute('aria-valuenow', '1');

  await clerk.setOffline(true);
  camera.showNothing();
  await clerk.press('Save');
  await clerk.page.getByRole('switch', { name: 'Keep the camera open' }).click();
  for (const [serial, symbology] of [
    [2, 'code128'],
    [3, 'qrcode'],
    [4, 'datamatrix'],
  ]) {
    camera.showBarcode(vin(serial), symbology);
    await expect(clerk.button(new RegExp(vin(serial)))).toContainText('Queued');
  }

  await clerk.setOffline(false);
  await expect(progress).toHaveAttribute('aria-valuenow', '4');
  expect(clerk.beeps).toEqual(Array(4).fill('success'));
  expect((await terminal.recordsOf(voyage)).scans).toMatchObject(
    [1, 2, 3, 4].map((serial) => ({ value: vin(serial), entry: 'camera' })),
  );
});

test('a scan takes six photos and no more, and a retake stores nothing', async ({
  clerk,
  terminal,
  camera,
}) => {
  const voyage = await terminal.openVoyage();
  camera.showDamage();
  await clerk.signIn();
  await clerk.startShift();
  await clerk.tally(vin(1));
  await clerk.press('Add photo');
  await clerk.press('Take photo');
  await clerk.press('Retake');
  expect(await clerk.pullTrigger(vin(2))).toBe('error');
  await clerk.press('Close');

  for (let photo = 0; photo < 6; photo++) await clerk.takePhoto();
  await expect(clerk.button('Add photo')).toBeDisabled();
  await expect(clerk.text('Synced')).toBeVisible();
  expect((await terminal.recordsOf(voyage)).scans.map((scan) => scan.photoIds.length)).toEqual([6]);
});

test.describe('with camera permission denied', () => {
  test.use({ permissions: [] });
  test('scanning by camera and photos point to the settings, and the trigger still works', async ({
    clerk,
    terminal,
    page,
  }) => {
    await terminal.openVoyage();
    await clerk.signIn();
    await clerk.startShift();
    await clerk.press('Scan');
    await expect(clerk.text('Camera access is off')).toBeVisible();
    await clerk.tally(vin(1));
    await clerk.press('Add photo');
    await expect(clerk.dialog).toContainText('site settings');
    await expect(clerk.button('Take photo')).toHaveCount(0);
    await expect(page.locator('video')).toHaveCount(0);
  });
});
