import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { HandheldPorts } from '../ports';

/** 32 MB of scrypt, or 8 MB in JavaScript, which a phone interprets while the clerk waits to sign in. */
const COST = { native: 2 ** 15, script: 2 ** 13 };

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
  { random, stretchPassword }: HandheldPorts,
  password: string,
): Promise<Verifier> {
  const salt = bytesToHex(random.bytes(16));
  const cost = stretchPassword ? COST.native : COST.script;
  return { salt, cost, hash: await (stretchPassword ?? scrypt)(password, salt, cost) };
}

export async function verifies(
  { stretchPassword = scrypt }: HandheldPorts,
  { salt, cost, hash }: Verifier,
  password: string,
): Promise<boolean> {
  return (await stretchPassword(password, salt, cost)) === hash;
}
