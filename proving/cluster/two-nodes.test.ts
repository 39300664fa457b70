import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { Agent } from 'node:https';
import { setTimeout as pause } from 'node:timers/promises';
import { openInstallation } from '@port-tally/server/installation/open';
import { readSettings } from '@port-tally/server/installation/settings';
import { verifyAuditTrail } from '@port-tally/server/services/audit-check';
import {
  makeScratch,
  seedOrganisation,
  TEST_PASSWORD,
  TEST_PIN,
  testClient,
} from '@port-tally/server/test-support';
import {
  allOf,
  carLines,
  openVoyage,
  ShiftWork,
  succeeded,
  vinNumbered,
} from '@port-tally/server/test-support/desk';
import { issueKey } from '@port-tally/server/test-support/every-route/busy-site';
import { jpeg } from '@port-tally/server/test-support/jpeg';
import { loadAuthority } from '@port-tally/server/tls/local-authority';
import { createHandheld } from '@port-tally/sync';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { stored } from '../field/support/device';
import { storageInMemory } from '../support/handheld-storage';
import { listenOnLoopback } from '../support/loopback';
import { networkThrough, nodePorts } from '../support/node-handheld';
import { loadBalancer, startNode } from './cluster';

const [VOYAGES, CLERKS_A_VOYAGE, CARS_A_CLERK] = [25, 8, 20];
const CARS_A_VOYAGE = CLERKS_A_VOYAGE * CARS_A_CLERK;
const SYNCS_BEFORE_THE_KILL = 250;
const LONG_RUN_MS = 480_000;

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

