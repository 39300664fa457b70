import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { ledgerIn } from '../repositories/ledger';
import { verifyAuditTrail } from '../services/audit-check';
import { keepHouse } from '../services/housekeeping';
import { startTestServer, TEST_PIN } from '../test-support';
import { backUpTo, bareMachine } from '../test-support/backups';
import { succeeded } from '../test-support/desk';
import { issueKey, openBusySite, PHOTO_BYTES, SITE_TEXT } from '../test-support/every-route/busy-site';
import { inspectRows } from '../test-support/every-route/stored-rows';
import { sendWrites } from '../test-support/quay';
import { ensureRecoveryKey } from './recovery-key';

const POSTGRES = process.env.TEST_DATABASE_URL;
const MOVES = POSTGRES
  ? [
      ['embedded to PostgreSQL', '', POSTGRES],
      ['PostgreSQL to embedded', POSTGRES, ''],
    ]
  : [['embedded to embedded', '', '']];

async function serve(scratch) {
  const server = await startTestServer({ scratch });
  onTestFinished(() => server.stop());
  return server;
}

async function openTerminal(engine?) {
  const machine = await bareMachine(engine);
  const server = await serve(machine);
  const vault = await bareMachine('');
  const ledger = ledgerIn(join(vault.folder, 'backups'), server.context.installation.id);
  return {
    machine,
    server,
    ledger,
    ...(await openBusySite(server)),
    backUp: (from = server) => backUpTo(vault, from),
  };
}

async function restored(backup, engine?) {
  const machine = await bareMachine(engine);
  const { organisations } = await backup.restoreOnto(machine);
  return { ...(await serve(machine)), aftermath: organisations[0] };
}

const rowsOf = async ({ context }, { orgId }) => (await inspectRows(context)).dump(orgId);

it.each(MOVES)('restores every row, photo, sign-in and the local authority, %s', async (_, from, to) => {
  const { server, org, ids, clerk, backUp } = await openTerminal(from);
  const { next: cursor } = await succeeded(clerk.get('/events'));
  const backup = await backUp();
  const copy = await restored(backup, to);

  const isOfRestore = (row) => /^audit_counters|organisation\.restored/.test(row);
  const [before, after] = [await rowsOf(server, org), await rowsOf(copy, org)];
  expect(after.filter((row) => !isOfRestore(row))).toEqual(before.filter((row) => !isOfRestore(row)));
  const { events, lastEventId: mustHold } = await verifyAuditTrail(server.context, org.orgId);
  expect(await verifyAuditTrail(copy.context, org.orgId, { mustHold })).toMatchObject({
    events: events + 1,
    faults: [],
  });

  const sameClerk = copy.client(clerk.session.accessToken);
  expect((await sameClerk.get(`/photos/${ids.photo}`)).bytes).toEqual(PHOTO_BYTES);
  expect((await sameClerk.get('/scans')).body).toEqual((await clerk.get('/scans')).body);
  expect((await sameClerk.get(`/events?since=${cursor}`)).body.code).toBe('cursor_expired');
  expect(copy.authority).toBe(server.authority);
  expect(readFileSync(backup.file, 'latin1')).not.toMatch(
    new RegExp(`${SITE_TEXT}|${org.orgId}|backup.json`),
  );
});

it('takes one moment of a server that keeps writing', async () => {
  const { machine, org, ids, clerk, backUp } = await openTerminal();
  const secondConnection = await serve(machine);
  const lift = () => clerk.write('scan', { codeType: 'qr', value: 'COIL-7' });
  await clerk.send(...Array.from({ length: 2_500 }, lift));
  let backup;
  const work = async () => {
    while (!backup) await clerk.send(lift());
  };
  await Promise.all([work(), backUp(secondConnection).then((made) => (backup = made))]);

  const copy = await restored(backup);
  const admin = await copy.signIn(org, 'admin');
  const { items } = await succeeded(admin.get(`/scans?manifestLineId=${ids.line}&limit=10000`));
  expect(await succeeded(admin.get(`/voyages/${ids.voyage}`))).toMatchObject({ talliedPieces: items.length });
  expect(items.length).toBeGreaterThan(2_500);
  expect((await verifyAuditTrail(copy.context, org.orgId)).faults).toEqual([]);
});

