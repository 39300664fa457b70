import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@port-tally/domain';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { unlock } from '../../db/sqlite';
import { deriveKey } from '../../keys/cipher';
import { ROUTE_TABLE } from '../../routes/route-table';
import { makeScratch, startTestServer } from '../../test-support';
import { succeeded } from '../../test-support/desk';
import { openBusySite } from '../../test-support/every-route/busy-site';
import { sampleRequest, sendRequest } from '../../test-support/every-route/cases';
import { minutesAgo, openQuay } from '../../test-support/quay';
import { verifyAuditTrail } from '../audit-check';
import { keepHouse } from '../housekeeping';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const erase = (admin, kind, id, requestId?) => succeeded(admin.post('/erasures', { kind, id, requestId }));
const lodge = (client, request) => succeeded(client.post('/deletion-requests', request));
const driverNames = async (quay) => (await quay.list('drivers')).map(({ name }) => name);

/** What an administrator gets from every route that reads, and from a full pull. */
async function everyReply(site) {
  const { admin } = site.as;
  const reads = ROUTE_TABLE.filter(({ method }) => method === 'GET');
  const replies = await Promise.all([
    ...reads.map((route) => sendRequest(admin, route, sampleRequest(route, site))),
    admin.post('/sync', { writes: [], pull: { voyageId: site.ids.voyage } }),
  ]);
  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
  return replies.map(({ bytes }) => bytes).join();
}

it('leaves an erased driver and user in no reply or export, and keeps the tally and the audit chain', async () => {
  const site = await openBusySite(server);
  const { clerk, as, ids, driverId, org } = site;
  await clerk.send(clerk.write('scan', { driverId }));
  const request = await lodge(as.supervisor, {
    kind: 'driver',
    driverName: 'Mr One',
    note: 'Driver One rang',
  });
  await lodge(clerk, { kind: 'driver', driverName: 'ONE, driver' });
  const personal = ['Driver One', 'Mr One', 'ONE, driver', 'ab'.repeat(32), 'Operator A', 'operator@'];
  const shown = async () => everyReply(site).then((text) => personal.filter((value) => text.includes(value)));
  expect(await shown()).toEqual(personal);

  await erase(as.admin, 'driver', driverId, request.id);
  await erase(as.admin, 'user', ids.user);
  expect(await shown()).toEqual([]);
  expect(await succeeded(as.admin.get(`/voyages/${ids.voyage}`))).toMatchObject({ talliedUnits: 1 });
  expect((await succeeded(as.supervisor.get('/me/deletion-requests'))).items).toMatchObject([
    { status: 'erased' },
  ]);
  expect((await succeeded(as.admin.get('/deletion-requests?status=waiting'))).items).toEqual([]);

  const trail = await verifyAuditTrail(server.context, org.orgId);
  await erase(as.admin, 'driver', driverId, request.id);
  await erase(as.admin, 'user', ids.user);
  expect(await verifyAuditTrail(server.context, org.orgId)).toEqual({ ...trail, faults: [] });
});

it('shuts an erased account for good, and holds the work left on its handheld', async () => {
  const { org, manager, onShift } = await openQuay(server);
  const clerk = await onShift();
  const { id } = org.users.operator;
  await erase(manager, 'user', id);

  expect((await clerk.get('/me')).status).toBe(401);
  await expect(server.signIn(org, 'operator')).rejects.toThrow('bad_credentials');
  expect((await manager.patch(`/users/${id}`, { disabled: false })).status).toBe(404);
  expect(await clerk.upload(clerk.write('scan'))).toEqual(['held:account_disabled']);
  expect((await manager.post('/erasures', { kind: 'user', id: org.users.admin.id })).status).toBe(409);
});

