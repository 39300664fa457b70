import { randomBytes, randomUUID } from 'node:crypto';
import type { Installation, ServerContext, ServerRandomness } from '../context';
import { migrate } from '../db/migrate';
import { KEY_BYTES } from '../keys/cipher';
import { Keyring } from '../keys/keyring';
import { unwrapInstallationKey } from '../keys/master-key';
import { ensureInstallation, findWrappedKey } from '../repositories/installation';
import { photosInFolder, photosInMemory } from './photo-store';
import { DEFAULT_REGION, type StorageSettings } from './settings';
import { SetupError } from './setup-error';
import { openStorage } from './storage';

export type Dependencies = Pick<ServerContext, 'clock' | 'random' | 'hashCost'>;

export const SYSTEM_DEPENDENCIES: Dependencies = {
  clock: { now: () => Date.now() },
  random: { uuid: () => randomUUID(), bytes: (count) => randomBytes(count) },
  // 19 MiB and two passes, as OWASP's password storage guide gives for Argon2id.
  hashCost: { memoryCost: 19_456, timeCost: 2 },
};

const EPOCH_BYTES = 4;

export const newEpoch = (random: ServerRandomness): string => random.bytes(EPOCH_BYTES).toString('hex');

function freshInstallation(random: ServerRandomness, region: string): Installation {
  return { id: random.uuid(), epoch: newEpoch(random), region };
}

/** Opens the data that `settings` name, at this version's schema. Close it with `context.db.destroy()`. */
export async function openInstallation(
  settings: StorageSettings,
  { mayCreate = true, ...overrides }: Partial<Dependencies> & { mayCreate?: boolean } = {},
): Promise<ServerContext> {
  const dependencies = { ...SYSTEM_DEPENDENCIES, ...overrides };
  const storage = await openStorage(settings, { mayCreate });
  const { connection, sharedWrappedKey } = storage;
  try {
    await migrate(connection);
    const fresh = freshInstallation(dependencies.random, settings.region);
    const installation = await ensureInstallation(connection, fresh, sharedWrappedKey);
    if (installation.region !== settings.region) {
      throw new SetupError(
        `This data must stay in region "${installation.region}", but PORT_TALLY_REGION is "${settings.region}".`,
      );
    }
    // Of nodes that start together on an empty database, only the first stores its key.
    const stored = sharedWrappedKey && (await findWrappedKey(connection));
    const { installationKey } = stored ? await unwrapInstallationKey(settings.keyFile, stored) : storage;
    return {
      ...connection,
      ...dependencies,
      installation,
      keyring: new Keyring(installationKey),
      photos: photosInFolder(settings.photoDir),
    };
  } catch (error) {
    await connection.db.destroy();
    throw error;
  }
}

let emptyDatabase: Buffer | undefined;

/** An empty installation that touches no file. */
export async function openMemoryInstallation({
  region = DEFAULT_REGION,
  ...overrides
}: Partial<Dependencies> & { region?: string } = {}): Promise<ServerContext> {
  const dependencies = { ...SYSTEM_DEPENDENCIES, ...overrides };
  const { openMemorySqlite } = await import('../db/sqlite');
  const { snapshot, ...connection } = openMemorySqlite(emptyDatabase);
  if (!emptyDatabase) {
    await migrate(connection);
    emptyDatabase = snapshot();
  }
  return {
    ...connection,
    ...dependencies,
    installation: await ensureInstallation(connection, freshInstallation(dependencies.random, region), null),
    keyring: new Keyring(dependencies.random.bytes(KEY_BYTES)),
    photos: photosInMemory(),
  };
}
