import { randomBytes } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { makeScratch } from '../test-support';
import { insertRows } from './bulk';
import { openEncryptedSqlite } from './sqlite';

const key = randomBytes(32);
const ROWS = Array.from({ length: 2_000 }, (_, id) => ({ id, words: 'readable '.repeat(20) }));

async function filledDatabase() {
  const scratch = await makeScratch();
  onTestFinished(scratch.remove);
  const path = join(scratch.folder, 'sample.db');
  const on = openEncryptedSqlite(path, key);
  await sql`create table samples (id, words)`.execute(on.db);
  await on.db.transaction().execute((db) => insertRows({ ...on, db }, 'samples', ROWS));
  return { path, db: on.db };
}

it('copies a large commit out of the log once nobody is writing', async () => {
  const { path, db } = await filledDatabase();
  const leastBytes = ROWS.length * ROWS[0].words.length;
  expect(statSync(path).size).toBeLessThan(leastBytes);
  await expect.poll(() => statSync(path).size, { timeout: 30_000 }).toBeGreaterThan(leastBytes);
  await db.destroy();
});

it('keeps nothing readable, and refuses a file with one bit changed', async () => {
  const { path, db } = await filledDatabase();
  await db.destroy();
  const bytes = readFileSync(path);
  expect(bytes.includes('readable')).toBe(false);

  bytes[bytes.length - 1_000] ^= 1;
  writeFileSync(path, bytes);
  const damaged = openEncryptedSqlite(path, key).db;
  await expect(damaged.selectFrom('samples').selectAll().execute()).rejects.toThrow('malformed');
  await damaged.destroy();
});
