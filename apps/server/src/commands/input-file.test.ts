import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readInputFile } from './input-file';

const MEGABYTE = 2 ** 20;
const folder = mkdtempSync(join(tmpdir(), 'port-tally-input-'));
writeFileSync(join(folder, 'full'), Buffer.alloc(MEGABYTE));
writeFileSync(join(folder, 'over'), Buffer.alloc(MEGABYTE + 1));
afterAll(() => rmSync(folder, { recursive: true }));

test('reads a file that is exactly at the limit', async () => {
  expect((await readInputFile(join(folder, 'full'), MEGABYTE)).bytes.length).toBe(MEGABYTE);
});

test.each([
  ['over', 'it is larger than the limit of 1 MB'],
  ['missing', 'there is no such file'],
  ['.', 'it is a folder'],
])('says why %j cannot be read', async (name, cause) => {
  const file = join(folder, name);
  expect(await readInputFile(file, MEGABYTE)).toEqual({ error: `Cannot read ${file}: ${cause}.` });
});
