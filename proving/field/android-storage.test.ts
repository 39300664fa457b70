import { randomBytes } from 'node:crypto';
import { dirname } from 'node:path';
import { TEST_PASSWORD, TEST_PIN } from '@port-tally/server/test-support';
import { vinNumbered } from '@port-tally/server/test-support/desk';
import { jpeg } from '@port-tally/server/test-support/jpeg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { random } from '@/shared/device/random';
import { databaseFile } from '@/shared/device/storage/database-file';
import { databaseOpener } from '@/shared/device/storage/keyed-database';
import { photoShelf } from '@/shared/device/storage/photo-shelf';
import { sealedPhotos } from '@/shared/device/storage/sealed-photos';
import { Paths, wipeDevice } from '../../apps/mobile/test/stand-ins/expo-file-system';
import { licenceOf } from '../browser/quay-cargo';
import { storageInMemory } from '../support/handheld-storage';
import { copyOf, findMarkers } from '../support/markers';
import { Terminal } from './support/terminal';

vi.mock('expo', () => ({ requireOptionalNativeModule: () => null }));
vi.mock('expo-crypto', () => import('../../apps/mobile/test/stand-ins/expo-crypto'));
vi.mock('expo-file-system', () => import('../../apps/mobile/test/stand-ins/expo-file-system'));
vi.mock('expo-sqlite', () => import('../../apps/mobile/test/stand-ins/expo-sqlite'));

const KEPT = {
  vin: vinNumbered(1),
  driverName: 'QUILLFEATHER',
  userName: 'Operator A',
  plate: 'ZQ481XWK',
  incidentNote: 'Wombatdent',
  handoverNote: 'Narwhalramp',
  photo: randomBytes(48),
};
const NEVER_KEPT = {
  licence: 'T5820917346',
  address: 'SAMPLE STREET',
  password: TEST_PASSWORD,
  pin: TEST_PIN,
};

function readable() {
  const found = findMarkers({ ...KEPT, ...NEVER_KEPT }, copyOf(dirname(Paths.document.path)));
  return new Set(found.map(({ marker }) => marker));
}

/** Leaves the handheld offline, with most of the shift queued. */
async function workMarkedShift(storage) {
  onTestFinished(wipeDevice);
  const terminal = await Terminal.open();
  const clerk = await terminal.onShift('operator', storage);
  const weights = { gross: { kg: 30_000, rawFrame: null }, tare: { kg: 12_000, rawFrame: null } };
  await clerk.app.weighbridge.saveTicket({ truckPlate: KEPT.plate, ...weights }, terminal.pin);
  await clerk.setNetworked(false);
  const scan = await clerk.scanCar(1);
  await clerk.photograph(scan, Buffer.concat([jpeg(), KEPT.photo]));
  await clerk.app.scanning.scan(licenceOf('RAMP', KEPT.driverName, NEVER_KEPT.licence));
  await clerk.report({ scanId: scan.id, note: KEPT.incidentNote });
  await clerk.app.shifts.close(KEPT.handoverNote);
  return clerk;
}

test("the app's Android storage leaves nothing readable, queued or sent", async () => {
  const { secrets } = storageInMemory();
  const keep = vi.spyOn(secrets, 'set');
  const openDatabase = databaseOpener({ file: databaseFile, secrets, random });
  const clerk = await workMarkedShift({ secrets, openDatabase, photos: sealedPhotos(photoShelf, secrets) });
  expect(readable()).toEqual(new Set());

  await clerk.setNetworked(true);
  await clerk.app.queue.sendQueued();

  expect(clerk.status.unsynced).toBe(0);
  expect(readable()).toEqual(new Set());
  const keystore = new Map([['keystore', Buffer.from(keep.mock.calls.map(([, value]) => value).join(''))]]);
  expect(findMarkers(NEVER_KEPT, keystore)).toEqual([]);
});

test('without its keys it would give up every record, but no licence, password or PIN', async () => {
  await workMarkedShift({ ...storageInMemory(), openDatabase: databaseFile.connect, photos: photoShelf });
  expect(readable()).toEqual(new Set(Object.keys(KEPT)));
});
