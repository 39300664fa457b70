import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Somewhere for one installation to live. */
export interface Scratch {
  folder: string;
  /** Points a server or a command at it. */
  env: Record<string, string>;
  remove(): Promise<void>;
}

async function runOnce(connectionString: string, statement: string): Promise<void> {
  const { default: pg } = await import('pg');
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A temporary data folder and key file; with TEST_DATABASE_URL set, a PostgreSQL database of its own too. */
export async function makeScratch(sharedUrl = process.env.TEST_DATABASE_URL): Promise<Scratch> {
  const folder = await mkdtemp(join(tmpdir(), 'port-tally-'));
  const env = {
    PORT_TALLY_DATA_DIR: join(folder, 'data'),
    PORT_TALLY_KEY_FILE: join(folder, 'keys', 'master.key'),
    DATABASE_URL: '',
  };
  const database = `test_${randomBytes(8).toString('hex')}`;
  if (sharedUrl) {
    await runOnce(sharedUrl, `create database ${database}`);
    const url = new URL(sharedUrl);
    url.pathname = `/${database}`;
    env.DATABASE_URL = url.href;
  }
  const remove = async (): Promise<void> => {
    await rm(folder, { recursive: true, force: true });
    if (sharedUrl) await runOnce(sharedUrl, `drop database ${database} with (force)`);
  };
  return { folder, env, remove };
}
