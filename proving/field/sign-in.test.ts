import { setLicence } from '@port-tally/server/services/provisioning';
import { seedOrganisation, TEST_PASSWORD } from '@port-tally/server/test-support';
import { identitySchema } from '@port-tally/domain';
import { expect, test } from 'vitest';
import { storageInMemory } from '../support/handheld-storage';
import { LOST_REPLY, onPath, UNAVAILABLE } from './support/faulty-network';
import { ProbedStorage } from './support/storage-probes';
import { DAY, HOUR, MINUTE, SECOND, Terminal } from './support/terminal';

const refusedAs = (attempt, code) => expect(attempt).rejects.toMatchObject({ code });

async function knownOffline(terminal) {
  const device = await terminal.handheld();
  await device.signIn('operator');
  await device.app.shifts.refresh();
  await device.app.session.signOut();
  await device.quiet();
  await device.setNetworked(false);
  return device;
}

test("acceptance check 1: a sign-in lists only the user's own sites", async () => {
  const terminal = await Terminal.open();
  const device = await terminal.handheld();
  await device.signIn('Operator@terminal.example');
  await device.app.shifts.refresh();
  expect(device.app.shifts.sites.get()).toMatchObject([
    { name: 'North Quay', known: true, openVoyages: [{ id: terminal.voyage.id }] },
  ]);
});

test("the server's three refusals are told apart, and a wrong password is sent once", async () => {
  const terminal = await Terminal.open();
  const { org, server } = terminal;
  const device = await terminal.handheld();
  await refusedAs(device.signIn('operator', 'wrong'), 'bad-credentials');
  expect(device.network.requests).toHaveLength(1);
  await terminal.manage('patch', `/users/${org.users.operator.id}`, { disabled: true });
  await refusedAs(device.signIn('operator'), 'account-disabled');
  await setLicence(server.context, org.orgId, org.siteB, false);
  await refusedAs(device.signIn('operator-b'), 'licence-inactive');
});

test('a manager signs in, restarts and reads the server with no database', async () => {
  const terminal = await Terminal.open();
  const probe = new ProbedStorage(storageInMemory());
  const desk = await terminal.handheld(probe.storage);
  await desk.signIn('manager');
  await desk.restart();
  await desk.app.shifts.refresh();
  expect(desk.app.shifts.sites.get()).toMatchObject([{ openVoyages: [{ id: terminal.voyage.id }] }]);
  await expect(desk.app.client.requestBytes({ path: `/photos/${terminal.voyage.id}` })).rejects.toMatchObject(
    { kind: 'refused', code: 'not_found' },
  );
  expect([probe.opened, terminal.clock.timerCount]).toEqual([0, 0]);
});

test('five calls that meet an expired token share one renewal', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  const stale = clerk.network.to('/me')[0].token;
  const expired = { status: 401, data: JSON.stringify({ code: 'not_signed_in', message: 'Expired.' }) };
  await terminal.wait(2 * SECOND);
  clerk.network.fault = async ({ token }, { deliver }) => (token === stale ? expired : deliver());
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => clerk.app.client.request({ path: '/me', reply: identitySchema })),
  );
  expect(replies.map(({ user }) => user.username)).toEqual(Array(5).fill('operator'));
  expect(clerk.network.to('/auth/refresh')).toHaveLength(1);
});

test('hours of lost renewal replies never end a sign-in', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  clerk.network.fault = onPath('/auth/refresh', LOST_REPLY);
  await terminal.wait(3 * HOUR);
  expect(clerk.network.to('/auth/refresh').length).toBeGreaterThan(1);
  await clerk.scanCar(1);
  clerk.network.fault = null;
  await terminal.wait(3 * MINUTE);
  expect(clerk.app.session.state.get().status).toBe('signed-in');
  expect(await terminal.records()).toMatchObject([{ userId: terminal.org.users.operator.id }]);
});

test('someone known to the device signs in offline, and the server checks them once it is back', async () => {
  const terminal = await Terminal.open();
  const device = await knownOffline(terminal);
  await refusedAs(device.signIn('supervisor'), 'first-sign-in-needs-network');
  await refusedAs(device.signIn('operator', 'wrong'), 'bad-credentials');
  await device.signIn('operator');
  expect(device.app.session.state.get()).toMatchObject({
    status: 'signed-in',
    offline: true,
    passwordNeeded: false,
  });
  await device.app.shifts.start(terminal.voyage.id);
  expect(device.app.shifts.readiness.get()).toEqual({ lines: 0, asOf: null });
  await device.app.scanning.confirm(await device.pullTrigger(1));

  await device.setNetworked(true);
  await terminal.wait(2 * SECOND);
  expect(device.app.session.state.get()).toMatchObject({ offline: false });
  expect([device.cars, device.status.unsynced]).toEqual([1, 0]);
});

