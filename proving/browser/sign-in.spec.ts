import { openVoyage, succeeded } from '@port-tally/server/test-support/desk';
import { carLines, expect, test, vinNumbered as vin } from './harness';

test('acceptance check 1: signing in lists only the user’s own sites', async ({ clerk, page }) => {
  await clerk.open('/quay');
  await expect(clerk.text(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await clerk.signIn('operator@terminal.example');
  await expect(page.getByRole('radiogroup', { name: 'Site' }).getByRole('radio')).toHaveText([/North Quay/]);
  await expect(clerk.text('No voyages open at this site — ask your manager')).toBeVisible();
  await expect(clerk.button('Start shift')).toBeDisabled();
});

test('acceptance check 9: an operator at one site is refused another site’s data', async ({
  clerk,
  terminal,
  page,
}) => {
  const { server, organisation } = terminal;
  await terminal.openVoyage();
  const managerB = await server.signIn(organisation, 'manager-b');
  const foreign = await openVoyage(managerB, organisation.siteB, carLines(99), 'Southern Star');
  const call = page.waitForRequest(/\/voyages/);
  await clerk.signIn();
  await expect(clerk.text('Test Carrier')).toBeVisible();
  await expect(clerk.text('Southern Star')).toHaveCount(0);

  const { authorization } = await (await call).allHeaders();
  const statusOf = async (path) => (await server.client().get(path, undefined, { authorization })).status;
  expect(await statusOf(`/voyages?siteId=${organisation.siteA}`)).toBe(200);
  expect(await statusOf(`/voyages?siteId=${organisation.siteB}`)).toBe(403);
  expect(await statusOf(`/manifest-lines?voyageId=${foreign.id}`)).toBe(403);
  await clerk.open('/desk');
  await expect(page).toHaveURL('/shift');
});

test('sign-in says what is wrong and keeps what was typed', async ({ clerk, terminal }) => {
  const { manager, organisation } = terminal;
  await clerk.open('/');
  await clerk.press('Sign in');
  await expect(clerk.text('Enter your password.')).toBeVisible();

  await clerk.trySignIn('operator', 'not-the-password');
  await expect(clerk.text('Wrong organisation code, username or password.')).toBeVisible();
  await expect(clerk.field('Username or e-mail')).toHaveValue('operator');

  await succeeded(manager.patch(`/users/${organisation.users.operator.id}`, { disabled: true }));
  await clerk.trySignIn('operator');
  await expect(clerk.text('This account is disabled')).toBeVisible();

  await clerk.setOffline(true);
  await clerk.trySignIn('supervisor');
  await expect(clerk.text('Your first sign-in on this device needs the network.')).toBeVisible();

  await clerk.press(/^Change the server/);
  await expect(clerk.field('Server address')).toHaveValue(terminal.server.url);
  await clerk.field('Server address').fill(terminal.server.url.replace('https', 'http'));
  await clerk.press('Save');
  await expect(clerk.dialog).toContainText('not encrypted, so it is refused');
});

test('a shift changes hands with no network, and each scan arrives under its author', async ({
  clerk,
  terminal,
}) => {
  const voyage = await terminal.openVoyage();
  const { operator, supervisor } = terminal.organisation.users;
  await clerk.signIn('supervisor');
  await clerk.press('Settings');
  await clerk.press('Sign out');
  await expect(clerk.field('Organisation code')).toHaveValue(terminal.organisation.code);
  await clerk.signIn('operator');
  await clerk.startShift();

  await clerk.setOffline(true);
  await clerk.tally(vin(1));
  await clerk.press('Save');
  await clerk.press('Settings');
  await clerk.press('Sign out');
  await expect(clerk.dialog).toContainText('1 item is still queued');
  await clerk.press('Sign out');

  await clerk.signIn('supervisor');
  await clerk.startShift();
  await expect(clerk.text('No scans yet this shift')).toBeVisible();
  await expect(clerk.text(/Ready offline · 12 lines as of \d\d:\d\d/)).toBeVisible();
  expect(await clerk.pullTrigger(vin(1))).toBe('duplicate');
  await clerk.press('Cancel');
  await clerk.tally(vin(2));

  await clerk.setOffline(false);
  const authors = async () =>
    Object.fromEntries(
      ((await terminal.recordsOf(voyage)).scans ?? []).map((scan) => [scan.value, scan.userId]),
    );
  await expect.poll(authors).toEqual({ [vin(1)]: operator.id, [vin(2)]: supervisor.id });
});

test('a second tab is told to wait, and takes over once the first is closed', async ({
  clerk,
  terminal,
  page,
  context,
}) => {
  await terminal.openVoyage();
  await clerk.signIn();
  await clerk.startShift();
  await clerk.press('Switch to night colours');
  await clerk.tally(vin(1));

  const second = await context.newPage();
  await second.goto('/quay');
  await expect(second.getByRole('alert')).toContainText('another tab');
  await page.close();
  await second.getByRole('button', { name: 'Retry' }).click();
  await expect(second.getByText(vin(1))).toBeVisible();
  await expect(second.getByRole('button', { name: 'Switch to day colours' })).toBeVisible();
});
