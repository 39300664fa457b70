import { type Driver, readCode } from '@port-tally/domain';
import { handheld } from '@/shared/api';
import type { ScannedCode } from '@/shared/device/scanner';

type DriverReading =
  | { kind: 'known'; driver: Driver }
  /** A licence that holds no name. */
  | { kind: 'unnamed'; licenceIdHash: string }
  | { kind: 'badge'; number: string }
  | { kind: 'unreadable' | 'cargo' };

/** Reads a scan that is meant to be of a driver. Whatever it turns out to be, no cargo is tallied. */
export async function readDriver({ text, source }: ScannedCode): Promise<DriverReading> {
  const reading = readCode(text);
  if (reading?.codeType === 'vin') return { kind: 'cargo' };
  if (reading?.codeType === 'qr') return { kind: 'badge', number: reading.value };
  const outcome = await handheld.scanning.scan(text, source === 'camera' ? 'camera' : 'hardware');
  if (outcome.kind === 'driver-stored') return { kind: 'known', driver: outcome.driver };
  return outcome.kind === 'driver-name' ? { ...outcome, kind: 'unnamed' } : { kind: 'unreadable' };
}
