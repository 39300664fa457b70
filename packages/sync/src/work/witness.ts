import { pinCheckSchema, witnessedSchema, type Witnessed, type WitnessSubject } from '@port-tally/domain';
import { DeviceRefusal } from '../api/failures';
import type { PinEntry } from '../api/quay';
import type { Core } from '../core';

/** The PIN goes to the server and nowhere else. What comes back is good for this one subject. */
export async function checkPin(
  core: Core,
  { supervisorId, pin }: PinEntry,
  subject: WitnessSubject,
): Promise<Witnessed> {
  const check = pinCheckSchema.safeParse({ supervisorId, pin, subject });
  if (!check.success) throw new DeviceRefusal('invalid-input');
  return core.client.request({ path: '/pin/verify', json: check.data, reply: witnessedSchema });
}
