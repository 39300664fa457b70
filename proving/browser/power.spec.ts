import { expect, test, vinNumbered as vin } from './harness';

test.beforeEach(async ({ clerk, terminal, page }) => {
  await terminal.openVoyage();
  await page.clock.install();
  await page.addInitScript(() => {
    // React tells its developer tools of every commit, in a production build too.
    window.renders = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.renders++,
    };
    window.battery = Object.assign(new EventTarget(), { level: 0.8, charging: false });
    navigator.getBattery = async () => window.battery;
  });
  await clerk.signIn();
  await clerk.startShift();
});

test('an idle Tally Home draws nothing between syncs', async ({ clerk, page }) => {
  await clerk.tally(vin(1));
  await clerk.press('Save');
  await expect(clerk.button('Queue: 0')).toBeVisible();
  await page.mouse.move(0, 0);
  await page.clock.runFor(5_000);
  const settled = await page.evaluate(() => window.renders);
  expect(settled).toBeGreaterThan(0);

  await page.clock.runFor(30_000);
  expect(await page.evaluate(() => [window.renders, document.getAnimations().length])).toEqual([settled, 0]);
});

test('the camera stops after 30 idle seconds and on leaving, and comes back with one tap', async ({
  clerk,
  page,
}) => {
  const filmingTrack = () =>
    page.waitForFunction(() => document.querySelector('video')?.srcObject?.getTracks()[0]);
  const stateOf = (track) => track.evaluate(({ readyState }) => readyState);
  await clerk.press('Scan');
  const first = await filmingTrack();
  await page.clock.fastForward(30_000);
  await expect(clerk.text('Camera paused to save battery')).toBeVisible();
  expect(await stateOf(first)).toBe('ended');

  await clerk.press('Tap to resume');
  const second = await filmingTrack();
  expect(await stateOf(second)).toBe('live');
  await clerk.tally(vin(1));
  await expect.poll(() => stateOf(second)).toBe('ended');
});

test('below 20% the strip says when the next batch goes, and Retry all sends at once', async ({
  clerk,
  page,
}) => {
  const strip = page.getByRole('group', { name: 'Device status' });
  await expect(strip).toContainText('80%');
  await page.evaluate(() =>
    Object.assign(window.battery, { level: 0.15 }).dispatchEvent(new Event('levelchange')),
  );
  await expect(strip).toContainText(/15%.*Saving battery/);

  await clerk.tally(vin(1));
  await clerk.press('Save');
  await page.clock.runFor(60_000);
  await expect(strip).toContainText(/1 queued.*next batch at \d\d:\d\d/);
  await clerk.press('Queue: 1');
  await expect(clerk.text('It goes with the next batch')).toBeVisible();
  await clerk.press('Retry all');
  await expect(clerk.text('Everything is synced')).toBeVisible();
});
