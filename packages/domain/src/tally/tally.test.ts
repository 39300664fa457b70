import { describe, expect, it } from 'vitest';
import { progressOf } from './progress';
import { countTally, tallyDifference } from './tally';

const line = (cargoType, more?) => ({ cargoType, vin: null, chassisNo: null, withdrawn: false, ...more });
const lines = new Map(
  Object.entries({
    car: line('vehicle', { vin: 'CAR' }),
    dropped: line('vehicle', { vin: 'DROPPED', withdrawn: true }),
    bags: line('breakbulk'),
    wheat: line('bulk'),
  }),
);
const car = (id, capturedAt, more?) => ({
  id,
  capturedAt,
  codeType: 'vin',
  value: 'CAR',
  manifestLineId: 'car',
  quantity: 1,
  holdPosition: '',
  ...more,
});
const lift = (id, quantity, manifestLineId = 'bags') =>
  car(id, '08:00', { codeType: 'qr', manifestLineId, quantity });
const correction = (scanId, action, capturedAt, quantity = null) => ({
  id: capturedAt,
  scanId,
  action,
  capturedAt,
  quantity,
  holdPosition: null,
});
const ticket = (netKg, more?) => ({
  netKg,
  status: 'confirmed',
  scanId: null,
  manifestLineId: null,
  ...more,
});
const count = (records) =>
  countTally({ lines, scans: [], corrections: [], incidents: [], tickets: [], ...records });

describe('what counts', () => {
  const twice = [car('a', '08:00'), car('b', '08:05')];

  it('counts a car once, for as long as any scan of it stands', () => {
    expect(count({ scans: twice }).byLine.get('car')).toBe(1);
    expect(
      count({ scans: twice, corrections: [correction('b', 'mistake', '09:00')] }).totals.talliedUnits,
    ).toBe(1);
  });

  it('drops every earlier scan of a car taken off, and counts it again when it is reloaded', () => {
    const corrections = [correction('a', 'taken-off', '09:00')];
    expect(count({ scans: twice, corrections }).totals.talliedUnits).toBe(0);
    expect(count({ scans: [...twice, car('c', '10:00')], corrections }).totals.talliedUnits).toBe(1);
  });

  it('keeps strays and withdrawn lines out of progress', () => {
    const stray = { value: 'STRAY', manifestLineId: null };
    const { totals, byLine } = count({
      scans: [
        car('a', '08:00', stray),
        car('b', '08:01', stray),
        car('c', '08:02', { manifestLineId: 'dropped' }),
      ],
    });
    expect([totals.talliedUnits, totals.unmanifestedCount, byLine.get('dropped')]).toEqual([0, 1, 1]);
  });

  it('sums lifts as last amended, less what was refused from each', () => {
    const corrections = [correction('a', 'amend', '09:30', 20), correction('a', 'amend', '09:00', 22)];
    const incidents = [
      { category: 'refusal', scanId: 'a', quantity: 3 },
      { category: 'refusal', scanId: 'b', quantity: 99 },
      { category: 'refusal', scanId: null, quantity: 1 },
      { category: 'damage', scanId: 'a', quantity: 5 },
    ];
    expect(
      count({ scans: [lift('a', 24), lift('b', 10)], corrections, incidents }).totals.talliedPieces,
    ).toBe(17);
  });

  it('takes tonnes only from confirmed tickets that weighed no car', () => {
    const tickets = [
      ticket(18_000, { manifestLineId: 'wheat' }),
      ticket(500),
      ticket(-40),
      ticket(7, { status: 'awaiting-witness' }),
      ticket(1_500, { scanId: 'a' }),
    ];
    const { totals, byLine } = count({ scans: [car('a', '08:00'), lift('b', 9, 'wheat')], tickets });
    expect([totals.talliedKg, totals.talliedPieces, byLine.get('wheat')]).toEqual([18_500, 0, 18_000]);
  });

  it('gives the difference between two tallies, leaving out lines that did not move', () => {
    const { totals, byLine } = tallyDifference(
      count({ scans: twice }),
      count({ scans: [...twice, lift('c', 4)] }),
    );
    expect([totals.talliedUnits, totals.talliedPieces, [...byLine]]).toEqual([0, -4, [['bags', -4]]]);
  });
});

describe('progress', () => {
  it.each([
    [2_996, 3_000, { percent: 99, remaining: 4, overBy: 0 }],
    [52, 48, { percent: 100, remaining: 0, overBy: 4 }],
    [0.1, 0.3, { remaining: 0.2 }],
    [5, 0, { percent: null }],
  ])('of %d against %d is %j', (tallied, expected, progress) => {
    expect(progressOf('tonnes', tallied, expected)).toMatchObject(progress);
  });
});
