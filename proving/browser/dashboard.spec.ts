import { randomUUID } from 'node:crypto';
import { openVoyage } from '@port-tally/server/test-support/desk';
import { expect, SCREENS, test, vinNumbered } from './harness';
import { openDesk, sendPhoto, workShift } from './harness/desk';

test.use({ viewport: SCREENS.desk });

const region = (page, name) => page.getByRole('region', { name, exact: true });

test('the feed, bars, chart and operator table follow the quay with no reload', async ({
  terminal,
  clerk,
  page,
}) => {
  const voyage = await terminal.openVoyage();
  await openDesk(clerk);
  const feed = region(page, 'Live feed');
  await expect(feed).toContainText('Nothing captured yet');

  const photoId = randomUUID();
  const shift = await workShift(terminal, voyage);
  shift.scanCar(1, { photoIds: [photoId] });
  shift.scanCar(2);
  shift.scanCar(2, { confirmed: 'rescan' });
  shift.scanCar(99);
  const clocks = { sentAt: new Date().toISOString(), launchId: 'first', monotonicMs: 0 };
  await shift.send({ report: { ...clocks, batteryLevel: 0.15, queueLength: 7, refusedCount: 0 } });

  const progress = clerk.button(/Test Carrier/);
  for (const words of ['2 of 12', '10 remaining', '16%', '1 unmanifested'])
    await expect(progress).toContainText(words);
  await expect(feed.getByRole('listitem').first()).toContainText(vinNumbered(99));
  await expect(feed.getByRole('listitem').first()).toContainText('Unmanifested');
  await expect(
    page
      .getByRole('img', { name: /^Captures per hour, \d\d:00: \d/ })
      .locator('svg')
      .first(),
  ).toBeVisible();
  await expect(page.getByRole('row', { name: /Operator A/ }).getByRole('cell')).toContainText([
    'On shift',
    '4',
    '4',
    /\d\d:\d\d/,
    /just now|min ago/,
    '15%',
    '7 queued',
  ]);

  await expect(feed).toContainText('Photo not arrived yet');
  await sendPhoto(shift, photoId, page);
  await clerk.press('Photo 1');
  await expect(clerk.dialog.locator('img')).toHaveJSProperty('naturalWidth', SCREENS.desk.width);
  await expect(feed).not.toContainText('Photo not arrived yet');
  await expect(feed.getByRole('listitem')).toHaveCount(5);
});

test('pieces and tonnes have their own bars, and remaining stops at 0', async ({ terminal, clerk }) => {
  const lines = [
    { cargoType: 'breakbulk', mark: 'COIL-7', expectedQty: 40 },
    { cargoType: 'bulk', description: 'Wheat', expectedQty: 100 },
  ];
  const shift = await workShift(terminal, await terminal.openVoyage({ lines }));
  shift.scanMark('COIL-7', 43);
  shift.weigh({ grossKg: 30_020 });
  await shift.send();
  await openDesk(clerk);

  await expect(clerk.button(/Test Carrier/)).toContainText(/43 of 40Pieces0 remaining.?over by 3100%/);
  await expect(clerk.button(/Test Carrier/)).toContainText('18.02 of 100Tonnes81.98 t remaining18%');
});

test('an exception is resolved with a note, which a failed save keeps', async ({ terminal, clerk, page }) => {
  await terminal.manager.post('/trucks', { plate: 'AB 123', registryTareKg: 11_500 });
  const shift = await workShift(terminal, await terminal.openVoyage());
  const ticketId = shift.weigh();
  await shift.send();
  await openDesk(clerk);
  const exceptions = region(page, 'Reconciliation exceptions');
  await expect(exceptions).toContainText(
    'Tare 12,000 kg is 500 kg off the registry’s 11,500 kg (limit 230 kg)',
  );

  await clerk.press('Resolve');
  await clerk.press('Resolve');
  await expect(clerk.dialog).toContainText('Write a note');
  await clerk.field('Note').fill('New tipper body');
  await terminal.force(503);
  await clerk.press('Resolve');
  await expect(clerk.dialog).toContainText('briefly unavailable');
  await expect(clerk.field('Note')).toHaveValue('New tipper body');

  await terminal.force(null);
  shift.weigh({ tareKg: 13_000 });
  await shift.send();
  await expect(exceptions).toContainText('2 tickets');
  await clerk.press('Resolve');
  await expect(exceptions, 'the ticket that came meanwhile stays open').toContainText('1 ticket ·');
  const { body } = await terminal.manager.get('/exceptions?status=resolved');
  expect(body.items).toMatchObject([{ ticket: { id: ticketId }, resolution: { note: 'New tipper body' } }]);
});

