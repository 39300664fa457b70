import { expect, test } from 'vitest';
import { normaliseAddress } from './address';

test.each([
  [' Tally.Terminal.example ', 'https://tally.terminal.example'],
  ['HTTPS://tally.example:443/', 'https://tally.example'],
  ['10.0.4.7:8443', 'https://10.0.4.7:8443'],
  ['https://[::1]:8443/tally/', 'https://[::1]:8443/tally'],
])('%s is spelled %s', (typed, address) => {
  expect(normaliseAddress(typed)).toBe(address);
});

test.each([
  ['http://tally.example', 'address-not-https'],
  ['', 'address-invalid'],
  ['https://tally.example@elsewhere.example', 'address-invalid'],
  ['tally.example:99999', 'address-invalid'],
  ['tally example', 'address-invalid'],
])('"%s" is refused as %s', (typed, code) => {
  expect(() => normaliseAddress(typed)).toThrow(code);
});
