import { setLicence } from '@port-tally/server/services/provisioning';
import { vinNumbered } from '@port-tally/server/test-support/desk';
import { expect, test } from 'vitest';
import { everythingStored } from './support/storage-probes';
import { cars, DAY, MINUTE, SECOND, Terminal } from './support/terminal';

/** The operator scans 50 cars offline and hands the device to the supervisor, who scans 10 more. */
async function handedOverOffline(terminal) {
  const device = await terminal.handheld();
  await device.signIn('supervisor');
  await device.app.session.signOut();
  await device.startShift('operator');
  await device.setNetworked(false);
  await device.scanCars(1, 49);
  const photoId = await device.photograph(await device.scanCar(50));
  await device.app.shifts.close('Deck 5 is full');
  await device.app.session.signOut();
  await device.signIn('supervisor');
  await device.app.shifts.start(terminal.voyage.id);
  await device.scanCars(51, 60);
  return { device, photoId };
}

test('a handheld has one name on its own screen, in Admin and in the trace', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.scanCar(1);
  await terminal.wait(2 * SECOND);
  const { deviceId, deviceName } = clerk.app.session.settings.get();
  const { items } = await terminal.manage('get', '/devices');
  expect(items.find(({ id }) => id === deviceId).ticketPrefix).toBe(deviceName);
  const { events } = await terminal.manage('get', `/trace?query=${vinNumbered(1)}`);
  expect(events).toMatchObject([{ context: { deviceName } }]);
});

async function acceptAllHeld(terminal) {
  const { items } = await terminal.manage('get', '/held-work');
  const writeIds = items.flatMap(({ writes }) => writes.map(({ writeId }) => writeId));
  await terminal.manage('post', '/held-work/accept', { writeIds });
}

test("the last operator's work goes first and under their name, whoever holds the device", async () => {
  const terminal = await Terminal.open(cars(60));
  const { device, photoId } = await handedOverOffline(terminal);
  expect(await device.pullTrigger(7)).toMatchObject({ kind: 'duplicate' });
  expect(device.app.queue.items.get()[0]).toMatchObject({ label: vinNumbered(1), authorName: 'Operator A' });
  await device.setNetworked(true);
  await terminal.wait(2 * SECOND);

  const { operator, supervisor } = terminal.org.users;
  const { items } = await terminal.manage('get', '/events?limit=1000');
  const authors = items.filter(({ action }) => action === 'scan.recorded').map(({ userId }) => userId);
  expect(authors).toEqual([...Array(50).fill(operator.id), ...Array(10).fill(supervisor.id)]);
  expect(await terminal.photo(photoId)).not.toBeNull();
  expect(device.status.unsynced).toBe(0);
});

test("a disabled operator's work is held uncounted until a manager accepts it, and they cannot sign in offline", async () => {
  const terminal = await Terminal.open(cars(60));
  const { device, photoId } = await handedOverOffline(terminal);
  await terminal.manage('patch', `/users/${terminal.org.users.operator.id}`, { disabled: true });
  await device.setNetworked(true);
  await terminal.wait(2 * SECOND);
  expect(device.status).toMatchObject({ unsynced: 0, held: 51 });
  expect([device.cars, (await terminal.totals()).talliedUnits]).toEqual([10, 10]);

  await acceptAllHeld(terminal);
  await terminal.wait(90 * SECOND);
  expect([device.cars, (await terminal.totals()).talliedUnits, device.status.held]).toEqual([60, 60, 0]);
  expect(await terminal.photo(photoId)).not.toBeNull();

  await device.setNetworked(false);
  await device.app.session.signOut();
  await expect(device.signIn('operator')).rejects.toMatchObject({ code: 'first-sign-in-needs-network' });
});

test('a clerk disabled in mid-shift is signed out, and what they had captured still reaches the server', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.scanCars(1, 3);
  await terminal.manage('patch', `/users/${terminal.org.users.operator.id}`, { disabled: true });
  await terminal.wait(2 * SECOND);
  expect(clerk.app.session.state.get()).toEqual({ status: 'signed-out', endedBy: 'account_disabled' });
  expect(clerk.status).toMatchObject({ unsynced: 0, held: 3 });
});

test('work is sent while nobody is signed in, and then the device falls silent', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.setNetworked(false);
  await clerk.photograph(await clerk.scanCar(1));
  await clerk.app.session.signOut();
  await clerk.restart();
  await clerk.setNetworked(true);
  await terminal.wait(2 * SECOND);
  expect([clerk.status.unsynced, (await terminal.totals()).talliedUnits, terminal.clock.timerCount]).toEqual([
    0, 1, 0,
  ]);
});

test('the next user sees nothing of a site that is not theirs', async () => {
  const terminal = await Terminal.open();
  const device = await terminal.onShift();
  const { shifts, scanning, queue, session, photos } = device.app;
  const { shift } = shifts.current.get();
  const scan = await device.scanCar(1);
  const photoId = await device.photograph(scan);
  await session.signOut();
  await device.signIn('supervisor-b');

  expect(shifts.sites.get()).toMatchObject([{ name: 'South Quay', openVoyages: [], lastHandover: null }]);
  expect([
    shifts.current.get(),
    shifts.resumable.get(),
    scanning.detail(scan.id).get(),
    await photos.read(photoId),
  ]).toEqual([null, null, null, null]);
  expect([scanning.scans.get(), scanning.searchLines('')]).toEqual([[], []]);
  expect(queue.items.get()).toMatchObject([{ label: '', authorName: null }]);
  await expect(shifts.handoverOf(shift.id)).rejects.toMatchObject({ code: 'unknown-record' });
  await expect(shifts.start(terminal.voyage.id)).rejects.toMatchObject({ code: 'site-not-assigned' });
});

