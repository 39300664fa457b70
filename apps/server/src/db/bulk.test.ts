import { afterAll, beforeAll, expect, it } from 'vitest';
import { openInstallation } from '../installation/open';
import { readSettings } from '../installation/settings';
import { makeScratch } from '../test-support';
import { insertRows, isOneOf, updateRows } from './bulk';
import { table } from './schema/table';

let scratch, on;

beforeAll(async () => {
  scratch = await makeScratch();
  on = await openInstallation(readSettings({}, scratch.env));
  await table('samples', {
    columns: { id: 'text', at: 'integer', share: 'real?', bytes: 'bytes' },
    key: ['id'],
  })(on);
});
afterAll(async () => {
  await on.db.destroy();
  await scratch.remove();
});

const read = (ids) =>
  on.db
    .selectFrom('samples')
    .selectAll()
    .where(isOneOf(on, 'id', ids))
    .orderBy('id')
    .execute();
const sample = (id, at = 1_799_278_919_081) => ({ id, at, share: null, bytes: Buffer.from([0, 255, 39]) });

it('stores and finds more rows than a statement could bind', async () => {
  const rows = Array.from({ length: 70_000 }, (_, n) => sample(`row-${String(n).padStart(5, '0')}`));
  await on.db.transaction().execute((db) => insertRows({ ...on, db }, 'samples', rows));
  const stored = await read(rows.map(({ id }) => id));
  expect([stored.length, stored.at(-1)]).toEqual([rows.length, rows.at(-1)]);
  expect(await read([])).toEqual([]);
});

it.each([49, 50, 51, 120])('stores each of %i rows as given, whichever values they share', async (length) => {
  const rows = Array.from({ length }, (_, n) => ({
    ...sample(`of-${length}-${String(n).padStart(3, '0')}`),
    share: n === 48 ? 0.5 : null,
  }));
  const ids = rows.map(({ id }) => id);
  await insertRows(on, 'samples', rows);
  expect(await read(ids)).toEqual(rows);

  const later = rows.map((row, at) => ({ ...row, at }));
  await insertRows(on, 'samples', later, { key: ['id'], update: ['at'] });
  expect(await read(ids)).toEqual(later);
});

it('keeps, overwrites and updates only what it is told to, and sorts by bytes', async () => {
  const [lower, upper] = ['a "quoted", {id}', 'Z\\'];
  await insertRows(on, 'samples', [sample(lower), sample(upper)]);
  await insertRows(on, 'samples', [sample(lower, 1)], { key: ['id'] });
  await insertRows(on, 'samples', [{ ...sample(upper, 2), share: 9 }], { key: ['id'], update: ['at'] });
  await updateRows(on, 'samples', ['id'], [{ id: lower, share: 0.25 }]);
  expect(await read([lower, upper])).toEqual([sample(upper, 2), { ...sample(lower), share: 0.25 }]);
});
