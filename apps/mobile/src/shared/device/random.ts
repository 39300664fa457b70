import type { Randomness } from '@port-tally/sync';
import { getRandomValues, randomUUID } from 'expo-crypto';

export const random: Randomness = {
  uuid: randomUUID,
  // Not getRandomBytes, which falls back to Math.random in development builds.
  bytes: (count) => getRandomValues(new Uint8Array(count)),
};
