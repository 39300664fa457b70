import type { Weighing } from '@port-tally/domain';
import { expect, test } from 'vitest';
import { EMPTY_DRAFT, loadOf, reasonsToWitness, restoreFirstPass, swapWeights } from './weigh-draft';

const read = (kg: number) => ({ kg, rawFrame: '02' });
const opened = (id: string, truckPlate: string, pass: Weighing['pass'], kg: number) =>
  ({ id, truckPlate, pass, ...read(kg) }) as Weighing;

test('a plate finds its first pass however it is spelled, and no other truck’s', () => {
  const open = [opened('a', 'AB 123', 'gross', 30_000)];
  const draft = { ...EMPTY_DRAFT, tare: read(12_000) };
  expect(loadOf(draft, 'ab-123', open)).toMatchObject({ gross: { kg: 30_000 }, first: { used: true } });
  expect(loadOf({ ...draft, pickedId: 'a' }, 'AB 12', open)).toMatchObject({ gross: null, first: null });
});

test('of two open weighings the newest is used, unless the other is picked', () => {
  const open = [opened('old', 'AB 123', 'gross', 28_000), opened('new', 'AB 123', 'gross', 30_000)];
  expect(loadOf(EMPTY_DRAFT, 'AB 123', open).gross?.kg).toBe(30_000);
  expect(loadOf({ ...EMPTY_DRAFT, pickedId: 'old' }, 'AB 123', open).gross?.kg).toBe(28_000);
});

test('swapping keeps the first pass on the ticket', () => {
  const draft = swapWeights({ ...EMPTY_DRAFT, tare: read(30_000) });
  expect(loadOf(draft, 'AB 123', [opened('a', 'AB 123', 'gross', 12_000)])).toMatchObject({
    gross: { kg: 30_000 },
    tare: { kg: 12_000 },
    first: { used: true },
  });
});

test('a second pass captured with the wrong button is put right without weighing again', () => {
  const open = [opened('a', 'AB 123', 'gross', 30_000)];
  const draft = { ...EMPTY_DRAFT, gross: read(12_000) };
  expect(loadOf(draft, 'AB 123', open)).toMatchObject({ tare: null, first: { used: false } });
  expect(loadOf(restoreFirstPass(draft, 'gross'), 'AB 123', open)).toMatchObject({
    gross: { kg: 30_000 },
    tare: { kg: 12_000 },
    first: { used: true },
  });
});

test('one typed weight is enough to need a witness', () => {
  expect(reasonsToWitness(read(30_000), read(12_000))).toEqual([]);
  expect(reasonsToWitness(read(30_000), { kg: 12_000, rawFrame: null })).toEqual(['manual']);
});
