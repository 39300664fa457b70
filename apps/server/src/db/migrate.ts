import { Migrator, type Kysely, type Migration } from 'kysely';
import { SetupError } from '../installation/setup-error';
import type { Connection, Tables } from './connection';
import { accountsSchema } from './schema/accounts';
import { auditSchema } from './schema/audit';
import { cargoSchema } from './schema/cargo';
import { credentialsSchema } from './schema/credentials';
import { deskSchema } from './schema/desk';
import { safekeepingSchema } from './schema/safekeeping';
import type { SchemaStep } from './schema/table';

/** Run in name order. A released migration is never edited: a change is a new entry. */
const MIGRATIONS: Record<string, SchemaStep[]> = {
  '001-first-release': [
    ...accountsSchema,
    ...credentialsSchema,
    ...auditSchema,
    ...cargoSchema,
    ...deskSchema,
    ...safekeepingSchema,
  ],
};

export const SCHEMA_VERSION = Object.keys(MIGRATIONS).length;

export async function migrate({ db, engine }: Connection): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, steps] of Object.entries(MIGRATIONS)) {
    const run = async (transaction: Kysely<Tables>): Promise<void> => {
      for (const step of steps) await step({ db: transaction, engine });
    };
    migrations[name] = { up: run };
  }
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw SetupError.because('The database could not be brought up to this version', error);
}
