import { readFile } from 'node:fs/promises';
import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { createPrivateFile } from '../installation/private-file';
import { SetupError } from '../installation/setup-error';

export interface RecoveryKey {
  /** Opens backups. */
  identity: string;
  /** Makes them. */
  recipient: string;
}

/** The file is an age identity, so `age-keygen` can make one too. */
export async function readRecoveryKey(file: string): Promise<RecoveryKey> {
  const text = await readFile(file, 'utf8').catch((error: unknown) => {
    throw SetupError.because('The recovery key could not be read', error);
  });
  const identity = /^AGE-SECRET-KEY-\S+/m.exec(text)?.[0] ?? '';
  const recipient = await identityToRecipient(identity).catch(() => {
    throw new SetupError(`${file} does not hold a whole recovery key, which begins AGE-SECRET-KEY-.`);
  });
  return { identity, recipient };
}

/** Makes a key unless the file has one already. */
export async function ensureRecoveryKey(file: string): Promise<RecoveryKey> {
  const heading = '# Opens Port Cargo Tally backups. Keep it away from the server and from the backups.';
  await createPrivateFile(file, `${heading}\n${await generateX25519Identity()}\n`);
  return readRecoveryKey(file);
}
