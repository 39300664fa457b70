import { TEST_PASSWORD, TEST_PIN } from '@port-tally/server/test-support';
import { expect, SCREENS, test } from './harness';
import { fillIn, finish, openAdmin, pressInRow, rowOf } from './harness/office';

test.use({ viewport: SCREENS.desk, permissions: ['clipboard-read', 'clipboard-write'] });

test('a manager sets PINs and disables users at their own site, and is offered nothing more', async ({
  terminal,
  clerk: manager,
  page,
}) => {
  const { server, organisation } = terminal;
  const operator = await server.signIn(organisation, 'operator');
  const tryPin = async (pin: string) =>
    (await operator.post('/pin/verify', { pin, supervisorId: organisation.users.supervisor.id })).status;
  for (let tries = 0; tries < 5; tries++) await tryPin('000000');
  await openAdmin(manager, 'Users', 'manager');

  await expect(rowOf(manager, 'Supervisor A')).toContainText('PIN locked until');
  await expect(page.getByRole('tab')).toHaveText(['Voyages', 'Trucks', 'Users', 'Devices']);
  await expect(page.getByRole('button', { name: /Add user|Password/ })).toHaveCount(0);
  await expect(rowOf(manager, /Operator B|Administrator/)).toHaveCount(2);
  await expect(rowOf(manager, /Operator B|Administrator/).getByRole('button')).toHaveCount(0);

  await pressInRow(manager, 'Supervisor A', 'PIN');
  await fillIn(manager, { 'New PIN': '12345' });
  await manager.press('Save');
  await expect(manager.dialog.getByRole('alert')).toContainText('A PIN is six digits.');
  await fillIn(manager, { 'New PIN': '071942' });
  await finish(manager);
  await expect(rowOf(manager, 'Supervisor A')).toContainText('PIN set');
  expect([await tryPin(TEST_PIN), await tryPin('071942')]).toEqual([401, 200]);
  await pressInRow(manager, 'Supervisor A', 'PIN');
  await manager.press('Remove PIN');
  await finish(manager, 'Remove PIN');
  await expect(rowOf(manager, 'Supervisor A')).toContainText('No PIN');

  await pressInRow(manager, 'Operator A', 'Edit');
  await manager.choose('Manager');
  await expect(manager.dialog.getByRole('checkbox')).toHaveAccessibleName('North Quay');
  await expect(manager.dialog.getByRole('switch')).toHaveAccessibleName('Disabled');
  await manager.dialog.getByRole('switch').click();
  await finish(manager);
  await expect(rowOf(manager, 'Operator A')).toContainText(/Manager.*Disabled/);
  expect((await operator.get('/me')).body).toMatchObject({ code: 'account_disabled' });
});

test('an administrator resets a password, and steps down only once there is another', async ({
  terminal,
  clerk: admin,
}) => {
  const signIn = async (password: string) => {
    const request = { organisationCode: terminal.organisation.code, login: 'operator', password };
    return (await terminal.server.client().post('/auth/login', request)).status;
  };
  const switchAdmin = async (row: string) => {
    await pressInRow(admin, row, 'Edit');
    await admin.dialog.getByRole('switch', { name: 'Administrator' }).click();
  };
  await openAdmin(admin, 'Users');
  await pressInRow(admin, 'Operator A', 'Password');
  await fillIn(admin, { 'New password': 'short' });
  await admin.press('Reset password');
  await expect(admin.dialog.getByRole('alert')).toContainText('Use at least 10 characters.');
  await fillIn(admin, { 'New password': 'a longer password' });
  await finish(admin, 'Reset password');
  expect([await signIn(TEST_PASSWORD), await signIn('a longer password')]).toEqual([401, 200]);

  await switchAdmin('admin · you');
  await admin.press('Save');
  await expect(admin.dialog.getByRole('alert')).toContainText('The organisation needs one administrator.');
  await admin.press('Cancel');
  await finish(admin, 'Discard');

  await switchAdmin('Manager A');
  await finish(admin);
  await switchAdmin('admin · you');
  await finish(admin);
  await expect(admin.button('Add user')).toBeHidden();
});

test('a lost handheld is revoked, and restored when found', async ({ terminal, clerk: manager }) => {
  const { server, organisation } = terminal;
  const lost = await server.signIn(organisation, 'operator');
  await openAdmin(manager, 'Devices', 'manager');

  await pressInRow(manager, 'Operator A', 'Revoke');
  await finish(manager, 'Revoke device');
  await expect(rowOf(manager, 'Operator A')).toContainText('Revoked');
  expect((await lost.get('/me')).body).toMatchObject({ code: 'device_revoked' });

  await pressInRow(manager, 'Operator A', 'Restore');
  await finish(manager, 'Restore device');
  const found = await server.signIn(organisation, 'operator', lost.deviceId);
  expect((await found.get('/me')).status).toBe(200);

  await pressInRow(manager, 'Manager A', 'Revoke');
  await manager.press('Revoke device');
  await expect(manager.dialog).toContainText('This is the device you are using.');
});

test('an API key is shown once, keeps to its sites and rights, and stops when revoked', async ({
  terminal,
  clerk: admin,
  page,
}) => {
  const { siteA, siteB } = terminal.organisation;
  await openAdmin(admin, 'API keys');
  await admin.press('Add key');
  await fillIn(admin, { Name: 'Customs broker' });
  await admin.press('Create key');
  await expect(admin.dialog.getByRole('alert')).toContainText('Choose at least one.');
  await admin.dialog.getByRole('checkbox', { name: 'North Quay' }).click();
  await admin.press('Create key');
  await admin.press('Copy key');
  await expect(admin.button('Copied')).toBeVisible();
  const secret = await page.evaluate(() => navigator.clipboard.readText());
  await expect(admin.dialog.getByRole('region', { name: 'API key' })).toHaveText(secret);
  await finish(admin, 'Done');
  await expect(rowOf(admin, 'Customs broker')).toContainText(/Read.*North Quay.*Active/);
  await expect(page.getByText(secret)).toHaveCount(0);

  const broker = terminal.server.client(secret);
  const read = async (siteId: string) => (await broker.get(`/voyages?siteId=${siteId}`)).status;
  const write = await broker.post('/trucks', { plate: 'AB 123', registryTareKg: 9_000 });
  expect([await read(siteA), await read(siteB), write.status]).toEqual([200, 403, 403]);

  await admin.press('Revoke');
  await finish(admin, 'Revoke key');
  await expect(rowOf(admin, 'Customs broker')).toContainText('Revoked');
  expect(await read(siteA)).toBe(401);
});
