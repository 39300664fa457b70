import { expect, it } from 'vitest';
import { formatAge, formatKg, formatKgAsTonnes, formatTime, formatTimestamp, formatWhen } from './format';

it("shows times in the site's zone", () => {
  expect(formatTime('2027-01-06T23:30:00Z', 'Europe/Berlin')).toBe('00:30');
  expect(formatTime('2027-01-06T23:30:00Z', 'Asia/Kolkata')).toBe('05:00');
});

it('follows the site clock back an hour in autumn', () => {
  expect(formatTimestamp('2026-10-25T00:30:00Z', 'Europe/Berlin')).toBe('25 Oct 2026 02:30:00');
  expect(formatTimestamp('2026-10-25T01:30:00Z', 'Europe/Berlin')).toBe('25 Oct 2026 02:30:00');
});

it("adds the date once the site's midnight has passed", () => {
  const [at, now] = ['2027-01-06T22:30:00Z', '2027-01-06T23:30:00Z'];
  expect(formatWhen(at, 'Europe/London', now)).toBe('22:30');
  expect(formatWhen(at, 'Europe/Berlin', now)).toBe('6 Jan 23:30');
});

it.each([
  [-300, 'just now'],
  [59, 'just now'],
  [60, '1 min ago'],
  [3600, '1 h ago'],
  [22_380, '6 h 13 min ago'],
  [3 * 86_400, '3 days ago'],
])('words an age of %i s as "%s"', (seconds, words) => {
  expect(formatAge(0, seconds * 1000)).toBe(words);
});

it('loses no kilogram when it shows tonnes', () => {
  expect(formatKg(18_000)).toBe('18,000 kg');
  expect(formatKgAsTonnes(18_000)).toBe('18 t');
  expect(formatKgAsTonnes(24_999_999)).toBe('24,999.999 t');
});

it("uses the device's own zone for one that it has never heard of", () => {
  expect(formatTime(new Date(2027, 0, 6, 14, 5).getTime(), 'Europe/Atlantis')).toBe('14:05');
});
