import { readFile } from 'node:fs/promises';
import { carLines, expect, linesOf, SCREENS, test, vinNumbered } from './harness';
import { openDesk, workShift } from './harness/desk';

test.use({ viewport: SCREENS.desk });

const rowsOf = (page, name) =>
  page
    .getByRole('table', { name })
    .getByRole('row')
    .filter({ has: page.getByRole('cell') });

test('a manager finds what is missing, over, unmanifested, held and damaged', async ({
  terminal,
  clerk,
  page,
}) => {
  const coils = { cargoType: 'breakbulk', mark: 'COIL-7', expectedQty: 40 };
  const voyage = await terminal.openVoyage({ lines: [...carLines(1, 2, 3), coils] });
  const [, , third] = await linesOf(terminal.manager, voyage);
  const shift = await workShift(terminal, voyage);
  shift.report({ category: 'damage', scanId: shift.scanCar(1), note: 'Dented door' });
  shift.report({ category: 'hold', manifestLineId: third.id, note: 'Customs' });
  shift.scanCar(99);
  shift.scanMark('COIL-7', 43);
  await shift.send();
  await openDesk(clerk);
  await clerk.press(/Test Carrier/);

  await expect(rowsOf(page, 'Missing cargo')).toContainText([vinNumbered(2), vinNumbered(3)]);
  shift.scanCar(2);
  await shift.send();
  for (const [list, words] of [
    ['Missing', vinNumbered(3)],
    ['Excess', 'COIL-7'],
    ['Unmanifested', vinNumbered(99)],
    ['Held', 'Customs'],
    ['Damaged', 'Dented door'],
  ]) {
    await clerk.choose(`${list} 1`);
    await expect(rowsOf(page, `${list} cargo`)).toHaveCount(1);
    await expect(rowsOf(page, `${list} cargo`)).toContainText(words);
  }

  await clerk.press('Trace');
  await expect(clerk.field('VIN, plate or ticket')).toHaveValue(vinNumbered(1));
  await page.goBack();
  await expect(rowsOf(page, 'Damaged cargo')).toContainText('Dented door');
});

test('a long manifest loads a page at a time and draws only the rows in view', async ({
  terminal,
  clerk,
  page,
}) => {
  const lines = carLines(...Array.from({ length: 3_000 }, (_, index) => index + 1));
  const voyage = await terminal.openVoyage({ lines });
  const cursors = new Set();
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/manifest-lines') cursors.add(searchParams.get('after'));
  });
  await openDesk(clerk, `/desk/voyages/${voyage.id}`);
  await clerk.choose('All lines');
  const rows = rowsOf(page, 'Manifest lines');

  await clerk.field('Search lines').fill('002999');
  await expect(rows).toHaveCount(1);
  await expect(rows).toContainText(vinNumbered(2_999));
  await clerk.field('Search lines').clear();

  await clerk.text(vinNumbered(1)).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(rows.filter({ hasText: /V0000[23]\d\d/ }).first()).toBeVisible({ timeout: 1_000 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(60);
  expect(cursors.size).toBeLessThanOrEqual(3);
});

test('closing warns of open shifts, and the archive keeps the totals and the export', async ({
  terminal,
  clerk,
  page,
}) => {
  const voyage = await terminal.openVoyage({ vesselName: 'Höegh / Trader' });
  const shift = await workShift(terminal, voyage);
  shift.scanCar(1);
  shift.scanCar(2);
  await shift.send();
  await openDesk(clerk, '/desk/voyages');
  await clerk.press('View');

  await clerk.press('Close voyage');
  for (const words of ['1 shift is still open', 'Operator A', '10 remaining'])
    await expect(clerk.dialog).toContainText(words);
  await page.keyboard.press('Enter');
  await page.keyboard.press('Escape');
  await expect(clerk.dialog).toBeHidden();
  expect((await terminal.manager.get(`/voyages/${voyage.id}`)).body.status, 'Enter answers no prompt').toBe(
    'open',
  );
  await clerk.choose('All lines');
  await clerk.press('Close voyage');
  await clerk.dialog.getByRole('button', { name: 'Close voyage' }).click();
  await expect(clerk.button('Reopen voyage')).toBeVisible();

  await page.getByRole('link', { name: 'Archive' }).click();
  await expect(rowsOf(page, 'Totals').getByRole('cell')).toHaveText([
    /\d{4}/,
    'North Quay',
    '1',
    '2',
    '0',
    '0 t',
    '0',
  ]);
  await clerk.field('Closed until').fill('2001-01-01');
  await expect(clerk.text('No voyage was closed in this period')).toBeVisible();
  await clerk.field('Closed until').fill('31/01');
  await clerk.field('Find a voyage').fill('trader');
  await expect(clerk.text('Write a date as 2027-01-31')).toBeVisible();
  await clerk.press('View');

  const [download] = await Promise.all([page.waitForEvent('download'), clerk.press('Export CSV')]);
  expect(download.suggestedFilename()).toBe(`tally-${voyage.voyageNo}-Höegh-Trader.csv`);
  const served = await terminal.manager.get(`/voyages/${voyage.id}/tally.csv`);
  expect(await readFile(await download.path(), 'utf8')).toBe(served.bytes.toString());
});
