import { INDICATOR_PROTOCOLS } from '@port-tally/domain';
import { z } from 'zod';
import { bluetoothLink } from '@/shared/device/indicator/bluetooth-link';
import type { IndicatorAdapter, IndicatorLink } from '@/shared/device/indicator/link';
import { secrets } from '@/shared/device/secrets';
import { standInLink } from '../api/stand-in-link';

const STORED_AS = 'indicator-pairing';

const pairingSchema = z.object({
  adapter: z.object({ link: z.enum(['bluetooth', 'stand-in']), id: z.string(), name: z.string() }),
  protocol: z.enum(INDICATOR_PROTOCOLS),
});
export type Pairing = z.infer<typeof pairingSchema>;
export type Adapter = Pairing['adapter'];

export const LINKS: Record<Adapter['link'], IndicatorLink> = {
  bluetooth: bluetoothLink,
  'stand-in': standInLink,
};

/** What the stand-in speaks, and where the choice starts for any other adapter. */
export const FIRST_PROTOCOL = 'rice-lake-stream';

/** The pairing belongs to the device: the next clerk stands at the same weighbridge. */
export function rememberPairing(pairing: Pairing | null): Promise<void> {
  return pairing ? secrets.set(STORED_AS, JSON.stringify(pairing)) : secrets.remove(STORED_AS);
}

/** The remembered pairing, or else a demo server's stand-in, which needs no setting up. */
export async function recallPairing(signal: AbortSignal): Promise<Pairing | null> {
  const stored = await secrets.get(STORED_AS);
  if (stored) return pairingSchema.parse(JSON.parse(stored));
  const found: IndicatorAdapter[] = [];
  await standInLink.discover((adapter) => found.push(adapter), signal);
  return found[0] ? { adapter: { ...found[0], link: 'stand-in' }, protocol: FIRST_PROTOCOL } : null;
}
