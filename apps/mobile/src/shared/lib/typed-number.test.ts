import { expect, test } from 'vitest';
import { readTypedNumber } from './typed-number';

test.each(['11500', '11,500', '11.500', '11 500', '11\u202f500', "11'500", ' 11,500 KG ', '11500.0'])(
  '%s is 11,500 kg',
  (typed) => expect(readTypedNumber(typed, { unit: 'kg' })).toBe(11_500),
);

test.each([
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['12,5 t', 12.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['12.500', 12.5],
  ['12,500', 12_500],
  ['1.250.000', 1_250_000],
])('%s is %d tonnes', (typed, tonnes) => {
  expect(readTypedNumber(typed, { fractions: true, unit: 't' })).toBe(tonnes);
});

test('a fraction in a whole figure is kept for the schema to refuse', () => {
  expect(readTypedNumber('11,5')).toBe(11.5);
});

test.each(['kg', '11 t', '-5', '1e3', '0x10', '1,23,4', '1,000.000,5', ','])(
  '%s is no weight in kg',
  (typed) => {
    expect(readTypedNumber(typed, { unit: 'kg' })).toBeNaN();
  },
);

test('blank is not zero', () => expect(readTypedNumber('  ')).toBeNull());
