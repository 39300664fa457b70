import type { HeardBroadcast, ScannerMaker } from '../maker';
import { datalogic } from './datalogic';
import { honeywell } from './honeywell';
import { newland } from './newland';
import { zebra } from './zebra';

const MAKERS = [zebra, honeywell, datalogic, newland];

/** Above the 7,089 characters of the largest QR code, so anything longer came from no scanner. */
const LONGEST_PAYLOAD = 8192;

/** A South African licence opens with this byte. It is binary, and conversion to text damages it. */
const BINARY_MARK = '\u0001';

export function makerNamed(manufacturer: string): ScannerMaker | null {
  return MAKERS.find((maker) => maker.manufacturer.test(manufacturer)) ?? null;
}

function fromEveryMaker(pick: (maker: ScannerMaker) => (string | undefined)[]): string[] {
  return MAKERS.flatMap(pick).filter((name) => name !== undefined);
}

/** Every maker is heard on every device, so that a rebadged handheld still scans. */
export const LISTEN_FOR = {
  actions: fromEveryMaker(({ result, claimAnswer }) => [result.action, claimAnswer]),
  categories: fromEveryMaker(({ result }) => [result.category]),
  extraNames: fromEveryMaker(({ result }) => [result.text, result.bytes, result.state]),
};

/** The scanned payload in a broadcast, or null when it holds none. */
export function payloadOf({ action, extras }: HeardBroadcast): string | null {
  const result = MAKERS.find((maker) => maker.result.action === action)?.result;
  if (!result || (result.state && extras[result.state] === 'fail')) return null;
  const text = plausible(extras[result.text]);
  const bytes = plausible(extras[result.bytes]);
  return bytes?.startsWith(BINARY_MARK) ? bytes : (text ?? bytes);
}

function plausible(extra: unknown): string | null {
  return typeof extra === 'string' && extra !== '' && extra.length <= LONGEST_PAYLOAD ? extra : null;
}
