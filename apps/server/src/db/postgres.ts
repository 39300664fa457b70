import { MINUTE } from '@port-tally/domain';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { SetupError } from '../installation/setup-error';
import { isLoopback } from '../tls/hosts';
import type { Connection, Tables } from './connection';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 15_000;
// Frees an organisation's counter row if the node that holds it drops off the network.
const ABANDONED_TRANSACTION_MS = MINUTE;

/** Whatever the address asks for, a database on another machine is reached over verified TLS. */
export function withVerifiedTls(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  const host = url.searchParams.getAll('host').at(-1) || decodeURIComponent(url.hostname);
  if (!host) throw new SetupError('DATABASE_URL must name its host, or a socket folder as ?host=/path.');
  if (host.startsWith('/') || isLoopback(host)) return databaseUrl;
  url.searchParams.delete('ssl');
  url.searchParams.set('sslmode', 'verify-full');
  return url.href;
}

export function openPostgres(databaseUrl: string): Connection {
  // Times, sequence numbers and sums all fit a double, and SQLite gives them as numbers too.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: withVerifiedTls(databaseUrl),
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
    types,
  });
  // A dropped connection fails its next query and is replaced; unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return { engine: 'postgres', db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }) };
}
