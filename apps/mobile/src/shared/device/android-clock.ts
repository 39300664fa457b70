import type { Clock } from '@port-tally/sync';
import type { RuggedHandheld } from './rugged-handheld';

/**
 * React Native's timers stop when the screen goes off, which would strand the scan that a clerk made
 * just before holstering the handheld. These run on, but never wake a sleeping device.
 */
export function androidClock(android: RuggedHandheld): Clock {
  const timers = new Set<{ dueAt: number; task: () => void }>();
  // performance.now() stands still in deep sleep, which would read as a wrong clock.
  const monotonic = (): number => android.elapsedRealtime();

  function setAlarm(): void {
    const earliest = Math.min(...Array.from(timers, ({ dueAt }) => dueAt));
    if (timers.size === 0) android.clearAlarm();
    else android.setAlarm(Math.max(0, Math.ceil(earliest - monotonic())));
  }

  android.addListener('onAlarm', () => {
    const now = monotonic();
    const due = [...timers].filter(({ dueAt }) => dueAt <= now).sort((a, b) => a.dueAt - b.dueAt);
    try {
      // An earlier task may cancel a later one.
      for (const timer of due) if (timers.delete(timer)) timer.task();
    } finally {
      setAlarm();
    }
  });

  return {
    now: () => Date.now(),
    monotonic,
    after(ms, task) {
      const timer = { dueAt: monotonic() + ms, task };
      timers.add(timer);
      setAlarm();
      return () => {
        if (timers.delete(timer)) setAlarm();
      };
    },
  };
}
