/** The services that serial-to-BLE adapters offer, each with the characteristics that carry data. */
const PROFILES: Record<string, string[]> = {
  // Nordic UART
  '6e400001-b5a3-f393-e0a9-e50e24dcca9e': [
    '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  ],
  // HM-10
  '0000ffe0-0000-1000-8000-00805f9b34fb': ['0000ffe1-0000-1000-8000-00805f9b34fb'],
  // Microchip transparent UART
  '49535343-fe7d-4ae5-8fa9-9fafd205e455': [
    '49535343-8841-43f4-a8d4-ecbe34729bb3',
    '49535343-1e4d-4bd9-ba61-23c647249616',
  ],
  // u-blox serial port service
  '2456e1b9-26e2-8f83-e744-f34f01e9d701': ['2456e1b9-26e2-8f83-e744-f34f01e9d703'],
};

interface Offered {
  serviceUUID: string;
  uuid: string;
  isNotifiable: boolean;
  isIndicatable: boolean;
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
}

/** Picks by what each characteristic can do, since some adapters swap the two. */
export function serialChannels<Channel extends Offered>(
  offered: Channel[],
): { incoming: Channel; outgoing: Channel | undefined } | null {
  for (const [service, uuids] of Object.entries(PROFILES)) {
    const channels = uuids.flatMap((uuid) =>
      offered.filter((channel) => channel.serviceUUID === service && channel.uuid === uuid),
    );
    // A profile lists the one for writing first, which settles it where both can do both.
    const incoming = channels.filter((channel) => channel.isNotifiable || channel.isIndicatable).pop();
    const outgoing = channels.find(
      (channel) => channel.isWritableWithResponse || channel.isWritableWithoutResponse,
    );
    if (incoming) return { incoming, outgoing };
  }
  return null;
}
