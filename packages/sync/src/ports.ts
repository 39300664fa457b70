import type { AxiosAdapter } from 'axios';

// Everything the handheld's store needs from outside. The app passes the device's own;
// tests, the simulation and benchmarks pass theirs and run the same store.

export type Unsubscribe = () => void;

type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** The one keyed connection to the encrypted database. The store never overlaps two calls. */
export interface SqlConnection {
  select<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Runs the statements as one transaction, and resolves once it is on disk. */
  commit(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

/** Small secrets, kept by the system's keystore. A failure rejects; null means "never stored". */
export interface SecretStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Photo bytes, sealed and kept outside any folder the system may empty. */
export interface PhotoLocker {
  put(photoId: string, bytes: Uint8Array): Promise<void>;
  get(photoId: string): Promise<Uint8Array | null>;
  remove(photoId: string): Promise<void>;
  list(): Promise<string[]>;
}

export interface Clock {
  /** Milliseconds since 1970 by the device's clock, which a battery swap may reset. */
  now(): number;
  /** Milliseconds that only move forward within one launch. */
  monotonic(): number;
  /** Runs `task` after `ms` of monotonic time. */
  after(ms: number, task: () => void): Unsubscribe;
}

export interface DeviceConditions {
  /** From 0 to 1; null when the device does not say. */
  batteryLevel: number | null;
  charging: boolean;
  systemSaver: boolean;
  foreground: boolean;
  /** Attached to some network. Says nothing of whether the server can be reached. */
  networked: boolean;
}

export interface ConditionsSource {
  read(): Promise<DeviceConditions>;
  /** Android reports few level changes, so listeners also call `read` whenever they are awake. */
  subscribe(onChange: () => void): Unsubscribe;
}

export interface Randomness {
  uuid(): string;
  bytes(count: number): Uint8Array;
}

export interface HandheldPorts {
  /** Called again after a failure, to replace a dead handle with a fresh keyed connection. */
  openDatabase(): Promise<SqlConnection>;
  secrets: SecretStore;
  photos: PhotoLocker;
  clock: Clock;
  conditions: ConditionsSource;
  random: Randomness;
  hardware: { model: string; scannerType: 'hardware' | 'camera' };
  /** Carries requests; axios's own for the platform when left out. */
  network?: AxiosAdapter;
  /** Makes a password slow to guess, giving hex; scrypt in JavaScript when left out. */
  stretchPassword?: (password: string, salt: string, cost: number) => Promise<string>;
}
