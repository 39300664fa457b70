import { expect, test, vinNumbered as vin } from './harness';
import { licenceOf } from './quay-cargo';

const BANNER = 'Server unavailable — your work is saved on this device';
const SERVER_CALLS = /\/(sync|auth\/refresh)$/;

let voyage;
test.beforeEach(async ({ clerk, terminal }) => {
  voyage = await terminal.openVoyage();
  await clerk.signIn();
  await clerk.startShift();
});

test('acceptance check 4: three scans with photos queue offline, then sync and reach the dashboard', async ({
  clerk,
  terminal,
  camera,
  anotherDevice,
  page,
}) => {
  const taken = {};
  camera.showDamage();
  await clerk.setOffline(true);
  for (const serial of [1, 2, 3]) {
    await clerk.tally(vin(serial));
    await clerk.takePhoto();
    taken[vin(serial)] = await clerk.button('Photo 1').locator('img').getAttribute('src');
  }
  await clerk.press('Save');
  await expect(page.getByRole('group', { name: 'Device status' })).toContainText(/Offline.*3 queued/);
  await clerk.press('Queue: 3');
  await expect(page.getByRole('region', { name: /^Scan · / })).toHaveText(
    Array(3).fill(/1 photo to send.*No network/),
  );
  await clerk.press('Back');
  expect((await terminal.recordsOf(voyage)).scans).toBeUndefined();

  await clerk.setOffline(false);
  await expect(clerk.text(/^Synced$/)).toHaveCount(3);
  const { scans } = await terminal.recordsOf(voyage);
  expect(scans).toHaveLength(3);
  for (const { value, photoIds } of scans) {
    const { bytes } = await terminal.manager.get(`/photos/${photoIds[0]}`);
    expect(bytes.length).toBeGreaterThan(5_000);
    expect(`data:image/jpeg;base64,${bytes.toString('base64')}`).toBe(taken[value]);
  }

  const manager = await anotherDevice();
  await manager.signIn('manager');
  await manager.press('Open dashboard');
  const feed = manager.page.getByRole('region', { name: 'Live feed' });
  for (const serial of [1, 2, 3]) await expect(feed).toContainText(vin(serial));
  await expect(feed.locator('img')).toHaveCount(3);
});

test('acceptance check 11: with the server answering 503, a scan is kept and the retry banner shows', async ({
  clerk,
  terminal,
  page,
}) => {
  await terminal.force(503);
  await clerk.tally(vin(1));
  await clerk.press('Save');
  await expect(clerk.text(BANNER)).toBeVisible();
  await expect(clerk.button(new RegExp(vin(1)))).toContainText('Queued');
  const retried = page.waitForResponse(/\/sync$/);
  await clerk.press('Retry');
  expect((await retried).status()).toBe(503);

  await terminal.force(null);
  await expect(clerk.button(new RegExp(vin(1)))).toContainText('Synced');
  await expect(clerk.text(BANNER)).toHaveCount(0);
  expect((await terminal.recordsOf(voyage)).scans).toHaveLength(1);
});

test('a restart after any step loses nothing and doubles nothing', async ({ clerk, terminal, page }) => {
  const driver = page.getByRole('radio', { name: /ramp driver/i });
  await terminal.force(503);
  await clerk.setPosition('9', '1');
  await page.reload();
  await expect(clerk.button('Position: Deck 9, lane 1')).toBeVisible();

  expect(await clerk.pullTrigger(vin(1))).toBe('success');
  await clerk.open('/');
  await clerk.press(new RegExp(vin(1)));
  await clerk.pullTrigger(licenceOf('RAMP', 'DRIVER', 'T1000001'));
  await page.reload();
  await driver.click();
  await expect(driver).toBeChecked();
  await page.reload();
  await clerk.takePhoto();
  await page.reload();
  await expect(driver).toBeChecked();
  await expect(clerk.text('Photos · 1 of 6')).toBeVisible();

  await terminal.force(null);
  await page.reload();
  await expect(clerk.text('Synced')).toBeVisible();
  const cars = (await terminal.recordsOf(voyage)).scans.filter((scan) => scan.codeType === 'vin');
  expect(cars).toMatchObject([
    { holdPosition: 'Deck 9, lane 1', driverId: expect.any(String), photoIds: [expect.any(String)] },
  ]);
});

test('on a full disk there is no success beep, and the scan can be saved once there is room', async ({
  clerk,
  terminal,
  page,
}) => {
  const [database] = page.workers();
  await database.evaluate(() => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    self.freeSpace = () => (FileSystemSyncAccessHandle.prototype.write = write);
    FileSystemSyncAccessHandle.prototype.write = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  expect(await clerk.pullTrigger(vin(1))).toBe('error');
  await expect(clerk.dialog).toContainText('This scan is not saved');

  await database.evaluate(() => void self.freeSpace());
  await clerk.press('Retry');
  await expect(clerk.text('Synced')).toBeVisible();
  expect(clerk.beeps).toEqual(['error', 'success']);
  expect((await terminal.recordsOf(voyage)).scans).toMatchObject([{ value: vin(1) }]);
});

test('after five minutes of 503s a scan shows as failed, with its own Retry', async ({
  clerk,
  terminal,
  page,
}) => {
  await page.clock.install();
  await terminal.force(503);
  await page.reload();
  await clerk.button('Scan').waitFor();
  await clerk.tally(vin(1));
  await clerk.press('Save');
  await clerk.press('Queue: 1');
  const item = page.getByRole('region', { name: `Scan · ${vin(1)}` });
  await expect
    .poll(() => page.clock.fastForward(20_000).then(() => item.textContent()), { intervals: [100] })
    .toContain('Failed');

  const retried = page.waitForRequest(SERVER_CALLS);
  await item.getByRole('button', { name: 'Retry' }).click();
  await retried;
  await terminal.force(null);
  await page.clock.fastForward('05:00');
  await expect(clerk.text('Everything is synced')).toBeVisible();
});

test('a clock too wrong for a secure connection is named, and tallying goes on', async ({ clerk, page }) => {
  await page.route(SERVER_CALLS, (call) => call.abort());
  await page.clock.setSystemTime(0);
  await page.reload();
  await clerk.button('Scan').waitFor();
  await clerk.tally(vin(1));
  await expect(clerk.text('Set the clock')).toBeVisible();
});

test('with its key gone the app says so, and with the key back the work is all there', async ({
  clerk,
  terminal,
  page,
}) => {
  const renameSecret = (names) =>
    page.evaluate(async ([from, to]) => {
      const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const secrets = (await done(indexedDB.open('port-tally-secrets')))
        .transaction('entries', 'readwrite')
        .objectStore('entries');
      secrets.put(await done(secrets.get(from)), to);
      secrets.delete(from);
      await new Promise((resolve) => (secrets.transaction.oncomplete = resolve));
    }, names);
  await terminal.force(503);
  await clerk.tally(vin(1));
  await renameSecret(['device-keys', 'mislaid']);
  await clerk.open('/');
  await expect(clerk.text('The key to this device’s tally is missing')).toBeVisible();
  expect(await clerk.pullTrigger(vin(2))).toBe('error');

  await renameSecret(['mislaid', 'device-keys']);
  await clerk.press('Retry');
  await expect(clerk.button(new RegExp(vin(1)))).toContainText('Queued');
});
