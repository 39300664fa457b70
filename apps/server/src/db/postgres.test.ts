import { expect, it } from 'vitest';
import { withVerifiedTls } from './postgres';

it.each([
  'postgres://db.invalid/tally',
  'postgres://db.invalid/tally?sslmode=disable',
  'postgres://db.invalid/tally?sslmode=no-verify&ssl=0',
  'postgres://localhost/tally?host=db.invalid',
  'postgres://127.0.0.1.invalid/tally',
])('insists on verified TLS for %s', (address) => {
  const { searchParams } = new URL(withVerifiedTls(address));
  expect([searchParams.getAll('sslmode'), searchParams.get('ssl')]).toEqual([['verify-full'], null]);
});

it.each([
  'postgres://localhost/tally',
  'postgres://[::1]:5433/tally',
  'postgres:///tally?host=/run/postgresql',
])('leaves %s, on this machine, as it is', (address) => expect(withVerifiedTls(address)).toBe(address));
