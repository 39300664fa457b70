import { expect, it, vi } from 'vitest';
import { conditions } from '.';

const { device, listeners, listen } = vi.hoisted(() => {
  const listeners = new Set();
  function listen(...args) {
    const entry = { notify: args.at(-1) };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  }
  return { device: { level: 1, network: {} }, listeners, listen };
});
vi.mock('react-native', () => ({ AppState: { currentState: 'active', addEventListener: listen } }));
vi.mock('expo-battery', () => ({
  BatteryState: { UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 },
  getPowerStateAsync: async () => ({ batteryLevel: Math.fround(device.level), batteryState: 1 }),
  addBatteryLevelListener: listen,
  addBatteryStateListener: listen,
  addLowPowerModeListener: listen,
}));
vi.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  getNetworkStateAsync: async () => device.network,
  addNetworkStateListener: listen,
}));

it('sees the battery fall though Android sends no event, and takes -1 as unknown', async () => {
  const seen = [];
  for (device.level of [0.21, 0.2, 0.19, -1]) seen.push((await conditions.read()).batteryLevel);
  expect(seen).toEqual([0.21, 0.2, 0.19, null]);
});

it.each([
  ['Wi-Fi with no internet', true, { type: 'WIFI', isConnected: true, isInternetReachable: false }],
  ['a link of unknown kind', true, { type: 'UNKNOWN', isConnected: false, isInternetReachable: false }],
  ['airplane mode', false, { type: 'NONE', isConnected: false, isInternetReachable: false }],
])('reports %s as networked: %s', async (_, networked, network) => {
  device.network = network;
  expect(await conditions.read()).toMatchObject({ networked });
});

it('adds no listener in 12 hours of readings, and leaves none behind', async () => {
  const stop = conditions.subscribe(() => {});
  for (let minute = 0; minute < 720; minute += 1) await conditions.read();
  expect(listeners.size).toBe(5);
  stop();
  expect(listeners.size).toBe(0);
});
