import type { Unsubscribe } from '@port-tally/sync';
import { addBatteryLevelListener, addBatteryStateListener, addLowPowerModeListener } from 'expo-battery';

export function watchPower(onChange: () => void): Unsubscribe {
  const listeners = [
    addBatteryLevelListener(onChange),
    addBatteryStateListener(onChange),
    addLowPowerModeListener(onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}
