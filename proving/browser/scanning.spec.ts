import { ShiftWork, succeeded } from '@port-tally/server/test-support/desk';
import { expect, linesOf, test, vinNumbered as vin } from './harness';
import { licenceOf, PIECE_LINES } from './quay-cargo';

const countsOf = async ({ manager }, voyage) =>
  (await linesOf(manager, voyage)).map((line) => line.tallied).slice(0, 4);
const totalsOf = ({ manager }, voyage) => succeeded(manager.get(`/voyages/${voyage.id}`));

test.describe('tallying cars', () => {
  let voyage;
  test.beforeEach(async ({ clerk, terminal }) => {
    voyage = await terminal.openVoyage();
    await clerk.signIn();
    await clerk.startShift();
  });

  test('acceptance check 2: a manifest VIN beeps, vibrates and raises its line’s count', async ({
    clerk,
    terminal,
  }) => {
    await clerk.setPosition('4', '12');
    await clerk.tally(vin(2));
    expect(clerk.beeps).toEqual(['success']);
    expect(clerk.vibrations).toHaveLength(1);
    await expect(clerk.text('1 of 1 car')).toBeVisible();
    await expect(clerk.text('Synced')).toBeVisible();

    const [, line] = await linesOf(terminal.manager, voyage);
    expect(await countsOf(terminal, voyage)).toEqual([0, 1, 0, 0]);
    expect((await terminal.recordsOf(voyage)).scans).toMatchObject([
      { value: vin(2), manifestLineId: line.id, holdPosition: 'Deck 4, lane 12' },
    ]);
  });

  test('acceptance check 3: a second scan of a VIN asks first, and stores nothing unless confirmed', async ({
    clerk,
    terminal,
  }) => {
    await clerk.tally(vin(1));
    expect(await clerk.pullTrigger(vin(1))).toBe('duplicate');
    await expect(clerk.dialog).toContainText(/Already tallied at \d\d:\d\d/);
    await clerk.press('Cancel');
    await clerk.tally(vin(2));
    await expect(clerk.text('Synced')).toBeVisible();
    expect((await terminal.recordsOf(voyage)).scans).toHaveLength(2);

    await clerk.pullTrigger(vin(1));
    await clerk.press('Confirm re-scan');
    await expect.poll(async () => (await terminal.recordsOf(voyage)).scans).toHaveLength(3);
    expect(await countsOf(terminal, voyage)).toEqual([1, 1, 0, 0]);
    expect(clerk.vibrations[1]).not.toEqual(clerk.vibrations[0]);
  });

  test('a car takes one trigger pull and no taps, or one tap with a driver, and screens never pile up', async ({
    clerk,
    terminal,
    page,
  }) => {
    let taps = 0;
    await page.exposeFunction('countTap', () => taps++);
    await page.evaluate(() => addEventListener('pointerdown', () => countTap(), true));
    const historyAtHome = await page.evaluate(() => history.length);

    for (const serial of [1, 2, 3, 4, 5]) await clerk.tally(vin(serial));
    expect(await clerk.pullTrigger(licenceOf('RAMP', 'DRIVER', 'T1000001'))).toBe('success');
    expect(taps).toBe(0);
    for (const serial of [6, 7, 8]) {
      await clerk.tally(vin(serial));
      await clerk.choose(/ramp driver/i);
    }

    const driven = async () =>
      ((await terminal.recordsOf(voyage)).scans ?? []).filter((scan) => scan.value && scan.driverId);
    await expect.poll(driven).toHaveLength(3);
    expect(taps).toBe(3);
    expect(await totalsOf(terminal, voyage)).toMatchObject({ talliedUnits: 8, unmanifestedCount: 0 });
    expect(JSON.stringify(await terminal.recordsOf(voyage))).not.toMatch(/T1000001|SAMPLE STREET/);
    expect(await page.evaluate(() => history.length)).toBe(historyAtHome + 1);
    await clerk.press('Save');
    await expect(clerk.text('Scans this shift')).toBeVisible();
  });

  test('a trigger pull never answers a question, and is never dropped in silence', async ({
    clerk,
    terminal,
  }) => {
    expect(await clerk.pullTrigger(vin(90))).toBe('unmanifested');
    expect(await clerk.pullTrigger(vin(90))).toBe('unmanifested');
    await clerk.tally(vin(1));
    expect(await clerk.pullTrigger(vin(1))).toBe('duplicate');
    await expect(clerk.dialog).toContainText(vin(90));
    await expect(clerk.dialog).toContainText('1 more question waits');
    await clerk.press('Record');
    await expect(clerk.dialog).toContainText('Already tallied');
    await clerk.press('Cancel');

    await clerk.press('Void');
    await clerk.field('Or in your own words').fill('Half typed');
    expect(await clerk.pullTrigger(vin(2))).toBe('error');
    await expect(clerk.text('Not tallied')).toBeVisible();
    await expect(clerk.field('Or in your own words')).toHaveValue('Half typed');
    await clerk.press('Cancel');
    await clerk.press('Save');
    await clerk.press('Settings');
    await clerk.text('Screen colours').waitFor();
    expect(await clerk.pullTrigger(vin(2))).toBe('error');
    await expect
      .poll(() => totalsOf(terminal, voyage))
      .toMatchObject({ talliedUnits: 1, unmanifestedCount: 1 });
  });

  test('a torn label is found by its ending, and a mistyped VIN is called out', async ({
    clerk,
    terminal,
  }) => {
    const search = clerk.field('VIN, mark or B/L');
    await clerk.press('Scan');
    await search.fill('0003');
    await clerk.press(new RegExp(vin(3)));
    await clerk.press('Save');

    await search.fill('XLVAB2C4OV0000044');
    await clerk.press('Tally as typed');
    await expect(clerk.dialog).toContainText('A VIN has 17 characters, and no I, O or Q.');
    await clerk.press('Cancel');
    await expect(search).toHaveValue('XLVAB2C4OV0000044');
    await search.fill('WVWZZZ1JZXW000009');
    await search.press('Enter');
    await expect(clerk.dialog).toContainText('The check digit does not match');
    await clerk.press('Record');

    await expect
      .poll(async () => (await terminal.recordsOf(voyage)).scans)
      .toMatchObject([
        { value: vin(3), entry: 'typed', unmanifested: false },
        { value: 'WVWZZZ1JZXW000009', entry: 'typed', unmanifested: true },
      ]);
  });

  test('a scan is placed, corrected and voided with a reason', async ({ clerk, terminal, page }) => {
    const result = page.getByRole('region', { name: 'Scan result' });
    await clerk.tally(vin(1));
    await clerk.setPosition('2', '7');
    await expect(result).toContainText('Deck 2, lane 7');

    await clerk.tally(vin(2));
    await clerk.press('Correct');
    await clerk.press('Lane: one more');
    await expect(clerk.button('Save')).toBeDisabled();
    await clerk.choose('Wrong position');
    await clerk.press('Save');
    await expect(result).toContainText('Deck 2, lane 8');

    await clerk.press('Void');
    await clerk.choose('Wrong cargo');
    await clerk.press('Void scan');
    await expect(result).toContainText('Voided');
    await expect.poll(async () => (await terminal.recordsOf(voyage)).corrections).toHaveLength(3);
    expect(await countsOf(terminal, voyage)).toEqual([1, 0, 0, 0]);
  });

  test('drivers also come from a badge or from typing, and are never cargo', async ({
    clerk,
    terminal,
    page,
  }) => {
    await clerk.tally(vin(1));
    await clerk.press('Add driver');
    await clerk.field('Driver’s name').fill('Typed Driver');
    expect(await clerk.pullTrigger(vin(2))).toBe('error');
    await clerk.field('Licence or badge number').fill('NL-5550001');
    await clerk.press('Save');
    await expect(page.getByRole('radio', { name: 'Typed Driver' })).toBeChecked();

    await clerk.pullTrigger('BADGE-0042');
    await clerk.press('This is a driver');
    await clerk.field('Driver’s name').fill('Badge Driver');
    await clerk.press('Save');
    await clerk.choose('Badge Driver');
    await expect(page.getByRole('radio', { name: 'Typed Driver' })).not.toBeChecked();
    expect(await clerk.pullTrigger('BADGE-0042')).toBe('success');

    await expect.poll(async () => (await terminal.recordsOf(voyage)).drivers ?? []).toHaveLength(2);
    expect(await totalsOf(terminal, voyage)).toMatchObject({ talliedUnits: 1, unmanifestedCount: 0 });
    expect(JSON.stringify(await terminal.recordsOf(voyage))).not.toMatch(/5550001|BADGE-0042/);
  });

  test('a hold placed elsewhere is announced, and its car then alarms', async ({ clerk, terminal }) => {
    const [, line] = await linesOf(terminal.manager, voyage);
    const elsewhere = new ShiftWork(
      await terminal.server.signIn(terminal.organisation, 'supervisor'),
      voyage,
      Date.now(),
    );
    elsewhere.report({ category: 'hold', manifestLineId: line.id, note: 'Customs inspection' });
    await elsewhere.send();

    await clerk.tally(vin(1));
    await expect(clerk.text(`On hold, do not move: ${vin(2)}`)).toBeVisible();
    expect(await clerk.pullTrigger(vin(2))).toBe('hold');
    await expect(clerk.dialog).toContainText('Customs inspection');
    await clerk.press('Leave it');
    await expect(clerk.text('1 of 12 cars')).toBeVisible();
  });
});

test('pieces are tallied by line and quantity, and one tap repeats a lift', async ({ clerk, terminal }) => {
  const voyage = await terminal.openVoyage({ lines: PIECE_LINES });
  await clerk.signIn();
  await clerk.startShift();
  await clerk.press(/^Pieces left/);
  await clerk.press(/Cement in big bags/);
  await clerk.field('Quantity').fill('24');
  await clerk.press('Tally');
  await clerk.press('Repeat lift of 24');
  await expect(clerk.text('48 of 75 pieces')).toBeVisible();

  await clerk.pullTrigger('nord/22');
  await clerk.field('Quantity').fill('7');
  await clerk.press(/hot rolled/);
  await expect(clerk.text('55 of 75 pieces')).toBeVisible();
  await clerk.tally('TRAFO 1');
  await expect.poll(() => countsOf(terminal, voyage)).toEqual([48, 0, 7, 1]);

  await clerk.press('Save');
  await expect(clerk.text('2 lines')).toBeVisible();
  await clerk.field('VIN, mark or B/L').fill('BL-7003');
  await expect(clerk.button(/hot rolled/)).toContainText(/0 left.*Over by 1/);
});
