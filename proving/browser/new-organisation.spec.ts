import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { TEST_PASSWORD, TEST_PIN } from '@port-tally/server/test-support';
import { makeScratch } from '@port-tally/server/test-support/scratch';
import { COMMAND, spawnServer } from '../support/command';
import { expect, SCREENS, test, vinNumbered } from './harness';
import { fillIn, finish, openSection, pickCsv, rowOf } from './harness/office';
import type { Terminal } from './harness/terminal';

const CREATE =
  'create-organisation --code harbour --name Harbour --site Eastquay --timezone Europe/Amsterdam --admin chief';

test.use({
  viewport: SCREENS.desk,
  // The shipped commands on an empty folder. The test is given no API client, so it can use only screens.
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async terminal({}, use) {
    const scratch = await makeScratch();
    const env = { ...process.env, ...scratch.env, PORT_TALLY_LOG_LEVEL: 'error' };
    execFileSync(process.execPath, [COMMAND, ...CREATE.split(' ')], { env, input: TEST_PASSWORD });
    const server = await spawnServer(env);
    await use({ server: { url: server.url }, organisation: { code: 'harbour' } } as Terminal);
    await server.stop();
    await scratch.remove();
  },
});

test('a new organisation goes from nothing to an exported tally by screens alone', async ({
  clerk: manager,
  anotherDevice,
  page,
}) => {
  const vins = [1, 2, 3, 4, 5].map(vinNumbered);
  const [loaded, missing] = [vins.slice(0, 3), vins.slice(3)];

  await test.step('the empty screens lead to the first users', async () => {
    await manager.signIn('chief');
    await manager.press('Open dashboard');
    await manager.press('Add a voyage');
    await expect(manager.text('Nobody can tally yet')).toBeVisible();
    await manager.press('Add user');
    await fillIn(manager, { Name: 'Ramp Clerk', Username: 'ramp', Password: TEST_PASSWORD });
    await finish(manager);
    await expect(manager.text('Nobody can tally yet')).toBeHidden();

    await openSection(manager, 'Users');
    await manager.press('Add user');
    await manager.choose('Supervisor');
    await fillIn(manager, {
      Name: 'Deck Foreman',
      Username: 'deck',
      Password: TEST_PASSWORD,
      'PIN (optional)': TEST_PIN,
    });
    await finish(manager);
    await expect(rowOf(manager, 'Deck Foreman')).toContainText(/Supervisor.*Eastquay.*PIN set/);
  });

  await test.step('a truck', async () => {
    await openSection(manager, 'Trucks');
    await manager.press('Add truck');
    await fillIn(manager, { Plate: 'BR-63-PV', 'Registry tare': '11 500' });
    await finish(manager);
    await expect(rowOf(manager, 'BR-63-PV')).toContainText('11,500 kg');
  });

  await test.step('a voyage and its manifest', async () => {
    await openSection(manager, 'Voyages');
    await manager.press('Add voyage');
    await fillIn(manager, { Vessel: 'Morning Tern', 'Voyage number': 'MT/014' });
    await finish(manager);
    await pickCsv(manager, ['VIN,Model', ...vins.map((vin) => `${vin},Hatchback`)]);
    await expect(manager.dialog.getByLabel('Added: 5')).toBeVisible();
    await finish(manager, 'Import');
    await manager.press('Open voyage');
    await finish(manager, 'Open voyage');
  });

  await test.step('the new clerk works a shift', async () => {
    const clerk = await anotherDevice();
    await clerk.signIn('ramp');
    await clerk.startShift();
    for (const vin of loaded) await clerk.tally(vin);
    await clerk.press('Save');
    await clerk.press('Handover');
    await clerk.press('End shift');
    await finish(clerk, 'End shift');
    await expect(clerk.text('Shift closed')).toBeVisible();
  });

  await test.step('the manager finds the missing cars', async () => {
    await page.getByRole('link', { name: 'Dashboard' }).click();
    await page.getByRole('button', { name: /^Morning Tern/ }).click();
    await manager.choose('Missing 2');
    await expect(rowOf(manager, 'Hatchback')).toContainText(missing);
  });

  await test.step('closes the voyage and exports its tally', async () => {
    await manager.press('Close voyage');
    await expect(manager.dialog).not.toContainText('still open');
    await finish(manager, 'Close voyage');
    await expect(manager.button('Reopen voyage')).toBeVisible();

    const download = page.waitForEvent('download');
    await manager.press('Export CSV');
    const rows = (await readFile(await (await download).path(), 'utf8')).split('\n');
    const isMissing = (vin: string) =>
      rows
        .find((row) => row.includes(vin))
        ?.toLowerCase()
        .includes('missing');
    expect(vins.map(isMissing)).toEqual([false, false, false, true, true]);
  });
});