it('replays the erasures and revocations that came after the backup', async () => {
  const { server, org, ids, as, clerk, driverId, ledger, backUp } = await openTerminal();
  const { admin } = as;
  const key = await issueKey(admin, 'read', ids.site);
  const lostDevice = await server.signIn(org, 'operator');
  await clerk.post('/deletion-requests', { kind: 'driver', driverName: 'Driver One' });
  const backup = await backUp();

  const laterDriver = clerk.write('driver', { name: 'Driver Two', licenceIdHash: 'cd'.repeat(32) });
  await clerk.send(laterDriver);
  for (const id of [driverId, laterDriver.record.id]) await admin.post('/erasures', { kind: 'driver', id });
  await admin.post('/erasures', { kind: 'user', id: org.users['operator-b'].id });
  await admin.patch(`/users/${org.users['manager-b'].id}`, { disabled: true });
  await admin.put(`/users/${org.users.manager.id}/password`, { password: 'a newer password' });
  await admin.put(`/users/${ids.supervisor}/pin`, { pin: '135790' });
  await admin.patch(`/devices/${lostDevice.deviceId}`, { revoked: true });
  await admin.delete(`/api-keys/${key.id}`);
  expect(readFileSync(ledger, 'utf8')).not.toMatch(/Driver One|Driver Two|Operator B|cdcdcd/);

  const copy = await restored(backup);
  expect(copy.aftermath).toMatchObject({
    needPassword: ['manager'],
    needPin: ['supervisor'],
    hasAdmin: true,
  });
  const sameClerk = copy.client(clerk.session.accessToken);
  expect(await sendWrites(sameClerk, [laterDriver], { resent: true })).toEqual(['accepted']);
  const newAdmin = await copy.signIn(org, 'admin');
  for (const path of ['/people', '/drivers', '/deletion-requests']) {
    expect(JSON.stringify(await succeeded(newAdmin.get(path)))).not.toMatch(
      /Driver One|Driver Two|Operator B/,
    );
  }
  await expect(copy.signIn(org, 'manager-b')).rejects.toThrow('account_disabled');
  await expect(copy.signIn(org, 'manager')).rejects.toThrow('bad_credentials');
  expect(
    (await sameClerk.post('/pin/verify', { pin: TEST_PIN, supervisorId: ids.supervisor })).status,
  ).not.toBe(200);
  expect((await copy.client(lostDevice.session.accessToken).get('/me')).body.code).toBe('device_revoked');
  expect((await copy.client(key.secret).get('/sites')).status).toBe(401);
});

it('replays an entry once, however many restores follow', async () => {
  const { org, as, backUp } = await openTerminal();
  const first = await backUp();
  await as.admin.patch(`/users/${org.users.manager.id}`, { disabled: true });
  const copy = await restored(first);
  await (await copy.signIn(org, 'admin')).patch(`/users/${org.users.manager.id}`, { disabled: false });
  expect([copy.aftermath.replayed, (await restored(await backUp(copy))).aftermath.replayed]).toEqual([1, 0]);
});

it('revokes while the ledger is out of reach, reports that, and catches the ledger up', async () => {
  const { server, as, ids, ledger, backUp } = await openTerminal();
  await backUp();
  rmSync(ledger);
  expect((await as.admin.delete(`/api-keys/${ids.apiKey}`)).status).toBe(204);
  expect(await keepHouse(server.context)).toEqual([ledger]);
  writeFileSync(ledger, '');
  expect(await keepHouse(server.context)).toEqual([]);
  expect(readFileSync(ledger, 'utf8')).toContain(ids.apiKey);
});

it('refuses a wrong key, a damaged file or ledger, another region and existing data, and leaves nothing behind', async () => {
  const { clerk, as, ids, ledger, backUp } = await openTerminal();
  const largePhoto = `ffffffff${randomUUID().slice(8)}`;
  await clerk.send(clerk.write('photo', { id: largePhoto, parentId: ids.scan }));
  await succeeded(clerk.put(`/photos/${largePhoto}`, Buffer.concat([PHOTO_BYTES, randomBytes(400_000)])));
  const backup = await backUp();
  await as.admin.delete(`/api-keys/${ids.apiKey}`);
  const machine = await bareMachine();

  const beside = (content) => {
    const path = join(dirname(backup.file), randomUUID());
    writeFileSync(path, content);
    return path;
  };
  const whole = readFileSync(backup.file);
  const flipped = (at) => whole.map((byte, place) => (place === at ? byte ^ 1 : byte));
  const damaged = [0, 100, 70_000, -1].map((end) => whole.subarray(0, end));
  damaged.push(flipped(1_000), flipped(whole.length - 1), Buffer.concat([whole, Buffer.alloc(1)]));
  const refusals = [
    ...damaged.map((content) => [{ file: beside(content) }, 'cut short, altered or not a backup']),
    [{ recoveryKey: await ensureRecoveryKey(join(machine.folder, 'other.key')) }, 'another recovery key'],
    [{ file: `${backup.file}.absent` }, 'could not be read'],
    [{ ledger: `${ledger}.absent` }, '--no-ledger'],
    [{ ledger: beside(readFileSync(ledger, 'utf8').replace(ids.apiKey, ids.user)) }, 'Line 2 of'],
  ];
  const data = machine.env.PORT_TALLY_DATA_DIR;
  for (const [changes, message] of refusals) {
    await expect(backup.restoreOnto(machine, changes)).rejects.toThrow(message);
    const left = existsSync(data) ? readdirSync(data, { recursive: true, withFileTypes: true }) : [];
    expect(left.filter((entry) => entry.isFile())).toEqual([]);
  }
  await expect(backup.restoreOnto({ env: { ...machine.env, PORT_TALLY_REGION: 'us' } })).rejects.toThrow(
    'region "eu"',
  );

  await backup.restoreOnto(machine);
  await expect(backup.restoreOnto(machine)).rejects.toThrow('never overwrites');
});
