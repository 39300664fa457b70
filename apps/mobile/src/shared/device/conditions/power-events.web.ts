import type { Unsubscribe } from '@port-tally/sync';

/** Firefox and Safari do not report the battery. */
type BatteryNavigator = Navigator & { getBattery?(): Promise<EventTarget> };

// expo-battery reads the level in a browser, but its listeners throw there.
export function watchPower(onChange: () => void): Unsubscribe {
  const watching = new AbortController();
  void (navigator as BatteryNavigator).getBattery?.().then((battery) => {
    battery.addEventListener('levelchange', onChange, { signal: watching.signal });
    battery.addEventListener('chargingchange', onChange, { signal: watching.signal });
  });
  return () => watching.abort();
}
