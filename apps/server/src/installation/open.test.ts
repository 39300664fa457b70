import { randomBytes } from 'node:crypto';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { scopeOf } from '../context';
import { listSites } from '../repositories/sites';
import { CHEAP_HASHES, makeScratch, seedOrganisation, startTestServer } from '../test-support';
import { openInstallation } from './open';
import { rotateMasterKey } from './rotate-key';
import { readSettings } from './settings';

let scratch, settings, org;

beforeEach(async () => {
  scratch = await makeScratch();
  settings = readSettings({}, scratch.env);
  const context = await openInstallation(settings, { hashCost: CHEAP_HASHES });
  org = await seedOrganisation(context);
  await context.db.destroy();
});
afterEach(() => scratch.remove());

async function firstSiteName(using = settings) {
  const context = await openInstallation(using);
  const [site] = await listSites(await scopeOf(context, org));
  await context.db.destroy();
  return site.name;
}

async function everyFile() {
  const entries = await readdir(scratch.folder, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  return Promise.all(paths.sort().map(async (path) => `${path} ${await readFile(path, 'latin1')}`));
}

async function rotate(steps = Infinity) {
  const done = [];
  for await (const step of rotateMasterKey(settings)) if (done.push(step) === steps) break;
}

describe('the master key', () => {
  it('is readable by its owner alone', async () => {
    expect((await stat(settings.keyFile)).mode & 0o777).toBe(0o600);
  });

  it.each([
    ['missing', () => rm(settings.keyFile), 'is missing'],
    ['wrong', () => writeFile(settings.keyFile, randomBytes(32).toString('hex')), 'is not the one'],
    ['empty', () => writeFile(settings.keyFile, ''), 'is not a master key'],
  ])('stops start-up when %s, and nothing changes', async (_state, spoil, message) => {
    const key = await readFile(settings.keyFile);
    await spoil();
    const before = await everyFile();
    await expect(openInstallation(settings)).rejects.toThrow(message);
    await expect(rotate()).rejects.toThrow(message);
    expect(await everyFile()).toEqual(before);
    await writeFile(settings.keyFile, key);
    expect(await firstSiteName()).toBe('North Quay');
  });

  it('may not lie in the data folder', () => {
    const env = { ...scratch.env, PORT_TALLY_KEY_FILE: join(settings.dataDir, 'keys', 'master.key') };
    expect(() => readSettings({}, env)).toThrow('inside the data folder');
  });
});

it('refuses a file given as the data folder', () => {
  expect(() => readSettings({ data: settings.keyFile }, scratch.env)).toThrow('is a file');
});

describe('rotating the master key', () => {
  it('leaves a running server working, and the old key opening nothing', async () => {
    const oldKey = await readFile(settings.keyFile);
    const server = await startTestServer({ scratch });
    await rotate();
    expect((await server.signIn(org, 'operator')).session.sites[0].name).toBe('North Quay');
    await server.stop();
    expect(await firstSiteName()).toBe('North Quay');
    await writeFile(settings.keyFile, oldKey);
    await expect(firstSiteName()).rejects.toThrow('is not the one');
  });

  it.each([1, 2, 3])('can be cut off after step %i, again and again, and then finished', async (steps) => {
    for (const cutAfter of [steps, 2, 3, Infinity]) {
      await rotate(cutAfter);
      expect(await firstSiteName()).toBe('North Quay');
    }
    expect(await readFile(settings.keyFile, 'utf8')).toMatch(/^[0-9a-f]{64}\n$/);
  });
});

it('leaves no name, password hash or private key readable on disk', async () => {
  const server = await startTestServer({ scratch });
  await server.signIn(org, 'operator');
  const files = (await everyFile()).join();
  await server.stop();
  expect(
    files.match(/North Quay|Operator A|terminal\.example|argon2id|PRIVATE KEY|SQLite format/)?.[0],
  ).toBeUndefined();
});

it.runIf(process.env.TEST_DATABASE_URL)(
  'gives nodes that start together on an empty database the same keys',
  async () => {
    const empty = await makeScratch();
    const nodes = await Promise.all([1, 2, 3].map(() => openInstallation(readSettings({}, empty.env))));
    const identities = nodes.map(({ installation, keyring }) =>
      keyring.installation.lookup('test', installation.id),
    );
    await Promise.all(nodes.map(({ db }) => db.destroy()));
    await empty.remove();
    expect(new Set(identities).size).toBe(1);
  },
);

it('refuses to serve data in another region than its own', async () => {
  await expect(firstSiteName({ ...settings, region: 'us' })).rejects.toThrow('must stay in region "eu"');
});

it('names a bad setting without repeating its value', () => {
  expect(() => readSettings({}, { DATABASE_URL: 'mysql://user:secret@db.invalid' })).toThrow(
    /^Bad setting DATABASE_URL: must be a postgres:\/\/ address$/,
  );
  expect(() => readSettings({}, { PORT_TALLY_TLS_KEY: 'site.key' })).toThrow('must be set together');
});
