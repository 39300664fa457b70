import { TEST_PASSWORD } from '@port-tally/server/test-support';
import { expect, test } from './harness';
import {
  captureWeight,
  enterPin,
  region,
  setIndicator,
  startAt,
  typeWeights,
  WHEAT,
} from './harness/quay-jobs';
import { countRenders } from './harness/renders';

test('on a bulk voyage, the Tickets tile leads to the shift’s tickets', async ({ terminal, clerk }) => {
  await terminal.openVoyage({ lines: [WHEAT] });
  await startAt(clerk, 'Tickets: 0');
  await expect(clerk.text('No tickets yet this shift')).toBeVisible();
});

test.describe('with the stand-in indicator', () => {
  test.use({ demoRoutes: true });

  test('acceptance check 5: Capture gross stays disabled until the weight is stable', async ({
    terminal,
    clerk,
  }) => {
    await terminal.openVoyage({ lines: [WHEAT] });
    await setIndicator(terminal, { kg: 30_000, stable: false });
    await startAt(clerk, 'Weigh');
    await expect(region(clerk, 'Live weight')).toContainText(/30,000 kg.*Unstable/);
    await expect(clerk.button('Capture gross')).toBeDisabled();
    await expect(clerk.text('Wait for a stable weight')).toBeVisible();

    await setIndicator(terminal, { kg: 30_000, stable: true });
    await expect(clerk.button('Capture gross')).toBeEnabled();
    await expect(region(clerk, 'Live weight')).toContainText('Stable');

    await setIndicator(terminal, { kg: 0, stable: true });
    await expect(clerk.text('The deck is empty')).toBeVisible();
    await expect(clerk.button('Capture tare')).toBeDisabled();
  });

  test('acceptance check 6: the net is 18,000 kg, and the tare is an exception on the dashboard', async ({
    terminal,
    clerk,
    anotherDevice,
  }) => {
    const voyage = await terminal.openVoyage({ lines: [WHEAT] });
    await terminal.manager.post('/trucks', { plate: 'AB 123', registryTareKg: 11_500 });
    await startAt(clerk, 'Weigh');
    await captureWeight(clerk, terminal, 'gross', 30_000);
    await captureWeight(clerk, terminal, 'tare', 12_000);
    await clerk.press('Save ticket');
    await expect(clerk.text('Enter the truck’s plate')).toBeVisible();
    await clerk.field('Truck plate').fill('ab-123');
    await expect(clerk.page.getByRole('group', { name: 'Registry tare' })).toContainText('11,500 kg');
    await clerk.press('Save ticket');
    await expect(clerk.dialog).toContainText('Net18,000 kg');
    await expect(clerk.dialog).toContainText('The tare is 500 kg from the registry’s. The limit is 230 kg.');
    await clerk.takePhoto();

    await expect
      .poll(async () => (await terminal.recordsOf(voyage)).tickets)
      .toMatchObject([
        { netKg: 18_000, source: 'indicator', status: 'confirmed', photoIds: [expect.any(String)] },
      ]);
    const manager = await anotherDevice();
    await manager.signIn('manager');
    await manager.press('Open dashboard');
    await expect(region(manager, 'Reconciliation exceptions')).toContainText(/AB-123.*500 kg.*230 kg/);
  });

  test('two passes across a restart make one ticket, and reversed weights can be swapped', async ({
    terminal,
    clerk,
  }) => {
    const voyage = await terminal.openVoyage({ lines: [WHEAT] });
    await startAt(clerk, 'Weigh');
    await captureWeight(clerk, terminal, 'gross', 14_220);
    await clerk.field('Truck plate').fill('CD 456');
    await clerk.press('Save first pass');
    await expect(clerk.text('First pass of CD 456 saved')).toBeVisible();

    await clerk.page.reload();
    await clerk.choose('CD 456');
    await captureWeight(clerk, terminal, 'tare', 38_460);
    await clerk.press('Save ticket');
    await clerk.press('Swap weights');
    await clerk.press('Save ticket');
    await expect(clerk.dialog).toContainText('Net24,240 kg');
    await clerk.press('Done');
    await expect(region(clerk, 'This shift’s tickets')).toContainText('CD 456');
    await expect(clerk.text('Open weighings')).toBeHidden();
    await expect
      .poll(() => terminal.recordsOf(voyage))
      .toMatchObject({
        weighings: [{ status: 'closed' }],
        tickets: [{ netKg: 24_240, status: 'confirmed' }],
      });
  });

  test('a gross over 80,000 kg needs a witness, and exactly 80,000 kg does not', async ({
    terminal,
    clerk,
  }) => {
    await terminal.openVoyage({ lines: [WHEAT] });
    await startAt(clerk, 'Weigh');
    await clerk.field('Truck plate').fill('AB 123');
    await captureWeight(clerk, terminal, 'tare', 20_000);
    await captureWeight(clerk, terminal, 'gross', 80_020);
    await clerk.press('Save ticket');
    await expect(clerk.dialog).toContainText(/Gross over 80,000 kg.*PIN of Supervisor A/);
    await clerk.press('Close');
    await captureWeight(clerk, terminal, 'gross', 80_000);
    await clerk.press('Save ticket');
    await expect(clerk.dialog).toContainText(/Ticket.*Net60,000 kg/);
  });

  test('a stream of 20 frames a second changes only the weight, and ends on leaving', async ({
    terminal,
    clerk,
  }) => {
    await terminal.openVoyage({ lines: [WHEAT] });
    const commits = await countRenders(clerk.page);
    await setIndicator(terminal, { kg: 10_000, stable: false });
    await startAt(clerk, 'Weigh');
    await expect(region(clerk, 'Live weight')).toContainText('Unstable');
    const changed = await clerk.page.evaluateHandle(() => {
      const texts: (string | null)[] = [];
      const everything = { subtree: true, childList: true, characterData: true, attributes: true };
      new MutationObserver((changes) =>
        texts.push(...changes.map(({ target }) => target.textContent)),
      ).observe(document.body, everything);
      return texts;
    });

    commits.length = 0;
    const tonnes = [11, 12, 13, 14, 15, 16, 17, 18];
    for (const each of tonnes) {
      await setIndicator(terminal, { kg: each * 1000, stable: false });
      await expect(region(clerk, 'Live weight')).toContainText(`${each},000 kg`);
    }
    expect(await changed.jsonValue()).toEqual(tonnes.map((each) => `${each},000 kg`));
    // The figure and the text components inside it, once for each new weight and never for a repeated frame.
    expect(commits).toHaveLength(tonnes.length);
    expect(Math.max(...commits)).toBeLessThan(8);

    const hungUp = clerk.page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/demo/indicator'),
    );
    await clerk.press('Back');
    await hungUp;
  });

  test('pairing shows the raw bytes of a wrong protocol, and is remembered', async ({ terminal, clerk }) => {
    await terminal.openVoyage({ lines: [WHEAT] });
    await setIndicator(terminal, { kg: 27_540, stable: true });
    await startAt(clerk, 'Weigh');
    await clerk.press('Pair indicator');
    await clerk.choose('Cardinal SB-200');
    await expect(region(clerk, 'Raw bytes')).toContainText(/No valid frame.*27540KG.*32 37 35 34 30/);

    await clerk.page.reload();
    await expect(clerk.page.getByRole('radio', { name: 'Cardinal SB-200' })).toBeChecked();
    await clerk.choose('Rice Lake');
    await expect(region(clerk, 'Raw bytes')).toContainText('Reading');
    await clerk.press('Done');
    await expect(clerk.button('Capture gross')).toBeEnabled();
  });

  test('an indicator that cannot be reached shows as disconnected, then comes back by itself', async ({
    terminal,
    clerk,
  }) => {
    await terminal.openVoyage({ lines: [WHEAT] });
    await setIndicator(terminal, { kg: 27_540, stable: true });
    await startAt(clerk, 'Weigh');
    await clerk.press('Pair indicator');
    await clerk.choose('Stand-in indicator');
    await clerk.setOffline(true);
    await clerk.press('Done');
    await expect(clerk.text('Indicator disconnected')).toBeVisible();
    await expect(clerk.button('Capture gross')).toBeDisabled();

    await clerk.setOffline(false);
    await expect(clerk.button('Capture gross')).toBeEnabled();
  });
});

