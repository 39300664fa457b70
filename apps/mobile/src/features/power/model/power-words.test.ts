import { expect, test } from 'vitest';
import { powerFacts } from './power-words';

const NOON = '2027-01-06T12:00:00.000Z';

test.each([
  ['normal', { batteryPercent: null }, []],
  ['normal', { batteryPercent: 60, flatAt: NOON }, ['60%', 'Battery will be flat by about 13:00']],
  ['saving', { batteryPercent: 15 }, ['15%', 'Saving battery · syncing in batches']],
  ['saving', { batteryPercent: 15, nextBatchAt: NOON }, ['15%', 'Saving battery · next batch at 13:00']],
  ['nearly-flat', { batteryPercent: 3, flatAt: NOON }, ['3%', 'Battery nearly flat · swap it now']],
])('in %s mode with %o the strip says %o', (mode, status, words) => {
  expect(powerFacts({ policy: { mode }, ...status }, 'Europe/Amsterdam').map(({ text }) => text)).toEqual(
    words,
  );
});
