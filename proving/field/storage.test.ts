import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jpeg } from '@port-tally/server/test-support/jpeg';
import { expect, onTestFinished, test } from 'vitest';
import { storageIn, storageInMemory } from '../support/handheld-storage';
import { onPath, UNAVAILABLE } from './support/faulty-network';
import { ProbedStorage } from './support/storage-probes';
import { cars, DAY, MINUTE, SECOND, Terminal } from './support/terminal';

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'handheld-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

function appFiles(folder) {
  const entries = readdirSync(join(folder, 'files'), { recursive: true, withFileTypes: true });
  return Buffer.concat(
    entries
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(join(entry.parentPath, entry.name))),
  );
}

test('a wrong key is reported and changes nothing, and the work is there once the right key is back', async () => {
  const folder = scratchFolder();
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift('operator', storageIn(folder));
  await clerk.setNetworked(false);
  await clerk.scanCars(1, 3);
  await clerk.app.stop();

  const keyFile = join(folder, 'keystore', 'database-key');
  const [key, before] = [readFileSync(keyFile), appFiles(folder)];
  writeFileSync(keyFile, Buffer.alloc(32, 7));
  const locked = await terminal.handheld(storageIn(folder));
  expect(locked.app.session.state.get()).toMatchObject({
    status: 'storage-fault',
    fault: { code: 'SQLITE_NOTADB' },
  });
  expect(readFileSync(join(folder, 'files', 'tally.db')).equals(before)).toBe(true);

  writeFileSync(keyFile, key);
  expect((await terminal.handheld(storageIn(folder))).status.unsynced).toBe(3);
});

test('a keystore or database that fails at launch is never written over, and the next launch recovers', async () => {
  const terminal = await Terminal.open();
  const probe = new ProbedStorage(storageInMemory());
  const clerk = await terminal.onShift('operator', probe.storage);
  await clerk.setNetworked(false);
  await clerk.scanCar(1);

  const { secrets } = probe.storage;
  const { get } = secrets;
  const fault = new Error('Keystore unavailable');
  secrets.get = () => Promise.reject(fault);
  await clerk.restart();
  expect(clerk.app.session.state.get()).toMatchObject({ status: 'storage-fault', fault });

  secrets.get = get;
  probe.openFailure = new Error('The key is missing');
  await clerk.app.launch();
  expect(clerk.app.session.state.get()).toMatchObject({ status: 'storage-fault', fault: probe.openFailure });

  probe.openFailure = null;
  await clerk.app.launch();
  expect([clerk.app.session.state.get().status, clerk.cars]).toEqual(['signed-in', 1]);
});

test('500 scans during sync replies and a 3,000-line revision never overlap, and none waits for the whole pull', async () => {
  const terminal = await Terminal.open(cars(500));
  const probe = new ProbedStorage(storageInMemory());
  const clerk = await terminal.onShift('operator', probe.storage);
  const lines = cars(3_000).map((line, index) => ({
    ...line,
    lineNo: String(index + 1),
    description: 'Estate',
  }));
  await terminal.manage('put', `/voyages/${terminal.voyage.id}/manifest`, { lines });

  // Each commit that sync makes is met by ten pulls of the trigger.
  const scans = [];
  const waits = [];
  let scanning = 0;
  probe.onCommit = (write) => {
    if (scanning === 0 && scans.length < 500) {
      const from = probe.commits;
      scanning = 10;
      for (let pull = 0; pull < 10; pull += 1) scans.push(clerk.scanCar(scans.length + 1));
      void scans.at(-1).then(() => waits.push(probe.commits - from));
    } else if (scanning > 0) scanning -= 1;
    return write();
  };
  while (scans.length < 500 || clerk.status.unsynced > 0)
    await Promise.all([clerk.app.queue.sendQueued(), ...scans]);
  await Promise.all(scans);
  await terminal.wait(2 * SECOND);

  expect([probe.overlaps, probe.opened]).toEqual([0, 1]);
  expect(Math.max(...waits)).toBeLessThanOrEqual(11);
  expect([clerk.cars, (await terminal.totals()).talliedUnits]).toEqual([500, 500]);
  expect(clerk.app.shifts.readiness.get().lines).toBe(3_000);
});

test('a dead handle or a full disk gives an error and no scan, and a fresh connection takes the next one', async () => {
  const terminal = await Terminal.open();
  const probe = new ProbedStorage(storageInMemory());
  const clerk = await terminal.onShift('operator', probe.storage);
  await terminal.wait(SECOND);
  probe.killHandle();
  await expect(clerk.pullTrigger(1)).rejects.toMatchObject({ code: 'not-saved' });
  expect([clerk.cars, clerk.status.unsynced]).toEqual([0, 0]);
  await clerk.scanCar(1);
  expect(probe.opened).toBe(2);

  probe.onCommit = () => Promise.reject(new Error('database or disk is full'));
  await expect(clerk.pullTrigger(2)).rejects.toMatchObject({ code: 'not-saved' });
  await terminal.wait(MINUTE);
  expect(clerk.status.unsynced).toBe(1);

  probe.onCommit = null;
  await clerk.scanCar(2);
  await terminal.wait(3 * MINUTE);
  expect([clerk.status.unsynced, (await terminal.records()).length]).toEqual([0, 2]);
});

