import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createPrivateFile, replacePrivateFile } from '../installation/private-file';
import { SetupError } from '../installation/setup-error';
import { BrokenSealError, decrypt, deriveKey, encrypt, KEY_BYTES } from './cipher';

// The master key wraps one thing, the installation key, from which every other key is derived or unwrapped.
// Its file holds one key as hex, or two (the new one first) while a rotation is under way.

const PLACE = 'installation key';
const KEY_LINE = /^[0-9a-f]{64}$/i;

const asText = (keys: Buffer[]): string => keys.map((key) => `${key.toString('hex')}\n`).join('');

async function readMasterKeys(keyFile: string): Promise<[Buffer, ...Buffer[]]> {
  if (!existsSync(keyFile)) {
    throw new SetupError(
      `The master key ${keyFile} is missing, and this data cannot be opened without it. ` +
        'Put it back, or point PORT_TALLY_KEY_FILE at it. Nothing was changed.',
    );
  }
  const [first = '', ...rest] = (await readFile(keyFile, 'utf8')).trim().split(/\s+/);
  if (![first, ...rest].every((line) => KEY_LINE.test(line))) {
    throw new SetupError(
      `${keyFile} is not a master key, which is 64 hexadecimal digits. Nothing was changed.`,
    );
  }
  return [Buffer.from(first, 'hex'), ...rest.map((line) => Buffer.from(line, 'hex'))];
}

export function writeMasterKeys(keyFile: string, keys: Buffer[]): Promise<void> {
  return replacePrivateFile(keyFile, asText(keys));
}

export function wrapInstallationKey(masterKey: Buffer, installationKey: Buffer): Buffer {
  return encrypt(deriveKey(masterKey, PLACE), PLACE, installationKey);
}

/** Only for data that does not exist yet: the master key is made too, unless one is there. */
export async function makeWrappedInstallationKey(
  keyFile: string,
  installationKey: Buffer = randomBytes(KEY_BYTES),
): Promise<Buffer> {
  if (!existsSync(keyFile)) await createPrivateFile(keyFile, asText([randomBytes(KEY_BYTES)]));
  const [masterKey] = await readMasterKeys(keyFile);
  return wrapInstallationKey(masterKey, installationKey);
}

export async function unwrapInstallationKey(
  keyFile: string,
  wrapped: Buffer,
): Promise<{ masterKey: Buffer; installationKey: Buffer }> {
  for (const masterKey of await readMasterKeys(keyFile)) {
    try {
      return { masterKey, installationKey: decrypt(deriveKey(masterKey, PLACE), PLACE, wrapped) };
    } catch (error) {
      if (!(error instanceof BrokenSealError)) throw error;
    }
  }
  throw new SetupError(
    `The master key ${keyFile} is not the one this data was encrypted with. ` +
      'Point PORT_TALLY_KEY_FILE at the right one. Nothing was changed.',
  );
}
