import { hash as digest } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { Semaphore } from 'async-mutex';
import type { ServerContext } from '../context';

const TOKEN_BYTES = 24;
// A change of shift must not take all four of Node's worker threads, and 19 MiB on each, from photos and replies.
const hashing = new Semaphore(2);

/** Tokens and API keys are random, so a quick hash is enough to make a stored one useless. */
export function tokenHash(token: string): string {
  return digest('sha256', token, 'base64url');
}

export function newToken({ random }: ServerContext): string {
  return random.bytes(TOKEN_BYTES).toString('base64url');
}

/** Argon2id. Normalised, because keyboards differ in how they spell an accented letter. */
export function slowHash({ hashCost }: ServerContext, text: string, secret?: Buffer): Promise<string> {
  return hashing.runExclusive(() => hash(text.normalize('NFKC'), { ...hashCost, secret }));
}

/** With nothing stored it does the same work, so the time taken never tells whether an account exists. */
export async function matchesSlowHash(
  context: ServerContext,
  stored: string | null | undefined,
  text: string,
  secret?: Buffer,
): Promise<boolean> {
  if (stored) return hashing.runExclusive(() => verify(stored, text.normalize('NFKC'), { secret }));
  await slowHash(context, text, secret);
  return false;
}
