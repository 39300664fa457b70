import { beforeEach, expect, it, vi } from 'vitest';
import { bluetoothLink } from './bluetooth-link';

const phone = vi.hoisted(() => ({ prompts: 0 }));
vi.mock('react-native', () => ({
  Platform: { OS: 'android', Version: 33 },
  PermissionsAndroid: {
    requestMultiple: async () => (phone.prompts += 1),
    check: async () => phone.allowed,
  },
}));
vi.mock('react-native-ble-plx', () => {
  const names = new Proxy({}, { get: (_, name) => name });
  class BleManager {
    connectToDevice = async () => phone.adapter;
    onStateChange(listener) {
      queueMicrotask(() => listener(phone.radio));
      return { remove() {} };
    }
  }
  return { BleManager, BleError: class extends Error {}, BleErrorCode: names, State: names };
});

const nordic = (part) => `6e40000${part}-b5a3-f393-e0a9-e50e24dcca9e`;
const subscription = () => vi.fn(() => ({ remove() {} }));
const listener = { onBytes: vi.fn(), onLost: vi.fn() };

function plugIn(serviceUUID, reads, writes) {
  const incoming = { serviceUUID, uuid: reads, isIndicatable: true, monitor: subscription() };
  const outgoing = {
    serviceUUID,
    uuid: writes,
    isWritableWithoutResponse: true,
    writeWithoutResponse: vi.fn(),
  };
  phone.adapter = {
    discoverAllServicesAndCharacteristics: async () => {},
    services: async () => [{ characteristics: async () => [incoming, outgoing] }],
    onDisconnected: subscription(),
    cancelConnection: vi.fn(),
  };
  return {
    notify: (...args) => incoming.monitor.mock.lastCall[0](...args),
    written: outgoing.writeWithoutResponse,
  };
}

beforeEach(() => {
  vi.clearAllMocks();
  Object.assign(phone, { allowed: true, radio: 'PoweredOn' });
});

it.each([
  ['as documented', nordic(3), nordic(2)],
  ['swapped', nordic(2), nordic(3)],
])('carries bytes both ways with the characteristics %s', async (_, reads, writes) => {
  const { notify, written } = plugIn(nordic(1), reads, writes);
  const connection = await bluetoothLink.connect('adapter', listener);
  notify(null, { value: 'Av8N' });
  await connection.write(Uint8Array.of(10, 87, 13));
  expect(listener.onBytes.mock.calls).toEqual([[Uint8Array.of(2, 255, 13)]]);
  expect(written.mock.calls).toEqual([['ClcN']]);
});

it('reports a lost adapter once, though the library says so twice', async () => {
  const { notify } = plugIn(nordic(1), nordic(3), nordic(2));
  await bluetoothLink.connect('adapter', listener);
  notify(new Error('Device was disconnected'), null);
  phone.adapter.onDisconnected.mock.lastCall[0]();
  expect(listener.onLost).toHaveBeenCalledOnce();
});

it('does not report its own hanging up as a loss', async () => {
  const { notify } = plugIn(nordic(1), nordic(3), nordic(2));
  await (await bluetoothLink.connect('adapter', listener)).disconnect();
  notify(new Error('Operation was cancelled'), null);
  expect(phone.adapter.cancelConnection).toHaveBeenCalledOnce();
  expect(listener.onLost).not.toHaveBeenCalled();
});

it('hangs up on a device that is no serial adapter', async () => {
  plugIn('0000180d-0000-1000-8000-00805f9b34fb', nordic(3), nordic(2));
  await expect(bluetoothLink.connect('watch', listener)).rejects.toMatchObject({ reason: 'notSerial' });
  expect(phone.adapter.cancelConnection).toHaveBeenCalledOnce();
});

it.each([
  ['denied', { allowed: false }],
  ['switchedOff', { radio: 'PoweredOff' }],
])('says when Bluetooth is %s', async (reason, state) => {
  Object.assign(phone, state);
  await expect(bluetoothLink.connect('adapter', listener)).rejects.toMatchObject({ reason });
});

it('asks for permission once however often it retries, and connects when it is given in Settings', async () => {
  plugIn(nordic(1), nordic(3), nordic(2));
  phone.allowed = false;
  await Promise.allSettled([1, 2, 3].map(() => bluetoothLink.connect('adapter', listener)));
  phone.allowed = true;
  await bluetoothLink.connect('adapter', listener);
  expect(phone.prompts).toBe(1);
});