test('a restarted offline sign-in goes on capturing and sending, and asks for the password in order to read', async () => {
  const terminal = await Terminal.open();
  const device = await knownOffline(terminal);
  await device.signIn('operator');
  await device.app.shifts.start(terminal.voyage.id);
  await device.restart();
  await device.app.scanning.confirm(await device.pullTrigger(1));
  await device.setNetworked(true);
  await terminal.wait(2 * SECOND);
  expect(device.app.session.state.get()).toMatchObject({ passwordNeeded: true });
  expect([device.cars, (await terminal.totals()).talliedUnits]).toEqual([0, 1]);

  await device.signIn('operator');
  await terminal.wait(SECOND);
  expect(device.cars).toBe(1);
});

test('offline sign-in works after the clock resets, and ends after seven days', async () => {
  const terminal = await Terminal.open();
  const device = await knownOffline(terminal);
  device.clockError = -terminal.clock.now();
  await device.restart();
  await device.signIn('operator');
  await device.app.session.signOut();

  device.clockError = 0;
  await terminal.wait(7 * DAY + MINUTE);
  await refusedAs(device.signIn('operator'), 'offline-sign-in-expired');
});

test('ten wrong offline passwords lock it, through a restart, until an online sign-in', async () => {
  const device = await knownOffline(await Terminal.open());
  for (let tries = 0; tries < 10; tries += 1)
    await refusedAs(device.signIn('operator', 'wrong'), 'bad-credentials');
  await device.restart();
  await refusedAs(device.signIn('operator'), 'offline-sign-in-locked');
  await device.setNetworked(true);
  await device.signIn('operator');
  expect(device.app.session.state.get().status).toBe('signed-in');
});

test('the keystore holds no password, and no value of 2 kB, however many people share the device', async () => {
  const storage = storageInMemory();
  const written = [];
  const { set } = storage.secrets;
  storage.secrets.set = (name, value) => set(name, value).then(() => void written.push(value));
  const device = await (await Terminal.open()).handheld(storage);
  for (const login of ['operator', 'supervisor', 'operator-b', 'supervisor-b']) await device.signIn(login);
  await device.restart();
  expect(device.app.session.state.get().user.username).toBe('supervisor-b');
  expect(Math.max(...written.map((value) => Buffer.byteLength(value)))).toBeLessThan(2_048);
  expect(written.join('')).not.toContain(TEST_PASSWORD);
});

test('work and credentials stay with their own server and organisation', async () => {
  const [terminal, other] = [await Terminal.open(), await Terminal.open()];
  const clerk = await terminal.onShift();
  const { session } = clerk.app;
  await refusedAs(session.setServerAddress(other.server.url.replace('https', 'http')), 'address-not-https');
  clerk.network.fault = onPath('/sync', UNAVAILABLE);
  const scan = await clerk.scanCar(1);

  const neighbour = await seedOrganisation(terminal.server.context);
  await session.signOut();
  await session.signIn({ organisationCode: neighbour.code, login: 'operator', password: TEST_PASSWORD });
  expect([clerk.status.unsynced, clerk.app.queue.items.get()]).toEqual([0, []]);

  await session.setServerAddress(other.server.url);
  await terminal.wait(MINUTE);
  const tokens = clerk.network.requests.map(({ token }) => token).filter(Boolean);
  const { agent } = terminal.server;
  terminal.server.agent = other.server.agent;
  Object.assign(clerk.network, { requests: [], fault: null });
  await session.signIn({ organisationCode: other.org.code, login: 'operator', password: TEST_PASSWORD });
  await terminal.wait(5 * MINUTE);
  expect(clerk.network.to('/sync')).not.toEqual([]);
  expect(
    clerk.network.requests.filter(({ token, body }) => tokens.includes(token) || body.includes(scan.id)),
  ).toEqual([]);

  await session.setServerAddress(terminal.server.url);
  await clerk.quiet();
  terminal.server.agent = agent;
  await clerk.signIn('operator');
  await terminal.wait(2 * SECOND);
  expect(await terminal.records()).toMatchObject([{ id: scan.id }]);
});
