import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { Directory, File, Paths, storedBytes, wipeDevice } from '../../../../test/stand-ins/expo-file-system';
import { engine } from '../../../../test/stand-ins/expo-sqlite';
import { sweepCache } from '../files/cache';
import { random } from '../random';
import { databaseFile } from './database-file';
import { databaseOpener } from './keyed-database';
import { photoShelf } from './photo-shelf';
import { sealedPhotos } from './sealed-photos';

vi.mock('expo', () => ({ requireOptionalNativeModule: () => null }));
vi.mock('expo-crypto', () => import('../../../../test/stand-ins/expo-crypto'));
vi.mock('expo-file-system', () => import('../../../../test/stand-ins/expo-file-system'));
vi.mock('expo-sqlite', () => import('../../../../test/stand-ins/expo-sqlite'));

const VIN = '1HGCM82633A004352';
const keystore = new Map();
const secrets = {
  get: async (name) => keystore.get(name) ?? null,
  set: async (name, value) => void keystore.set(name, value),
  remove: async (name) => void keystore.delete(name),
};

const launch = (store = secrets) => databaseOpener({ file: databaseFile, secrets: store, random });
const tally = (vin) => ({ sql: 'INSERT INTO scans VALUES (?)', params: [vin] });
const tallied = (connection) => connection.select({ sql: 'SELECT vin FROM scans' });
const openHandles = () => engine.handles.filter((handle) => handle.open);

async function firstShift(open = launch()) {
  const connection = await open();
  await connection.commit([{ sql: 'CREATE TABLE scans (vin TEXT PRIMARY KEY)' }, tally(VIN)]);
  return connection;
}

afterEach(() => {
  engine.handles.splice(0).forEach((handle) => handle.close());
  engine.encrypts = true;
  keystore.clear();
  wipeDevice();
});

describe('the database', () => {
  it.each([
    ['keyMissing', async () => null],
    ['keyWrong', async () => 'ab'.repeat(64)],
    ['keyWrong', async () => `'"; DROP TABLE scans`],
    ['keystoreFailed', () => Promise.reject(new Error('Could not decrypt the value'))],
  ])('outlives a keystore that gives %s, byte for byte', async (reason, get) => {
    await (await firstShift()).close();
    const before = { bytes: storedBytes(), keys: [...keystore] };

    await expect(launch({ ...secrets, get })()).rejects.toMatchObject({ name: 'StorageFault', reason });

    expect(storedBytes().equals(before.bytes)).toBe(true);
    expect([...keystore]).toEqual(before.keys);
    expect(await tallied(await launch()())).toEqual([{ vin: VIN }]);
  });

  it('is not created under a key that the keystore failed to keep', async () => {
    await expect(launch({ ...secrets, set: async () => {} })()).rejects.toMatchObject({
      reason: 'keyMissing',
    });
    expect(await databaseFile.exists()).toBe(false);
  });

  it('refuses a build of SQLite that would ignore the key', async () => {
    engine.encrypts = false;
    await expect(launch()()).rejects.toMatchObject({ reason: 'cipherMissing' });
    expect(openHandles()).toEqual([]);
  });

  it('shows no VIN in its file or its log, and waits for the disk on every commit', async () => {
    const connection = await firstShift();
    expect(new File(Paths.document, 'SQLite', 'tally.db-wal').exists).toBe(true);
    expect(storedBytes().includes(VIN)).toBe(false);
    expect(await connection.select({ sql: 'PRAGMA synchronous' })).toEqual([{ synchronous: 2 }]);
    expect(engine.handles).toHaveLength(1);
  });

  it('keeps nothing of a commit that fails halfway, and takes the next', async () => {
    const connection = await firstShift();
    await expect(connection.commit([tally('A'), tally(VIN)])).rejects.toThrow('UNIQUE');
    await connection.commit([tally('B')]);
    expect(await tallied(connection)).toEqual([{ vin: VIN }, { vin: 'B' }]);
  });

  it('replaces a dead handle with one keyed connection, however many ask at once', async () => {
    const open = launch();
    const dead = await firstShift(open);
    engine.handles[0].close();
    await expect(dead.commit([tally('A')])).rejects.toThrow();

    const [, fresh] = await Promise.all([open(), open()]);

    expect(await tallied(fresh)).toEqual([{ vin: VIN }]);
    expect(openHandles()).toHaveLength(1);
  });
});

describe('photos', () => {
  const dent = new TextEncoder().encode('a dent in the left door');
  const locker = () => sealedPhotos(photoShelf, secrets);

  beforeEach(async () => {
    await firstShift();
    await locker().put('dent', dent);
  });

  it('come back identical after the system empties the cache and the app restarts', async () => {
    Paths.cache.create();
    Paths.cache.delete();
    expect(await locker().list()).toEqual(['dent']);
    expect(await locker().get('dent')).toEqual(dent);
  });

  it('are readable nowhere once a launch has swept what a killed camera left', async () => {
    const camera = new Directory(Paths.cache, 'Camera');
    camera.create();
    new File(camera, 'shot.jpg').write(dent);
    expect(storedBytes().includes(dent)).toBe(true);

    await sweepCache();

    expect(storedBytes().includes(dent)).toBe(false);
  });

  it('do not open under the id of another', async () => {
    await photoShelf.put('scratch', await photoShelf.get('dent'));
    await expect(locker().get('scratch')).rejects.toThrow();
  });

  it('can be removed twice, and then read as absent', async () => {
    await locker().remove('dent');
    await locker().remove('dent');
    expect(await locker().get('dent')).toBeNull();
  });
});