describe.runIf(process.env.TEST_DATABASE_URL)('two server processes on one PostgreSQL', () => {
  const nodes = [];
  let scratch, context, org, ca, adminToken;

  const at = (node, token?) =>
    testClient(`https://127.0.0.1:${nodes[node % 2].port}`, new Agent({ ca }), token);
  const signIn = (node, login, password = TEST_PASSWORD) =>
    at(node).post('/auth/login', { organisationCode: org.code, login, password, device: { id: login } });
  const tokenOf = async (login) => (await succeeded(signIn(0, login))).accessToken;

  beforeAll(async () => {
    scratch = await makeScratch();
    await times(2, async () => nodes.push(await startNode(scratch.env)));
    context = await openInstallation(readSettings({}, scratch.env));
    org = await seedOrganisation(context);
    ca = (await loadAuthority(context)).cert;
    adminToken = await tokenOf('admin');
  });
  afterAll(async () => {
    await Promise.all([...nodes.map((node) => node.kill()), context?.db.destroy()]);
    await scratch.remove();
  });

  test('share PIN locks and sign-in throttles', async () => {
    const token = await tokenOf('operator');
    const tryPin = async (node, pin) => (await at(node, token).post('/pin/verify', { pin })).status;
    const wrongTries = await times(8, (node) => tryPin(node, '000000'));
    expect(wrongTries.sort()).toEqual([401, 401, 401, 401, 401, 423, 423, 423]);
    expect(await times(2, (node) => tryPin(node, TEST_PIN))).toEqual([423, 423]);

    await times(10, (node) => signIn(node, 'operator-b', 'a wrong password'));
    expect(await times(2, async (node) => (await signIn(node, 'operator-b')).status)).toEqual([429, 429]);
  });

  test("honour each other's revocations on the next call", async () => {
    const admin = at(0, adminToken);
    const key = await issueKey(admin, 'read', org.siteA);
    const tokens = [key.secret, await tokenOf('manager-b'), await tokenOf('supervisor-b')];
    const statuses = () =>
      Promise.all(tokens.map(async (token) => (await at(1, token).get('/sites')).status));
    expect(await statuses()).toEqual([200, 200, 200]);
    await admin.delete(`/api-keys/${key.id}`);
    await admin.patch('/devices/manager-b', { revoked: true });
    await admin.patch(`/users/${org.users['supervisor-b'].id}`, { disabled: true });
    expect(await statuses()).toEqual([401, 403, 403]);
  });

  test('leave no VIN, plate, name or note in a dump', async () => {
    const admin = at(0, adminToken);
    const voyage = await openVoyage(admin, org.siteA, carLines(9_000_001), 'Marked Vessel');
    await succeeded(admin.post('/trucks', { plate: 'MARKED-42', registryTareKg: 11_000 }));
    await succeeded(admin.post('/deletion-requests', { kind: 'driver', driverName: 'Marked Caller' }));
    const shift = new ShiftWork(at(1, await tokenOf('operator')), voyage, Date.now());
    const scanId = shift.scanCar(9_000_001, { holdPosition: 'Marked deck' });
    shift.scanCar(9_000_002);
    shift.write('driver', { name: 'Marked Driver', licenceIdHash: 'ef'.repeat(32) });
    shift.weigh({ truckPlate: 'MARKED-42' });
    shift.report({ category: 'damage', scanId, note: 'Marked dent' });
    shift.correct({ action: 'amend', scanId, reason: 'Marked reason' });
    shift.write('shift-close', {
      id: shift.shiftId,
      endedAt: new Date().toISOString(),
      handoverNote: 'Marked note',
    });
    await shift.send();

    const dump = execFileSync('pg_dump', [scratch.env.DATABASE_URL], { maxBuffer: Infinity });
    // Bytes are dumped as hex. The organisation's code is not sealed, and shows that the search can find things.
    const isIn = (text) => dump.includes(text) || dump.includes(Buffer.from(text).toString('hex'));
    const secrets = [
      'XLVAB2C4',
      'MARKED',
      'Marked',
      'Hatchback',
      'Operator A',
      'terminal.example',
      'efefefef',
    ];
    expect([org.code, ...secrets].filter(isIn)).toEqual([org.code]);
  });

  /** One voyage's clerks, each on shift with a real handheld and their own run of cars. */
  async function startGang(number, network, serverAddress) {
    const admin = at(number, adminToken);
    const serials = Array.from({ length: CARS_A_VOYAGE }, (_, car) => number * CARS_A_VOYAGE + car);
    const voyage = await openVoyage(admin, org.siteA, carLines(...serials));
    return times(CLERKS_A_VOYAGE, async (place) => {
      const [login, password] = [`clerk-${number}-${place}`, TEST_PASSWORD];
      await succeeded(
        admin.post('/users', {
          username: login,
          displayName: login,
          role: 'operator',
          siteIds: [org.siteA],
          password,
        }),
      );
      const app = createHandheld(nodePorts({ ...storageInMemory(), network: network() }), { serverAddress });
      onTestFinished(() => app.stop());
      await app.launch();
      await app.session.signIn({ organisationCode: org.code, login, password });
      await app.shifts.refresh();
      await app.shifts.start(voyage.id);
      await app.settled();
      return { app, voyage, cars: serials.filter((serial) => serial % CLERKS_A_VOYAGE === place) };
    });
  }

  test(
    'lose, double and miss nothing of 200 handhelds while one is killed',
    { timeout: LONG_RUN_MS },
    async () => {
      const balancer = loadBalancer(nodes);
      const address = `https://127.0.0.1:${await listenOnLoopback(balancer)}`;
      onTestFinished(() => void balancer.close());
      const [peaks, scanIds, photos, seen, clerks] = [[], [], new Map(), [], []];
      let [syncs, cutOff, isOver] = [0, 0, false];

      const network = () => {
        const send = networkThrough(new Agent({ ca, keepAlive: true }));
        return async (request) => {
          const reply = await send(request).catch((error) => {
            cutOff++;
            throw error;
          });
          if (scanIds.length > 0 && ++syncs === SYNCS_BEFORE_THE_KILL) {
            peaks.push(nodes[0].peakMegabytes());
            await nodes[0].kill();
          }
          return reply;
        };
      };
      for (let gang = 0; gang < VOYAGES; gang++) clerks.push(...(await startGang(gang, network, address)));

      async function work({ app, cars }) {
        for (const [count, serial] of cars.entries()) {
          const { id } = stored(await app.scanning.scan(vinNumbered(serial)));
          scanIds.push(id);
          if (count === 7) {
            const bytes = jpeg(randomBytes(200_000));
            photos.set(await app.photos.add({ parentType: 'scan', parentId: id }, bytes), bytes);
          }
          if (count % 5 === 0) await app.queue.sendQueued();
        }
        do await app.queue.sendQueued().then(() => pause(100));
        while (app.queue.status.get().unsynced > 0);
      }
      async function followEvents() {
        for (let [turn, since, isLast] = [0, '', false]; !isLast; turn++) {
          const mayEnd = isOver;
          const { body } = await at(nodes[0].isUp ? turn : 1, adminToken)
            .get(`/events?since=${since}`)
            .catch(() => ({}));
          seen.push(...(body?.items ?? []));
          [since, isLast] = [body?.next ?? since, mayEnd && body?.more === false];
          await pause(20);
        }
      }
      await Promise.all([followEvents(), Promise.all(clerks.map(work)).finally(() => (isOver = true))]);
      peaks.push(nodes[1].peakMegabytes());
      console.info(
        `Peak memory ${peaks.map(Math.round).join(' and ')} MB; the kill cut off ${cutOff} requests.`,
      );
      expect([peaks.length, cutOff > 0]).toEqual([2, true]);
      expect(Math.max(...peaks)).toBeLessThan(300);

      const admin = at(1, adminToken);
      const voyageIds = new Set(clerks.map(({ voyage }) => voyage.id));
      const isOurs = ({ voyageId }) => voyageIds.has(voyageId);
      expect(scanIds.sort()).toHaveLength(VOYAGES * CARS_A_VOYAGE);
      expect(
        (await allOf(admin, '/scans?'))
          .filter(isOurs)
          .map(({ id }) => id)
          .sort(),
      ).toEqual(scanIds);
      for (const id of voyageIds)
        expect((await admin.get(`/voyages/${id}`)).body.talliedUnits).toBe(CARS_A_VOYAGE);
      for (const [id, bytes] of photos)
        expect((await admin.get(`/photos/${id}`)).bytes.equals(bytes)).toBe(true);

      const recorded = seen.filter((event) => isOurs(event) && event.action === 'scan.recorded');
      expect(recorded.map(({ entityId }) => entityId).sort()).toEqual(scanIds);
      expect(await verifyAuditTrail(context, org.orgId)).toMatchObject({ events: seen.length, faults: [] });
    },
  );
});