test('acceptance check 7: a manual weight asks for a PIN, and the ticket stores the witness', async ({
  terminal,
  clerk,
}) => {
  const voyage = await terminal.openVoyage({ lines: [WHEAT] });
  await terminal.manager.post('/trucks', { plate: 'AB 123', registryTareKg: 11_500 });
  await startAt(clerk, 'Weigh');
  // A real server has no stand-in to skip the witness with.
  await expect(clerk.text('No indicator is paired')).toBeVisible();
  await clerk.field('Truck plate').fill('AB 123');
  await typeWeights(clerk, '30.000', '');
  await expect(clerk.dialog).toContainText('Enter whole kilograms');
  await clerk.field('Gross weight').fill('30000');
  await clerk.press('Use registry tare, 11,500 kg');
  await clerk.press('Use weights');
  await clerk.press('Back');
  await clerk.press('Weigh');
  await clerk.press('Save ticket');
  await expect(clerk.dialog).toContainText('AB 123 · Net 18,500 kg');
  await expect(clerk.dialog).toContainText('PIN of Supervisor A');
  await enterPin(clerk);

  await expect(clerk.dialog).toContainText('Witnessed');
  const witnessUserId = terminal.organisation.users.supervisor.id;
  await expect
    .poll(async () => (await terminal.recordsOf(voyage)).tickets)
    .toMatchObject([{ source: 'manual', netKg: 18_500, status: 'confirmed', witnessUserId }]);
});

