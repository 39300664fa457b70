import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { BrokenSealError } from './cipher';
import { Sealer } from './sealer';

const [ours, theirs] = [new Sealer(randomBytes(32)), new Sealer(randomBytes(32))];
const value = { vin: 'WVWZZZ1JZXW000001', note: 'nul \u0000, half pair \ud800, 船' };
const sealed = ours.seal('scans', 'row-1', value);

it('gives back exactly what was sealed', () => {
  expect(ours.open('scans', 'row-1', sealed)).toEqual(value);
  expect(sealed.includes(value.vin)).toBe(false);
});

it('never uses a nonce twice', () => {
  const nonces = Array.from({ length: 2_000 }, () =>
    ours.seal('scans', 'row-1', value).toString('hex', 0, 12),
  );
  expect(new Set(nonces).size).toBe(nonces.length);
});

it('refuses a value moved to another row, table or organisation', () => {
  expect(() => ours.open('scans', 'row-2', sealed)).toThrow(BrokenSealError);
  expect(() => ours.open('tickets', 'row-1', sealed)).toThrow(BrokenSealError);
  expect(() => theirs.open('scans', 'row-1', sealed)).toThrow(BrokenSealError);
});

it('refuses a value with any byte changed, or cut to any length', () => {
  for (let at = 0; at < sealed.length; at++) {
    expect(() => ours.open('scans', 'row-1', sealed.with(at, sealed[at] ^ 1))).toThrow(BrokenSealError);
    expect(() => ours.open('scans', 'row-1', sealed.subarray(0, at))).toThrow(BrokenSealError);
  }
});

it('hashes a value alike only within one kind and organisation', () => {
  const hashes = [
    ours.lookup('vin', 'A'),
    ours.lookup('vin', 'B'),
    ours.lookup('plate', 'A'),
    theirs.lookup('vin', 'A'),
  ];
  expect(new Set(hashes).size).toBe(4);
  expect(ours.lookup('vin', 'A')).toBe(hashes[0]);
});
