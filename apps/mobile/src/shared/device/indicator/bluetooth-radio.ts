import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleError, BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import { LinkFault, type LinkFaultReason } from './link';

const STATE_FAULTS: Partial<Record<State, LinkFaultReason>> = {
  [State.Unsupported]: 'unavailable',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'switchedOff',
};

const ERROR_FAULTS: Partial<Record<BleErrorCode, LinkFaultReason>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unavailable',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'switchedOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

export function asLinkFault(cause: unknown): never {
  if (cause instanceof LinkFault) throw cause;
  const reason = cause instanceof BleError ? ERROR_FAULTS[cause.errorCode] : undefined;
  throw new LinkFault(reason ?? 'unreachable', cause);
}

let asked: Promise<unknown> | undefined;

/** Asks once a launch. Even a request that Android refuses unseen pauses the app, which then reconnects. */
async function askPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const needed: Permission[] =
    Platform.Version >= 31
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  asked ??= Promise.allSettled([PermissionsAndroid.requestMultiple(needed)]);
  await asked;
  const granted = await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)));
  if (granted.includes(false)) throw new LinkFault('denied');
}

/** iOS reports "unknown" until its radio has started and its prompt has been answered. */
function poweredOn(radio: BleManager): Promise<void> {
  return new Promise((resolve, reject) => {
    const watching = radio.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      watching.remove();
      const reason = STATE_FAULTS[state];
      if (reason) reject(new LinkFault(reason));
      else resolve();
    }, true);
  });
}

let manager: BleManager | undefined;

/** Made on first use, so that a clerk who never weighs is never asked about Bluetooth. */
export async function readyRadio(): Promise<BleManager> {
  await askPermission();
  manager ??= new BleManager();
  await poweredOn(manager);
  return manager;
}
