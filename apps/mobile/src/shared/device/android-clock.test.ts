import { expect, it } from 'vitest';
import { androidClock } from './android-clock';

function handheld() {
  const device = { elapsed: 5000, alarmAt: null, ring: null, ran: [] };
  const clock = androidClock({
    elapsedRealtime: () => device.elapsed,
    setAlarm: (inMs) => (device.alarmAt = device.elapsed + inMs),
    clearAlarm: () => (device.alarmAt = null),
    addListener: (_, listener) => (device.ring = listener),
  });
  return Object.assign(device, {
    after: (ms, then) =>
      clock.after(ms, () => {
        device.ran.push([ms, device.elapsed - 5000]);
        then?.();
      }),
    stayAwake() {
      while (device.alarmAt !== null) {
        device.elapsed = device.alarmAt;
        device.ring();
      }
    },
  });
}

it('runs each timer once, on time, from one alarm', () => {
  const device = handheld();
  for (const ms of [1200, 0, 85_000]) device.after(ms);
  device.stayAwake();
  expect(device.ran).toEqual([
    [0, 0],
    [1200, 1200],
    [85_000, 85_000],
  ]);
});

it('leaves no alarm set once the last timer is cancelled', () => {
  const device = handheld();
  device.after(1200)();
  expect(device.alarmAt).toBeNull();
});

it('catches up in order after deep sleep, without a timer that was cancelled on the way', () => {
  const device = handheld();
  device.after(3000);
  device.after(1000, device.after(2000));
  device.after(300_000);

  device.elapsed += 60_000;
  device.ring();

  expect(device.ran).toEqual([
    [1000, 60_000],
    [3000, 60_000],
  ]);
  expect(device.alarmAt).toBe(305_000);
});

it('runs the other timers after one throws', () => {
  const device = handheld();
  device.after(10, () => JSON.parse(''));
  device.after(20);
  expect(device.stayAwake).toThrow();
  expect(device.alarmAt).toBe(5020);
});
