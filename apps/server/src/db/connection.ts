import type { Kysely } from 'kysely';
import type { OrganisationSealer } from '../keys/organisation-sealer';
import type { AccountTables } from './schema/accounts';
import type { AuditTables } from './schema/audit';
import type { CargoTables } from './schema/cargo';
import type { CredentialTables } from './schema/credentials';
import type { DeskTables } from './schema/desk';
import type { SafekeepingTables } from './schema/safekeeping';

export interface Tables
  extends AccountTables, AuditTables, CredentialTables, CargoTables, DeskTables, SafekeepingTables {}

export type Engine = 'sqlite' | 'postgres';

/** The database, or one transaction on it. */
export interface Connection {
  db: Kysely<Tables>;
  engine: Engine;
}

/** What a repository needs to read and write one organisation's rows. */
export interface Scope extends Connection {
  orgId: string;
  sealer: OrganisationSealer;
}

export type Bit = 0 | 1;

export function toBit(value: boolean): Bit {
  return value ? 1 : 0;
}

/** Runs several reads against one moment of the database, so a cursor agrees with the rows read. */
export function readSnapshot<C extends Connection, T>(on: C, read: (snapshot: C) => Promise<T>): Promise<T> {
  const transaction = on.db.transaction();
  const isolated = on.engine === 'postgres' ? transaction.setIsolationLevel('repeatable read') : transaction;
  return isolated.setAccessMode('read only').execute((db) => read({ ...on, db }));
}