test('a clerk moved to another site loses sight of the old one at the next sync', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.scanCar(1);
  await terminal.manage('patch', `/users/${terminal.org.users.operator.id}`, {
    siteIds: [terminal.org.siteB],
  });
  await terminal.wait(2 * SECOND);
  expect([clerk.app.shifts.current.get(), clerk.app.scanning.scans.get(), clerk.status.held]).toEqual([
    null,
    [],
    1,
  ]);
});

test('a revoked device sends what it holds, and keeps nothing else', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.photograph(await clerk.scanCar(1));
  await terminal.wait(2 * SECOND);
  const photoId = await clerk.photograph(await clerk.scanCar(2));
  await terminal.manage('patch', `/devices/${clerk.app.session.settings.get().deviceId}`, { revoked: true });
  await terminal.wait(2 * SECOND);

  expect(clerk.app.session.state.get()).toEqual({ status: 'signed-out', endedBy: 'device_revoked' });
  expect(await everythingStored(clerk.storage)).not.toMatch(
    new RegExp(`${vinNumbered(1)}|${vinNumbered(3)}`),
  );
  expect(await clerk.storage.photos.list()).toEqual([photoId]);
  await acceptAllHeld(terminal);
  expect(await terminal.totals()).toMatchObject({ talliedUnits: 2 });
  expect(await terminal.photo(photoId)).not.toBeNull();
});

test('work on a voyage that closed meanwhile lands as late, and no new shift starts once the device knows', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.setNetworked(false);
  await terminal.wait(MINUTE);
  await terminal.manage('post', `/voyages/${terminal.voyage.id}/close`, { despiteOpenShifts: true });
  await clerk.scanCar(1);
  await clerk.app.shifts.close('');
  await clerk.setNetworked(true);
  await expect(clerk.app.shifts.start(terminal.voyage.id)).rejects.toMatchObject({ code: 'voyage-closed' });
  expect(await terminal.records()).toMatchObject([{ flags: ['late'] }]);
});

test('no shift starts at a site whose licence the device knows to have lapsed', async () => {
  const terminal = await Terminal.open();
  const { org, server } = terminal;
  await terminal.manage('patch', `/users/${org.users.operator.id}`, { siteIds: [org.siteA, org.siteB] });
  const clerk = await terminal.onShift();
  await setLicence(server.context, org.orgId, org.siteA, false);
  await clerk.app.shifts.close('');
  await terminal.wait(SECOND);
  await clerk.setNetworked(false);
  await expect(clerk.app.shifts.start(terminal.voyage.id)).rejects.toMatchObject({
    code: 'licence-inactive',
  });
});

test('the credentials of someone long gone are dropped, unless they still have work on the device', async () => {
  const terminal = await Terminal.open();
  const device = await terminal.handheld();
  await device.signIn('operator-b');
  await device.app.session.signOut();
  await device.startShift('operator');
  await device.setNetworked(false);
  await device.scanCar(1);
  await device.app.session.signOut();
  await terminal.wait(30 * DAY);
  await device.setNetworked(true);
  await device.signIn('supervisor');
  await terminal.wait(2 * MINUTE);
  expect(await terminal.totals()).toMatchObject({ talliedUnits: 1 });

  await device.setNetworked(false);
  await device.app.session.signOut();
  await expect(device.signIn('operator')).rejects.toMatchObject({ code: 'offline-sign-in-expired' });
  await expect(device.signIn('operator-b')).rejects.toMatchObject({ code: 'first-sign-in-needs-network' });
});

test.each([
  ['while idle', (device, terminal) => terminal.wait(90 * SECOND)],
  [
    'at a sign-in',
    (device) =>
      device.app.session
        .signOut()
        .then(() => device.signIn('supervisor'))
        .catch(() => device.quiet()),
  ],
])('a device that learns %s that it is revoked clears its cache', async (_, learn) => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await terminal.manage('patch', `/devices/${clerk.app.session.settings.get().deviceId}`, { revoked: true });
  expect(await everythingStored(clerk.storage)).toContain(vinNumbered(1));
  await learn(clerk, terminal);
  expect(await everythingStored(clerk.storage)).not.toContain(vinNumbered(1));
});

test('a password reset ends the sign-in and the old password offline, and unsent work still counts', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await terminal.wait(MINUTE);
  await clerk.scanCar(1);
  await terminal.manage('put', `/users/${terminal.org.users.operator.id}/password`, {
    password: 'a-brand-new-password',
  });
  await terminal.wait(2 * SECOND);
  expect([clerk.app.session.state.get().status, (await terminal.totals()).talliedUnits]).toEqual([
    'signed-out',
    1,
  ]);
  await clerk.setNetworked(false);
  await expect(clerk.signIn('operator')).rejects.toMatchObject({ code: 'first-sign-in-needs-network' });
});
