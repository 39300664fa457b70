import type { Clock } from '@port-tally/sync';
import { androidClock } from './android-clock';
import { ruggedHandheld } from './rugged-handheld';

const standardClock: Clock = {
  now: () => Date.now(),
  monotonic: () => Math.round(performance.now()),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

export const clock = ruggedHandheld ? androidClock(ruggedHandheld) : standardClock;
