import type { IndicatorProtocol } from './protocols';

export const POLL_AFTER_MS = 500;

// "Repeat the weight", then "send one weight"; each plain, then with even parity for a 7-bit port.
const SMA_REQUESTS = [
  [0x0a, 0x52, 0x0d],
  [0x0a, 0xd2, 0x8d],
  [0x0a, 0x57, 0x0d],
  [0x0a, 0xd7, 0x8d],
];

/**
 * What to write whenever POLL_AFTER_MS has passed without a reading. Start `attempt` at 0 and add 1 only
 * after a request that drew no reading, so that the one which works is kept.
 *
 * Null means write nothing, ever: on a Mettler Toledo port a single letter tares or zeroes the scale.
 */
export function pollRequest(protocol: IndicatorProtocol, attempt: number): Uint8Array | null {
  const request = protocol === 'avery-sma' ? SMA_REQUESTS[attempt % SMA_REQUESTS.length] : undefined;
  return request ? Uint8Array.from(request) : null;
}
