import { MINUTE } from '@port-tally/domain';

interface LevelSample {
  at: number;
  level: number;
}

/** The first and latest levels of one unbroken discharge. */
export interface Discharge {
  first: LevelSample;
  latest: LevelSample;
}

// Levels come in whole percent, so anything shorter or smaller is mostly rounding.
const SHORTEST_WATCH = 20 * MINUTE;
const SMALLEST_CHANGE = 0.025;

export function followDischarge(discharge: Discharge | null, sample: LevelSample): Discharge {
  const swapped = discharge !== null && sample.level > discharge.latest.level + SMALLEST_CHANGE;
  if (!discharge || swapped) return { first: sample, latest: sample };
  return sample.level < discharge.latest.level ? { ...discharge, latest: sample } : discharge;
}

/** When the battery will be flat at the drain so far, or null while it is too early to say. */
export function forecastFlat({ first, latest }: Discharge): number | null {
  const used = first.level - latest.level;
  const elapsed = latest.at - first.at;
  if (used < SMALLEST_CHANGE || elapsed < SHORTEST_WATCH) return null;
  return latest.at + Math.round((elapsed * latest.level) / used);
}
