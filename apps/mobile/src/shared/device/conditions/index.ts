import type { ConditionsSource } from '@port-tally/sync';
import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { inForeground, watchForeground } from '../foreground';
import { watchPower } from './power-events';

// A cradle that spares the battery holds it short of full, as "not charging".
const PLUGGED_IN = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

export const conditions: ConditionsSource = {
  async read() {
    const [power, network] = await Promise.all([getPowerStateAsync(), getNetworkStateAsync()]);
    return {
      // Rounded to whole percent, as Android's 32-bit 0.2 is not quite 20%.
      batteryLevel: power.batteryLevel < 0 ? null : Math.round(power.batteryLevel * 100) / 100,
      charging: PLUGGED_IN.includes(power.batteryState),
      systemSaver: power.lowPowerMode,
      foreground: inForeground(),
      // Not isInternetReachable: a terminal's Wi-Fi often reaches its own server and nothing else.
      // Nor isConnected, which is false on a kind of link the library does not know, such as a USB cradle.
      networked: network.type !== NetworkStateType.NONE,
    };
  },

  subscribe(onChange) {
    const network = addNetworkStateListener(onChange);
    const stops = [watchPower(onChange), watchForeground(onChange), () => network.remove()];
    return () => stops.forEach((stop) => stop());
  },
};
