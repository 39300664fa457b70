import { expect, it } from 'vitest';
import { chooseHost } from './hosts';

it('chooses loopback, and refuses anything else, while the published demo password works', () => {
  expect([undefined, '127.0.0.1', '::1'].map((asked) => chooseHost(asked, true))).toEqual([
    'localhost',
    '127.0.0.1',
    '::1',
  ]);
  for (const asked of ['0.0.0.0', '::', '127.0.0.1.invalid']) {
    expect(() => chooseHost(asked, true)).toThrow('loopback only');
  }
  // Node takes an empty host to mean every address.
  expect(chooseHost('', true)).toBe('localhost');
});

it('otherwise chooses every address, so that handhelds can connect', () => {
  expect(chooseHost(undefined, false)).toBe('0.0.0.0');
});
