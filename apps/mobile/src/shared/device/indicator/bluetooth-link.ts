import { fromByteArray, toByteArray } from 'base64-js';
import type { Characteristic, Device } from 'react-native-ble-plx';
import { asLinkFault, readyRadio } from './bluetooth-radio';
import {
  LinkFault,
  type IndicatorAdapter,
  type IndicatorConnection,
  type IndicatorLink,
  type IndicatorListener,
} from './link';
import { serialChannels } from './serial-profiles';

const CONNECT_MS = 10_000;
/** What one write holds at the smallest MTU. */
const WRITE_BYTES = 20;

async function discover(onFound: (adapter: IndicatorAdapter) => void, signal: AbortSignal): Promise<void> {
  const radio = await readyRadio();
  if (signal.aborted) return;
  const found = new Set<string>();
  await new Promise((stopped, failed) => {
    signal.addEventListener('abort', stopped);
    // Not filtered by service: many adapters leave theirs out of the advertisement.
    radio
      .startDeviceScan(null, null, (error, device) => {
        if (error) return failed(error);
        const name = device?.localName ?? device?.name;
        if (!device || !name || found.has(device.id)) return;
        found.add(device.id);
        onFound({ id: device.id, name });
      })
      .catch(failed);
  }).finally(() => radio.stopDeviceScan());
}

async function write(channel: Characteristic | undefined, bytes: Uint8Array): Promise<void> {
  if (!channel) throw new LinkFault('notSerial');
  for (let start = 0; start < bytes.length; start += WRITE_BYTES) {
    const piece = fromByteArray(bytes.subarray(start, start + WRITE_BYTES));
    await (channel.isWritableWithResponse
      ? channel.writeWithResponse(piece)
      : channel.writeWithoutResponse(piece));
  }
}

async function stream(device: Device, listener: IndicatorListener): Promise<IndicatorConnection> {
  await device.discoverAllServicesAndCharacteristics();
  const offered = await Promise.all((await device.services()).map((service) => service.characteristics()));
  const channels = serialChannels(offered.flat());
  if (!channels) throw new LinkFault('notSerial');

  let open = true;
  const subscriptions = [
    device.onDisconnected(lose),
    channels.incoming.monitor((error, channel) => {
      if (error) lose();
      else if (open && channel?.value) listener.onBytes(toByteArray(channel.value));
    }),
  ];

  async function disconnect(): Promise<void> {
    if (!open) return;
    open = false;
    subscriptions.forEach((subscription) => subscription.remove());
    await hangUp(device);
  }

  function lose(): void {
    if (!open) return;
    void disconnect();
    listener.onLost();
  }

  return { write: (bytes) => write(channels.outgoing, bytes).catch(asLinkFault), disconnect };
}

/** Most adapters take one handheld at a time. Hanging up on one that has gone already is no fault. */
async function hangUp(device: Device): Promise<void> {
  await Promise.allSettled([device.cancelConnection()]);
}

async function connect(adapterId: string, listener: IndicatorListener): Promise<IndicatorConnection> {
  const device = await (await readyRadio()).connectToDevice(adapterId, { timeout: CONNECT_MS });
  try {
    return await stream(device, listener);
  } catch (failure) {
    await hangUp(device);
    throw failure;
  }
}

/** An indicator behind an RS-232-to-BLE adapter. */
export const bluetoothLink: IndicatorLink = {
  discover: (onFound, signal) => discover(onFound, signal).catch(asLinkFault),
  connect: (adapterId, listener) => connect(adapterId, listener).catch(asLinkFault),
};