test('a full disk gives up synced photos to make room, and never unsent ones', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  const scan = await clerk.scanCar(1);
  await clerk.photograph(scan);
  await terminal.wait(2 * SECOND);
  const unsent = await clerk.photograph(scan);

  const { photos } = clerk.storage;
  const { put } = photos;
  photos.put = async (id, bytes) =>
    (await photos.list()).length < 2 ? put(id, bytes) : Promise.reject(new Error('ENOSPC'));
  await expect(clerk.photograph(scan)).rejects.toMatchObject({ code: 'not-saved' });
  const retaken = await clerk.photograph(scan);
  expect(await photos.list()).toEqual([unsent, retaken]);
});

test('a lift that was reported as not saved never turns up later, even if it had reached the disk', async () => {
  const terminal = await Terminal.open([{ cargoType: 'breakbulk', mark: 'BAGS', expectedQty: 100 }]);
  const probe = new ProbedStorage(storageInMemory());
  const clerk = await terminal.onShift('operator', probe.storage);
  await clerk.setNetworked(false);
  probe.onCommit = (write) => write().then(() => Promise.reject(new Error('disk I/O error')));
  await expect(clerk.app.scanning.scan('BAGS', 'hardware', 24)).rejects.toMatchObject({ code: 'not-saved' });
  probe.onCommit = null;
  await clerk.app.scanning.scan('BAGS', 'hardware', 24);

  await clerk.restart();
  expect([clerk.app.scanning.tally.get().totals.talliedPieces, clerk.status.unsynced]).toEqual([24, 1]);
});

test('with a restart after every step, all that was confirmed comes back exactly once', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  await clerk.setNetworked(false);
  const andRestart = (step) => step.then((result) => clerk.restart().then(() => result));

  await andRestart(clerk.app.scanning.setPosition('Deck 7'));
  const scan = await andRestart(clerk.scanCar(1));
  const photoId = await andRestart(clerk.photograph(scan));
  const draft = await andRestart(clerk.app.incidents.saveDraft({ scanId: scan.id, note: 'Dent' }));
  const dentId = await andRestart(clerk.app.incidents.addDraftPhoto(draft.id, jpeg()));
  await andRestart(clerk.app.incidents.submit(draft.id));
  await andRestart(
    clerk.app.weighbridge.saveFirstPass({ truckPlate: 'AB 1', pass: 'tare', kg: 9_000, rawFrame: '02' }),
  );
  await clerk.setNetworked(true);
  await terminal.wait(2 * SECOND);

  expect(await terminal.records()).toMatchObject([{ holdPosition: 'Deck 7', photoIds: [photoId] }]);
  expect(await terminal.records('incidents')).toMatchObject([{ note: 'Dent', photoIds: [dentId] }]);
  expect(await terminal.records('weighings')).toMatchObject([{ kg: 9_000 }]);
  expect([clerk.app.incidents.drafts.get(), clerk.status.unsynced]).toEqual([[], 0]);
});

test('after a week, clean-up takes synced photos and leaves unsent ones and drafts', async () => {
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift();
  const synced = await clerk.photograph(await clerk.scanCar(1));
  await terminal.wait(2 * SECOND);
  clerk.network.fault = onPath('/photos', UNAVAILABLE);
  const bytes = jpeg();
  const unsent = await clerk.photograph(await clerk.scanCar(2), bytes);
  const drafted = await clerk.app.incidents.addDraftPhoto(
    (await clerk.app.incidents.saveDraft({})).id,
    jpeg(),
  );
  await terminal.wait(2 * SECOND);

  for (const [days, kept] of [
    [6, [synced, unsent, drafted]],
    [2, [unsent, drafted]],
  ]) {
    await clerk.setNetworked(false);
    await terminal.wait(days * DAY);
    await clerk.setNetworked(true);
    await terminal.wait(SECOND);
    expect(await clerk.storage.photos.list()).toEqual(kept);
  }
  clerk.network.fault = null;
  await clerk.restart();
  await terminal.wait(SECOND);
  expect([clerk.cars, await terminal.photo(unsent)]).toEqual([2, bytes]);
  expect(Buffer.from(await clerk.app.photos.read(synced))).toEqual(await terminal.photo(synced));
});
