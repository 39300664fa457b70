import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { MINUTE } from '@port-tally/domain';
import { allOf, succeeded } from '@port-tally/server/test-support/desk';
import { expect, test } from 'vitest';
import { Chance } from '../support/chance';
import { Installation, Process } from './installation';
import { photoOf, TirelessClerk } from './tireless-clerk';

const KILLS = Number(process.env.PORT_TALLY_KILLS ?? 3);
const HANG = (3 + KILLS) * MINUTE;
const DEVICE_PROCESS = fileURLToPath(new URL('device-process.ts', import.meta.url));

/** What a clerk has reported, through every kill. */
class Witness {
  chance = new Chance(1);
  positions = { lifting: new Set(), beeped: new Set(), photographed: new Set() };
  isSending = false;
  answers = 0;

  hear = (report) => {
    const [what, position] = report.split(' ');
    if (position) this.positions[what].add(position);
    else this.isSending = what === 'sending';
    if (what === 'answered') this.answers += 1;
  };

  /** Some way into steady syncing, while a request is unanswered. */
  async midSync() {
    for (this.answers = 0; this.answers < 2;) await sleep(5);
    await sleep(this.chance.between(0, 80));
    while (!this.isSending) await sleep(1);
  }
}

async function onShift() {
  const installation = await Installation.create();
  const server = await installation.serve();
  const witness = new Witness();
  const folder = join(installation.scratch.folder, 'handheld');
  const clerk = new TirelessClerk(installation.posting, folder, witness.hear);
  await clerk.startShift();
  return { installation, server, witness, folder, clerk };
}

async function scansOn(installation) {
  return allOf(await installation.manager(), `/scans?voyageId=${installation.posting.voyageId}`);
}

async function expectWholeAuditTrail(installation) {
  const check = installation.run('verify-audit');
  await check.ended;
  expect(check.exitCode).toBe(0);
}

async function expectEveryBeepOnce(installation, { app }, { positions }) {
  await app.queue.sendQueued();
  expect(app.queue.status.get().unsynced).toBe(0);
  const scans = await scansOn(installation);
  const stored = new Map(scans.map((scan) => [scan.holdPosition, scan]));
  expect(stored.size, 'lifts stored twice').toBe(scans.length);
  expect([...positions.beeped].filter((position) => !stored.has(position))).toEqual([]);
  expect([...stored.keys()].filter((position) => !positions.lifting.has(position))).toEqual([]);

  const manager = await installation.manager();
  const voyage = await succeeded(manager.get(`/voyages/${installation.posting.voyageId}`));
  expect([voyage.talliedPieces, app.scanning.tally.get().totals.talliedPieces]).toEqual([
    stored.size,
    stored.size,
  ]);
  for (const position of positions.photographed) {
    const { photoIds } = stored.get(position);
    expect(photoIds).toHaveLength(1);
    expect((await manager.get(`/photos/${photoIds[0]}`)).bytes.equals(photoOf(position))).toBe(true);
  }
  await app.stop();
  await expectWholeAuditTrail(installation);
  return `${positions.beeped.size} lifts and ${positions.photographed.size} photos beeped; ${stored.size} lifts stored`;
}

test(
  `${KILLS} kills of the server in mid-sync lose nothing acknowledged, and double nothing`,
  { timeout: HANG },
  async ({ annotate }) => {
    const { installation, witness, clerk, ...running } = await onShift();
    for (let kill = 1; kill <= KILLS; kill += 1) {
      let isUp = true;
      const working = clerk.work(kill, () => isUp);
      await witness.midSync();
      await running.server.kill();
      isUp = false;
      await working;

      // Out of range, so that nothing sent again can hide what the server dropped.
      clerk.conditions.set({ networked: false });
      await clerk.app.settled();
      running.server = await installation.serve();
      const kept = new Set((await scansOn(installation)).map(({ id }) => id));
      const acknowledged = clerk.app.scanning.scans.get().filter(({ syncState }) => syncState === 'synced');
      expect(acknowledged.filter(({ id }) => !kept.has(id))).toEqual([]);
      clerk.conditions.set({ networked: true });
    }
    await annotate(await expectEveryBeepOnce(installation, clerk, witness));
  },
);

test(
  `${KILLS} kills of a handheld in mid-sync lose nothing that beeped, and double nothing`,
  { timeout: HANG },
  async ({ annotate }) => {
    const { installation, witness, folder, clerk } = await onShift();
    await clerk.app.stop();
    for (let kill = 1; kill <= KILLS; kill += 1) {
      const device = new Process([
        '--import=tsx',
        DEVICE_PROCESS,
        JSON.stringify(installation.posting),
        folder,
        String(kill),
      ]);
      device.lines.on('line', witness.hear);
      await device.said('beeped');
      await witness.midSync();
      await device.kill();
      expect(device.exitCode, 'it ended before it was killed').toBeNull();
    }
    const survivor = new TirelessClerk(installation.posting, folder, witness.hear);
    await survivor.app.launch();
    await annotate(await expectEveryBeepOnce(installation, survivor, witness));
  },
);

test('a key rotation that is killed after any step leaves data that opens, and can be run again', async () => {
  const installation = await Installation.create();
  let cutShort = 0;
  // A rotation takes milliseconds, so on a busy machine it may finish before the signal lands.
  while (cutShort === 0) {
    for (const step of ['Kept the old key', 'Added a new key', 'Wrapped the installation key']) {
      const rotation = installation.run('rotate-key');
      const finished = rotation.said('Done').catch(() => (cutShort += 1));
      await rotation.said(step);
      await Promise.all([rotation.kill(), finished]);
      await expectWholeAuditTrail(installation);
    }
  }
  await installation.run('rotate-key').said('Done');
  await expectWholeAuditTrail(installation);
});
