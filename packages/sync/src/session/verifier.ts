import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { HandheldPorts } from '../ports';

/** 8 MB of scrypt. Hermes has no JIT, and a clerk waits for this at an offline sign-in. */
const COST = 2 ** 13;

/** Lets the device check a password that it does not hold. */
export interface Verifier {
  salt: string;
  cost: number;
  hash: string;
}

async function scrypt(password: string, salt: string, cost: number): Promise<string> {
  // It yields every few milliseconds, so scanning goes on meanwhile.
  return bytesToHex(await scryptAsync(password, salt, { N: cost, r: 8, p: 1, dkLen: 32, asyncTick: 10 }));
}

export async function makeVerifier(
  { random, stretchPassword = scrypt }: HandheldPorts,
  password: string,
): Promise<Verifier> {
  const salt = bytesToHex(random.bytes(16));
  return { salt, cost: COST, hash: await stretchPassword(password, salt, COST) };
}

export async function verifies(
  { stretchPassword = scrypt }: HandheldPorts,
  { salt, cost, hash }: Verifier,
  password: string,
): Promise<boolean> {
  return (await stretchPassword(password, salt, cost)) === hash;
}
