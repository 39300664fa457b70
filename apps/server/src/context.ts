import type { Connection, Scope } from './db/connection';
import type { PhotoStore } from './installation/photo-store';
import type { Keyring } from './keys/keyring';

interface ServerClock {
  /** Milliseconds since 1970. */
  now(): number;
}

export interface ServerRandomness {
  uuid(): string;
  bytes(count: number): Buffer;
}

/** Argon2id's work for one password or PIN. */
export interface HashCost {
  memoryCost: number;
  timeCost: number;
}

export interface Installation {
  id: string;
  /** Changed by a restore, which makes every earlier cursor stale. */
  epoch: string;
  region: string;
}

/** Everything a service may touch. Time and chance come from here, so a simulation can repeat a run. */
export interface ServerContext extends Connection {
  installation: Installation;
  keyring: Keyring;
  photos: PhotoStore;
  clock: ServerClock;
  random: ServerRandomness;
  hashCost: HashCost;
}

/** For reading outside a write. Inside one, use the write itself: SQLite has a single connection. */
export function scopeOf(context: ServerContext, { orgId }: { orgId: string }): Promise<Scope> {
  return context.keyring.scope(context, orgId);
}
