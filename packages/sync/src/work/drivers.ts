import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { LIMITS, matchKey, type Driver, type Scan } from '@port-tally/domain';
import { DeviceRefusal } from '../api/failures';
import type { Drivers, ScanOutcome } from '../api/scanning';
import type { Core, Post } from '../core';
import { found, takeTurn, type Turn, type Write } from './capture';
import { placeOf } from './judging';
import { liveAtPost } from './views';

/** The keyed hash is all that is ever kept of a licence or badge number. */
export function hashLicence({ keys }: Post, number: string, issuer = ''): string {
  return bytesToHex(
    hmac(sha256, hexToBytes(keys.driverHashKey), utf8ToBytes(`${issuer}:${matchKey(number)}`)),
  );
}

export function driverWith({ book }: Post, licenceIdHash: string): Driver | undefined {
  return [...book.shelf.drivers.values()].find((driver) => driver.licenceIdHash === licenceIdHash);
}

interface Sighting {
  licenceIdHash: string;
  name?: string;
  entry: Scan['entry'];
}

/** Puts a driver on this shift, or asks for their name if neither the card nor the voyage gives it. */
export async function meetDriver(core: Core, turn: Turn, sighting: Sighting): Promise<ScanOutcome> {
  const { licenceIdHash } = sighting;
  if (!sighting.name && !driverWith(turn, licenceIdHash)) return { kind: 'driver-name', licenceIdHash };
  const name = sighting.name?.slice(0, LIMITS.nameLength);
  return { kind: 'driver-stored', driver: await recordDriver(core, turn, { ...sighting, name }) };
}

async function recordDriver(
  core: Core,
  turn: Turn,
  { licenceIdHash, name = '', entry }: Sighting,
): Promise<Driver> {
  const known = driverWith(turn, licenceIdHash);
  const driverId = known?.id ?? core.runtime.newRecordId();
  const { shiftId, ...place } = placeOf(turn);
  const driver: Write = { kind: 'driver', record: { id: driverId, ...place, licenceIdHash, name } };
  const scan: Write = {
    kind: 'scan',
    record: {
      id: core.runtime.newRecordId(),
      ...place,
      shiftId,
      codeType: 'licence',
      value: '',
      entry,
      driverId,
    },
  };
  await turn.capture({ writes: known ? [scan] : [driver, scan] });
  return found(turn.book.shelf.drivers.get(driverId));
}

function chips({ book, shift }: Post): Driver[] {
  const { scans, drivers } = book.shelf;
  const { licencesByShift } = book.index;
  const driversOf = (scanIds: readonly string[]): Driver[] =>
    scanIds.flatMap((id) => drivers.get(scans.get(id)?.driverId ?? '') ?? []);
  const met = driversOf(licencesByShift.of(shift.id));
  const others = [...new Set([...licencesByShift.values()].flatMap(driversOf))];
  others.sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));
  // Two handhelds may each have added one person, and an erased driver has no hash.
  const byHash = new Map<string, Driver>();
  for (const driver of [...met.reverse(), ...others]) {
    if (driver.licenceIdHash && !byHash.has(driver.licenceIdHash)) byHash.set(driver.licenceIdHash, driver);
  }
  return [...byHash.values()];
}

export function createDrivers(core: Core): Drivers {
  return {
    chips: liveAtPost(core, [], chips),
    assign: (scanId, driverId) =>
      takeTurn(core, async ({ book, capture }) => {
        const scan = found(book.shelf.scans.get(scanId));
        if (driverId) found(book.shelf.drivers.get(driverId));
        if (scan.driverId === driverId) return;
        await capture({
          writes: [{ kind: 'scan-driver', record: { id: scanId, driverId } }],
          label: scan.value,
        });
      }),
    fromBadge: ({ value, entry }) =>
      takeTurn(core, (turn) => meetDriver(core, turn, { licenceIdHash: hashLicence(turn, value), entry })),
    name: (licenceIdHash, name) =>
      takeTurn(core, (turn) => recordDriver(core, turn, { licenceIdHash, name, entry: 'typed' })),
    addTyped: ({ name, licenceId }) =>
      takeTurn(core, async (turn) => {
        if (!matchKey(licenceId)) throw new DeviceRefusal('invalid-input');
        return recordDriver(core, turn, {
          licenceIdHash: hashLicence(turn, licenceId),
          name,
          entry: 'typed',
        });
      }),
  };
}