it('erases every copy of a licence, stored, held or late, and leaves a namesake and their request', async () => {
  const quay = await openQuay(server);
  const [clerk, lost] = [await quay.onShift(), await quay.onShift('supervisor')];
  await quay.manager.patch(`/devices/${lost.deviceId}`, { revoked: true });
  const [stored, held, late, lateAndHeld] = [1, 2, 3, 4].map(() =>
    clerk.write('driver', { capturedAt: minutesAgo(5) }),
  );
  await clerk.send(stored, clerk.write('driver', { licenceIdHash: 'cd'.repeat(32) }));
  await lost.upload(held);
  await lodge(clerk, { kind: 'driver', driverName: 'Driver One' });
  expect(await quay.list('people', 'search=one+driver')).toHaveLength(2);

  await erase(quay.manager, 'driver', held.record.id);
  await clerk.send(late);
  await lost.upload(lateAndHeld);
  expect(await quay.list('people', 'kind=driver')).toHaveLength(1);
  await quay.manager.post('/held-work/accept', { writeIds: [held.writeId, lateAndHeld.writeId] });
  expect(await driverNames(quay)).toEqual(['Driver One', '', '', '', '']);
  expect(await quay.list('deletion-requests')).toMatchObject([{ status: 'waiting' }]);

  await clerk.send(clerk.write('driver', { name: 'Came Back' }));
  expect(await driverNames(quay)).toContain('Came Back');
});

it("keeps an erased driver's digest for 30 days and no longer", async () => {
  const { org, manager, onShift } = await openQuay(server);
  const clerk = await onShift();
  const driver = clerk.write('driver');
  await clerk.send(driver);
  await erase(manager, 'driver', driver.record.id);

  const { context } = server;
  const digestAfter = async (days) => {
    await keepHouse({ ...context, clock: { now: () => Date.now() + days * DAY } });
    const [row] = await context.db
      .selectFrom('erasures')
      .selectAll()
      .where('org_id', '=', org.orgId)
      .execute();
    return row.licence_digest;
  };
  expect([await digestAfter(29), await digestAfter(31)]).toEqual([expect.any(String), null]);
});

it('takes a repeated request once, and shows its author why it was declined', async () => {
  const { org, manager, clerk: signIn } = await openQuay(server);
  const [clerk, colleague] = [await signIn(), await signIn('supervisor')];
  const request = await lodge(clerk, { kind: 'user' });
  expect(await lodge(clerk, { kind: 'user' })).toEqual(request);
  const mistaken = { kind: 'user', id: org.users.supervisor.id, requestId: request.id };
  expect((await manager.post('/erasures', mistaken)).status).toBe(400);

  await manager.post(`/deletion-requests/${request.id}/decline`, { note: 'A claim is open' });
  expect((await succeeded(clerk.get('/me/deletion-requests'))).items).toMatchObject([
    { subjectName: 'Operator A', status: 'declined', decisionNote: 'A claim is open' },
  ]);
  expect((await succeeded(colleague.get('/me/deletion-requests'))).items).toEqual([]);
});

it("leaves none of an erased person's sealed bytes in the embedded database's pages or log", async () => {
  const scratch = await makeScratch('');
  const embedded = await startTestServer({ scratch });
  onTestFinished(() => embedded.stop().then(scratch.remove));
  const { db, keyring } = embedded.context;
  const { manager, onShift } = await openQuay(embedded);
  const clerk = await onShift();
  await clerk.send(
    ...Array.from({ length: 40 }, () =>
      clerk.write('driver', { licenceIdHash: randomBytes(32).toString('hex') }),
    ),
  );
  const drivers = await db.selectFrom('drivers').selectAll().execute();
  const users = await db.selectFrom('users').selectAll().where('is_admin', '=', 0).execute();

  const file = join(embedded.settings.dataDir, 'tally.db');
  const countInPages = () => {
    const copy = new Sqlite(file, { readonly: true });
    unlock(copy, deriveKey(keyring.exportForBackup(), 'database').export());
    const pages = copy.serialize();
    copy.close();
    return [...drivers, ...users].filter(({ sealed }) => pages.includes(sealed.subarray(0, 32))).length;
  };
  expect(countInPages()).toBe(46);
  for (const { id } of drivers) await erase(manager, 'driver', id);
  for (const { id } of users) await erase(manager, 'user', id);
  expect([countInPages(), statSync(`${file}-wal`).size]).toEqual([0, 0]);
});
