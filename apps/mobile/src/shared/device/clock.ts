import type { Clock } from '@port-tally/sync';
import { ruggedHandheld } from './rugged-handheld';

export const clock: Clock = {
  now: () => Date.now(),
  // Android's performance.now() stands still in deep sleep, which would read as a wrong clock.
  monotonic: () => Math.round(ruggedHandheld?.elapsedRealtime() ?? performance.now()),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