test('each wrong PIN costs one try, and five lock that supervisor alone', async ({ terminal, clerk }) => {
  const voyage = await terminal.openVoyage({ lines: [WHEAT] });
  await terminal.manager.post('/users', {
    username: 'night',
    displayName: 'Night Supervisor',
    role: 'supervisor',
    siteIds: [voyage.siteId],
    password: TEST_PASSWORD,
    pin: '135790',
  });
  const answers: number[] = [];
  clerk.page.on('response', (reply) => reply.url().endsWith('/pin/verify') && answers.push(reply.status()));
  await startAt(clerk, 'Weigh');
  await clerk.field('Truck plate').fill('AB 123');
  await typeWeights(clerk, '30000', '12000');
  await clerk.press('Save ticket');
  await clerk.choose('Supervisor A');
  for (let tries = 0; tries < 5; tries += 1) {
    await clerk.dialog.getByLabel('PIN of Supervisor A').fill('111111');
    await clerk.button('OK').dblclick();
    await expect(clerk.dialog).toContainText('Wrong PIN');
  }
  await enterPin(clerk);

  await expect(clerk.dialog).toContainText('This PIN is locked for 15 minutes');
  await expect(clerk.button('Witness later')).toBeVisible();
  expect(answers).toEqual([401, 401, 401, 401, 401, 423]);
  expect((await terminal.recordsOf(voyage)).tickets ?? []).toEqual([]);

  await clerk.choose('Night Supervisor');
  await enterPin(clerk, '135790');
  await expect(clerk.dialog).toContainText('Witnessed');
});

test('a manual weighing made offline waits, and is witnessed later on another handheld', async ({
  terminal,
  clerk,
  anotherDevice,
}) => {
  const voyage = await terminal.openVoyage({ lines: [WHEAT] });
  const tickets = async () => (await terminal.recordsOf(voyage)).tickets;
  await startAt(clerk, 'Weigh');
  await clerk.setOffline(true);
  await clerk.field('Truck plate').fill('AB 123');
  await typeWeights(clerk, '30000', '12000');
  await clerk.press('Save ticket');
  await clerk.press('Witness later');
  await expect(clerk.dialog).toContainText('Awaiting witness');
  await clerk.setOffline(false);
  await expect.poll(tickets).toMatchObject([{ status: 'awaiting-witness', witnessUserId: null }]);

  const supervisor = await anotherDevice();
  await startAt(supervisor, 'Review', 'supervisor');
  await region(supervisor, 'Awaiting a witness').getByRole('button').click();
  await supervisor.press('Witness');
  await enterPin(supervisor);
  await expect
    .poll(tickets)
    .toMatchObject([{ status: 'confirmed', witnessUserId: terminal.organisation.users.supervisor.id }]);
});