test('held work counts only once it is accepted, also after being declined', async ({
  terminal,
  clerk,
  page,
}) => {
  const voyage = await terminal.openVoyage();
  const tallied = async () => (await terminal.manager.get(`/voyages/${voyage.id}`)).body.talliedUnits;
  await terminal.manager.post(`/voyages/${voyage.id}/close`, {});
  const shift = await workShift(terminal, voyage, { startedAt: Date.now() + 1 });
  shift.scanCar(1);
  await expect(shift.send()).rejects.toThrow('held');
  await openDesk(clerk);

  for (const [card, verdict, cars] of [
    ['Held work', 'Decline', 0],
    ['Declined work', 'Accept', 1],
  ]) {
    await expect(region(page, card)).toContainText('The voyage was closed');
    await clerk.press('Review');
    await expect(clerk.dialog).toContainText(vinNumbered(1));
    await clerk.press(verdict);
    await expect(region(page, card)).toBeHidden();
    expect(await tallied()).toBe(cars);
  }
});

test("the site filter narrows every card, and another site's work is read-only", async ({
  terminal,
  clerk,
  page,
}) => {
  const { server, organisation } = terminal;
  await terminal.openVoyage();
  const elsewhere = await openVoyage(
    await server.signIn(organisation, 'manager-b'),
    organisation.siteB,
    [],
    'Far Carrier',
  );
  const shift = await workShift(terminal, elsewhere, { login: 'operator-b' });
  shift.weigh({ truckPlate: 'ZZ 999' });
  await shift.send();
  await openDesk(clerk);

  await expect(region(page, 'Reconciliation exceptions')).toContainText('Plate is not in the truck registry');
  await expect(clerk.button('Resolve')).toBeHidden();
  await clerk.choose('North Quay');
  await expect(region(page, 'Live feed')).toContainText('Nothing captured yet');
  await expect(page.getByRole('main')).toContainText('Test Carrier');
  await expect(page.getByRole('main')).not.toContainText(/Far Carrier|ZZ 999|Operator B/);
});

test('figures stay on screen and are called stale while the server or the network is away', async ({
  terminal,
  clerk,
}) => {
  await terminal.openVoyage();
  await openDesk(clerk);
  await expect(clerk.text(/^Live$/)).toBeVisible();

  await terminal.force(503);
  await expect(clerk.text(/These figures are stale: last updated/)).toBeVisible();
  await expect(clerk.text(/^Live$/)).toBeHidden();
  await expect(clerk.button(/Test Carrier/)).toContainText('0 of 12');

  await terminal.force(null);
  await expect(clerk.text(/These figures are stale/)).toBeHidden();

  await clerk.setOffline(true);
  await expect(clerk.text(/These figures are stale/)).toBeVisible();
  await clerk.setOffline(false);
  await expect(clerk.text(/These figures are stale/)).toBeHidden();

  // A request that is never answered.
  await clerk.page.route(/\/dashboard/, () => undefined);
  await expect(clerk.text(/^Stale$/)).toBeVisible();
});

test('the feed polls from its cursor, and nothing polls while the tab is hidden', async ({ clerk, page }) => {
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);
  await page.clock.install();
  await openDesk(clerk);
  await page.waitForResponse(/\/events\?.*since=/);

  await setVisibility('hidden');
  await page.clock.runFor(100);
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await page.clock.runFor(60_000);
  expect(asked).toEqual([]);

  await setVisibility('visible');
  await expect.poll(() => asked.join()).toMatch(/\/events\?.*since=/);
});
