import { expect, test, vinNumbered as vin } from './harness';

/** Runs in the page: files one of the app's secrets under another name. */
function misfileSecret([from, to]) {
  return new Promise((done) => {
    const opening = indexedDB.open('port-tally-secrets');
    opening.onsuccess = () => {
      const entries = opening.result.transaction('entries', 'readwrite').objectStore('entries');
      const reading = entries.get(from);
      reading.onsuccess = () => {
        entries.put(reading.result, to);
        entries.delete(from);
      };
      entries.transaction.oncomplete = () => done(null);
    };
  });
}

test.beforeEach(async ({ clerk, terminal }) => {
  await terminal.openVoyage();
  await clerk.signIn();
  await clerk.startShift();
});

test('a lost key is explained, and the tally is whole when the key returns', async ({ clerk, page }) => {
  // The server never hears of the scan, so only the device's own database can remember it.
  await page.route('**/sync', (route) => route.abort());
  await clerk.tally(vin(1));

  await page.evaluate(misfileSecret, ['device-keys', 'mislaid']);
  await clerk.open('/');
  await expect(clerk.text('The key to this device’s tally is missing')).toBeVisible();

  await page.evaluate(misfileSecret, ['mislaid', 'device-keys']);
  await clerk.open('/quay');
  await expect(clerk.text(vin(1))).toBeVisible();
});

test('a wedge scan that ends in Tab leaves a focused field as it was', async ({ clerk, page }) => {
  await clerk.press(/^Position/);
  await clerk.field('Deck').fill('4');

  const keys = await page.context().newCDPSession(page);
  const stroke = { type: 'keyDown', timestamp: Date.now() / 1000 };
  for (const key of vin(1)) await keys.send('Input.dispatchKeyEvent', { ...stroke, key, text: key });
  await keys.send('Input.dispatchKeyEvent', { ...stroke, key: 'Tab', windowsVirtualKeyCode: 9 });

  await expect.poll(() => clerk.beeps).toHaveLength(1);
  await expect(clerk.field('Deck')).toHaveValue('4');
  await expect(clerk.field('Deck')).toBeFocused();
});
